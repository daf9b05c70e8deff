import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPlace, TARIFFS } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';
import { START_TIME } from '../support/test-server.ts';

const server = await setUpServer();
const { call, send, clock, gateway } = server;
let customer;
let merchant;

beforeEach(async () => {
  clock.setTime(START_TIME);
  customer = await server.createCustomer();
  merchant = await server.createMerchant();
  gateway.calls.length = 0;
});

const requestQuote = (fields) =>
  send(customer, 'POST /orders/quote', { body: server.buildQuoteRequest({ merchant, ...fields }) });
const buildRequest = (fields) => server.buildOrderRequest(customer, { merchant, ...fields });
const placeOrder = (body, idempotencyKey) => send(customer, 'POST /orders', { body, idempotencyKey });
const createLines = (qty, options) => [{ itemId: merchant.items[0].id, qty, options }];
const setPrice = (price) => server.updateRow('items', merchant.items[0].id, { price });

test('holds the total on the card and stores a copy of prices and notes', async () => {
  const { body: order } = await placeOrder(
    await buildRequest({ note: ' sin cebolla ', dropoff: createPlace(2, { note: 'Portón verde' }) }),
  );
  await setPrice(1);
  expect(await call(customer, 'GET /orders/{orderId}', { params: { orderId: order.id } })).toMatchObject({
    status: 'placed',
    paymentStatus: 'authorised',
    subtotal: 10_000,
    deliveryFee: 2000,
    total: 12_000,
    currency: 'HNL',
    items: [{ unitPrice: 10_000 }],
    note: 'sin cebolla',
    dropoff: { note: 'Portón verde' },
    card: { brand: 'Visa', last4: '4242' },
  });
  expect(gateway.listCalls(order.paymentId)).toEqual(['authorise 12000']);
});

test.each([9500, 7000])(
  'refuses a stale total after a price change to %i, with the new quote, and holds nothing',
  async (price) => {
    await setPrice(8000);
    const request = await buildRequest();
    await setPrice(price);
    expect((await placeOrder(request)).body).toMatchObject({
      code: 'total_changed',
      details: { amount: price + 2000, quote: { subtotal: price } },
    });
    expect(gateway.calls).toEqual([]);
  },
);

test('refuses an order after closing time, with the next opening, and while paused', async () => {
  await server.updateRow('merchants', merchant.id, {
    hours: [
      { day: 5, open: '11:00', close: '14:00' },
      { day: 5, open: '18:00', close: '22:00' },
    ],
  });
  const request = await buildRequest();
  clock.setTime('2027-01-08T20:01:00Z');
  expect((await placeOrder(request)).body).toMatchObject({
    code: 'merchant_closed',
    details: { opensAt: '2027-01-09T00:00:00.000Z' },
  });
  expect(gateway.calls).toEqual([]);
  clock.setTime('2027-01-09T01:00:00Z');
  expect((await placeOrder(request)).code).toBe('ok');
  await call(merchant.staff, 'PATCH /merchant', { body: { paused: true } });
  expect((await placeOrder(request)).code).toBe('merchant_paused');
});

test('returns 402 for a refused card, uses no promotion and lists nothing', async () => {
  customer = await server.createCustomer({ cardNumber: TEST_CARD_NUMBERS.declines });
  const request = await buildRequest({ promoCode: (await server.createPromotion()).code });
  for (const response of [await placeOrder(request, 'key'), await placeOrder(request, 'key')]) {
    expect(response).toMatchObject({
      statusCode: 402,
      body: { code: 'payment_declined', details: { reason: 'card_declined' } },
    });
  }
  expect(gateway.calls).toHaveLength(1);
  for (const user of [customer, merchant.staff]) expect((await call(user, 'GET /orders')).items).toEqual([]);
  expect((await placeOrder({ ...request, paymentMethod: 'cash' })).body.discount).toBe(2000);
});

test.each([
  [{ items: [] }, 'items'],
  [{ items: undefined }, 'items'],
  [{ dropoff: { lat: 91, lng: 0, text: 'x' } }, 'dropoff.lat'],
  [{ dropoff: { lat: 14, lng: -87, text: '\ud800' } }, 'dropoff.text'],
  [{ dropoff: undefined }, 'dropoff'],
  [{ promocode: 'HOLA' }, 'promocode'],
  [{ type: 'ride', vehicleClass: undefined }, 'vehicleClass'],
  [{ type: 'errand', errandKind: 'buy' }, 'maxPurchase'],
])('names the invalid field of %j', async (fields, field) => {
  expect(await requestQuote(fields)).toMatchObject({
    statusCode: 400,
    body: { code: 'invalid_input', details: { field } },
  });
});

