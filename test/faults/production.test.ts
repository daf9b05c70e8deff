import { dropDatabase } from '@superapp/dev-server/local-database.ts';
import { ENVIRONMENT_RULES } from '@superapp/server/production/environment.ts';
import { sql } from 'kysely';
import { readFile } from 'node:fs/promises';
import { afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { ROOT_DIRECTORY } from '../../scripts/build-server.ts';
import { CITY_CENTER } from '../support/fixture-values.ts';
import { startHttpDouble } from '../support/http-double.ts';
import { searchAllTables } from '../support/search-database.ts';
import { countCodes, runConcurrently } from '../support/set-up-server.ts';
import { createTemporaryDatabase } from '../support/template-database.ts';
import { openSocket } from '../support/test-socket.ts';
import { sendHttpRequest, setUpDeployment } from './support/deployment.ts';

const { server, smtpServer, bundledPaths, startProcess, stopProcess, stopAllProcesses, runCommand } =
  await setUpDeployment();
const { db, gateway } = server;

afterEach(() => {
  vi.restoreAllMocks();
  return stopAllProcesses();
});

test('the bundle contains only the server and the domain package', () => {
  expect(new Set(bundledPaths.map((path) => path.split('/src/')[0]))).toEqual(
    new Set(['apps/server', 'packages/domain']),
  );
});

test('.env.example documents every variable with its default', async () => {
  const text = await readFile(`${ROOT_DIRECTORY}/.env.example`, 'utf8');
  for (const [name, rule] of Object.entries(ENVIRONMENT_RULES))
    expect(text).toContain(`${name}=${rule.describe().flags?.default ?? ''}`);
});

test('lists every configuration problem at once, without the values', async () => {
  const { exitCode, output } = await runCommand([], {
    DATABASE_URL: 'mysql://user:hunter2@db',
    TOKEN_SECRET: 'hunter2',
    HASH_SECRET: '',
    PORT: 'eighty',
    TWILIO_FROM: 'Superapp',
  });
  expect(exitCode).toBe(1);
  expect(output).toMatch(
    /DATABASE_URL must start.*TOKEN_SECRET length.*HASH_SECRET is required.*PORT must be.*TWILIO_ACCOUNT_SID/s,
  );
  expect(output).not.toContain('hunter2');
});

test('processes that start together migrate an empty database once, and create-admin makes the first admin', async () => {
  const DATABASE_URL = await createTemporaryDatabase('');
  onTestFinished(() => dropDatabase(DATABASE_URL));
  const [command, ...instances] = await Promise.all([
    runCommand(['create-admin', 'Ops@Example.com'], { DATABASE_URL }),
    startProcess({ DATABASE_URL }),
    startProcess({ DATABASE_URL }),
  ]);
  expect(command.exitCode).toBe(0);
  const email = 'ops@example.com';
  await sendHttpRequest(instances[0], null, 'POST /auth/code', { body: { email } });
  const [code] = smtpServer.messages.at(-1).source.match(/^\d{6}/m);
  expect(
    (await sendHttpRequest(instances[1], null, 'POST /auth/verify', { body: { email, code } })).body.user.role,
  ).toBe('admin');
});

test('verify-ledger reports a corrupted balance', async () => {
  const customer = await server.createCustomer({ walletBalance: 5000 });
  const setBalance = (balance) =>
    db.updateTable('wallets').set({ balance }).where('userId', '=', customer.id).execute();
  await setBalance(5001);
  const result = await runCommand(['verify-ledger']);
  await setBalance(5000);
  expect(result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      `wallets_equal_their_entries\n.*${customer.id}.*"balance":5001.*"expectedBalance":5000`,
    ),
  });
});

