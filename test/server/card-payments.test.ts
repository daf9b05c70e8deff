import { DAY_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { callGateway } from '@superapp/server/modules/payments/call-gateway.ts';
import { afterEach, expect, test, vi } from 'vitest';
import { createOrderSteps } from '../support/order-steps.ts';
import { runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, gateway, clock } = server;
const { getOrder } = createOrderSteps(server);

function createPendingOrder(outcome = 'lose_response') {
  gateway.scriptOutcomes('authorise', outcome);
  return server.createOrder();
}

async function expectHiddenFromMerchant(fixture) {
  expect((await call(fixture.merchant.staff, 'GET /orders')).items).toEqual([]);
  expect((await send(fixture.merchant.staff, 'GET /orders/{orderId}', fixture)).code).toBe('order_not_found');
  expect(server.messaging.notifications.map(({ userId }) => userId)).not.toContain(fixture.merchant.staff.id);
}

afterEach(() => {
  gateway.beforeResponse = () => undefined;
  return server.runPendingJobs();
});

test('keeps exactly one default card and stores a repeated card once', async () => {
  const user = await server.createUser();
  const addCard = (number) => call(user, 'POST /cards', { body: { number, expiry: '1/2031', cvc: '123' } });
  const listCards = async () =>
    (await call(user, 'GET /cards')).items.map(({ last4, isDefault }) => [last4, isDefault]);
  const [firstCard] = await runConcurrently(3, () => addCard('4242 4242 4242 4242'));
  expect(firstCard).toEqual({ id: expect.any(String), brand: 'Visa', last4: '4242', expiry: '01/31', isDefault: true });
  const params = { cardId: (await addCard('5555-5555-5555-4444')).id };
  await call(user, 'POST /cards/{cardId}/make-default', { params });
  expect(await listCards()).toEqual([
    ['4444', true],
    ['4242', false],
  ]);
  await call(user, 'DELETE /cards/{cardId}', { params });
  expect(await listCards()).toEqual([['4242', true]]);
});

test.each([
  ['number', '4242424242424241'],
  ['expiry', '12/26'],
  ['cvc', '98765'],
])('refuses an invalid card %s without quoting it', async (field, value) => {
  const { body } = await send(await server.createUser(), 'POST /cards', {
    body: { number: '4242424242424242', expiry: '12/30', cvc: '123', [field]: value },
  });
  expect(body).toMatchObject({ code: 'invalid_card', details: { field } });
  expect(body.message).not.toContain(value);
});

test('accepts a retry of the tenth card, and refuses an eleventh', async () => {
  const user = await server.createUser();
  const addCard = (index) =>
    send(user, 'POST /cards', { body: { number: '4242424242424242', expiry: `12/${30 + index}`, cvc: '123' } });
  await runConcurrently(10, addCard);
  expect([(await addCard(9)).code, (await addCard(10)).code]).toEqual(['ok', 'limit_reached']);
  expect((await call(user, 'GET /cards')).items).toHaveLength(10);
});

test("refuses another user's card", async () => {
  const { cardId } = await server.createCustomer();
  expect(
    (await send(await server.createCustomer(), 'POST /wallet/topups', { body: { amount: 1000, cardId } })).code,
  ).toBe('card_not_found');
});

test('charges the chosen card, or the default card if none is chosen', async () => {
  const customer = await server.createCustomer();
  const { id: cardId } = await call(customer, 'POST /cards', {
    body: { number: '5555555555554444', expiry: '12/30', cvc: '123' },
  });
  await call(customer, 'POST /cards/{cardId}/make-default', { params: { cardId } });
  const body = await server.buildOrderRequest(customer, { type: 'ride' });
  expect((await call(customer, 'POST /orders', { body })).card.last4).toBe('4242');
  expect((await call(customer, 'POST /orders', { body: { ...body, cardId: undefined } })).card.last4).toBe('4444');
});

test('holds an order as payment_pending when the response is lost, until the status query places it', async () => {
  const fixture = await createPendingOrder();
  gateway.scriptOutcomes('getPaymentStatus', 'reject');
  await server.runPendingJobs();
  expect((await getOrder(fixture)).status).toBe('payment_pending');
  await expectHiddenFromMerchant(fixture);
  await server.runPendingJobs();
  expect((await getOrder(fixture, fixture.merchant.staff)).status).toBe('placed');
  expect(gateway.listCalls(fixture.order.paymentId)).toEqual([
    'authorise 12000',
    'getPaymentStatus',
    'getPaymentStatus',
  ]);
});

test('cancels a pending order whose request never reached the gateway', async () => {
  const fixture = await createPendingOrder('lose_request');
  await server.runPendingJobs();
  expect(await getOrder(fixture)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'payment_declined',
    declineReason: 'not_processed',
  });
});

test.each([
  [
    'the customer cancels',
    (fixture) =>
      call(fixture.customer, 'POST /orders/{orderId}/cancel', { ...fixture, body: { expectedCancellationFee: 0 } }),
  ],
  ['10 minutes pass', () => server.advanceTime(10 * MINUTE_MS)],
])('voids once an approval that arrives twice after %s', async (_name, cancelOrder) => {
  const fixture = await createPendingOrder();
  await cancelOrder(fixture);
  await runConcurrently(2, () => server.sendCallback(fixture.order.paymentId));
  await server.runPendingJobs();
  expect(await getOrder(fixture)).toMatchObject({ status: 'cancelled', paymentStatus: 'voided' });
  expect(gateway.listCalls(fixture.order.paymentId)).toEqual(['authorise 12000', 'voidAuthorisation']);
  await expectHiddenFromMerchant(fixture);
});

