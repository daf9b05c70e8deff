import { HOUR_MS } from '@superapp/domain/timeouts.ts';
import { postLedgerTransaction } from '@superapp/server/modules/ledger/post-ledger-transaction.ts';
import { runTransaction } from '@superapp/server/transaction.ts';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send } = server;

test('sales and the statement account for every amount, by local day', async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  const { staff, payCode } = merchant;
  // 23:00 on 8 January in Honduras, which is already the next day in UTC.
  server.clock.advanceTime(11 * HOUR_MS);
  const { order, customer } = await server.createOrder({ merchant, status: 'delivered' });
  await server.createOrder({ merchant, status: 'accepted' });
  await server.runPendingJobs();
  server.clock.advanceTime(HOUR_MS);
  const payment = await call(customer, 'POST /merchant-payments', {
    body: { payCode, amount: 2000, paymentMethod: 'card' },
  });
  await call(staff, 'POST /merchant/payments/{paymentId}/refunds', {
    params: { paymentId: payment.id },
    body: { amount: 500, reason: 'Error' },
  });
  const entries = [
    { account: 'merchant', ownerId: merchant.id, amount: -6000 },
    { account: 'bank', amount: 6000 },
  ];
  await runTransaction(server.context, (transaction) =>
    postLedgerTransaction(transaction, { kind: 'payout', referenceId: randomUUID(), currency: 'HNL', entries }),
  );

  const query = { from: '2027-01-07', to: '2027-01-09' };
  expect(await call(staff, 'GET /merchant/sales', { query })).toEqual({
    currency: 'HNL',
    balance: 3425,
    days: [
      { date: '2027-01-07', orderCount: 0, counterPaymentCount: 0, sales: 0 },
      { date: '2027-01-08', orderCount: 1, counterPaymentCount: 0, sales: 10_000 },
      { date: '2027-01-09', orderCount: 0, counterPaymentCount: 1, sales: 2000 },
    ],
    totals: {
      openingBalance: 0,
      sales: 12_000,
      commission: -1500,
      cashback: -575,
      refunds: -500,
      payouts: -6000,
      closingBalance: 3425,
    },
  });
  const lastDay = await call(staff, 'GET /merchant/sales', { query: { ...query, from: query.to } });
  expect(lastDay.totals).toMatchObject({ openingBalance: 8000, sales: 2000, commission: 0, closingBalance: 3425 });

  const firstPage = await call(staff, 'GET /merchant/statement', { query: { ...query, limit: 4 } });
  const secondPage = await call(staff, 'GET /merchant/statement', {
    query: { ...query, cursor: firstPage.nextCursor },
  });
  expect([...firstPage.items, ...secondPage.items].map(({ type, amount }) => `${type} ${amount}`)).toEqual([
    'payout -6000',
    'cashback_reversal 25',
    'refund -500',
    'cashback -100',
    'counter_payment 2000',
    'cashback -500',
    'order 8500',
  ]);
  expect(firstPage.items.map((line) => line.referenceNumber)).toEqual([null, ...Array(3).fill(payment.number)]);

  const csvLines = String(await call(staff, 'GET /merchant/statement/export', { query: { ...query, language: 'en' } }))
    .trim()
    .split('\r\n');
  expect([csvLines[0], csvLines[1], csvLines.at(-1)]).toEqual([
    'Date,Type,Number,Sale,Commission,Amount,Balance',
    `2027-01-08 23:00,Order,#${order.number},100.00,-15.00,85.00,85.00`,
    '2027-01-09 00:00,Payout to you,,0.00,0.00,-60.00,34.25',
  ]);
});

test("today's total keeps an order that was cancelled after it was ready", async () => {
  const merchant = await server.createMerchant();
  for (const isReady of [true, false]) {
    const { params, customer } = await server.createOrder({ merchant });
    await call(merchant.staff, 'POST /orders/{orderId}/accept', { params, body: { preparationMinutes: 10 } });
    if (isReady) await call(merchant.staff, 'POST /orders/{orderId}/mark-ready', { params });
    await call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 0 } });
  }
  expect((await call(merchant.staff, 'GET /merchant')).today).toEqual({ orderCount: 1, sales: 10_000 });
});

test.each([
  ['2027-01-09', '2027-01-08'],
  ['2025-01-01', '2027-01-08'],
])('refuses the period from %s to %s', async (from, to) => {
  const { staff } = await server.createMerchant();
  expect((await send(staff, 'GET /merchant/sales', { query: { from, to } })).body).toMatchObject({
    code: 'invalid_input',
    details: { field: 'to' },
  });
});
