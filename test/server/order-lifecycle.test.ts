import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { describe, expect, test } from 'vitest';
import { CITY_CENTER } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, gateway, messaging } = server;

const sendStep = (user, { params }, step, body = {}, idempotencyKey) =>
  send(user, `POST /orders/{orderId}/${step}`, { params, body, idempotencyKey });
const sendCourierStep = (fixture, ...stepArguments) => sendStep(fixture.courier, fixture, ...stepArguments);
const cancelOrder = (fixture, expectedCancellationFee) =>
  sendStep(fixture.customer, fixture, 'cancel', { expectedCancellationFee });
const getOrder = (fixture, user = fixture.customer) => call(user, 'GET /orders/{orderId}', fixture);
const getWrongCode = ({ order }) => (order.deliveryCode === '0000' ? '1111' : '0000');

async function listGatewayCalls({ order }) {
  await server.runPendingJobs();
  return gateway.listCalls(order.paymentId);
}

test('records the timeline, captures at delivery and notifies each party in their language', async () => {
  const customer = await server.createCustomer({ language: 'es' });
  const fixture = await server.createOrder({ status: 'picked_up', customer });
  expect(await listGatewayCalls(fixture)).toEqual(['authorise 12000']);
  const occurredAt = '2027-01-08T17:58:00.000Z';
  const deliverOrder = () =>
    sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode, occurredAt }, 'key');
  expect(countCodes([await deliverOrder(), await deliverOrder()])).toEqual({ ok: 2 });

  expect(await listGatewayCalls(fixture)).toEqual(['authorise 12000', 'capture 12000']);
  expect((await getOrder(fixture)).events.map(({ type }) => type)).toEqual([
    'placed',
    'accepted',
    'courier_assigned',
    'picked_up',
    'delivered',
  ]);
  const lastEvent = await server.db
    .selectFrom('orderEvents')
    .selectAll()
    .where('orderId', '=', fixture.order.id)
    .orderBy('version', 'desc')
    .executeTakeFirst();
  expect(lastEvent).toMatchObject({ deviceTime: new Date(occurredAt), createdAt: server.clock.getNow() });
  const listTitles = ({ id }) =>
    messaging.notifications.filter(({ userId }) => userId === id).map(({ title }) => title);
  expect(listTitles(fixture.merchant.staff)).toEqual([`New order #${fixture.order.number}`]);
  expect(listTitles(customer).sort()).toEqual([
    'Pedido aceptado',
    'Pedido entregado',
    'Tu pedido va en camino',
    'Ya tienes repartidor',
  ]);
});

test('shows each party only its own fields', async () => {
  const fixture = await server.createOrder({ status: 'picked_up' });
  const views = await Promise.all(
    [fixture.merchant.staff, fixture.courier, await server.createUser({ role: 'admin' })].map((user) =>
      getOrder(fixture, user),
    ),
  );
  const [merchantView, courierView] = views;
  for (const view of views) expect(view).not.toHaveProperty('deliveryCode');
  for (const view of [merchantView, courierView]) expect(view).not.toHaveProperty('card');
  for (const view of [merchantView, fixture.order]) expect(view).not.toHaveProperty('courierEarnings');
  expect(merchantView).toMatchObject({ dropoff: null, customerName: 'Ana L.' });
  expect(courierView).toMatchObject({ dropoff: fixture.order.dropoff, courierEarnings: 1600 });
  expect(
    (await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode })).body.dropoff,
  ).toBeNull();
});

test('hides the road route, which ends at the drop-off, from the merchant', async () => {
  const fixture = await server.createOrder();
  const { lat, lng } = fixture.order.dropoff;
  const route = [CITY_CENTER, { lat, lng }];
  await server.updateRow('orders', fixture.order.id, { route });
  expect((await getOrder(fixture)).route).toEqual(route);
  expect((await getOrder(fixture, fixture.merchant.staff)).route).toBeNull();
});

test('treats a courier or staff member as the customer of their own order', async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  const fixture = await server.createOrder({ customer: merchant.staff, paymentMethod: 'cash' });
  expect(fixture.order.deliveryCode).toMatch(/^\d{4}$/);
  expect((await sendStep(merchant.staff, fixture, 'accept', { preparationMinutes: 5 })).code).toBe('forbidden');
  expect(
    (await call(merchant.staff, 'POST /orders/quote', { body: server.buildQuoteRequest({ merchant }) })).cashback,
  ).toBe(0);
  expect((await call(merchant.staff, 'GET /orders')).items).toEqual([]);
  expect((await call(merchant.staff, 'GET /orders', { query: { relation: 'customer' } })).items).toHaveLength(1);
});

