import { HOUR_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { findInvariantViolations } from '@superapp/server/modules/ledger/invariants.ts';
import { expect, test } from 'vitest';
import { createAdminFixtures } from '../support/admin-fixtures.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, listItems } = await createAdminFixtures(server);

const deliverCashOrder = (fields) => server.createOrder({ status: 'delivered', paymentMethod: 'cash', ...fields });
const settleMerchant = ({ id }, body, input) =>
  send('POST /admin/merchants/{merchantId}/settlements', { params: { merchantId: id }, body, ...input });
const settleCourier = ({ id }, body) =>
  send('POST /admin/couriers/{courierId}/settlements', { params: { courierId: id }, body });
const getMerchantBalance = async ({ id }) =>
  (await call('GET /admin/merchants/{merchantId}', { params: { merchantId: id } })).balance;

test("the report counts by the country's day, and its sales exclude cash handed over", async () => {
  await server.advanceTime(11 * HOUR_MS + 30 * MINUTE_MS);
  await deliverCashOrder();
  await server.createOrder({ type: 'cash', status: 'delivered' });
  await server.createOrder();
  const { order, params, courier } = await server.createOrder({ status: 'picked_up' });
  await server.advanceTime(30 * MINUTE_MS);
  await server.call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });

  expect(
    await call('GET /admin/daily-report', { query: { country: 'HN', from: '2027-01-07', to: '2027-01-09' } }),
  ).toEqual({
    totals: { deliveredCount: 3, cancelledCount: 1, sales: 28_500, averageDeliveryMinutes: 10 },
    days: [
      { date: '2027-01-07', deliveredCount: 0, cancelledCount: 0, sales: 0, averageDeliveryMinutes: null },
      { date: '2027-01-08', deliveredCount: 2, cancelledCount: 0, sales: 16_500, averageDeliveryMinutes: 0 },
      { date: '2027-01-09', deliveredCount: 1, cancelledCount: 1, sales: 12_000, averageDeliveryMinutes: 30 },
    ],
  });
});

test('concurrent and repeated payouts never exceed the balance', async () => {
  const { merchant } = await deliverCashOrder();
  await runConcurrently(3, () =>
    settleMerchant(merchant, { kind: 'payout', amount: 500 }, { idempotencyKey: 'payout-1' }),
  );
  expect(await getMerchantBalance(merchant)).toBe(8000);
  const responses = await runConcurrently(5, () => settleMerchant(merchant, { kind: 'payout', amount: 4000 }));
  expect(countCodes(responses)).toEqual({ ok: 2, settlement_exceeds_balance: 3 });
  expect(await getMerchantBalance(merchant)).toBe(0);
});

test("a merchant's negative balance is collected, and a merchant gets no float", async () => {
  const { merchant, order, params } = await deliverCashOrder();
  await settleMerchant(merchant, { kind: 'payout', amount: 8500 });
  await call('POST /admin/orders/{orderId}/refunds', {
    params,
    body: { paymentId: order.paymentId, amount: 2500, bearer: 'merchant', reason: 'Frío' },
  });
  expect(await getMerchantBalance(merchant)).toBe(-2500);
  for (const [kind, amount] of [
    ['payout', 1],
    ['float_issue', 1],
    ['debt_collection', 2501],
  ])
    expect((await settleMerchant(merchant, { kind, amount })).code).toBe('settlement_exceeds_balance');
  await settleMerchant(merchant, { kind: 'debt_collection', amount: 2500 });
  expect(await getMerchantBalance(merchant)).toBe(0);
});

test('a refund and its cashback reversal are based on the captured amount, not on the hold', async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500, items: [{}, { name: 'Flan' }] });
  const items = merchant.items.map(({ id }) => ({ itemId: id, qty: 1 }));
  const { order, params, customer, courier } = await server.createOrder({
    status: 'courier_assigned',
    paymentMethod: 'wallet',
    merchant,
    items,
  });
  await server.call(merchant.staff, 'POST /orders/{orderId}/remove-line', {
    params,
    body: { lineIndex: 1, expectedLineCount: 2 },
  });
  await server.call(courier, 'POST /orders/{orderId}/pickup', { params });
  await server.call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
  const sendRefund = (amount) =>
    send('POST /admin/orders/{orderId}/refunds', {
      params,
      body: { paymentId: order.paymentId, amount, bearer: 'platform', reason: 'Frío' },
    });
  expect((await sendRefund(12_001)).code).toBe('refund_exceeds_payment');
  await sendRefund(12_000);
  expect(await server.call(customer, 'GET /wallet')).toMatchObject({ balance: 100_000, cashbackEarned: 0 });
});

test("a courier's float, collected cash and earnings settle to zero", async () => {
  const { courier } = await deliverCashOrder();
  const listBalances = () => listItems('GET /admin/couriers', { search: courier.email });
  await settleCourier(courier, { kind: 'float_issue', amount: 50_000 });
  expect(await listBalances()).toMatchObject([{ balance: 1600, cashBalance: 62_000 }]);
  const responses = await runConcurrently(3, () => settleCourier(courier, { kind: 'cash_remittance', amount: 62_000 }));
  expect(countCodes(responses)).toEqual({ ok: 1, settlement_exceeds_balance: 2 });
  await settleCourier(courier, { kind: 'payout', amount: 1600 });
  expect(await listBalances()).toMatchObject([{ balance: 0, cashBalance: 0 }]);
  expect(await listItems('GET /admin/couriers', { search: courier.email, isUnsettled: true })).toEqual([]);
});