test.each([0, -1, 1.5, '2', null, 100])('refuses qty=%j without coercing it', async (qty) => {
  expect((await requestQuote({ items: createLines(qty) })).body.details.field).toBe('items.0.qty');
});

test('enforces option groups and stock', async () => {
  await server.updateRow('items', merchant.items[0].id, {
    optionGroups: [{ id: 'size', name: 'Tamaño', minSelections: 1, maxSelections: 1 }],
    options: [
      { id: 'small', groupId: 'size', name: 'Normal', priceDelta: 0 },
      { id: 'large', groupId: 'size', name: 'Grande', priceDelta: 1500 },
    ],
  });
  for (const options of [undefined, ['small', 'large'], ['large', 'large'], ['large', 'unknown']]) {
    expect((await requestQuote({ items: createLines(1, options) })).body).toMatchObject({
      code: 'invalid_item_options',
      details: { field: 'items.0.options' },
    });
  }
  expect((await requestQuote({ items: createLines(2, ['large']) })).body.subtotal).toBe(23_000);
  expect((await requestQuote({ merchantId: (await server.createMerchant()).id })).code).toBe('item_unavailable');
  await server.updateRow('items', merchant.items[0].id, { inStock: false });
  expect((await requestQuote({ items: createLines(1, ['large']) })).code).toBe('item_unavailable');
});

describe('idempotency', () => {
  test('creates one order and one hold for concurrent and later requests with one key', async () => {
    const request = await buildRequest();
    const responses = await runConcurrently(6, () => placeOrder(request, 'key'));
    await call(merchant.staff, 'PATCH /merchant', { body: { paused: true } });
    responses.push(await placeOrder(request, 'key'));
    expect(countCodes(responses)).toEqual({ ok: 7 });
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(gateway.calls).toHaveLength(1);
    expect((await placeOrder({ ...request, note: 'otra' }, 'key')).code).toBe('idempotency_key_reused');
  });

  test('refuses a key that is reused with the same body for another order', async () => {
    const request = await buildRequest();
    const responses = await runConcurrently(2, () => placeOrder(request));
    const cancelOrder = ({ body: order }) =>
      send(customer, 'POST /orders/{orderId}/cancel', {
        params: { orderId: order.id },
        body: { expectedCancellationFee: 0 },
        idempotencyKey: 'key',
      });
    expect((await cancelOrder(responses[0])).body.status).toBe('cancelled');
    expect((await cancelOrder(responses[1])).code).toBe('idempotency_key_reused');
  });

  test('scopes keys to the user and leaves the key of a refused request unused', async () => {
    expect((await placeOrder({ ...(await buildRequest()), expectedTotal: 1 }, 'key')).code).toBe('total_changed');
    expect((await placeOrder(await buildRequest(), 'key')).code).toBe('ok');
    customer = await server.createCustomer();
    expect((await placeOrder(await buildRequest(), 'key')).body.customerId).toBe(customer.id);
  });
});

