import { calculateChecksum, decodeFields, decodePayCode, encodePayCode } from '@superapp/domain/pay-code.ts';
import emvqr from 'emvqr';
import { expect, test } from 'vitest';

/** EMV QRCPS Merchant-Presented Mode 1.1, Annex B. */
const PUBLISHED_VECTOR =
  '00020101021229300012D156000000000510A93FO3230Q31280012D15600000001030812345678520441115802CN5914BEST TRANSPORT6007BEIJING64200002ZH0104最佳运输0202北京540523.7253031565502016233030412340603***0708A60086670902ME91320016A0112233449988770708123456786304A13A';
const CONTENT = {
  merchantCode: 'K7Q2M3',
  name: 'Pupusería Doña Ñeca y sus Hijas 🌮',
  city: 'Comayagüela',
  category: 'restaurant',
  country: 'HN',
  currency: 'HNL',
};
const PER_AMOUNT_CODE = encodePayCode({ ...CONTENT, request: { code: 'B2X6T9A4', amount: 2050 } });

test('reproduces the published checksums and fields', () => {
  expect(calculateChecksum('123456789')).toBe('29B1');
  expect(calculateChecksum(PUBLISHED_VECTOR.slice(0, -4))).toBe('A13A');
  expect(Object.fromEntries(decodeFields(PUBLISHED_VECTOR))).toMatchObject({
    54: '23.72',
    59: 'BEST TRANSPORT',
    64: '0002ZH0104最佳运输0202北京',
  });
});

test('encodes a payload that an independent parser reads', () => {
  const fields = Object.fromEntries(
    Object.entries(emvqr.decode(PER_AMOUNT_CODE)).map(([tag, { data }]) => [tag, data]),
  );
  expect(fields).toMatchObject({
    '01': '12',
    52: '5812 (Eating places and Restaurants)',
    53: '340 (HNL)',
    54: '20.50',
    58: 'HN (Honduras)',
    59: 'Pupuseria Dona Neca y sus',
    60: 'Comayaguela',
  });
});

test.each([
  [encodePayCode(CONTENT), 'merchant', 'K7Q2M3'],
  [' k7q-2m3 ', 'merchant', 'K7Q2M3'],
  [PER_AMOUNT_CODE, 'request', 'B2X6T9A4'],
  ['b2x6 t9a4', 'request', 'B2X6T9A4'],
])('decodes %s', (text, kind, code) => {
  expect(decodePayCode(text)).toEqual({ kind, code });
});

test.each([
  [PUBLISHED_VECTOR, 'pay_code_foreign'],
  ['https://example.com/menu', 'pay_code_foreign'],
  [PER_AMOUNT_CODE.replace('20.50', '10.50'), 'pay_code_damaged'],
  [PER_AMOUNT_CODE.slice(0, 60), 'pay_code_damaged'],
])('refuses %s as %s', (text, code) => {
  expect(() => decodePayCode(text)).toThrow(expect.objectContaining({ code }));
});
