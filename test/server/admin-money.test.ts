import { HOUR_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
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

test('cash that the current job needs cannot be remitted', async () => {
  const courier = await server.createCourier({ cashBalance: 70_000 });
  await server.createOrder({ type: 'cash', status: 'courier_assigned', courier });
  const { body } = await settleCourier(courier, { kind: 'cash_remittance', amount: 20_001 });
  expect(body).toMatchObject({ code: 'settlement_exceeds_balance', details: { field: 'amount', amount: 20_000 } });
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
