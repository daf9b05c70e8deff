import { dropDatabase } from '@superapp/dev-server/local-database.ts';
import { buildHttpRequest } from '@superapp/domain/http-request.ts';
import { STRAIGHT_LINE_ROUTE_ESTIMATOR } from '@superapp/server/adapters/route-estimator.ts';
import { DEFAULT_CONFIG } from '@superapp/server/config.ts';
import { createServer } from '@superapp/server/create-server.ts';
import { JOB_NAMES } from '@superapp/server/jobs/job-queue.ts';
import { createJobHandlers } from '@superapp/server/modules/index.ts';
import { findInvariantViolations } from '@superapp/server/modules/ledger/invariants.ts';
import { processDueDeadlines } from '@superapp/server/modules/orders/process-deadlines.ts';
import { RecordingMessaging } from '../doubles/recording-messaging.ts';
import { ScriptedPaymentGateway } from '../doubles/scripted-payment-gateway.ts';
import { TestClock } from '../doubles/test-clock.ts';
import { createOrderFixtures } from './order-fixtures.ts';
import { createRecordFixtures } from './record-fixtures.ts';
import { createTemporaryDatabase } from './template-database.ts';

/** Friday 12:00 in Honduras. */
export const START_TIME = '2027-01-08T18:00:00.000Z';

export const TEST_CONFIG = {
  ...DEFAULT_CONFIG,
  tokenSecret: 'test-token-secret-of-at-least-32-characters',
  hashSecret: 'test-hash-secret-of-at-least-32-characters',
  logLevel: process.env.LOG_LEVEL ?? 'silent',
  rateLimitPerMinute: 1_000_000,
};

/**
 * The real server on a temporary database that has one zone around `CITY_CENTER`, with scripted doubles and fixtures.
 * No worker runs unless the caller starts them: use `runPendingJobs`, `runDispatch` and `advanceTime`.
 */
export async function createTestServer({ config = {}, adapters = {}, clock = new TestClock(START_TIME) } = {}) {
  const databaseUrl = await createTemporaryDatabase();
  const gateway = new ScriptedPaymentGateway(clock);
  const messaging = new RecordingMessaging();
  const { app, context, startWorkers } = await createServer(
    { ...TEST_CONFIG, databaseUrl, ...config },
    {
      clock,
      paymentGateway: gateway,
      smsSender: messaging,
      emailSender: messaging,
      notifier: messaging,
      routeEstimator: STRAIGHT_LINE_ROUTE_ESTIMATOR,
      ...adapters,
    },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Calls a contract route as `user`, or signed out if it is null. `code` is the error code, or `ok`. */
  async function send(user, routeKey, input = {}) {
    const { method, path, headers, body } = buildHttpRequest(routeKey, input, user?.token);
    const response = await app.inject({
      method,
      url: path,
      headers: { ...headers, ...input.headers },
      body: body && Buffer.from(body),
      remoteAddress: input.ip,
    });
    const responseBody =
      response.body && response.headers['content-type']?.includes('json') ? response.json() : response.rawPayload;
    return {
      statusCode: response.statusCode,
      code: response.statusCode < 400 ? 'ok' : responseBody.code,
      body: responseBody,
      headers: response.headers,
    };
  }

  /** Like `send`, but returns the body and throws unless the request succeeds. */
  async function call(user, routeKey, input = {}) {
    const { statusCode, body } = await send(user, routeKey, input);
    if (statusCode !== 200) throw new Error(`${routeKey} returned ${statusCode}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Runs queued jobs at once, ignoring their delays, until a whole pass completes none. */
  async function runPendingJobs(jobNames = JOB_NAMES) {
    const handlers = createJobHandlers(context);
    const counts = await Promise.all(
      jobNames.map((name) => context.jobQueue.runBatch(name, handlers, { ignoresDelay: true })),
    );
    if (counts.some((count) => count > 0)) await runPendingJobs(jobNames);
  }

  const recordFixtures = createRecordFixtures({ context, call });
  return {
    app,
    context,
    db: context.db,
    url,
    databaseUrl,
    clock,
    gateway,
    messaging,
    zone: await recordFixtures.createZone(),
    send,
    call,
    startWorkers,
    runPendingJobs,
    ...recordFixtures,
    ...createOrderFixtures({ context, call, ...recordFixtures }),

    /** Advances the clock and applies the deadlines that become due. */
    advanceTime(durationMs) {
      clock.advanceTime(durationMs);
      return processDueDeadlines(context);
    },

    /** Delivers the gateway's signed callback, or a prepared one. Resolves to the HTTP status. */
    async sendCallback(paymentId, callback = gateway.createCallback(paymentId)) {
      return (await app.inject({ method: 'POST', url: '/payments/callback', ...callback })).statusCode;
    },

    /** Stops the server and drops its database. Throws if the data violates an invariant. */
    async close() {
      const violations = await findInvariantViolations(context.db);
      await app.close();
      await dropDatabase(databaseUrl);
      if (violations.length > 0) throw new Error(`Invariant violations: ${JSON.stringify(violations, null, 2)}`);
    },
  };
}