describe('zones', () => {
  test('prices by the smallest zone of the pickup and checks the radius', async () => {
    const center = createPlace(-20);
    await server.createZone({
      center,
      halfSideKm: 1,
      services: ['delivery'],
      tariffs: { delivery: { ...TARIFFS.delivery, perKm: 500 } },
    });
    merchant = await server.createMerchant({ lat: center.lat });
    const quoteAtDistance = async (distanceKm) =>
      (await requestQuote({ dropoff: createPlace(distanceKm, {}, center) })).body;
    expect(await quoteAtDistance(2)).toMatchObject({ distanceKm: 3, deliveryFee: 3500 });
    expect(await quoteAtDistance(8)).toMatchObject({ distanceKm: 12, deliveryFee: 8000 });
    expect((await quoteAtDistance(30)).code).toBe('address_out_of_range');
    expect((await requestQuote({ type: 'ride', pickup: center })).code).toBe('service_disabled');
  });

  test.each([
    [9.99, 'ok'],
    [10.01, 'address_out_of_range'],
  ])('returns, at %f km from a merchant with a radius of 10 km, %s', async (distanceKm, expectedCode) => {
    expect((await requestQuote({ dropoff: createPlace(distanceKm) })).code).toBe(expectedCode);
  });

  test("prices each type by its own tariff, rounded to the zone's step", async () => {
    const center = createPlace(-30);
    await server.createZone({
      center,
      halfSideKm: 1,
      roundingStep: 500,
      tariffs: {
        shop: { base: 2500, perKm: 600, serviceFee: 200 },
        errand: { base: 5000, perKm: 700, serviceFee: 300 },
        cash: { base: 3500, perKm: 900, serviceFee: 400 },
        standard: { base: 4200, perKm: 1100, serviceFee: 600 },
      },
    });
    merchant = await server.createMerchant({ lat: center.lat, category: 'shop', shopCategory: 'home' });
    const dropoff = createPlace(2, {}, center);
    const responses = await Promise.all([
      requestQuote({ type: 'shop', dropoff }),
      requestQuote({ type: 'errand', pickup: center, dropoff }),
      requestQuote({ type: 'ride', pickup: center, dropoff }),
      // The drop-off selects the zone of a cash request, even if the body names a pickup.
      requestQuote({ type: 'cash', pickup: createPlace(0), dropoff: center }),
    ]);
    expect(responses.map(({ body }) => body)).toMatchObject([
      { subtotal: 10_000, deliveryFee: 4500, serviceFee: 200, total: 14_700 },
      { subtotal: 0, deliveryFee: 7000, serviceFee: 300, total: 7300 },
      { subtotal: 3500, deliveryFee: 4000, serviceFee: 600, total: 8100 },
      { subtotal: 50_000, deliveryFee: 3500, serviceFee: 400, total: 53_900 },
    ]);
  });

  test("limits maxPurchase to the zone's maximum", async () => {
    const quotePurchase = (maxPurchase) => requestQuote({ type: 'errand', errandKind: 'buy', maxPurchase });
    expect((await quotePurchase(200_000)).code).toBe('ok');
    expect((await quotePurchase(200_001)).code).toBe('amount_out_of_range');
  });

  test.each(['pickup', 'dropoff'])("refuses a %s in another country's zone", async (field) => {
    await server.createZone({ country: 'NI', center: createPlace(-80), halfSideKm: 5 });
    expect((await requestQuote({ type: 'ride', [field]: createPlace(-80) })).body).toMatchObject({
      code: 'outside_service_area',
      details: { field },
    });
  });
});

describe('promotions', () => {
  test.each([
    [10_000, 1, {}, 2000, 10_000],
    [9999, 1, {}, 1999, 10_000],
    [1999, 7, { value: 1500 }, 2098, 13_895],
    [10_000, 1, { maxDiscount: 700 }, 700, 11_300],
    [10_000, 1, { kind: 'free_delivery', value: 0 }, 2000, 10_000],
    [10_000, 1, { kind: 'fixed', value: 2500, minSubtotal: 10_000 }, 2500, 9500],
    [10_000, 1, { startsAt: new Date(START_TIME) }, 2000, 10_000],
  ])('prices %i × %i with %j', async (price, qty, columns, discount, total) => {
    await setPrice(price);
    const promoCode = ` ${(await server.createPromotion(columns)).code.toLowerCase()} `;
    const { body: order } = await placeOrder(await buildRequest({ items: createLines(qty), promoCode }));
    expect(order).toMatchObject({ discount, total });
    expect(gateway.listCalls(order.paymentId)).toEqual([`authorise ${total}`]);
  });

  test.each([
    [{ startsAt: new Date('2027-02-01') }, 'promotion_not_started'],
    [{ endsAt: new Date(START_TIME) }, 'promotion_expired'],
    [{ orderTypes: ['ride'] }, 'promotion_not_applicable'],
    [{ minSubtotal: 10_001 }, 'promotion_minimum_not_met'],
    [{ country: 'GT' }, 'promotion_not_found'],
  ])('explains why %j does not apply', async (columns, code) => {
    expect((await requestQuote({ promoCode: (await server.createPromotion(columns)).code })).body).toMatchObject({
      code,
      details: { field: 'promoCode' },
    });
  });

  test('discounts only the delivery fee of an errand', async () => {
    const { code: promoCode } = await server.createPromotion({ kind: 'fixed', value: 20_000 });
    expect(
      (await requestQuote({ type: 'errand', errandKind: 'buy', maxPurchase: 50_000, promoCode })).body,
    ).toMatchObject({ discount: 5000, total: 51_000 });
  });

  test.each([
    ['the delivery fee of an errand', { type: 'errand', errandKind: 'buy', maxPurchase: 50_000 }, 1000],
    ['the subtotal of a ride', { type: 'ride' }, 600],
  ])('takes a percentage of %s', async (_name, fields, expectedDiscount) => {
    const { code: promoCode } = await server.createPromotion();
    expect((await requestQuote({ ...fields, promoCode })).body.discount).toBe(expectedDiscount);
  });

  test('quotes cashback on the subtotal minus the discount', async () => {
    await server.updateRow('merchants', merchant.id, { cashbackBps: 500 });
    expect((await requestQuote({ promoCode: (await server.createPromotion()).code })).body.cashback).toBe(400);
  });

  test('does not reveal an unlisted code', async () => {
    const { code } = await server.createPromotion({ country: 'JM' });
    await server.createPromotion({ country: 'JM', isListed: false });
    const { items } = await call(await server.createUser({ country: 'JM' }), 'GET /promotions');
    expect(items).toMatchObject([{ code }]);
  });

  test('never sends a total of 0 to the gateway', async () => {
    await setPrice(3000);
    const { code: promoCode } = await server.createPromotion({ kind: 'fixed', value: 6000 });
    const { order } = await server.createOrder({ status: 'delivered', customer, merchant, promoCode });
    await server.runPendingJobs();
    expect(order).toMatchObject({ status: 'delivered', discount: 5000, total: 0 });
    expect(gateway.listCalls(order.paymentId)).toEqual([]);
  });

  test('allows one of ten concurrent uses, and returns the use on rejection', async () => {
    const { code: promoCode } = await server.createPromotion();
    const request = await buildRequest({ promoCode });
    const responses = await runConcurrently(10, (index) => placeOrder(request, `key-${index}`));
    expect(countCodes(responses)).toEqual({ ok: 1, promotion_already_used: 9 });
    expect(gateway.calls).toHaveLength(1);
    expect((await call(customer, 'GET /promotions')).items.map(({ code }) => code)).not.toContain(promoCode);

    const orderId = responses.find(({ code }) => code === 'ok').body.id;
    await call(merchant.staff, 'POST /orders/{orderId}/reject', { params: { orderId }, body: { reason: 'Sin gas' } });
    expect((await placeOrder(request)).body.discount).toBe(2000);
  });

  test('enforces the total limit across concurrent customers', async () => {
    const request = {
      ...(await buildRequest({ promoCode: (await server.createPromotion({ maxTotalUses: 2 })).code })),
      paymentMethod: 'cash',
    };
    const users = await runConcurrently(8, () => server.createUser());
    expect(countCodes(await Promise.all(users.map((user) => send(user, 'POST /orders', { body: request }))))).toEqual({
      ok: 2,
      promotion_exhausted: 6,
    });
  });
});

