import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { expect, test } from 'vitest';
import { createAdminFixtures } from '../support/admin-fixtures.ts';
import { createPlace } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, listItems } = await createAdminFixtures(server);

const getDetail = (params) => call('GET /admin/orders/{orderId}', { params });
const reassignOrder = async (params, courier) =>
  (await send('POST /admin/orders/{orderId}/reassign', { params, body: { courierId: courier?.id } })).code;

async function findFlag({ orderId }) {
  return (await listItems('GET /admin/orders', { state: 'flagged' })).find(({ id }) => id === orderId)?.attentionReason;
}

function sendRefund({ params, order }, amount, bearer = 'platform', input = {}) {
  const body = { paymentId: order.paymentId, amount, bearer, reason: 'Faltó una bebida' };
  return send('POST /admin/orders/{orderId}/refunds', { params, body, ...input });
}

test('the live map has active orders at their next stop, and online couriers', async () => {
  const { order, courier } = await server.createOrder({ status: 'picked_up' });
  await server.createCourier();
  await server.createCourier({ online: false });
  expect(await call('GET /admin/live-map', { query: { country: 'HN' } })).toMatchObject({
    orders: [{ id: order.id, isPickedUp: true, lat: order.dropoff.lat }],
    couriers: [{ id: courier.id, orderId: order.id }, { orderId: null }],
    activeOrderCount: 1,
    onlineCourierCount: 2,
    freeCourierCount: 1,
  });
});

test('a ready order without offers is flagged before and after it times out, until resolved', async () => {
  const { params } = await server.createOrder({ type: 'errand' });
  const preparingOrder = await server.createOrder({ status: 'accepted' });
  const offeredOrder = await server.createOrder({ type: 'errand' });
  expect(await findFlag(params)).toBeUndefined();
  await server.advanceTime(2 * MINUTE_MS);
  await server.createOffer(offeredOrder.order.id, (await server.createCourier({ online: false })).id);
  expect(await Promise.all([params, preparingOrder.params, offeredOrder.params].map(findFlag))).toEqual([
    'no_eligible_courier',
    undefined,
    undefined,
  ]);

  await server.advanceTime(8 * MINUTE_MS);
  expect(await findFlag(params)).toBe('no_courier');
  await call('POST /admin/orders/{orderId}/resolve', { params });
  expect(await findFlag(params)).toBeUndefined();
});

test('orders are found by number, phone or e-mail as people type them', async () => {
  const customer = await server.createCustomer({ phone: '+50499887766' });
  const { order } = await server.createOrder({ customer, status: 'delivered' });
  for (const search of [
    ` #${order.number.toLowerCase()}`,
    '9988-7766',
    '+504 9988 7766',
    '(504) 99887766',
    customer.email.toUpperCase(),
  ])
    expect(await listItems('GET /admin/orders', { country: 'JM', state: 'active', search }), search).toMatchObject([
      { id: order.id },
    ]);
  expect(await listItems('GET /admin/orders', { state: 'past', search: '9988-7767' })).toEqual([]);
});

test('an order is assigned only to a free courier with a suitable vehicle and enough cash', async () => {
  const { params, courier: firstCourier } = await server.createOrder({ type: 'cash', status: 'courier_assigned' });
  const farCourier = await server.createCourier({ cashBalance: 50_000, position: createPlace(9) });
  const nearCourier = await server.createCourier({ cashBalance: 50_000 });
  const underfundedCourier = await server.createCourier({ cashBalance: 49_999 });
  const { items } = await call('GET /admin/orders/{orderId}/eligible-couriers', { params });
  expect(items.map(({ id }) => id)).toEqual([nearCourier.id, farCourier.id]);

  expect(await reassignOrder(params, underfundedCourier)).toBe('courier_not_eligible');
  expect((await getDetail(params)).courier.id).toBe(firstCourier.id);
  for (const courier of [farCourier, firstCourier]) {
    expect(await reassignOrder(params, courier)).toBe('ok');
    expect((await server.call(courier, 'GET /orders/{orderId}', { params })).status).toBe('courier_assigned');
  }
  expect(await reassignOrder(params)).toBe('ok');
  expect((await getDetail(params)).order).toMatchObject({ status: 'placed', courierId: null });
  expect(await reassignOrder((await server.createOrder({ status: 'picked_up' })).params)).toBe('invalid_transition');
});

test('concurrent assignments give a courier one job', async () => {
  const courier = await server.createCourier();
  const orders = await runConcurrently(3, () => server.createOrder({ type: 'errand' }));
  const codes = await Promise.all(orders.map(({ params }) => reassignOrder(params, courier)));
  expect(codes.sort()).toEqual(['courier_not_eligible', 'courier_not_eligible', 'ok']);
});

