import { TEST_CARD_NUMBERS } from '@superapp/dev-server/fakes/fake-payment-gateway.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createPlace } from '../support/fixture-values.ts';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, send, gateway } = server;
let customer;
let merchant;

beforeEach(async () => {
  customer = await server.createCustomer({ walletBalance: 10_000 });
  merchant = await server.createMerchant({ cashbackBps: 500 });
});

const getWallet = () => call(customer, 'GET /wallet');
const topUpWallet = (amount) => send(customer, 'POST /wallet/topups', { body: { amount, cardId: customer.cardId } });
const payMerchant = (fields) =>
  send(customer, 'POST /merchant-payments', {
    body: { payCode: merchant.payCode, amount: 2000, paymentMethod: 'wallet', ...fields },
  });
const refundPayment = (paymentId, amount, idempotencyKey) =>
  send(merchant.staff, 'POST /merchant/payments/{paymentId}/refunds', {
    params: { paymentId },
    body: { amount, reason: 'Devolución' },
    idempotencyKey,
  });
const createPaymentRequest = () => call(merchant.staff, 'POST /merchant/payment-requests', { body: { amount: 2000 } });

test('credits 100 of cashback for a QR payment of 2000 and pages the history', async () => {
  const { payCode } = await call(merchant.staff, 'GET /merchant/pay-code');
  expect((await payMerchant({ payCode })).body).toMatchObject({
    status: 'captured',
    cashback: 100,
    merchantName: merchant.name,
  });
  expect(await getWallet()).toMatchObject({ balance: 8100, cashbackEarned: 100 });
  const { items, nextCursor: cursor } = await call(customer, 'GET /wallet/transactions', { query: { limit: 2 } });
  expect(items).toMatchObject([
    { type: 'cashback', amount: 100, merchantId: merchant.id },
    { type: 'payment', amount: -2000 },
  ]);
  expect(await call(customer, 'GET /wallet/transactions', { query: { cursor } })).toMatchObject({
    items: [{ type: 'topup', amount: 10_000 }],
    nextCursor: null,
  });
});

test("gives the merchant's own staff no cashback", async () => {
  customer = await server.createCustomer({ walletBalance: 2000, role: 'merchant_staff', merchantId: merchant.id });
  expect((await payMerchant()).body).toMatchObject({ status: 'captured', cashback: 0 });
  expect(await getWallet()).toMatchObject({ balance: 0, cashbackEarned: 0 });
});

test('credits a timed-out top-up only when it resolves, and a refused one never', async () => {
  gateway.scriptOutcomes('authorise', 'lose_response');
  const { body: payment } = await topUpWallet(5000);
  expect([payment.status, (await getWallet()).balance]).toEqual(['pending', 10_000]);
  await runConcurrently(2, () => server.sendCallback(payment.id));
  await server.runPendingJobs();
  expect((await getWallet()).balance).toBe(15_000);
  expect((await topUpWallet(99)).code).toBe('amount_out_of_range');

  customer = await server.createCustomer({ cardNumber: TEST_CARD_NUMBERS.declines });
  expect([(await topUpWallet(5000)).statusCode, (await getWallet()).balance]).toEqual([402, 0]);
});

test('returns 402 and credits nothing if the capture of a top-up is refused', async () => {
  gateway.scriptOutcomes('capture', 'decline');
  expect([(await topUpWallet(5000)).statusCode, (await getWallet()).balance]).toEqual([402, 10_000]);
});

test.each([
  ['top-up', 2_500_000, topUpWallet],
  ['QR payment', 5_000_000, (amount) => payMerchant({ amount, paymentMethod: 'card' })],
  [
    'payment request',
    5_000_000,
    (amount) => send(merchant.staff, 'POST /merchant/payment-requests', { body: { amount } }),
  ],
])('limits a %s to %i', async (_name, maximum, sendAmount) => {
  expect((await sendAmount(maximum + 1)).code).toBe('amount_out_of_range');
  expect((await sendAmount(maximum)).code).toBe('ok');
});

test('limits a tip to 125000 and gives no cashback for it', async () => {
  const { params } = await server.createOrder({ status: 'delivered', paymentMethod: 'cash', customer, merchant });
  const sendTip = (amount) =>
    send(customer, 'POST /orders/{orderId}/tip', { params, body: { amount, paymentMethod: 'card' } });
  expect((await sendTip(125_001)).code).toBe('amount_out_of_range');
  expect((await sendTip(125_000)).body).toMatchObject({ status: 'captured', cashback: 0 });
});