test('serves the web app with a content security policy, and metrics only on their own port', async () => {
  const { url, output } = await startProcess({ METRICS_PORT: '0' });
  const response = await fetch(`${url}/app/orders/any-screen`);
  expect(await response.text()).toContain('Web app');
  expect(response.headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
  // The first screen's URL is /app, which a worker at /app/sw.js controls only with this header.
  expect((await fetch(`${url}/app/sw.js`)).headers.get('service-worker-allowed')).toBe('/app');
  for (const [path, status] of [
    ['/ready', 200],
    ['/metrics', 404],
    ['/dev/messages', 404],
    ['/app/_expo/missing.js', 404],
  ])
    expect((await fetch(url + path)).status, path).toBe(status);
  const metrics = await (await fetch(`${/Metrics listening at ([^"]+)/.exec(output)[1]}/metrics`)).text();
  expect(metrics).toContain('http_request_duration_seconds_count{method="GET",route="/ready",status="200"} 1');
});

test('finishes a payment in progress before it exits on SIGTERM', async () => {
  const [instance, customer] = await Promise.all([startProcess(), server.createCustomer()]);
  await openSocket(instance, customer, `users/${customer.id}`);
  vi.spyOn(gateway, 'beforeResponse').mockImplementationOnce(() => {
    instance.child.kill('SIGTERM');
    return vi.waitUntil(() => instance.output.includes('Shutting down'), 15_000);
  });
  const { body } = await sendHttpRequest(instance, customer, 'POST /wallet/topups', {
    body: { amount: 1000, cardId: customer.cardId },
  });
  expect([body.status, await instance.exitCode]).toEqual(['captured', 0]);
});

describe('a process that is killed during three top-ups', () => {
  const stages = [
    { name: 'before the gateway authorises', amount: 1001, operation: 'authorise', isProcessed: false },
    { name: 'after the gateway authorises', amount: 1002, operation: 'authorise', isProcessed: true },
    { name: 'after the gateway captures', amount: 1003, operation: 'capture', isProcessed: true },
  ];
  const buildInput = ({ amount, customer }) => ({ body: { amount, cardId: customer.cardId }, idempotencyKey: 'key' });

  beforeAll(async () => {
    for (const operation of ['authorise', 'capture']) {
      const performOperation = gateway[operation].bind(gateway);
      vi.spyOn(gateway, operation).mockImplementation(async (request) => {
        const stage = stages.find(({ amount }) => amount === request.amount);
        if (stage?.operation !== operation) return performOperation(request);
        if (stage.isProcessed) await performOperation(request);
        stage.paymentId = request.paymentId;
        // The call gets no response.
        return new Promise(() => undefined);
      });
    }
    const instance = await startProcess();
    const requestResults = Promise.allSettled(
      stages.map(async (stage) => {
        stage.customer = await server.createCustomer();
        return sendHttpRequest(instance, stage.customer, 'POST /wallet/topups', buildInput(stage));
      }),
    );
    await vi.waitUntil(() => stages.every(({ paymentId }) => paymentId), 15_000);
    await stopProcess(instance);
    vi.restoreAllMocks();
    expect(await requestResults).toMatchObject(stages.map(() => ({ status: 'rejected' })));

    // The killed process may have held a job. This is what its expiry does.
    await sql`UPDATE pgboss.job SET state = 'retry' WHERE state = 'active'`.execute(db);
    await server.runPendingJobs();
  });

  test.each(stages)('converges $name', async (stage) => {
    const { customer, paymentId, amount, isProcessed } = stage;
    const [expectedCode, expectedBalance] = isProcessed ? ['ok', amount] : ['payment_declined', 0];
    expect((await server.send(customer, 'POST /wallet/topups', buildInput(stage))).code).toBe(expectedCode);
    expect((await server.call(customer, 'GET /wallet')).balance).toBe(expectedBalance);
    expect(gateway.holdsByPaymentId.get(paymentId)?.capturedAmount ?? 0).toBe(expectedBalance);
  });
});

test('keeps card fields, sign-in codes and tokens out of the database, the logs and Sentry', async () => {
  const provider = await startHttpDouble(() => [200, {}]);
  onTestFinished(provider.close);
  const instance = await startProcess({
    LOG_LEVEL: 'debug',
    SENTRY_DSN: `${provider.url.replace('//', '//key@')}/1`,
    TWILIO_API_URL: provider.url,
    TWILIO_ACCOUNT_SID: 'AC1',
    TWILIO_AUTH_TOKEN: 'secret',
    TWILIO_FROM: 'Superapp',
  });
  const phone = '+50499990000';
  await sendHttpRequest(instance, null, 'POST /auth/code', { body: { phone } });
  const code = new URLSearchParams(provider.requests.find(({ url }) => url.includes('Messages')).body)
    .get('Body')
    .slice(0, 6);
  const pendingCodeMatches = await searchAllTables(db, [`,${code},`]);
  const { body: session } = await sendHttpRequest(instance, null, 'POST /auth/verify', { body: { phone, code } });
  await openSocket(instance, session, `users/${session.user.id}`);

  const card = { number: '378282246310005', expiry: '12/39', cvc: '7391' };
  const addCard = async () =>
    (await sendHttpRequest(instance, session, 'POST /cards', { body: card, idempotencyKey: 'key' })).code;
  expect(await addCard()).toBe('ok');
  vi.spyOn(gateway, 'tokeniseCard')
    .mockRejectedValueOnce(new Error('Scripted failure'))
    .mockResolvedValueOnce({ status: 'approved', token: 'token', brand: null });
  expect([await addCard(), await addCard()]).toEqual(['gateway_unavailable', 'internal_error']);
  expect(await stopProcess(instance, 'SIGTERM')).toBe(0);

  const sentryText = provider.requests
    .filter(({ url }) => url.includes('envelope'))
    .map(({ body }) => body)
    .join();
  for (const text of [sentryText, instance.output]) {
    expect(text).toContain('Unhandled error in POST /cards');
    expect(text).not.toMatch(new RegExp(`${card.number}|${session.token}|"${card.cvc}\\\\?"|\\b${code}\\b`));
  }
  expect([
    ...pendingCodeMatches,
    ...(await searchAllTables(db, [card.number, session.token, `,${card.cvc},`, `"${card.cvc}"`, `,${code},`])),
  ]).toEqual([]);
});

describe.each([['PostgreSQL', ''], ...(process.env.TEST_REDIS_URL ? [['Redis', process.env.TEST_REDIS_URL]] : [])])(
  'two processes joined by %s',
  (_name, REDIS_URL) => {
    test('relay orders, positions and revocations, and share rate limits only through Redis', async () => {
      const [first, second] = await runConcurrently(2, () => startProcess({ REDIS_URL, RATE_LIMIT_PER_MINUTE: '10' }));
      const { order, params, customer, courier, merchant } = await server.createOrder({ status: 'courier_assigned' });
      const socket = await openSocket(first, customer, `orders/${order.id}`, `courierStates/${courier.id}`);

      await sendHttpRequest(second, courier, 'POST /orders/{orderId}/pickup', { params });
      await sendHttpRequest(second, courier, 'PUT /courier/state', {
        body: { online: true, ...CITY_CENTER, lat: 14.09 },
      });
      await socket.waitForData(({ status }) => status === 'picked_up');
      await socket.waitForData(({ lat }) => lat === 14.09);
      await sendHttpRequest(second, customer, 'POST /auth/sign-out');
      expect([(await sendHttpRequest(first, customer, 'GET /me')).statusCode, await socket.closeCode]).toEqual([
        401, 4401,
      ]);

      const responses = await runConcurrently(24, (index) =>
        sendHttpRequest(index % 2 ? first : second, merchant.staff, 'GET /me'),
      );
      expect(countCodes(responses).ok).toBe(REDIS_URL ? 10 : 20);
    });
  },
);
