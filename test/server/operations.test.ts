import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { createDatabase, createPool } from '@superapp/server/db/database.ts';
import { lockOrder, updateOrder } from '@superapp/server/modules/orders/transition-order.ts';
import { deleteExpiredRows } from '@superapp/server/modules/system/delete-expired-rows.ts';
import { runTransaction } from '@superapp/server/transaction.ts';
import { sql } from 'kysely';
import PgBoss from 'pg-boss';
import { expect, onTestFinished, test, vi } from 'vitest';
import { countCodes, runConcurrently, setUpServer } from '../support/set-up-server.ts';
import { openSocket } from '../support/test-socket.ts';

const server = await setUpServer({
  config: {
    rateLimitPerMinute: 30,
    maxSocketBufferBytes: 65_536,
    maxQueuedQueries: 5,
    databasePoolSize: 3,
    trustedProxyCount: 1,
  },
});
const { call, send, db } = server;

test('limits requests per user, and per forwarded address without a session', async () => {
  const [user, otherUser] = await runConcurrently(2, () => server.createUser());
  async function sendRequests(caller, forwardedFor) {
    const responses = [];
    for (let index = 0; index < 31; index += 1)
      responses.push(
        await send(caller, 'GET /capabilities', {
          headers: { 'x-forwarded-for': `127.0.1.${index}, ${forwardedFor}` },
        }),
      );
    return countCodes(responses);
  }
  for (const [caller, forwardedFor] of [
    [user, '127.0.0.7'],
    [otherUser, '127.0.0.7'],
    [null, '127.0.0.7'],
    [null, '127.0.0.8'],
  ]) {
    expect(await sendRequests(caller, forwardedFor)).toEqual({ ok: 30, rate_limited: 1 });
  }
});

test('answers 503 at once while the database is saturated, but stays live', async () => {
  const user = await server.createUser();
  const blockedQueries = await db.transaction().execute(async (transaction) => {
    await sql`LOCK TABLE sessions`.execute(transaction);
    const queries = Array.from({ length: 8 }, () => db.selectFrom('sessions').selectAll().execute());
    await vi.waitUntil(async () => (await send(null, 'POST /payments/callback')).code === 'server_unavailable', 15_000);
    expect([(await send(user, 'GET /me')).statusCode, (await send(null, 'GET /health')).statusCode]).toEqual([
      503, 200,
    ]);
    return queries;
  });
  await Promise.all(blockedQueries);
  expect((await send(user, 'GET /me')).code).toBe('ok');
});

test('drops a socket that stops reading', async () => {
  const courier = await server.createCourier();
  const { socket, firstReplies } = await openSocket(server, courier, `courierStates/${courier.id}`);
  socket.pause();
  const [serverSocket] = server.app.websocketServer.clients;
  const event = {
    type: 'courier_state',
    state: { ...firstReplies[0].data, padding: 'x'.repeat(7000) },
    customerId: null,
    merchantId: null,
  };
  for (let eventCount = 0; eventCount < 5000 && serverSocket.readyState === serverSocket.OPEN; eventCount += 1)
    server.context.eventBus.publish(event);
  expect(serverSocket.readyState).not.toBe(serverSocket.OPEN);
});

test('reclaims the job of a worker that exited, and two workers then capture once', async () => {
  const { order } = await server.createOrder({ status: 'delivered' });
  const exitedWorker = await new PgBoss({
    connectionString: server.databaseUrl,
    schedule: false,
    supervise: false,
  }).start();
  onTestFinished(() => exitedWorker.stop({ graceful: false }));
  expect(await exitedWorker.fetch('settle_payment')).toHaveLength(1);
  await server.runPendingJobs();
  expect(server.gateway.listCalls(order.paymentId)).toEqual(['authorise 12000']);

  await sql`UPDATE pgboss.job SET started_on = started_on - interval '1 minute'`.execute(db);
  await exitedWorker.maintain();
  await runConcurrently(2, () => server.runPendingJobs());
  expect(server.gateway.listCalls(order.paymentId)).toEqual(['authorise 12000', 'capture 12000']);
});

test('completes an order while notifications fail', async () => {
  server.messaging.isAvailable = false;
  const fixture = await server.createOrder({ status: 'delivered' });
  await server.runPendingJobs();
  server.messaging.isAvailable = true;
  expect(await call(fixture.customer, 'GET /orders/{orderId}', fixture)).toMatchObject({
    status: 'delivered',
    paymentStatus: 'captured',
  });
});