test('a new code unlocks delivery and reaches only the customer', async () => {
  const { order, params, courier, customer } = await server.createOrder({ status: 'picked_up' });
  const deliverOrder = (deliveryCode) =>
    server.send(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode } });
  await runConcurrently(5, () => deliverOrder(order.deliveryCode === '0000' ? '0001' : '0000'));
  await expect(call('POST /admin/orders/{orderId}/resolve', { params })).rejects.toThrow('invalid_transition');
  expect(await findFlag(params)).toBe('code_locked');

  await call('POST /admin/orders/{orderId}/reissue-code', { params });
  expect(await findFlag(params)).toBeUndefined();
  expect((await getDetail(params)).order).not.toHaveProperty('deliveryCode');
  expect((await deliverOrder(order.deliveryCode)).code).toBe('delivery_code_invalid');
  const { deliveryCode } = await server.call(customer, 'GET /orders/{orderId}', { params });
  expect((await deliverOrder(deliveryCode)).code).toBe('ok');
});

test('cancelling charges no fee and releases the hold', async () => {
  const { params, customer } = await server.createOrder({ status: 'courier_assigned', paymentMethod: 'wallet' });
  await call('POST /admin/orders/{orderId}/cancel', { params, body: { reason: 'Calle cerrada' } });
  const { order, timeline } = await getDetail(params);
  expect(order).toMatchObject({ cancelReason: 'admin_cancelled', cancelNote: 'Calle cerrada', cancellationFee: 0 });
  expect(timeline.at(-1)).toMatchObject({ type: 'cancelled', actorRole: 'admin', actorName: 'Elena Flores' });
  expect(await server.call(customer, 'GET /wallet')).toMatchObject({ balance: 100_000, held: 0 });
});

test('a cash order is refunded to the wallet, once per key and never above its total', async () => {
  const job = await server.createOrder({ status: 'delivered', paymentMethod: 'cash' });
  const replays = await runConcurrently(3, () => sendRefund(job, 3000, 'merchant', { idempotencyKey: 'refund-1' }));
  expect(new Set(replays.map(({ body }) => body.id)).size).toBe(1);
  await sendRefund(job, 1000, 'courier');
  expect(countCodes(await runConcurrently(3, () => sendRefund(job, 4000)))).toEqual({
    ok: 2,
    refund_exceeds_payment: 1,
  });

  expect((await server.call(job.customer, 'GET /wallet')).balance).toBe(12_000);
  expect((await call('GET /admin/merchants/{merchantId}', { params: { merchantId: job.merchant.id } })).balance).toBe(
    5500,
  );
  expect(await listItems('GET /admin/couriers', { search: job.courier.email })).toMatchObject([
    { balance: 600, cashBalance: 12_000 },
  ]);
  const { refunds, timeline } = await getDetail(job.params);
  expect(refunds.map(({ amount }) => amount).sort()).toEqual([1000, 3000, 4000, 4000]);
  expect(timeline.filter(({ type }) => type === 'refunded')).toHaveLength(4);
  expect(await server.countRows('auditEntries', { orderId: job.order.id })).toBe(4);
});

test("a card refund reverses cashback in proportion, and another order's payment is refused", async () => {
  const job = await server.createOrder({
    status: 'delivered',
    merchant: await server.createMerchant({ cashbackBps: 500 }),
  });
  await server.runPendingJobs();
  await sendRefund(job, 3000);
  await server.runPendingJobs();
  expect(await getDetail(job.params)).toMatchObject({
    payments: [{ capturedAmount: 12_000, refundedAmount: 3000, cashback: 375 }],
    refunds: [{ amount: 3000, status: 'refunded_to_card' }],
  });
  expect((await sendRefund({ ...job, params: (await server.createOrder()).params }, 100)).code).toBe('not_found');
});

test.each([
  [{ type: 'delivery' }, 12_000],
  [{ type: 'cash' }, 4500],
  [{ type: 'errand', errandKind: 'buy', maxPurchase: 50_000 }, 6000],
  [{ type: 'errand', errandKind: 'buy', maxPurchase: 50_000, receiptAmount: 43_250 }, 49_250],
])('a failed delivery of %o is charged once, as %i', async (fields, expectedAmount) => {
  const { params, courier, customer } = await server.createOrder({ status: 'picked_up', ...fields });
  const sendCharge = () => send('POST /admin/orders/{orderId}/charge', { params });
  expect((await sendCharge()).code).toBe('invalid_transition');
  await server.call(courier, 'POST /orders/{orderId}/fail', { params, body: { reason: 'refused' } });
  expect(await findFlag(params)).toBe('delivery_failed');

  expect(countCodes(await runConcurrently(3, sendCharge))).toEqual({ ok: 1, already_processed: 2 });
  expect(await server.call(customer, 'GET /wallet')).toMatchObject({
    outstandingBalance: expectedAmount,
    outstandingCharges: [{ reason: 'failed_delivery', amount: expectedAmount, orderId: params.orderId }],
  });
  expect(await findFlag(params)).toBeUndefined();
});
