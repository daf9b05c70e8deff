import type * as Sentry from '@sentry/react-native';
import type { Monitoring } from '../services.ts';

/** Distinguishes the app's breadcrumbs from the SDK's automatic ones, which contain URLs and console output. */
const CATEGORY_PREFIX = 'superapp.';

/** Omits `request`, `user` and `extra`, and any field that a later SDK adds. */
function selectAllowedFields(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    exception: event.exception,
    breadcrumbs: event.breadcrumbs?.filter(({ category }) => category?.startsWith(CATEGORY_PREFIX)),
    contexts: { os: event.contexts?.os },
  };
}

export function createSentryMonitoring(
  { init, captureException, addBreadcrumb }: typeof Sentry,
  dsn: string,
): Monitoring {
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category?.startsWith(CATEGORY_PREFIX) ? breadcrumb : null),
    beforeSend: selectAllowedFields,
  });
  return {
    captureError: (error) => void captureException(error),
    addBreadcrumb: (category, message, data) => addBreadcrumb({ category: CATEGORY_PREFIX + category, message, data }),
  };
}