test.each([
  [
    'an unbalanced ledger transaction',
    "INSERT INTO ledger_entries (reference_id, kind, entry_index, account, currency, amount, created_at) VALUES (gen_random_uuid(), 'payout', 0, 'bank', 'HNL', 1, now())",
  ],
  ['a change to a ledger entry', 'UPDATE ledger_entries SET amount = -amount'],
  [
    'a change to a terminal status',
    "UPDATE orders SET status = 'cancelled', cancel_reason = 'incident' WHERE status = 'delivered'",
  ],
  ['a total that is not the sum of its parts', 'UPDATE orders SET total = total + 1'],
  ['a refund above the capture', 'UPDATE payments SET refunded_amount = captured_amount + 1'],
])('the database refuses %s', async (_name, statement) => {
  await server.createOrder({ status: 'delivered' });
  await expect(sql.raw(statement).execute(db)).rejects.toMatchObject({ code: '23514' });
});

test('a failed deferred write rejects with its own error, and rolls back the writes and jobs around it', async () => {
  const { order } = await server.createOrder({ paymentMethod: 'cash' });
  const transactionPromise = runTransaction(server.context, async (transaction) => {
    const staleRow = await lockOrder(transaction, order.id);
    await updateOrder(transaction, staleRow, { note: 'First' });
    await updateOrder(transaction, staleRow, { note: 'Second' });
    transaction.enqueueJob({ name: 'void_orphaned_hold', data: { paymentId: order.paymentId } });
  });
  await expect(transactionPromise).rejects.toMatchObject({ code: '23502', column: 'version' });
  await server.runPendingJobs();
  expect(await server.countRows('orders', { id: order.id, version: order.version })).toBe(1);
  expect(server.gateway.listCalls(order.paymentId)).toEqual([]);
});

test('destroying a database resolves only after its connections have closed', async () => {
  const pool = createPool(server.databaseUrl);
  const otherDb = createDatabase(pool);
  const handleRemoval = vi.fn();
  pool.on('remove', handleRemoval);
  await runConcurrently(2, () => sql`SELECT`.execute(otherDb));
  await otherDb.destroy();
  expect(handleRemoval).toHaveBeenCalledTimes(2);
});

test('deletes expired rows and keeps current ones', async () => {
  const user = await server.createCustomer();
  await call(null, 'POST /auth/code', { body: { email: user.email } });
  await call(user, 'POST /wallet/topups', { body: { amount: 1000, cardId: user.cardId }, idempotencyKey: 'key' });
  await server.createOrder({ type: 'errand', customer: user, photoId: await server.uploadPhoto(user) });
  await server.uploadPhoto(user);
  const countRowsAfter = async (durationMs) => {
    server.clock.advanceTime(durationMs);
    await deleteExpiredRows(server.context);
    const tables = ['signInChallenges', 'signInSends', 'idempotencyKeys', 'photos'];
    return Promise.all(tables.map(async (table) => (await db.selectFrom(table).selectAll().execute()).length));
  };
  expect(await countRowsAfter(0)).toEqual([1, 1, 1, 2]);
  expect(await countRowsAfter(31 * DAY_MS)).toEqual([0, 0, 0, 1]);
  expect(await db.selectFrom('sessions').selectAll().execute()).toEqual([]);
});

test('offers neither cards, cash requests nor SMS without their providers', async () => {
  for (const name of ['paymentGateway', 'smsSender']) vi.spyOn(server.context, name, 'get').mockReturnValue(null);
  onTestFinished(() => vi.restoreAllMocks());
  const customer = await server.createUser();
  const body = server.buildQuoteRequest({ type: 'ride' });
  expect(await call(null, 'GET /capabilities')).toMatchObject({
    hasCardPayments: false,
    hasSmsSignIn: false,
  });
  expect((await call(customer, 'POST /orders/quote', { body })).paymentMethods).toEqual(['cash', 'wallet']);
  expect((await call(customer, 'GET /service-area', { query: body.dropoff })).services).not.toContain('cash');
  expect((await send(null, 'POST /auth/code', { body: { phone: '+50499990000' } })).code).toBe('feature_unavailable');
  expect((await server.createOrder({ status: 'delivered', paymentMethod: 'cash', customer })).order.status).toBe(
    'delivered',
  );
});
