import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { sumColumn } from '@superapp/server/db/database.ts';
import { JOB_NAMES } from '@superapp/server/jobs/job-queue.ts';
import { beforeAll, describe, expect, test } from 'vitest';
import { createPlace } from '../support/fixture-values.ts';
import { setUpServer } from '../support/set-up-server.ts';

const server = await setUpServer();
const { call, db, gateway } = server;
const INITIAL_BALANCE = 100_000;

/**
 * Amounts per ending as [customer charge, merchant, courier, courier's cash outlay, platform], before cashback.
 * Commission is 15%, the courier's share 80%, and a 2 km trip is 3 km by road.
 */
const MERCHANT_ORDER_AMOUNTS = {
  delivered: [12_000, 8500, 1600, 0, 1900],
  assigned: [2000, 0, 1600, 0, 400],
  failed: [0, 8500, 1600, 0, -10_100],
  cashback: 500,
};
const PARCEL_AMOUNTS = {
  delivered: [6000, 0, 4000, 0, 2000],
  assigned: [5000, 0, 4000, 0, 1000],
  failed: [0, 0, 4000, 0, -4000],
};
const PURCHASE_AMOUNTS = {
  ...PARCEL_AMOUNTS,
  delivered: [49_250, 0, 4000, 43_250, 2000],
  failed: [0, 0, 4000, 43_250, -47_250],
};
const PURCHASE = { type: 'errand', maxPurchase: 50_000, receiptAmount: 43_250 };
const SERVICES = [
  { name: 'delivery', request: { type: 'delivery' }, merchantColumns: {}, ...MERCHANT_ORDER_AMOUNTS },
  {
    name: 'shop',
    request: { type: 'shop' },
    merchantColumns: { category: 'shop', shopCategory: 'home' },
    ...MERCHANT_ORDER_AMOUNTS,
  },
  {
    name: 'standard ride',
    request: { type: 'ride' },
    delivered: [7000, 0, 5600, 0, 1400],
    assigned: [4000, 0, 3200, 0, 800],
    failed: [0, 0, 5600, 0, -5600],
  },
  {
    name: 'luxury ride',
    request: { type: 'ride', vehicleClass: 'luxury' },
    delivered: [14_000, 0, 11_200, 0, 2800],
    assigned: [8000, 0, 6400, 0, 1600],
    failed: [0, 0, 11_200, 0, -11_200],
  },
  { name: 'send errand', request: { type: 'errand', errandKind: 'send' }, ...PARCEL_AMOUNTS },
  { name: 'receive errand', request: { type: 'errand', errandKind: 'receive' }, ...PARCEL_AMOUNTS },
  { name: 'buy errand', request: { ...PURCHASE, errandKind: 'buy' }, ...PURCHASE_AMOUNTS },
  { name: 'pay errand', request: { ...PURCHASE, errandKind: 'pay' }, ...PURCHASE_AMOUNTS },
  {
    name: 'cash request',
    request: { type: 'cash' },
    methods: ['card'],
    delivered: [54_500, 0, 2400, 50_000, 2100],
    assigned: [3000, 0, 2400, 0, 600],
    failed: [0, 0, 2400, 0, -2400],
  },
];

const cancelOrder = ({ customer, params }, expectedCancellationFee) =>
  call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee } });
const ENDINGS = [
  { name: 'delivered', status: 'delivered', amountsKey: 'delivered' },
  { name: 'cancelled before assignment', status: 'accepted', endOrder: cancelOrder },
  { name: 'cancelled after assignment', status: 'courier_assigned', amountsKey: 'assigned', endOrder: cancelOrder },
  { name: 'timed out', status: 'accepted', elapsedMs: 10 * MINUTE_MS },
  {
    name: 'failed after pickup',
    status: 'picked_up',
    amountsKey: 'failed',
    endOrder: ({ courier, params }) =>
      call(courier, 'POST /orders/{orderId}/fail', { params, body: { reason: 'incident' } }),
  },
];

async function sumEntriesByAccount(orderId) {
  const rows = await db
    .selectFrom('ledgerEntries')
    .select(['account', sumColumn('amount').as('amount')])
    .where('orderId', '=', orderId)
    .groupBy('account')
    .execute();
  return {
    merchant: 0,
    courier: 0,
    courier_cash: 0,
    platform: 0,
    ...Object.fromEntries(rows.map(({ account, amount }) => [account, amount])),
  };
}

const SERVICE_METHOD_PAIRS = SERVICES.flatMap((service) =>
  (service.methods ?? ['card', 'wallet', 'cash']).map((paymentMethod) => ({ ...service, paymentMethod })),
);