test("a courier's earnings cannot be paid out in another currency", async () => {
  const { courier } = await deliverCashOrder({ type: 'errand' });
  await server.db.updateTable('courierStates').set({ country: 'GT' }).where('courierId', '=', courier.id).execute();
  expect((await settleCourier(courier, { kind: 'payout', amount: 1 })).body).toMatchObject({
    code: 'settlement_exceeds_balance',
    details: { currency: 'GTQ', amount: 0 },
  });
});

test("a merchant's cashback rate is at most 20%", async () => {
  const params = { merchantId: (await server.createMerchant()).id };
  const setCashbackRate = (cashbackBps) =>
    send('PUT /admin/merchants/{merchantId}/terms', {
      params,
      body: { commissionBps: 1500, cashbackBps, deliveryRadiusKm: 10 },
    });
  expect([(await setCashbackRate(2000)).code, (await setCashbackRate(2001)).code]).toEqual(['ok', 'invalid_input']);
});

test.each([
  ['orderTypes.0', { orderTypes: ['cash'] }],
  ['title.en', { title: { es: 'Gratis', en: ' ' } }],
])('a promotion with an invalid %s is refused', async (field, fields) => {
  const body = {
    country: 'HN',
    code: 'GRATIS',
    title: { es: 'Gratis', en: 'Free' },
    kind: 'percent',
    value: 10_000,
    minSubtotal: 0,
    maxDiscount: null,
    orderTypes: ['delivery'],
    startsOn: '2027-01-08',
    endsOn: '2027-01-31',
    maxUsesPerUser: 1,
    maxTotalUses: null,
    isListed: true,
    ...fields,
  };
  expect((await send('POST /admin/promotions', { body })).body).toMatchObject({
    code: 'invalid_input',
    details: { field },
  });
});

test('cash that the current job needs cannot be remitted', async () => {
  const courier = await server.createCourier({ cashBalance: 70_000 });
  await server.createOrder({ type: 'cash', status: 'courier_assigned', courier });
  const { body } = await settleCourier(courier, { kind: 'cash_remittance', amount: 20_001 });
  expect(body).toMatchObject({ code: 'settlement_exceeds_balance', details: { field: 'amount', amount: 20_000 } });
});

test('a courier who remits cash after an offer cannot accept a job that needs it', async () => {
  const courier = await server.createCourier({ cashBalance: 50_000 });
  const { order, params } = await server.createOrder({ type: 'cash', cashAmount: 50_000 });
  await server.createOffer(order.id, courier.id);
  await settleCourier(courier, { kind: 'cash_remittance', amount: 1 });
  const { code } = await server.send(courier, 'POST /courier/offers/{orderId}/accept', { params });
  expect(code).toBe('offer_unavailable');
});

test('exports have major units, local times and no formulas', async () => {
  const merchant = await server.createMerchant({ name: '=Pupusas' });
  await deliverCashOrder({ merchant });
  await settleMerchant(merchant, { kind: 'payout', amount: 1050, reference: 'ACH 42' });
  const query = { country: 'HN', language: 'es', from: '2027-01-09', to: '2027-01-09' };
  expect(String(await call('GET /admin/balances/export', { query }))).toContain(
    `Comercio,'=Pupusas,${merchant.payCode},HNL,74.50,\r\n`,
  );
  expect(String(await call('GET /admin/settlements/export', { query }))).toContain(
    "2027-01-09 00:00,Pago,Comercio,'=Pupusas,HNL,10.50,ACH 42,Elena Flores\r\n",
  );
  expect(await listItems('GET /admin/audit-entries', { isSettlement: true, search: 'ach 42' })).toMatchObject([
    { action: 'payout', amount: 1050 },
  ]);
});

const reverseSettlement = ({ id }) =>
  send('POST /admin/settlements/{settlementId}/reverse', {
    params: { settlementId: id },
    body: { reason: 'Duplicado' },
  });

test('a payout is reversed once, and the statement, history and export show both entries', async () => {
  const { merchant } = await deliverCashOrder({ merchant: await server.createMerchant({ name: 'Anafre' }) });
  const { body: payout } = await settleMerchant(merchant, { kind: 'payout', amount: 8500 });
  const responses = await runConcurrently(4, () => reverseSettlement(payout));
  expect(countCodes(responses)).toEqual({ ok: 1, already_processed: 3 });
  expect(await getMerchantBalance(merchant)).toBe(8500);

  const history = await listItems('GET /admin/audit-entries', { isSettlement: true, search: 'Anafre' });
  expect(history).toMatchObject([
    { action: 'payout_reversed', recordId: payout.id, isReversed: false },
    { action: 'payout', isReversed: true },
  ]);
  expect((await reverseSettlement(history[0])).code).toBe('not_found');
  const query = { country: 'HN', language: 'es', from: '2027-01-08', to: '2027-01-09' };
  expect(String(await call('GET /admin/settlements/export', { query }))).toContain(
    'Pago anulado,Comercio,Anafre,HNL,-85.00,Duplicado',
  );
  expect((await server.call(merchant.staff, 'GET /merchant/statement', { query })).items[0]).toMatchObject({
    type: 'settlement_reversal',
    amount: 8500,
  });
  expect((await server.call(merchant.staff, 'GET /merchant/sales', { query })).totals).toMatchObject({
    payouts: 0,
    closingBalance: 8500,
  });
});

