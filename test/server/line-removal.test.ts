import { expect, test } from 'vitest';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;

/** Lines of 10000, 2 × 2500 and 999, with a delivery fee of 2000 and 5% cashback. */
async function createThreeLineOrder(fields = {}) {
  const merchant = await server.createMerchant({
    cashbackBps: 500,
    items: [{}, { name: 'Cerveza', price: 2500, ageRestricted: true }, { name: 'Flan', price: 999 }],
  });
  const items = merchant.items.map(({ id }, index) => ({ itemId: id, qty: index === 1 ? 2 : 1 }));
  const parties = await server.createOrder({ merchant, items, status: 'courier_assigned', ...fields });
  const { order, params, courier, customer } = parties;
  return {
    ...parties,
    removeLine: (lineIndex, expectedLineCount, idempotencyKey) =>
      send(merchant.staff, 'POST /orders/{orderId}/remove-line', {
        params,
        body: { lineIndex, expectedLineCount },
        idempotencyKey,
      }),
    async deliverOrder() {
      await call(courier, 'POST /orders/{orderId}/pickup', { params });
      await call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
      await server.runPendingJobs();
      return call(customer, 'GET /orders/{orderId}', { params });
    },
  };
}

test('the discount, capture, cashback, age check and merchant earnings follow the remaining lines', async () => {
  const { code: promoCode } = await server.createPromotion({ minSubtotal: 15_000 });
  const { order, merchant, customer, removeLine, deliverOrder } = await createThreeLineOrder({ promoCode });
  expect(order).toMatchObject({ subtotal: 15_999, discount: 3199, total: 14_800, requiresAgeCheck: true });

  await removeLine(1, 3);
  const deliveredOrder = await deliverOrder();
  expect(deliveredOrder).toMatchObject({
    subtotal: 10_999,
    discount: 2199,
    total: 10_800,
    cashback: 440,
    removedItems: [{ name: 'Cerveza', qty: 2 }],
  });
  expect(deliveredOrder.events.map(({ type }) => type)).toContain('line_removed');
  expect(await server.countRows('payments', { id: order.paymentId, amount: 14_800, capturedAmount: 10_800 })).toBe(1);
  expect(server.messaging.notifications).toContainEqual(
    expect.objectContaining({ userId: customer.id, title: 'An item sold out' }),
  );
  const report = await call(merchant.staff, 'GET /merchant/sales', { query: { from: '2027-01-08', to: '2027-01-08' } });
  expect(report.balance).toBe(10_999 - 1649 - 440);
});

test('the wallet gets the difference back, and the courier collects less cash', async () => {
  const walletOrder = await createThreeLineOrder({ paymentMethod: 'wallet' });
  await walletOrder.removeLine(1, 3);
  await walletOrder.deliverOrder();
  expect((await call(walletOrder.customer, 'GET /wallet')).balance).toBe(100_000 - 12_999 + 549);

  const { courier, params, removeLine } = await createThreeLineOrder({ paymentMethod: 'cash' });
  await removeLine(0, 3);
  expect((await call(courier, 'GET /orders/{orderId}', { params })).cashToCollect).toBe(7999);
});

test('a fixed discount larger than the remainder leaves a total of zero and releases the hold', async () => {
  const { code: promoCode } = await server.createPromotion({ kind: 'fixed', value: 5000 });
  const { removeLine, deliverOrder } = await createThreeLineOrder({ promoCode });
  expect((await removeLine(0, 3)).body).toMatchObject({ discount: 5000, total: 2999 });
  expect((await removeLine(0, 2)).body).toMatchObject({ discount: 2999, total: 0 });
  expect((await removeLine(0, 1)).code).toBe('last_order_line');
  expect(await deliverOrder()).toMatchObject({ paymentStatus: 'voided', cashback: 0 });
});

test('the maximum discount that applied at placement still applies', async () => {
  const promotion = await server.createPromotion({ maxDiscount: 700 });
  const { removeLine } = await createThreeLineOrder({ status: 'placed', promoCode: promotion.code });
  await server.updateRow('promotions', promotion.id, { maxDiscount: 100 });
  expect((await removeLine(1, 3)).body).toMatchObject({ discount: 700, total: 12_299 });
});

test('a retry or a stale screen never removes another line', async () => {
  const { removeLine, customer, params } = await createThreeLineOrder({ status: 'placed' });
  expect(countCodes(await runConcurrently(3, () => removeLine(0, 3, 'retried')))).toEqual({ ok: 3 });
  expect((await removeLine(0, 3, 'other-device')).code).toBe('invalid_transition');
  expect((await removeLine(2, 2)).body.details).toEqual({ field: 'lineIndex' });
  expect(await call(customer, 'GET /orders/{orderId}', { params })).toMatchObject({
    status: 'placed',
    items: [{ name: 'Cerveza' }, { name: 'Flan' }],
  });
});

test('no line is removed after pickup', async () => {
  const { removeLine } = await createThreeLineOrder({ status: 'picked_up' });
  expect((await removeLine(0, 3)).code).toBe('invalid_transition');
});