test('releases the hold when the merchant rejects, and accepts no later step', async () => {
  const fixture = await server.createOrder();
  await sendStep(fixture.merchant.staff, fixture, 'reject', { reason: 'Se acabó el gas' });
  expect(await listGatewayCalls(fixture)).toEqual(['authorise 12000', 'voidAuthorisation']);
  expect(await getOrder(fixture)).toMatchObject({
    status: 'rejected',
    cancelNote: 'Se acabó el gas',
    paymentStatus: 'voided',
  });
  expect((await sendStep(fixture.merchant.staff, fixture, 'accept', { preparationMinutes: 5 })).code).toBe(
    'invalid_transition',
  );
});

describe('timeouts', () => {
  async function expectTimeout(fixture, timeoutMinutes, expectedFields) {
    const { status } = await getOrder(fixture);
    await server.advanceTime(timeoutMinutes * MINUTE_MS - 1);
    expect((await getOrder(fixture)).status).toBe(status);
    await server.advanceTime(1);
    expect(await getOrder(fixture)).toMatchObject(expectedFields);
  }
  const NO_COURIER = { status: 'cancelled', cancelReason: 'no_courier' };

  test('cancels an order whose payment is still pending after 10 minutes', async () => {
    gateway.scriptOutcomes('authorise', 'lose_response');
    const fixture = await server.createOrder();
    await expectTimeout(fixture, 10, { status: 'cancelled', cancelReason: 'payment_timeout' });
    expect(await listGatewayCalls(fixture)).toContain('voidAuthorisation');
  });

  test('rejects an unanswered order after 5 minutes', async () => {
    const fixture = await server.createOrder();
    await expectTimeout(fixture, 5, { status: 'rejected', cancelReason: 'merchant_timeout' });
    expect(await listGatewayCalls(fixture)).toContain('voidAuthorisation');
  });

  test.each([
    [10, false, 10],
    [40, false, 35],
    [40, true, 10],
  ])(
    'with preparationMinutes=%i and isReady=%s, cancels after %i minutes without a courier',
    async (preparationMinutes, isReady, timeoutMinutes) => {
      const fixture = await server.createOrder();
      await server.advanceTime(4 * MINUTE_MS);
      await sendStep(fixture.merchant.staff, fixture, 'accept', { preparationMinutes });
      if (isReady) await sendStep(fixture.merchant.staff, fixture, 'mark-ready');
      await expectTimeout(fixture, timeoutMinutes, NO_COURIER);
    },
  );

  test('takes the job from a courier with no position for 10 minutes, unpaid, and restarts dispatch', async () => {
    const fixture = await server.createOrder({ status: 'courier_assigned' });
    await server.advanceTime(5 * MINUTE_MS);
    await call(fixture.courier, 'PUT /courier/state', { body: { online: true, ...CITY_CENTER } });
    await expectTimeout(fixture, 10, { status: 'accepted', courierId: null });
    expect((await sendCourierStep(fixture, 'pickup')).code).toBe('order_not_found');
    await expectTimeout(fixture, 10, NO_COURIER);
    expect((await call(fixture.courier, 'GET /courier/earnings')).days).toEqual([]);
  });

  test('restarts the timeout when a driver releases a ride', async () => {
    const fixture = await server.createOrder({ type: 'ride', status: 'courier_assigned' });
    await server.advanceTime(9 * MINUTE_MS);
    await sendCourierStep(fixture, 'release');
    expect((await getOrder(fixture)).status).toBe('placed');
    await expectTimeout(fixture, 10, NO_COURIER);
  });
});

describe('cancellation', () => {
  test('never charges a fee that the customer did not see, and charges it once', async () => {
    const fixture = await server.createOrder({ status: 'courier_assigned' });
    expect((await cancelOrder(fixture, 0)).body).toMatchObject({
      code: 'cancellation_fee_changed',
      details: { amount: 2000 },
    });
    expect(countCodes(await runConcurrently(3, () => cancelOrder(fixture, 2000)))).toEqual({
      ok: 1,
      invalid_transition: 2,
    });
    expect(await listGatewayCalls(fixture)).toEqual(['authorise 12000', 'capture 2000']);
  });

  test('caps the fee at the hold', async () => {
    const { code: promoCode } = await server.createPromotion({ kind: 'fixed', value: 11_500 });
    const fixture = await server.createOrder({ status: 'courier_assigned', promoCode });
    await cancelOrder(fixture, 500);
    expect(await listGatewayCalls(fixture)).toEqual(['authorise 500', 'capture 500']);
  });

  test('has one winner when a free cancellation races an acceptance', async () => {
    const fixture = await server.createOrder({ status: 'accepted' });
    const courier = await server.createCourier();
    await server.createOffer(fixture.order.id, courier.id);
    const responses = await Promise.all([
      cancelOrder(fixture, 0),
      send(courier, 'POST /courier/offers/{orderId}/accept', fixture),
    ]);
    expect([
      ['ok', 'offer_unavailable'],
      ['cancellation_fee_changed', 'ok'],
    ]).toContainEqual(responses.map(({ code }) => code));
    expect(await listGatewayCalls(fixture)).not.toContain('capture 2000');
  });

  test('has one winner when a cancellation races the pickup', async () => {
    const fixture = await server.createOrder({ status: 'courier_assigned' });
    const responses = await Promise.all([cancelOrder(fixture, 2000), sendCourierStep(fixture, 'pickup')]);
    expect(countCodes(responses)).toEqual({ ok: 1, invalid_transition: 1 });
    expect((await listGatewayCalls(fixture)).includes('capture 2000')).toBe(responses[0].code === 'ok');
  });

  test('is refused after pickup, as is a country change', async () => {
    const fixture = await server.createOrder({ status: 'picked_up' });
    expect((await cancelOrder(fixture, 0)).code).toBe('invalid_transition');
    for (const user of [fixture.customer, fixture.courier]) {
      expect((await send(user, 'PATCH /me', { body: { country: 'GT' } })).code).toBe('active_order_exists');
    }
  });
});

