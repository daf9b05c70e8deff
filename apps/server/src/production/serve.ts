import type { FastifyInstance } from 'fastify';
import { SYSTEM_CLOCK } from '../adapters/clock.ts';
import type { Notifier } from '../adapters/messaging.ts';
import { createOsrmRouteEstimator } from '../adapters/osrm-route-estimator.ts';
import { STRAIGHT_LINE_ROUTE_ESTIMATOR } from '../adapters/route-estimator.ts';
import { createSentryErrorReporter } from '../adapters/sentry-error-reporter.ts';
import { createSmtpEmailSender } from '../adapters/smtp-email-sender.ts';
import { createTwilioSmsSender } from '../adapters/twilio-sms-sender.ts';
import type { ServerConfig } from '../config.ts';
import type { Adapters } from '../context.ts';
import { createServer } from '../create-server.ts';
import type { Environment } from './environment.ts';
import { loadPaymentGateway } from './load-payment-gateway.ts';
import { registerWebApp } from './web-app.ts';

/** Longer than a gateway call, and shorter than the 30 seconds after which most supervisors send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

function buildConfig(environment: Environment): ServerConfig {
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    redisUrl: environment.REDIS_URL,
    tokenSecret: environment.TOKEN_SECRET,
    hashSecret: environment.HASH_SECRET,
    logLevel: environment.LOG_LEVEL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    maxBodyBytes: environment.MAX_BODY_BYTES,
    maxUploadBytes: environment.MAX_UPLOAD_BYTES,
    maxSocketMessageBytes: environment.MAX_SOCKET_MESSAGE_BYTES,
    maxSocketBufferBytes: environment.MAX_SOCKET_BUFFER_BYTES,
    maxSubscriptionsPerSocket: environment.MAX_SUBSCRIPTIONS_PER_SOCKET,
    maxQueuedQueries: environment.MAX_QUEUED_QUERIES,
    maxEventLoopDelayMs: environment.MAX_EVENT_LOOP_DELAY_MS,
    signInLimits: {
      resendIntervalSeconds: environment.SIGN_IN_RESEND_SECONDS,
      sendsPerDestinationPerHour: environment.SIGN_IN_SENDS_PER_DESTINATION_PER_HOUR,
      sendsPerIpPerHour: environment.SIGN_IN_SENDS_PER_IP_PER_HOUR,
      sendsPerHour: environment.SIGN_IN_SENDS_PER_HOUR,
    },
  };
}

async function loadNotifier(environment: Environment): Promise<Notifier> {
  const { createExpoPushNotifier } = await import('../adapters/expo-push-notifier.ts');
  return createExpoPushNotifier({
    baseUrl: environment.EXPO_PUSH_API_URL,
    accessToken: environment.EXPO_PUSH_ACCESS_TOKEN,
  });
}

async function createAdapters(environment: Environment, onRoutingError: (error: unknown) => void): Promise<Adapters> {
  const { PAYMENT_GATEWAY_MODULE, OSRM_URL, SENTRY_DSN } = environment;
  const {
    TWILIO_API_URL: baseUrl,
    TWILIO_ACCOUNT_SID: accountSid,
    TWILIO_AUTH_TOKEN: authToken,
    TWILIO_FROM: from,
  } = environment;
  return {
    clock: SYSTEM_CLOCK,
    paymentGateway: PAYMENT_GATEWAY_MODULE ? await loadPaymentGateway(PAYMENT_GATEWAY_MODULE) : null,
    smsSender: accountSid && authToken && from ? createTwilioSmsSender({ baseUrl, accountSid, authToken, from }) : null,
    emailSender: createSmtpEmailSender({
      url: environment.SMTP_URL,
      from: environment.EMAIL_FROM,
      requiresTls: environment.SMTP_REQUIRE_TLS,
    }),
    notifier: environment.EXPO_PUSH_ENABLED ? await loadNotifier(environment) : null,
    routeEstimator: OSRM_URL
      ? createOsrmRouteEstimator({ baseUrl: OSRM_URL, onError: onRoutingError })
      : STRAIGHT_LINE_ROUTE_ESTIMATOR,
    errorReporter: SENTRY_DSN ? await createSentryErrorReporter(SENTRY_DSN) : undefined,
  };
}

/** Stops accepting connections, then finishes the requests and jobs in progress. */
async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info('Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  // A keep-alive connection whose request finishes during the shutdown would otherwise stay open.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  await app.close();
  process.exit(0);
}

export async function serveApplication(environment: Environment, webAppDirectory: string): Promise<void> {
  const adapters = await createAdapters(environment, (error): void =>
    app.log.warn({ err: error }, 'Routing failed; using straight-line distances'),
  );
  const { app, context, startWorkers } = await createServer(buildConfig(environment), adapters);
  const { HOST: host, PORT: port, METRICS_HOST, METRICS_PORT } = environment;
  if (METRICS_PORT !== undefined) {
    const { serveMetrics } = await import('./metrics.ts');
    await serveMetrics(app, context.db, { host: METRICS_HOST, port: METRICS_PORT });
  }
  await registerWebApp(app, webAppDirectory, environment.WEB_ALLOWED_ORIGINS.trim().split(/ +/));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDown(app));
  await app.listen({ host, port });
  startWorkers();
}