test('applies a callback that precedes the response once, and ignores a later decline', async () => {
  gateway.beforeResponse = (_operation, paymentId) => server.sendCallback(paymentId);
  const fixture = await server.createOrder();
  const { paymentId } = fixture.order;
  await server.sendCallback(
    paymentId,
    gateway.createCallback(paymentId, { status: 'declined', reason: 'card_declined' }),
  );
  expect(await getOrder(fixture)).toMatchObject({
    status: 'placed',
    paymentStatus: 'authorised',
    events: [{ type: 'placed' }],
  });
});

test('voids an approval that follows a recorded decline', async () => {
  const { paymentId } = (await createPendingOrder()).order;
  await server.sendCallback(
    paymentId,
    gateway.createCallback(paymentId, { status: 'declined', reason: 'card_declined' }),
  );
  await server.sendCallback(paymentId);
  await server.runPendingJobs();
  expect(gateway.holdsByPaymentId.get(paymentId).state).toBe('voided');
});

test('voids a request that may still be in transit, and retries a void with an unknown result', async () => {
  const { paymentId } = (await createPendingOrder('lose_request')).order;
  await server.runPendingJobs(['reconcile_payment']);
  gateway.scriptOutcomes('voidAuthorisation', 'lose_request');
  for (const expectedCount of [1, 2, 2]) {
    await server.runPendingJobs(['void_orphaned_hold']);
    expect(gateway.listCalls(paymentId).filter((entry) => entry === 'voidAuthorisation')).toHaveLength(expectedCount);
  }
});

test('treats 20 s without a response from the gateway as an unknown result', async () => {
  vi.useFakeTimers({ now: 0 });
  const result = callGateway({ paymentGateway: gateway }, () => new Promise(() => undefined));
  vi.runAllTimers();
  const elapsedMs = Date.now();
  vi.useRealTimers();
  expect([elapsedMs, (await result).status]).toEqual([20_000, 'unknown']);
});

test('leaves no debt if the void of a cancelled order is declined', async () => {
  const fixture = await server.createOrder();
  gateway.scriptOutcomes('voidAuthorisation', 'decline');
  await call(fixture.customer, 'POST /orders/{orderId}/cancel', { ...fixture, body: { expectedCancellationFee: 0 } });
  await server.runPendingJobs(['settle_payment']);
  expect((await getOrder(fixture)).paymentStatus).toBe('voided');
  expect((await call(fixture.customer, 'GET /wallet')).outstandingBalance).toBe(0);
});

test('captures a timed-out QR payment after its callback, without a status query', async () => {
  const customer = await server.createCustomer();
  const { payCode } = await server.createMerchant({ cashbackBps: 500 });
  gateway.scriptOutcomes('authorise', 'lose_response');
  const payment = await call(customer, 'POST /merchant-payments', {
    body: { payCode, amount: 2000, paymentMethod: 'card' },
  });
  await server.sendCallback(payment.id);
  await server.runPendingJobs();
  expect(gateway.listCalls(payment.id)).toEqual(['authorise 2000', 'capture 2000']);
  expect((await call(customer, 'GET /wallet')).balance).toBe(100);
});

test('rejects a wrongly signed or stale callback', async () => {
  const fixture = await createPendingOrder();
  const { paymentId } = fixture.order;
  const callback = gateway.createCallback(paymentId);
  expect(await server.sendCallback(paymentId, { ...callback, body: `${callback.body} ` })).toBe(400);
  clock.advanceTime(6 * MINUTE_MS);
  expect(await server.sendCallback(paymentId, callback)).toBe(400);
  expect((await getOrder(fixture)).status).toBe('payment_pending');
});

test('retries an unknown capture and credits cashback once, at capture', async () => {
  const fixture = await server.createOrder({
    status: 'delivered',
    merchant: await server.createMerchant({ cashbackBps: 430 }),
  });
  gateway.scriptOutcomes('capture', 'lose_request', 'lose_response');
  for (const expectedBalance of [0, 0, 430, 430]) {
    await server.runPendingJobs(['settle_payment']);
    expect((await call(fixture.customer, 'GET /wallet')).balance).toBe(expectedBalance);
  }
});

test.each([
  ['card_declined', () => gateway.scriptOutcomes('capture', 'decline')],
  ['hold_expired', () => clock.advanceTime(8 * DAY_MS)],
])('turns a capture refused with %s into an outstanding balance', async (declineReason, causeRefusal) => {
  const fixture = await server.createOrder({
    status: 'delivered',
    merchant: await server.createMerchant({ cashbackBps: 500 }),
  });
  causeRefusal();
  await server.runPendingJobs();
  expect(await getOrder(fixture, await server.createUser({ role: 'admin' }))).toMatchObject({
    status: 'delivered',
    declineReason,
    cashback: 0,
    attentionReason: 'capture_failed',
  });
  expect(await call(fixture.customer, 'GET /wallet')).toMatchObject({
    balance: 0,
    outstandingBalance: 12_000,
    outstandingCharges: [{ reason: 'refused_charge', amount: 12_000, orderId: fixture.order.id }],
  });
});