describe('proof', () => {
  test('locks delivery, by photo too, after five wrong codes', async () => {
    const fixture = await server.createOrder({ status: 'picked_up' });
    const sendWrongCode = () => sendCourierStep(fixture, 'deliver', { deliveryCode: getWrongCode(fixture) }, 'key');
    expect((await sendCourierStep(fixture, 'deliver')).code).toBe('proof_required');
    expect((await sendWrongCode()).body).toMatchObject({
      code: 'delivery_code_invalid',
      details: { remainingAttempts: 4 },
    });
    expect(countCodes(await runConcurrently(8, sendWrongCode))).toEqual({
      delivery_code_invalid: 3,
      delivery_code_locked: 5,
    });
    for (const proof of [
      { deliveryCode: fixture.order.deliveryCode },
      { photoId: await server.uploadPhoto(fixture.courier) },
    ]) {
      expect((await sendCourierStep(fixture, 'deliver', proof)).code).toBe('delivery_code_locked');
    }
    expect(await getOrder(fixture)).toMatchObject({ status: 'picked_up', isCodeLocked: true });
  });

  test('accepts a photo for one order only, and needs the age check for restricted items', async () => {
    const merchant = await server.createMerchant({ items: [{ ageRestricted: true }] });
    const fixture = await server.createOrder({ status: 'picked_up', merchant });
    const photoId = await server.uploadPhoto(fixture.courier);
    expect((await sendCourierStep(fixture, 'deliver', { photoId })).code).toBe('age_confirmation_required');
    expect((await sendCourierStep(fixture, 'deliver', { photoId, isAgeConfirmed: true })).body).toMatchObject({
      status: 'delivered',
      proofPhotoUrl: `/photos/${photoId}`,
    });
    const nextFixture = await server.createOrder({ status: 'picked_up', courier: fixture.courier });
    expect((await sendCourierStep(nextFixture, 'deliver', { photoId })).body.details.field).toBe('photoId');
  });

  test('starts a ride only with the code and ends it without proof', async () => {
    const fixture = await server.createOrder({ type: 'ride', status: 'courier_assigned' });
    expect((await sendCourierStep(fixture, 'pickup')).code).toBe('proof_required');
    expect((await sendCourierStep(fixture, 'pickup', { deliveryCode: getWrongCode(fixture) })).code).toBe(
      'delivery_code_invalid',
    );
    await sendCourierStep(fixture, 'pickup', { deliveryCode: fixture.order.deliveryCode });
    expect((await sendCourierStep(fixture, 'deliver')).body.status).toBe('delivered');
  });

  test('keeps a ride locked when its driver releases it', async () => {
    const fixture = await server.createOrder({ type: 'ride', status: 'courier_assigned' });
    await runConcurrently(5, () => sendCourierStep(fixture, 'pickup', { deliveryCode: getWrongCode(fixture) }));
    await sendCourierStep(fixture, 'release');
    expect(await getOrder(fixture)).toMatchObject({ status: 'placed', isCodeLocked: true });
  });

  test('holds the maximum of a buy errand and captures the receipt amount', async () => {
    const fixture = await server.createOrder({
      type: 'errand',
      errandKind: 'buy',
      maxPurchase: 50_000,
      status: 'picked_up',
    });
    const photoId = await server.uploadPhoto(fixture.courier);
    const deliverOrder = () => sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode });
    expect((await deliverOrder()).code).toBe('receipt_required');
    expect((await sendCourierStep(fixture, 'receipt', { amount: 50_001, photoId })).code).toBe('amount_out_of_range');
    await sendCourierStep(fixture, 'receipt', { amount: 43_250, photoId });
    await deliverOrder();
    expect(await listGatewayCalls(fixture)).toEqual(['authorise 56000', 'capture 49250']);
    expect((await call(fixture.courier, 'GET /courier/earnings')).cashBalance).toBe(6750);
  });

  test.each([
    ['respond', 'delivered', 0],
    ['decline', 'cancelled', 50_000],
  ])('ends a cash request within the request when the capture outcome is %s', async (outcome, status, cashBalance) => {
    const fixture = await server.createOrder({ type: 'cash', status: 'picked_up' });
    expect(
      (await sendCourierStep(fixture, 'deliver', { photoId: await server.uploadPhoto(fixture.courier) })).code,
    ).toBe('proof_required');
    gateway.scriptOutcomes('capture', outcome);
    expect((await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode })).body.status).toBe(
      status,
    );
    expect((await call(fixture.courier, 'GET /courier/earnings')).cashBalance).toBe(cashBalance);
    expect((await call(fixture.customer, 'GET /wallet')).outstandingBalance).toBe(0);
  });

  test('makes the courier wait while the capture of a cash request is unknown', async () => {
    const fixture = await server.createOrder({ type: 'cash', status: 'picked_up' });
    gateway.scriptOutcomes('capture', 'lose_response');
    expect(
      (await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode })).body,
    ).toMatchObject({ status: 'picked_up', codeVerifiedAt: expect.any(String) });
    expect((await sendCourierStep(fixture, 'fail', { reason: 'incident' })).code).toBe('invalid_transition');
    await server.runPendingJobs();
    expect(await getOrder(fixture)).toMatchObject({ status: 'delivered', paymentStatus: 'captured' });
  });

  test('allows "unreachable" only 10 minutes after arrival', async () => {
    const fixture = await server.createOrder({ status: 'picked_up' });
    const reportUnreachable = () => sendCourierStep(fixture, 'fail', { reason: 'unreachable' });
    await server.advanceTime(20 * MINUTE_MS);
    expect((await reportUnreachable()).code).toBe('wait_not_elapsed');
    await sendCourierStep(fixture, 'arrive');
    await server.advanceTime(10 * MINUTE_MS - 1);
    expect((await reportUnreachable()).code).toBe('wait_not_elapsed');
    await server.advanceTime(1);
    expect((await reportUnreachable()).body).toMatchObject({ status: 'cancelled', cancelReason: 'unreachable' });
  });
});

