import { DAY_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { expect, test } from 'vitest';
import { CITY_CENTER, createPlace } from '../support/fixture-values.ts';
import { searchAllTables } from '../support/search-database.ts';
import { setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer();
const { call, send, gateway } = server;

test('leaves no personal data in any table, and keeps the amounts', async () => {
  const identity = { name: 'Xiomara Quesadilla', phone: '+50497770123', email: 'xiomara.q@example.com' };
  const customer = await server.createCustomer(identity);
  const dropoff = createPlace(2.3456, { text: 'Casa Jacaranda 77', note: 'Portón morado' });
  const pickup = createPlace(0.789, { text: 'Oficina Zafiro' });
  await call(customer, 'POST /auth/code', { body: { phone: identity.phone } });
  await call(customer, 'POST /addresses', { body: { label: 'Donde la abuela', ...dropoff }, idempotencyKey: 'key' });
  await call(customer, 'POST /me/role-request', {
    body: { role: 'courier', vehicle: { class: 'motorcycle', model: 'Honda', plate: 'XQZ 9876' } },
  });
  const deliveredFixture = await server.createOrder({
    status: 'delivered',
    customer,
    dropoff,
    note: 'Tocar tres veces',
  });
  // The straight-line estimator stores no route. A road route ends at the drop-off.
  await server.updateRow('orders', deliveredFixture.order.id, {
    route: [CITY_CENTER, { lat: dropoff.lat, lng: dropoff.lng }],
  });
  await call(customer, 'POST /orders/{orderId}/rating', {
    ...deliveredFixture,
    body: { stars: 5, comment: 'Saludos de mi gato' },
  });
  const admin = await server.createUser({ role: 'admin' });
  await server.runPendingJobs();
  await call(admin, 'POST /admin/orders/{orderId}/refunds', {
    ...deliveredFixture,
    body: { paymentId: deliveredFixture.order.paymentId, amount: 500, bearer: 'platform', reason: 'Xiomara reclamó' },
  });
  const rejectedFixture = await server.createOrder({ customer, dropoff });
  await call(rejectedFixture.merchant.staff, 'POST /orders/{orderId}/reject', {
    ...rejectedFixture,
    body: { reason: 'Perdón, Xiomara' },
  });
  const photoId = await server.uploadPhoto(customer);
  const unattachedPhotoId = await server.uploadPhoto(customer);
  const activeFixture = await server.createOrder({
    type: 'errand',
    customer,
    pickup,
    dropoff,
    description: 'Sobre confidencial',
    photoId,
  });
  const personalTexts = [
    'Xiomara',
    '97770123',
    'Jacaranda',
    'morado',
    'Zafiro',
    'abuela',
    'XQZ 9876',
    'tres veces',
    'mi gato',
    'confidencial',
    String(dropoff.lat),
    String(pickup.lat),
    photoId,
    unattachedPhotoId,
    customer.cardId,
  ];
  expect(new Set((await searchAllTables(server.db, personalTexts)).map((match) => match.split(': ')[1]))).toEqual(
    new Set(personalTexts),
  );

  await call(customer, 'DELETE /me');

  expect(await searchAllTables(server.db, personalTexts)).toEqual([]);
  await server.runPendingJobs();
  expect(gateway.holdsByPaymentId.get(activeFixture.order.paymentId).state).toBe('voided');
  expect(await call(deliveredFixture.merchant.staff, 'GET /orders/{orderId}', deliveredFixture)).toMatchObject({
    total: 12_000,
    customerName: '',
    dropoffArea: '',
    paymentStatus: 'captured',
  });
  expect((await call(admin, 'GET /orders/{orderId}', deliveredFixture)).card).toBeNull();
});

test("erases a courier's vehicle and last position", async () => {
  const courier = await server.createCourier();
  expect(await server.countRows('courierStates', { courierId: courier.id })).toBe(1);
  await call(courier, 'DELETE /me');
  expect(await server.countRows('courierStates', { courierId: courier.id })).toBe(0);
});

test('returns unspent top-ups to their card and forfeits cashback', async () => {
  const customer = await server.createCustomer({ walletBalance: 30_000 });
  const [{ paymentId }] = (await call(customer, 'GET /wallet/transactions')).items;
  const { payCode } = await server.createMerchant({ cashbackBps: 500 });
  await call(customer, 'POST /merchant-payments', { body: { payCode, amount: 2000, paymentMethod: 'wallet' } });
  await server.createOrder({ customer, paymentMethod: 'wallet' });
  expect(await call(customer, 'GET /me/deletion-preview')).toEqual({
    blockedBy: null,
    cancelledOrderCount: 1,
    wallets: [{ currency: 'HNL', outstandingDeducted: 0, refundedToCards: 28_000, forfeited: 100 }],
  });
  await call(customer, 'DELETE /me');
  await server.runPendingJobs();
  expect(gateway.listCalls(paymentId)).toContain('refund 28000');
});

test.each([
  [5000, 2000, 3000],
  [500, 500, 0],
])(
  'takes an outstanding balance of 2000 from a wallet of %i and writes off the rest',
  async (walletBalance, outstandingDeducted, refundedToCards) => {
    const customer = await server.createCustomer({ walletBalance });
    const { params } = await server.createOrder({ status: 'courier_assigned', paymentMethod: 'cash', customer });
    await call(customer, 'POST /orders/{orderId}/cancel', { params, body: { expectedCancellationFee: 2000 } });
    expect((await call(customer, 'GET /me/deletion-preview')).wallets).toMatchObject([
      { outstandingDeducted, refundedToCards },
    ]);
    await call(customer, 'DELETE /me');
    expect(await server.db.selectFrom('wallets').selectAll().where('userId', '=', customer.id).execute()).toMatchObject(
      [{ balance: 0, outstandingBalance: 0 }],
    );
  },
);

test('is refused while a courier is on an order, holds cash, or a top-up is unresolved', async () => {
  const getDeletionCode = async (user) => (await send(user, 'DELETE /me')).code;
  const { order, params, customer, courier } = await server.createOrder({ status: 'picked_up', paymentMethod: 'cash' });
  expect([await getDeletionCode(customer), await getDeletionCode(courier)]).toEqual([
    'active_order_exists',
    'active_order_exists',
  ]);
  await call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
  gateway.scriptOutcomes('authorise', 'lose_response');
  await call(customer, 'POST /wallet/topups', { body: { amount: 1000, cardId: customer.cardId } });
  expect([await getDeletionCode(customer), await getDeletionCode(courier)]).toEqual([
    'payment_in_progress',
    'courier_holds_cash',
  ]);
});

test('is refused once a courier is assigned, so that it cannot avoid the cancellation fee', async () => {
  const { customer } = await server.createOrder({ status: 'courier_assigned' });
  expect(await call(customer, 'GET /me/deletion-preview')).toMatchObject({
    blockedBy: 'active_order_exists',
    cancelledOrderCount: 0,
  });
  expect((await send(customer, 'DELETE /me')).code).toBe('active_order_exists');
});

test("completes a delivered order's capture first, so that its cashback cannot reach a closed wallet", async () => {
  const merchant = await server.createMerchant({ cashbackBps: 500 });
  const { customer } = await server.createOrder({ status: 'delivered', merchant });
  gateway.scriptOutcomes('capture', 'lose_response');
  expect((await send(customer, 'DELETE /me')).code).toBe('payment_in_progress');

  await call(customer, 'DELETE /me');
  await server.runPendingJobs();

  expect(await server.db.selectFrom('wallets').selectAll().where('userId', '=', customer.id).execute()).toMatchObject([
    { balance: 0, cashbackEarned: 500 },
  ]);
});

test('ends the session, blocks the number for 30 days, then registers it as a new user', async () => {
  const phone = '+50496660000';
  const customer = await server.createCustomer({ phone });
  await server.createOrder({ status: 'delivered', customer });
  const socket = await openSocket(server, customer, `users/${customer.id}`);
  const signInAfter = async (durationMs) => {
    server.clock.advanceTime(durationMs);
    await call(null, 'POST /auth/code', { body: { phone } });
    return send(null, 'POST /auth/verify', { body: { phone, code: server.messaging.getLatestCode(phone) } });
  };

  await call(customer, 'DELETE /me');

  expect([(await send(customer, 'GET /me')).statusCode, await socket.closeCode]).toEqual([401, 4401]);
  expect((await signInAfter(30 * DAY_MS - MINUTE_MS)).code).toBe('account_deleted');
  const { body: session } = await signInAfter(MINUTE_MS);
  expect(session.user.id).not.toBe(customer.id);
  for (const routeKey of ['GET /orders', 'GET /cards']) expect((await call(session, routeKey)).items).toEqual([]);
});

test('blocks the e-mail address too, and reveals the deletion only for a correct code', async () => {
  const customer = await server.createUser({ phone: '+50496660001' });
  const { email } = customer;
  const verifyCode = (code) => send(null, 'POST /auth/verify', { body: { email, code } });
  await call(customer, 'DELETE /me');
  await call(null, 'POST /auth/code', { body: { email } });
  const code = server.messaging.getLatestCode(email);
  expect((await verifyCode(code === '000000' ? '111111' : '000000')).code).toBe('sign_in_code_invalid');
  expect((await verifyCode(code)).code).toBe('account_deleted');
});