describe('cash requests', () => {
  test.each([
    [10_000, 'amount_out_of_range'],
    [210_000, 'amount_out_of_range'],
    [25_000, 'amount_not_multiple'],
  ])('refuses cashAmount=%i', async (cashAmount, code) => {
    expect((await requestQuote({ type: 'cash', cashAmount })).body).toMatchObject({
      code,
      details: { field: 'cashAmount' },
    });
  });

  test.each(['cash', 'wallet'])('refuses payment by %s', async (paymentMethod) => {
    expect((await placeOrder(await buildRequest({ type: 'cash', paymentMethod }))).code).toBe(
      'payment_method_not_allowed',
    );
  });

  test('counts a delivered request toward the daily limit', async () => {
    await server.createOrder({ type: 'cash', cashAmount: 200_000, status: 'delivered', customer });
    expect((await requestQuote({ type: 'cash', cashAmount: 110_000 })).body).toMatchObject({
      code: 'daily_cash_limit_exceeded',
      details: { amount: 100_000 },
    });
  });

  test('keeps concurrent requests within the daily limit, which resets at local midnight', async () => {
    const request = await buildRequest({ type: 'cash', cashAmount: 100_000 });
    expect(countCodes(await runConcurrently(10, () => placeOrder(request)))).toEqual({
      ok: 3,
      daily_cash_limit_exceeded: 7,
    });
    const [{ id: orderId }] = (await call(customer, 'GET /orders')).items;
    await call(customer, 'POST /orders/{orderId}/cancel', {
      params: { orderId },
      body: { expectedCancellationFee: 0 },
    });

    const getAllowanceAt = async (time) => {
      clock.setTime(time);
      return (await call(customer, 'GET /service-area', { query: request.dropoff })).cashLimits.remainingToday;
    };
    expect(await getAllowanceAt('2027-01-09T05:59:00Z')).toBe(100_000);
    expect(await getAllowanceAt('2027-01-09T06:00:00Z')).toBe(300_000);
  });
});

test('quotes a ride with the ETA of the nearest free car of its class', async () => {
  await server.createCourier({ vehicleClass: 'standard', position: createPlace(1.5) });
  await server.createCourier({ vehicleClass: 'motorcycle' });
  expect((await requestQuote({ type: 'ride' })).body).toMatchObject({
    subtotal: 3000,
    deliveryFee: 4000,
    pickupEtaMinutes: 6,
  });
  expect((await requestQuote({ type: 'ride', vehicleClass: 'luxury' })).body).toMatchObject({
    total: 14_000,
    pickupEtaMinutes: null,
  });
  expect((await requestQuote({ type: 'ride', dropoff: createPlace(0) })).code).toBe('trip_too_short');
});
