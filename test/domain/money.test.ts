import { CURRENCIES } from '@superapp/domain/countries.ts';
import { createCardSchema } from '@superapp/domain/field-rules.ts';
import { applyRate, formatMoney, parseMoney } from '@superapp/domain/money.ts';
import { calculateDistanceFee, calculateTotal } from '@superapp/domain/pricing.ts';
import { calculateDiscount } from '@superapp/domain/promotions.ts';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  [10_000, 430, 430],
  [1500, 180, 27],
  [2000, 500, 100],
  [19, 500, 0],
])('applies a rate to %i at %i basis points', (amount, rateBps, expected) => {
  expect(applyRate(amount, rateBps)).toBe(expected);
});

test.each([
  ['USD', '$1,234.50'],
  ['HNL', 'L\u00a01,234.50'],
  ['GTQ', 'Q\u00a01,234.50'],
  ['NIO', 'C$1,234.50'],
  ['DOP', 'RD$1,234.50'],
  ['JMD', 'J$1,234.50'],
])('formats %s as %s', (currency, expected) => {
  expect(formatMoney(123_450, currency)).toBe(expected);
});

test.each([
  ['95', 9500],
  [' 95.5 ', 9550],
  ['95,50', 9550],
  ['95.', 9500],
  ['.5', 50],
  ['1,234', 123_400],
  ['1,234.50', 123_450],
  ['1.234,50', 123_450],
  ['1 234,50', 123_450],
  ['1.234.567', 123_456_700],
  ['L 95', 9500],
  ['L. 95', 9500],
  ['Lps. 95.00', 9500],
  ['95 HNL', 9500],
  ['19.99', 1999],
])('parses %j as %i', (text, amount) => {
  expect(parseMoney(text, 'HNL')).toEqual({ amount });
});

test('reads a period after a dollar sign as a decimal point', () => {
  expect(parseMoney('$.50', 'USD')).toEqual({ amount: 50 });
});

test.each([
  ['1.234', 'ambiguous'],
  ['$5', 'foreign_currency'],
  ['Q 5', 'foreign_currency'],
  ['', 'invalid'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['1,23,4', 'invalid'],
  ['0.005', 'invalid'],
  ['gratis', 'invalid'],
  ['9'.repeat(20), 'invalid'],
])('refuses %j as %s', (text, error) => {
  expect(parseMoney(text, 'HNL')).toEqual({ error });
});

test('parses every formatted amount back to itself', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.constantFrom(...CURRENCIES), (amount, currency) => {
      expect(parseMoney(formatMoney(amount, currency), currency)).toEqual({ amount });
    }),
    { seed: 1 },
  );
});

test('rounds a distance fee to the zone step', () => {
  expect([0, 1249, 1250].map((meters) => calculateDistanceFee({ base: 2000, perKm: 1000 }, meters, 500))).toEqual([
    2000, 3000, 3500,
  ]);
});

test('floors 20% of a subtotal of 9999 to 1999, for a total of 9500 with a fee of 1500', () => {
  const charges = { subtotal: 9999, deliveryFee: 1500, serviceFee: 0 };
  const discount = calculateDiscount({ kind: 'percent', value: 2000, maxDiscount: null }, 'delivery', charges);
  expect([discount, calculateTotal(charges, discount)]).toEqual([1999, 9500]);
});

test('keeps the discount within subtotal and delivery fee, so the service fee is always paid', () => {
  const terms = fc.record({
    kind: fc.constantFrom('percent', 'fixed', 'free_delivery'),
    value: fc.nat(10_000),
    maxDiscount: fc.option(fc.nat(5000)),
  });
  const charges = fc.record({ subtotal: fc.nat(9000), deliveryFee: fc.nat(3000), serviceFee: fc.nat(500) });
  fc.assert(
    fc.property(terms, charges, (promotion, amounts) => {
      expect(calculateTotal(amounts, calculateDiscount(promotion, 'delivery', amounts))).toBeGreaterThanOrEqual(
        amounts.serviceFee,
      );
      expect(calculateDiscount(promotion, 'errand', amounts)).toBeLessThanOrEqual(amounts.deliveryFee);
      expect(calculateDiscount(promotion, 'cash', amounts)).toBe(0);
    }),
    { seed: 2 },
  );
});

test.each([
  ['1/27', '01/27'],
  ['0127', '01/27'],
  ['12 / 2030', '12/30'],
  ['12-30', '12/30'],
  ['12/26', undefined],
  ['13/30', undefined],
])('reads the card expiry %j as %j', (expiry, expected) => {
  const { value, error } = createCardSchema(new Date('2027-01-31')).validate({
    number: '4242 4242-4242 4242',
    expiry,
    cvc: '123',
  });
  expect(error ? undefined : value.expiry).toBe(expected);
});