test('lists a QR payment only for its payer and its merchant', async () => {
  await payMerchant();
  customer = await server.createCustomer();
  merchant = await server.createMerchant();
  const { id } = (await payMerchant({ paymentMethod: 'card' })).body;
  expect((await call(customer, 'GET /wallet/payments')).items).toMatchObject([{ id }]);
  expect((await call(customer, 'GET /wallet/transactions')).items).toEqual([]);
  expect((await call(merchant.staff, 'GET /merchant/payments')).items).toMatchObject([{ id }]);
});

test('lets one of 20 concurrent payments and an order spend the same funds', async () => {
  merchant = await server.createMerchant({ items: [{ price: 6000 }] });
  const body = await server.buildOrderRequest(customer, { merchant, paymentMethod: 'wallet' });
  const responses = await runConcurrently(20, (index) =>
    index === 0 ? send(customer, 'POST /orders', { body }) : payMerchant({ amount: 8000 }),
  );
  expect(countCodes(responses)).toEqual({ ok: 1, insufficient_balance: 19 });
  expect(responses.findLast(({ code }) => code !== 'ok').body.details.amount).toBe(6000);
  expect((await getWallet()).balance).toBe(2000);
});

test('keeps one wallet per currency after a country change', async () => {
  await call(customer, 'PATCH /me', { body: { country: 'GT' } });
  expect(await getWallet()).toMatchObject({
    currency: 'GTQ',
    balance: 0,
    otherWallets: [{ currency: 'HNL', balance: 10_000 }],
  });
  expect((await call(customer, 'GET /wallet/transactions')).items).toEqual([]);
  expect((await payMerchant()).code).toBe('pay_code_other_country');
  await topUpWallet(100);
  expect(await getWallet()).toMatchObject({ balance: 100, otherWallets: [{ currency: 'HNL', balance: 10_000 }] });
});

test('refuses a wallet payment that exceeds the balance by 1', async () => {
  expect((await payMerchant({ amount: 10_001 })).body).toMatchObject({
    code: 'insufficient_balance',
    details: { amount: 1 },
  });
});

test('refuses a payment to a suspended merchant', async () => {
  await server.updateRow('merchants', merchant.id, { status: 'suspended' });
  expect((await payMerchant()).code).toBe('pay_code_not_found');
});

describe('per-amount codes', () => {
  test('take the amount from the server and are paid once', async () => {
    const { payCode, shortCode, id } = await createPaymentRequest();
    expect(await call(customer, 'POST /pay-codes/resolve', { body: { payCode: shortCode } })).toMatchObject({
      merchantName: merchant.name,
      amount: 2000,
    });
    expect((await payMerchant({ payCode, amount: 1 })).code).toBe('total_changed');
    gateway.scriptOutcomes('authorise', 'decline');
    expect((await payMerchant({ payCode, paymentMethod: 'card' })).code).toBe('payment_declined');
    expect(countCodes(await runConcurrently(4, () => payMerchant({ payCode, paymentMethod: 'card' })))).toEqual({
      ok: 1,
      pay_code_used: 3,
    });
    expect((await call(merchant.staff, 'GET /merchant/payments')).items).toMatchObject([
      { paymentRequestId: id, card: null },
    ]);
  });

  test('are payable until 5 minutes have passed', async () => {
    const { payCode } = await createPaymentRequest();
    server.clock.advanceTime(5 * MINUTE_MS - 1);
    expect((await payMerchant({ payCode })).code).toBe('ok');
  });

  test('stay reserved by a timed-out payment, which the counter lists only after its capture', async () => {
    const { payCode } = await createPaymentRequest();
    gateway.scriptOutcomes('authorise', 'lose_response');
    const { body: payment } = await payMerchant({ payCode, paymentMethod: 'card' });
    expect(payment).toMatchObject({ status: 'pending', cashback: 0 });
    expect((await payMerchant({ payCode })).code).toBe('pay_code_used');
    expect((await call(merchant.staff, 'GET /merchant/payments')).items).toEqual([]);
    await server.runPendingJobs(['reconcile_payment', 'settle_payment']);
    expect((await call(merchant.staff, 'GET /merchant/payments')).items).toMatchObject([{ id: payment.id }]);
    expect((await getWallet()).balance).toBe(10_100);
  });

  test('charge nothing when expired, damaged, foreign or unknown', async () => {
    const { payCode } = await createPaymentRequest();
    server.clock.advanceTime(5 * MINUTE_MS);
    const responses = await Promise.all(
      [payCode, payCode.slice(0, -1), 'https://example.com', 'ZZZZ00'].map((text) => payMerchant({ payCode: text })),
    );
    expect(responses.map(({ code }) => code)).toEqual([
      'pay_code_expired',
      'pay_code_damaged',
      'pay_code_foreign',
      'pay_code_not_found',
    ]);
    expect((await getWallet()).balance).toBe(10_000);
  });
});