test('accepts one rating of a delivered order and applies it to merchant and courier', async () => {
  const rateOrder = (fixture) => sendStep(fixture.customer, fixture, 'rating', { stars: 4, comment: 'Muy rico' });
  expect((await rateOrder(await server.createOrder())).code).toBe('invalid_transition');
  const fixture = await server.createOrder({ status: 'delivered' });
  expect(countCodes(await runConcurrently(2, () => rateOrder(fixture)))).toEqual({ ok: 1, already_rated: 1 });
  const expectedSummary = { average: 4, count: 1 };
  expect(await getOrder(fixture)).toMatchObject({
    rating: { stars: 4, comment: 'Muy rico' },
    courier: { rating: expectedSummary },
  });
  expect(await call(fixture.merchant.staff, 'GET /merchant')).toMatchObject({
    rating: expectedSummary,
    today: { orderCount: 1, sales: 10_000 },
  });
});

test("groups earnings and whole tips by the country's day", async () => {
  server.clock.setTime('2027-01-09T02:30:00Z');
  const fixture = await server.createOrder({ status: 'delivered', paymentMethod: 'cash' });
  expect(
    countCodes(
      await runConcurrently(3, () =>
        sendStep(fixture.customer, fixture, 'tip', { amount: 1500, paymentMethod: 'card' }),
      ),
    ),
  ).toEqual({ ok: 1, already_tipped: 2 });
  server.clock.setTime('2027-01-09T06:00:00Z');
  await server.createOrder({ status: 'delivered', courier: fixture.courier });
  expect(await call(fixture.courier, 'GET /courier/earnings')).toMatchObject({
    unpaidBalance: 4700,
    cashBalance: 12_000,
    days: [
      { date: '2027-01-09', jobCount: 1, total: 1600 },
      { date: '2027-01-08', jobCount: 1, fees: 1600, tips: 1500, total: 3100 },
    ],
  });
});

test.each([
  ['María de los Ángeles Paz', 'María Á.'],
  ['Keisha 🌺 Brown', 'Keisha B.'],
])('the merchant sees the customer %s as %s', async (name, expectedName) => {
  const fixture = await server.createOrder({ customer: await server.createCustomer({ name }) });
  expect((await getOrder(fixture, fixture.merchant.staff)).customerName).toBe(expectedName);
});
