import { SECOND_MS } from '@superapp/domain/timeouts.ts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { CITY_CENTER } from '../support/fixture-values.ts';
import { setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer({ config: { maxSubscriptionsPerSocket: 2 } });
const { call, send, clock } = server;

const reportPosition = (courier, lat, recordedAt) =>
  call(courier, 'PUT /courier/state', { body: { online: true, ...CITY_CENTER, lat, recordedAt } });

test('sends a snapshot and then updates, each as its subscriber may see it', async () => {
  const { order, params, customer, merchant } = await server.createOrder();
  const [customerSocket, merchantSocket] = await Promise.all(
    [customer, merchant.staff].map((user) => openSocket(server, user, `orders/${order.id}`)),
  );
  expect(customerSocket.firstReplies[0].data).toEqual(order);
  const merchantView = await call(merchant.staff, 'POST /orders/{orderId}/accept', {
    params,
    body: { preparationMinutes: 10 },
  });
  expect(await merchantSocket.waitForData(({ status }) => status === 'accepted')).toEqual(merchantView);
  expect(await customerSocket.waitForData(({ status }) => status === 'accepted')).toMatchObject({
    deliveryCode: order.deliveryCode,
    version: order.version + 1,
  });
  expect(JSON.stringify(merchantSocket.messages)).not.toContain('deliveryCode');
});

test("sends incoming orders and counter payments, but no unpaid order, to the staff's channel", async () => {
  const merchant = await server.createMerchant();
  const socket = await openSocket(server, merchant.staff, `users/${merchant.staff.id}`);
  server.gateway.scriptOutcomes('authorise', 'lose_response');
  const unpaidFixture = await server.createOrder({ merchant });
  const { order, customer } = await server.createOrder({ merchant });
  await call(customer, 'POST /merchant-payments', {
    body: { payCode: merchant.payCode, amount: 2000, paymentMethod: 'card' },
  });
  expect((await socket.waitForData(({ kind }) => kind === 'order')).order.id).toBe(order.id);
  expect((await socket.waitForData(({ kind }) => kind === 'payment')).payment).toMatchObject({
    status: 'captured',
    amount: 2000,
    card: null,
  });
  expect(JSON.stringify(socket.messages)).not.toContain(unpaidFixture.order.id);
});

test("shares a courier's position with the customer only until the order ends", async () => {
  const { order, params, customer, courier } = await server.createOrder({ status: 'picked_up' });
  const socket = await openSocket(server, customer, `courierStates/${courier.id}`);
  await reportPosition(courier, 14.09);
  await socket.waitForData(({ lat }) => lat === 14.09);
  await call(courier, 'POST /orders/{orderId}/deliver', { params, body: { deliveryCode: order.deliveryCode } });
  await reportPosition(courier, 14.2);
  expect(await socket.waitForMessage(({ type }) => type === 'error')).toMatchObject({ code: 'forbidden' });
  expect(socket.messages.map(({ data }) => data?.lat)).not.toContain(14.2);
  expect((await send(customer, 'GET /couriers/{courierId}/state', { params: { courierId: courier.id } })).code).toBe(
    'forbidden',
  );
});

test('relays positions sent over the socket, from couriers only', async () => {
  const fixtures = await Promise.all([0, 1].map(() => server.createOrder({ status: 'picked_up' })));
  await Promise.all(
    fixtures.map(async ({ customer, courier }, heading) => {
      const [customerSocket, courierSocket] = await Promise.all([
        openSocket(server, customer, `courierStates/${courier.id}`),
        openSocket(server, courier),
      ]);
      for (const { sendMessage } of [customerSocket, courierSocket])
        sendMessage({ type: 'position', lat: 14.3, lng: -87.3, heading });
      expect(await customerSocket.waitForData(({ lat }) => lat === 14.3)).toMatchObject({
        courierId: courier.id,
        online: true,
        heading,
        updatedAt: clock.getNow().toISOString(),
      });
      expect(await customerSocket.waitForMessage(({ type }) => type === 'error')).toMatchObject({ code: 'forbidden' });
    }),
  );
});

test('takes a courier offline on sign-out', async () => {
  const courier = await server.createCourier();
  const socket = await openSocket(server, await server.createUser({ role: 'admin' }), `courierStates/${courier.id}`);
  await call(courier, 'POST /auth/sign-out');
  expect(await socket.waitForData(({ online }) => !online)).toMatchObject(CITY_CENTER);
});

test('ignores buffered and future-dated positions', async () => {
  const courier = await server.createCourier();
  const startMs = clock.getNow().getTime();
  const formatTime = (seconds) => new Date(startMs + seconds * SECOND_MS).toISOString();
  clock.advanceTime(20 * SECOND_MS);
  const latitudes = [];
  for (const [lat, recordedAt] of [
    [14.1, formatTime(10)],
    [14.05, formatTime(5)],
    [14.32, '2032-01-01T00:00:00Z'],
    [14.15, formatTime(15)],
  ]) {
    latitudes.push((await reportPosition(courier, lat, recordedAt)).lat);
  }
  expect(latitudes).toEqual([14.1, 14.1, 14.1, 14.15]);
});

test('tells a courier who lost a job, and stops their order updates', async () => {
  const { order, params, courier } = await server.createOrder({ status: 'courier_assigned' });
  const socket = await openSocket(server, courier, `users/${courier.id}`, `orders/${order.id}`);
  await call(courier, 'POST /orders/{orderId}/release', { params });
  expect(await socket.waitForData(({ kind }) => kind === 'order_unassigned')).toMatchObject(params);
  expect(await socket.waitForMessage(({ type }) => type === 'error')).toMatchObject({ code: 'order_not_found' });
});

test('closes a socket on sign-out', async () => {
  const user = await server.createUser();
  const socket = await openSocket(server, user, `users/${user.id}`);
  await call(user, 'POST /auth/sign-out');
  expect(await socket.closeCode).toBe(4401);
});

test('answers malformed input, and enforces the subscription and size limits', async () => {
  const { order, customer, courier } = await server.createOrder({ status: 'courier_assigned' });
  const connection = await openSocket(
    server,
    customer,
    `sessions/${courier.id}`,
    `users/${customer.id}`,
    `orders/${order.id}`,
    `courierStates/${courier.id}`,
  );
  expect(connection.firstReplies.map(({ code }) => code)).toEqual([
    'invalid_input',
    undefined,
    undefined,
    'limit_reached',
  ]);
  connection.socket.send('{');
  expect(await connection.waitForMessage(({ channel }) => channel === null)).toMatchObject({ code: 'invalid_input' });
  connection.socket.send('x'.repeat(5000));
  expect(await connection.closeCode).toBe(1009);
});

test('makes clients reconnect after the LISTEN connection was lost', async () => {
  const user = await server.createUser();
  const socket = await openSocket(server, user, `users/${user.id}`);
  await sql`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()`.execute(
    server.db,
  );
  expect(await socket.closeCode).toBe(1012);
  expect((await openSocket(server, user, `users/${user.id}`)).firstReplies[0].data.user.id).toBe(user.id);
});
