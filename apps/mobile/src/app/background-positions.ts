import { ACTIVE_POSITION_INTERVAL_MS, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { focusManager } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/api-client.ts';
import { isTransientError } from '../api/api-error.ts';
import { sendPosition } from '../api/position-reports.ts';
import type { AppServices, DevicePosition } from '../platform/services.ts';
import { SESSION_STORAGE_KEY, type Store } from '../state/persistence.ts';
import type { Session } from '../state/session.ts';
import { connectionAtom } from './session-scope.ts';

const JOB_CHECK_INTERVAL_MS = MINUTE_MS / 2;
/** iOS ignores the requested interval. The margin keeps an Android update that is slightly early. */
const MIN_REPORT_INTERVAL_MS = 0.9 * ACTIVE_POSITION_INTERVAL_MS;

/** Assumes that the job continues while the server is unreachable. */
async function isOnlineWithJob(apiClient: ApiClient, courierId: string): Promise<boolean> {
  try {
    const [state, jobs] = await Promise.all([
      apiClient.request('GET /couriers/{courierId}/state', { params: { courierId } }),
      apiClient.request('GET /orders', { query: { relation: 'courier', state: 'active' } }),
    ]);
    return state.online && jobs.items.length > 0;
  } catch (error) {
    return isTransientError(error);
  }
}

/**
 * The body of the background location task. The system can run it while no screen is mounted, so it reads the stored
 * session, and stops the updates itself after a sign-out, the end of the job or going offline.
 */
export function createBackgroundPositionHandler(
  services: AppServices,
  store: Store,
): (position: DevicePosition) => Promise<void> {
  let client: { token: string; apiClient: ApiClient; checkedAtMs: number } | undefined;
  let lastTimestampMs = -Infinity;

  async function stopUpdates(): Promise<void> {
    client = undefined;
    await services.backgroundLocation?.stopUpdates();
  }

  return async (position) => {
    const connection = store.get(connectionAtom);
    const areScreensReporting = connection !== null && focusManager.isFocused();
    if (Math.abs(position.timestampMs - lastTimestampMs) < MIN_REPORT_INTERVAL_MS) return;
    lastTimestampMs = position.timestampMs;

    const storedSession = await services.secureStorage.getItem(SESSION_STORAGE_KEY);
    if (!storedSession) return stopUpdates();
    const { token, user } = JSON.parse(storedSession) as Session;
    if (client?.token !== token) {
      const apiClient = createApiClient({ services, token, onUnauthenticated: () => undefined });
      client = { token, apiClient, checkedAtMs: -Infinity };
    }
    if (Math.abs(position.timestampMs - client.checkedAtMs) >= JOB_CHECK_INTERVAL_MS) {
      client.checkedAtMs = position.timestampMs;
      if (!(await isOnlineWithJob(client.apiClient, user.id))) return stopUpdates();
    }
    if (!areScreensReporting) await sendPosition(connection ?? client, position);
  };
}