describe('refunds', () => {
  test.each([
    ['wallet', 8575, []],
    ['card', 10_075, ['authorise 2000', 'capture 2000', 'refund 500']],
  ])('return 500 to the %s once and reverse 25 of cashback', async (paymentMethod, balance, gatewayCalls) => {
    const { id } = (await payMerchant({ paymentMethod })).body;
    expect(countCodes(await runConcurrently(2, () => refundPayment(id, 500, 'key')))).toEqual({ ok: 2 });
    expect((await refundPayment(id, 1501)).body).toMatchObject({
      code: 'refund_exceeds_payment',
      details: { amount: 1500 },
    });
    await server.runPendingJobs();
    expect(await getWallet()).toMatchObject({ balance, cashbackEarned: 75 });
    expect(gateway.listCalls(id)).toEqual(gatewayCalls);
  });

  test('turn spent cashback into an outstanding balance that totals it exactly', async () => {
    const { id } = (await payMerchant({ paymentMethod: 'card' })).body;
    await payMerchant({ payCode: (await server.createMerchant()).payCode, amount: 10_070 });
    await Promise.all([333, 7, 1659, 1].map((amount) => refundPayment(id, amount)));
    expect(await getWallet()).toMatchObject({ balance: 0, outstandingBalance: 70, cashbackEarned: 0 });
    expect((await getWallet()).outstandingCharges[0]).toMatchObject({
      reason: 'reversed_cashback',
      orderId: null,
      merchantName: merchant.name,
    });
  });

  test('take spent cashback from the amount that returns to the wallet', async () => {
    const { id } = (await payMerchant()).body;
    await payMerchant({ payCode: (await server.createMerchant()).payCode, amount: 8100 });
    await refundPayment(id, 500);
    expect(await getWallet()).toMatchObject({ balance: 475, outstandingBalance: 0 });
  });

  test.each([
    ['amount', { amount: 0, reason: 'Devolución' }],
    ['reason', { amount: 500, reason: ' ' }],
  ])('need a valid %s', async (field, body) => {
    const params = { paymentId: (await payMerchant()).body.id };
    const response = await send(merchant.staff, 'POST /merchant/payments/{paymentId}/refunds', { params, body });
    expect(response.body).toMatchObject({ code: 'invalid_input', details: { field } });
  });

  test("move no money for another merchant's payment", async () => {
    const { id } = (await payMerchant({ payCode: (await server.createMerchant()).payCode })).body;
    expect((await refundPayment(id, 500)).code).toBe('not_found');
    expect((await getWallet()).balance).toBe(8000);
  });

  test("move no money for the payment of the merchant's own order", async () => {
    const { order } = await server.createOrder({ status: 'delivered', paymentMethod: 'cash', customer, merchant });
    expect((await refundPayment(order.paymentId, 500)).code).toBe('not_found');
    expect((await getWallet()).balance).toBe(10_000);
  });

  test('are retried, and not credited to the wallet, when the gateway times out', async () => {
    await server.runPendingJobs(['send_refund']);
    const { id } = (await payMerchant({ paymentMethod: 'card' })).body;
    await refundPayment(id, 2000);
    gateway.scriptOutcomes('refund', 'lose_response');
    for (const status of ['pending', 'refunded_to_card']) {
      await server.runPendingJobs(['send_refund']);
      expect(await server.countRows('refunds', { paymentId: id, status })).toBe(1);
    }
    expect((await getWallet()).balance).toBe(10_000);
  });

  test('go to the wallet when the gateway refuses them', async () => {
    await server.runPendingJobs();
    await refundPayment((await payMerchant({ paymentMethod: 'card' })).body.id, 2000);
    gateway.scriptOutcomes('refund', 'decline');
    await server.runPendingJobs();
    expect((await getWallet()).balance).toBe(12_000);
  });
});

