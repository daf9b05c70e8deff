import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { describe, expect, test } from 'vitest';
import { CITY_CENTER } from '../support/fixture-values.ts';
import { createOrderSteps } from '../support/order-steps.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, gateway, messaging } = server;
const { sendStep, sendCourierStep, getOrder, listGatewayCalls } = createOrderSteps(server);

const cancelOrder = (fixture, expectedCancellationFee) =>
  sendStep(fixture.customer, fixture, 'cancel', { expectedCancellationFee });

test('records the timeline, captures at delivery and notifies each party in their language', async () => {
  const customer = await server.createCustomer({ language: 'es' });
  const fixture = await server.createOrder({ status: 'picked_up', customer });
  expect(await listGatewayCalls(fixture)).toEqual(['authorise 12000']);
  expect(fixture.order.number).toMatch(/^[A-Z0-9]{4}$/);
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

test.each([
  ['mark-ready', 'accepted', 'readyAt', 'ready'],
  ['arrive', 'courier_assigned', 'arrivedAtPickupAt', 'arrived_at_pickup'],
  ['arrive', 'picked_up', 'arrivedAtDropoffAt', 'arrived_at_dropoff'],
])('%s keeps status=%s and sets %s once', async (step, status, field, eventType) => {
  const fixture = await server.createOrder({ status });
  const user = fixture.courier ?? fixture.merchant.staff;
  const createdAt = server.clock.getNow().toISOString();
  await sendStep(user, fixture, step);
  server.clock.advanceTime(MINUTE_MS);
  const { body: order } = await sendStep(user, fixture, step);
  expect(order).toMatchObject({ status, [field]: createdAt });
  expect(order.events).toEqual([...fixture.order.events, { type: eventType, createdAt }]);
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

  test('keeps a running courier timeout when the order is marked ready', async () => {
    const fixture = await server.createOrder({ status: 'accepted' });
    await server.advanceTime(4 * MINUTE_MS);
    await sendStep(fixture.merchant.staff, fixture, 'mark-ready');
    await expectTimeout(fixture, 6, NO_COURIER);
  });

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
    await sendCourierStep(fixture, 'arrive');
    await sendCourierStep(fixture, 'release');
    expect(await getOrder(fixture)).toMatchObject({ status: 'placed', arrivedAtPickupAt: null });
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

  test('is refused after pickup, as is a country change until the order ends', async () => {
    const fixture = await server.createOrder({ status: 'picked_up' });
    expect((await cancelOrder(fixture, 0)).code).toBe('invalid_transition');
    for (const user of [fixture.customer, fixture.courier]) {
      expect((await send(user, 'PATCH /me', { body: { country: 'GT' } })).code).toBe('active_order_exists');
    }
    expect((await send(fixture.customer, 'PATCH /me', { body: { country: 'HN' } })).code).toBe('ok');
    await sendCourierStep(fixture, 'deliver', { deliveryCode: fixture.order.deliveryCode });
    expect((await call(fixture.customer, 'PATCH /me', { body: { country: 'GT' } })).country).toBe('GT');
  });
});

test('accepts one rating of a delivered order and applies it to merchant and courier', async () => {
  const rateOrder = (fixture) => sendStep(fixture.customer, fixture, 'rating', { stars: 4, comment: 'Muy rico' });
  const activeFixture = await server.createOrder({ status: 'picked_up' });
  expect((await rateOrder(activeFixture)).code).toBe('invalid_transition');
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
  expect((await getOrder(activeFixture)).courier).toEqual(activeFixture.order.courier);
  expect(await server.countRows('merchants', { id: activeFixture.merchant.id, ratingCount: 0 })).toBe(1);
});

test('accepts only 1 to 5 stars, and averages them', async () => {
  const fixture = await server.createOrder({ status: 'delivered' });
  const nextFixture = await server.createOrder({ status: 'delivered', courier: fixture.courier });
  const rateOrder = (ratedFixture, stars) => sendStep(ratedFixture.customer, ratedFixture, 'rating', { stars });
  for (const stars of [0, 6]) {
    expect((await rateOrder(fixture, stars)).body).toMatchObject({
      code: 'invalid_input',
      details: { field: 'stars' },
    });
  }
  await rateOrder(fixture, 1);
  expect((await rateOrder(nextFixture, 5)).body.courier.rating).toEqual({ average: 3, count: 2 });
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