test.each(['payout', 'float_issue', 'cash_remittance'])(
  "reversing a %s restores a courier's balances",
  async (kind) => {
    const { courier } = await deliverCashOrder();
    const earnings = await server.call(courier, 'GET /courier/earnings');
    const { body } = await reverseSettlement((await settleCourier(courier, { kind, amount: 1000 })).body);
    expect(body).toMatchObject({ action: `${kind}_reversed`, userId: courier.id, amount: 1000 });
    expect(await server.call(courier, 'GET /courier/earnings')).toEqual(earnings);
  },
);

async function payAtCounter(paymentMethod, merchantName = 'Farmacia Luz') {
  const merchant = await server.createMerchant({ name: merchantName, cashbackBps: 500 });
  const customer = await server.createCustomer({ walletBalance: 2000 });
  const payment = await server.call(customer, 'POST /merchant-payments', {
    body: { payCode: merchant.payCode, amount: 2000, paymentMethod },
  });
  return { merchant, customer, payment, params: { paymentId: payment.id } };
}

test('a counter payment is found by receipt number, merchant or customer, in its country only', async () => {
  const { payment, customer } = await payAtCounter('card', 'Ferretería Única');
  await payAtCounter('card');
  for (const search of [`#${payment.number.toLowerCase()}`, 'ferreteria unica', customer.email])
    expect(await listItems('GET /admin/counter-payments', { search })).toMatchObject([{ id: payment.id }]);
  expect(await listItems('GET /admin/counter-payments', { country: 'JM' })).toEqual([]);
});

test.each([
  ['merchant', 1425],
  ['platform', 1925],
])(
  'a counter refund at the cost of the %s applies once and leaves the merchant %i',
  async (bearer, expectedBalance) => {
    const { merchant, customer, params } = await payAtCounter('wallet');
    const sendRefund = (amount, idempotencyKey) =>
      send('POST /admin/counter-payments/{paymentId}/refunds', {
        params,
        body: { amount, bearer, reason: 'Cobro doble' },
        idempotencyKey,
      });
    expect(countCodes(await runConcurrently(2, () => sendRefund(500, params.paymentId)))).toEqual({ ok: 2 });
    expect((await sendRefund(1600)).code).toBe('refund_exceeds_payment');
    expect(await server.call(customer, 'GET /wallet')).toMatchObject({ balance: 575, cashbackEarned: 75 });
    expect(await getMerchantBalance(merchant)).toBe(expectedBalance);
  },
);

test.each([
  ['wallet', 'recipient_deleted'],
  ['card', 'ok'],
])(
  "a merchant's refund to the %s of a deleted customer returns %s and stores no reason",
  async (paymentMethod, expectedCode) => {
    const { merchant, customer, params } = await payAtCounter(paymentMethod);
    await server.call(customer, 'DELETE /me');
    const body = { amount: 500, reason: 'Ana lo devolvió' };
    expect(
      (await server.send(merchant.staff, 'POST /merchant/payments/{paymentId}/refunds', { params, body })).code,
    ).toBe(expectedCode);
    expect(await server.countRows('refunds', { reason: body.reason })).toBe(0);
  },
);

test.each([
  [true, 'cancelled_when_ready'],
  [false, null],
])("a customer's cancellation with isReady=%s has attentionReason=%s", async (isReady, attentionReason) => {
  const { merchant, customer, params } = await server.createOrder({ status: 'accepted' });
  if (isReady) await server.call(merchant.staff, 'POST /orders/{orderId}/mark-ready', { params });
  await server.call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 0 } });
  expect((await call('GET /admin/orders/{orderId}', { params })).order).toMatchObject({ attentionReason });
});

test('the invariant check compares daily cash totals with the limit that applied at placement', async () => {
  const { customer } = await server.createOrder({ type: 'cash', cashAmount: 200_000 });
  const { order } = await server.createOrder({ type: 'cash', cashAmount: 100_000, customer });
  await server.updateRow('zones', server.zone.id, { cashLimits: { ...server.zone.cashLimits, dailyMaximum: 200_000 } });
  expect(await findInvariantViolations(server.db)).toEqual([]);

  await server.updateRow('orders', order.id, { cashAmount: 100_001 });
  expect(await findInvariantViolations(server.db)).toMatchObject([
    { invariant: 'daily_cash_totals_are_within_limits', rows: [{ id: order.id, dailyTotal: 300_001 }] },
  ]);
  await server.updateRow('orders', order.id, { cashAmount: 100_000 });
});
