import { SYSTEM_CLOCK } from '@superapp/server/adapters/clock.ts';
import { STRAIGHT_LINE_ROUTE_ESTIMATOR } from '@superapp/server/adapters/route-estimator.ts';
import { DEFAULT_CONFIG, type ServerConfig } from '@superapp/server/config.ts';
import type { ServerContext } from '@superapp/server/context.ts';
import { createServer } from '@superapp/server/create-server.ts';
import { seedDemoData } from './demo/seed.ts';
import { FakeMessaging } from './fakes/fake-messaging.ts';
import { FakePaymentGateway } from './fakes/fake-payment-gateway.ts';
import { restoreHolds } from './fakes/restore-holds.ts';
import { ensureDatabase } from './local-database.ts';
import { registerSimulator, type SimulatorOptions } from './simulator/register-simulator.ts';

const CALLBACK_DELAY_MS = 5000;
const GENEROUS_LIMIT = 1_000_000;

export interface DevServerOptions {
  databaseUrl: string;
  simulator: SimulatorOptions;
  /** Defaults to true. */
  hasDemoData?: boolean;
  host?: string;
  /** Defaults to a free port. */
  port?: number;
  logLevel?: string;
  rateLimitPerMinute?: number;
  /** Receives a line for each message and notification that the fakes would have sent. */
  logLine?: (line: string) => void;
}

export interface DevServer {
  apiUrl: string;
  context: ServerContext;
  close(): Promise<void>;
}

/** Starts the real server with fake providers, demo data and the simulator. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host = '127.0.0.1', port = 0, logLevel = 'warn', rateLimitPerMinute = GENEROUS_LIMIT } = options;
  const config: ServerConfig = {
    ...DEFAULT_CONFIG,
    databaseUrl,
    tokenSecret: 'development-token-secret-that-protects-nothing',
    hashSecret: 'development-hash-secret-that-protects-nothing',
    logLevel,
    rateLimitPerMinute,
    signInLimits: {
      resendIntervalSeconds: 0,
      sendsPerDestinationPerHour: GENEROUS_LIMIT,
      sendsPerIpPerHour: GENEROUS_LIMIT,
      sendsPerHour: GENEROUS_LIMIT,
    },
  };
  await ensureDatabase(databaseUrl);

  const messaging = new FakeMessaging((line) => options.logLine?.(line));
  const paymentGateway = new FakePaymentGateway(SYSTEM_CLOCK);
  const { app, context, startWorkers } = await createServer(config, {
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
  await restoreHolds(paymentGateway, context.db);
  if (options.hasDemoData ?? true) await seedDemoData(context);

  app.get<{ Querystring: { to?: string } }>('/dev/messages', { schema: { hide: true } }, ({ query }) => ({
    items: messaging.readMessages(query.to),
  }));
  registerSimulator(app, context, options.simulator);

  const apiUrl = await app.listen({ host, port });
  startWorkers();
  return { apiUrl, context, close: () => app.close() };
}
