/** The development entry point: the real server with fake providers, demo data and the simulator. */
import { SYSTEM_CLOCK } from '@superapp/server/adapters/clock.ts';
import { STRAIGHT_LINE_ROUTE_ESTIMATOR } from '@superapp/server/adapters/route-estimator.ts';
import { DEFAULT_CONFIG, type ServerConfig } from '@superapp/server/config.ts';
import { createServer } from '@superapp/server/create-server.ts';
import { seedDemoData } from './demo/seed.ts';
import { FakeMessaging } from './fakes/fake-messaging.ts';
import { FakePaymentGateway } from './fakes/fake-payment-gateway.ts';
import { restoreHolds } from './fakes/restore-holds.ts';
import { DatabaseUnavailableError, ensureDatabase, getLocalDatabaseUrl } from './local-database.ts';
import { registerSimulator } from './simulator/register-simulator.ts';

const CALLBACK_DELAY_MS = 5000;
const GENEROUS_LIMIT = 1_000_000;

const {
  HOST = '127.0.0.1',
  PORT = '3000',
  LOG_LEVEL = 'warn',
  RATE_LIMIT_PER_MINUTE = GENEROUS_LIMIT,
  SIMULATOR_ENABLED,
} = process.env;

async function startDevServer(): Promise<void> {
  const config: ServerConfig = {
    ...DEFAULT_CONFIG,
    databaseUrl: getLocalDatabaseUrl(),
    tokenSecret: 'development-token-secret-that-protects-nothing',
    hashSecret: 'development-hash-secret-that-protects-nothing',
    logLevel: LOG_LEVEL,
    rateLimitPerMinute: Number(RATE_LIMIT_PER_MINUTE),
    signInLimits: {
      resendIntervalSeconds: 0,
      sendsPerDestinationPerHour: GENEROUS_LIMIT,
      sendsPerIpPerHour: GENEROUS_LIMIT,
      sendsPerHour: GENEROUS_LIMIT,
    },
  };
  await ensureDatabase(config.databaseUrl);

  const messaging = new FakeMessaging(console.log);
  const paymentGateway = new FakePaymentGateway(SYSTEM_CLOCK);
  const {
    app,
    context: { db },
    startWorkers,
  } = await createServer(config, {
    clock: SYSTEM_CLOCK,
    paymentGateway,
    smsSender: messaging,
    emailSender: messaging,
    notifier: messaging,
    routeEstimator: STRAIGHT_LINE_ROUTE_ESTIMATOR,
  });
  paymentGateway.onTimeout = (paymentId) => {
    setTimeout(
      () => void app.inject({ method: 'POST', url: '/payments/callback', ...paymentGateway.createCallback(paymentId) }),
      CALLBACK_DELAY_MS,
    ).unref();
  };
  await restoreHolds(paymentGateway, db);
  await seedDemoData(db);

  const { readMessages } = messaging;
  app.get<{ Querystring: { to?: string } }>('/dev/messages', { schema: { hide: true } }, ({ query }) => ({
    items: readMessages(query.to),
  }));
  registerSimulator(app, { db, isEnabled: SIMULATOR_ENABLED !== 'false', readMessages });

  console.log(`API listening at ${await app.listen({ host: HOST, port: Number(PORT) })} (documentation at /docs)`);
  startWorkers();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close().then(() => process.exit(0)));
}

try {
  await startDevServer();
} catch (error) {
  const isPortBusy = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  if (isPortBusy) console.error(`Port ${PORT} is in use. Stop the process that holds it, or set PORT.`);
  else console.error(error instanceof DatabaseUnavailableError ? error.message : error);
  process.exit(1);
}