describe('outstanding balance', () => {
  beforeEach(async () => {
    const { params } = await server.createOrder({ status: 'courier_assigned', paymentMethod: 'cash', customer });
    await call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 2000 } });
  });
  const payOutstandingBalance = (paymentMethod) =>
    send(customer, 'POST /wallet/outstanding-payments', { body: { amount: 2000, paymentMethod } });
  const createCashOrder = (status) => server.createOrder({ status, paymentMethod: 'cash', customer });
  const deliverOrder = ({ courier, params, order }) =>
    call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });

  test.each(['card', 'wallet'])('blocks the next %s order until it is paid', async (paymentMethod) => {
    const body = await server.buildOrderRequest(customer, { type: 'ride', paymentMethod });
    expect((await send(customer, 'POST /orders', { body })).body).toMatchObject({
      code: 'outstanding_balance',
      details: { amount: 2000 },
    });
    expect([
      (await payOutstandingBalance(paymentMethod)).code,
      (await payOutstandingBalance(paymentMethod)).code,
    ]).toEqual(['ok', 'amount_out_of_range']);
    expect((await send(customer, 'POST /orders', { body })).code).toBe('ok');
  });

  test('cannot be overpaid', async () => {
    const body = { amount: 2001, paymentMethod: 'card' };
    expect((await send(customer, 'POST /wallet/outstanding-payments', { body })).code).toBe('amount_out_of_range');
  });

  test('is neither quoted nor payable in another currency', async () => {
    const pickup = createPlace(80);
    await server.createZone({ country: 'GT', center: pickup, halfSideKm: 5 });
    await call(customer, 'PATCH /me', { body: { country: 'GT' } });
    const body = server.buildQuoteRequest({ type: 'ride', pickup, dropoff: createPlace(82) });
    expect((await call(customer, 'POST /orders/quote', { body })).outstandingBalance).toBe(0);
    expect((await payOutstandingBalance('card')).code).toBe('amount_out_of_range');
  });

  test('lists its charges with their orders, and a partial payment settles the oldest first', async () => {
    const { order, params } = await server.createOrder({
      type: 'ride',
      status: 'courier_assigned',
      paymentMethod: 'cash',
      customer,
    });
    await call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 4000 } });
    const rideFee = {
      reason: 'cancellation_fee',
      amount: 4000,
      orderId: order.id,
      orderNumber: order.number,
      orderType: 'ride',
    };
    expect((await getWallet()).outstandingCharges).toMatchObject([rideFee, { amount: 2000, orderType: 'delivery' }]);

    await call(customer, 'POST /wallet/outstanding-payments', { body: { amount: 2500, paymentMethod: 'card' } });
    expect((await getWallet()).outstandingCharges).toMatchObject([{ ...rideFee, amount: 3500 }]);
  });

  test('is collected with one cash order, outside its total', async () => {
    const fixture = await createCashOrder('picked_up');
    expect(fixture.order).toMatchObject({ total: 12_000, cashToCollect: 14_000 });
    await deliverOrder(fixture);
    expect((await createCashOrder('placed')).order.cashToCollect).toBe(12_000);
    expect((await getWallet()).outstandingBalance).toBe(0);
    expect((await call(fixture.courier, 'GET /courier/earnings')).cashBalance).toBe(14_000);
  });

  test('admits one of two concurrent cash orders, and no other order while that one collects it', async () => {
    const body = await server.buildOrderRequest(customer, { type: 'ride' });
    const placeOrder = (paymentMethod) => send(customer, 'POST /orders', { body: { ...body, paymentMethod } });
    const responses = await runConcurrently(2, () => placeOrder('cash'));
    expect(countCodes(responses)).toEqual({ ok: 1, outstanding_balance: 1 });
    expect(countCodes(await Promise.all(['card', 'wallet'].map(placeOrder)))).toEqual({ outstanding_balance: 2 });
    expect(
      await call(customer, 'POST /orders/quote', { body: server.buildQuoteRequest({ type: 'ride' }) }),
    ).toMatchObject({
      outstandingBalance: 2000,
      paymentMethods: ['card', 'wallet'],
    });

    const params = { orderId: responses.find(({ code }) => code === 'ok').body.id };
    await call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 0 } });
    expect((await placeOrder('cash')).body).toMatchObject({ total: 7000, cashToCollect: 9000 });
  });

  test('returns to the wallet if it is both paid and collected', async () => {
    const fixture = await createCashOrder('picked_up');
    await payOutstandingBalance('card');
    await deliverOrder(fixture);
    expect(await getWallet()).toMatchObject({ outstandingBalance: 0, balance: 12_000 });
  });
});
