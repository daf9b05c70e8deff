import type { Monitoring } from '../services.ts';

/** For a deployment without `EXPO_PUBLIC_SENTRY_DSN`. */
export const CONSOLE_MONITORING: Monitoring = {
  captureError: (error) => console.error(error),
  addBreadcrumb: () => undefined,
};