describe.each(ENDINGS)('$name', ({ status, amountsKey, endOrder, elapsedMs = 0 }) => {
  const getAmounts = (service) => service[amountsKey] ?? [0, 0, 0, 0, 0];
  const fixturesByService = new Map();

  async function createEndedOrder(service) {
    const { request, paymentMethod, merchantColumns } = service;
    const customer = await server.createCustomer({ walletBalance: INITIAL_BALANCE });
    const merchant = merchantColumns && (await server.createMerchant({ cashbackBps: 500, ...merchantColumns }));
    const fixture = await server.createOrder({ ...request, status, paymentMethod, customer, merchant });
    await endOrder?.(fixture, getAmounts(service)[0]);
    fixturesByService.set(service, fixture);
  }

  beforeAll(async () => {
    await Promise.all(SERVICE_METHOD_PAIRS.map(createEndedOrder));
    await server.advanceTime(elapsedMs);
    await server.runPendingJobs(JOB_NAMES.filter((name) => name !== 'send_notification'));
  });

  test.each(SERVICE_METHOD_PAIRS)('$name paid by $paymentMethod', async (service) => {
    const { paymentMethod } = service;
    const fixture = fixturesByService.get(service);
    const { customer } = fixture;
    const [charge, merchantAmount, courierAmount, cashOutlay, platformAmount] = getAmounts(service);
    const isDelivered = status === 'delivered';
    const cashback = isDelivered && paymentMethod !== 'cash' ? (service.cashback ?? 0) : 0;
    const getCharge = (method) => (paymentMethod === method ? charge : 0);

    const order = await call(customer, 'GET /orders/{orderId}', fixture);
    expect(order.status).toBe(isDelivered ? 'delivered' : 'cancelled');
    expect(await sumEntriesByAccount(order.id)).toMatchObject({
      merchant: merchantAmount - cashback,
      courier: courierAmount,
      courier_cash: cashOutlay - (isDelivered ? getCharge('cash') : 0),
      platform: platformAmount,
    });
    expect(await call(customer, 'GET /wallet')).toMatchObject({
      balance: INITIAL_BALANCE - getCharge('wallet') + cashback,
      held: 0,
      cashbackEarned: cashback,
      outstandingBalance: isDelivered ? 0 : getCharge('cash'),
    });
    const hold = gateway.holdsByPaymentId.get(order.paymentId);
    if (paymentMethod === 'card')
      expect(hold).toMatchObject({ state: charge > 0 ? 'captured' : 'voided', capturedAmount: charge });
    else expect(hold).toBeUndefined();
  });
});

test('splits a promoted order of 10000 into merchant 8100, courier 1600, cashback 400 and platform -100', async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  const { order } = await server.createOrder({
    status: 'delivered',
    merchant,
    promoCode: (await server.createPromotion()).code,
  });
  await server.runPendingJobs();
  expect(await sumEntriesByAccount(order.id)).toEqual({
    gateway: -10_000,
    merchant: 8100,
    courier: 1600,
    wallet: 400,
    platform: -100,
    clearing: 0,
    courier_cash: 0,
  });
});

test('pays the merchant from the platform for an order cancelled after it was ready', async () => {
  const fixture = await server.createOrder({ status: 'accepted' });
  await call(fixture.merchant.staff, 'POST /orders/{orderId}/mark-ready', fixture);
  await cancelOrder(fixture, 0);
  expect(await sumEntriesByAccount(fixture.order.id)).toMatchObject({ merchant: 8500, platform: -8500 });
});

test('credits no cashback when the discount exceeds the subtotal', async () => {
  const { order } = await server.createOrder({
    status: 'delivered',
    merchant: await server.createMerchant({ cashbackBps: 500 }),
    promoCode: (await server.createPromotion({ kind: 'fixed', value: 11_000 })).code,
  });
  await server.runPendingJobs();
  expect(await sumEntriesByAccount(order.id)).toMatchObject({ gateway: -1000, merchant: 8500, platform: -9100 });
});

test('settles at the rates that applied at placement', async () => {
  const center = createPlace(-20);
  const zone = await server.createZone({ center, halfSideKm: 1, courierShareBps: 7000 });
  const merchant = await server.createMerchant({ lat: center.lat, commissionBps: 1000, cashbackBps: 300 });
  const courier = await server.createCourier({ position: center });
  const { order, params } = await server.createOrder({ status: 'picked_up', merchant, courier, dropoff: center });
  await server.updateRow('zones', zone.id, { courierShareBps: 9000 });
  await server.updateRow('merchants', merchant.id, { commissionBps: 2000, cashbackBps: 900 });
  await call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
  await server.runPendingJobs(['settle_payment']);
  expect(await sumEntriesByAccount(order.id)).toMatchObject({
    merchant: 8700,
    courier: 1400,
    wallet: 300,
    platform: 1600,
  });
});

test('captures a receipt equal to maxPurchase, less the discount', async () => {
  const { order } = await server.createOrder({
    ...PURCHASE,
    errandKind: 'buy',
    receiptAmount: 50_000,
    status: 'delivered',
    promoCode: (await server.createPromotion({ kind: 'fixed', value: 1000 })).code,
  });
  await server.runPendingJobs(['settle_payment']);
  expect(gateway.listCalls(order.paymentId)).toEqual(['authorise 55000', 'capture 55000']);
});

test.each(['card', 'wallet'])('asks the courier to collect no cash for an order paid by %s', async (paymentMethod) => {
  const { courier, params } = await server.createOrder({ type: 'errand', status: 'courier_assigned', paymentMethod });
  expect((await call(courier, 'GET /orders/{orderId}', { params })).cashToCollect).toBe(0);
});
