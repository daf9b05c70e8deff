import type { ErrorEvent } from '@sentry/node';
import type { ErrorReporter } from './error-reporter.ts';

const FLUSH_TIMEOUT_MS = 2000;

function keepAllowedFields({
  type,
  event_id,
  timestamp,
  platform,
  level,
  environment,
  release,
  exception,
  tags,
}: ErrorEvent): ErrorEvent {
  return { type, event_id, timestamp, platform, level, environment, release, exception, tags };
}

/** Sends only the exception, its stack and a tag. Without the default integrations, the SDK observes no request or query. */
export async function createSentryErrorReporter(dsn: string): Promise<ErrorReporter> {
  // Loaded on demand, so that a deployment without Sentry does not pay for it in memory.
  const sentry = await import('@sentry/node');
  sentry.initWithoutDefaultIntegrations({
    dsn,
    integrations: [sentry.linkedErrorsIntegration(), sentry.onUncaughtExceptionIntegration()],
    dataCollection: {
      userInfo: false,
      cookies: false,
      httpHeaders: false,
      httpBodies: [],
      urlQueryParams: false,
      databaseQueryData: false,
      stackFrameVariables: false,
    },
    beforeSend: keepAllowedFields,
  });
  return {
    reportError: (error, summary) => void sentry.captureException(error, { tags: { summary } }),
    close: async () => void (await sentry.close(FLUSH_TIMEOUT_MS)),
  };
}
