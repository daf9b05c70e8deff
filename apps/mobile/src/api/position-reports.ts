import type { PositionReport } from '@superapp/domain/contract/couriers.ts';
import type { DevicePosition } from '../platform/services.ts';
import type { ApiClient } from './api-client.ts';
import type { RealtimeClient } from './realtime-client.ts';

/** Converts the device's timestamp to server time, since the server ignores positions from a wrong clock. */
export function buildPositionReport(apiClient: ApiClient, position: DevicePosition): PositionReport {
  const { lat, lng, heading, timestampMs } = position;
  const ageMs = Math.max(0, Date.now() - timestampMs);
  return { lat, lng, heading, recordedAt: new Date(apiClient.getServerTimeMs() - ageMs).toISOString() };
}

/** Uses the socket if it is connected. A position that fails is not retried, because the next one supersedes it. */
export async function sendPosition(
  { apiClient, realtimeClient }: { apiClient: ApiClient; realtimeClient?: RealtimeClient },
  position: DevicePosition,
): Promise<void> {
  const body = buildPositionReport(apiClient, position);
  if (!realtimeClient?.trySendPosition(body))
    await apiClient.request('PUT /courier/state', { body }).catch(() => undefined);
}
