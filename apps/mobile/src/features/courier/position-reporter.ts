import { ACTIVE_POSITION_INTERVAL_MS, IDLE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import { useEffect, useEffectEvent } from 'react';
import { useConnection, useIsInForeground, useIsOnline } from '../../api/connection.ts';
import { useUpdateCourierState } from '../../api/courier-state.ts';
import { useActiveOrders, useLiveCourierState } from '../../api/orders.ts';
import { sendPosition } from '../../api/position-reports.ts';
import { useServices, type DevicePosition, type LocationService } from '../../platform/services.ts';
import { useDraft } from '../../state/drafts.ts';
import { useUser } from '../../state/session.ts';
import { useBackgroundLocation } from './use-background-location.ts';

type LocationError = 'denied' | 'unavailable';

export function useLocationError(): [LocationError | null, (locationError: LocationError | undefined) => void] {
  return useDraft<LocationError | null>('locationProblem', null);
}

export async function readPosition(location: LocationService): Promise<DevicePosition | LocationError> {
  try {
    return (await location.requestPermission()) ? await location.getCurrentPosition() : 'denied';
  } catch {
    return 'unavailable';
  }
}

/**
 * Calls `listener` at once and then every `intervalMs`, with the newest watched position. If the watcher has been
 * silent, as it can be on a stationary device, a position is requested instead. Returns the function that stops it.
 */
function samplePositions(
  location: LocationService,
  intervalMs: number,
  listener: (sample: DevicePosition | LocationError) => void,
): () => void {
  let isStopped = false;
  let watchedPosition: DevicePosition | undefined;
  let watcher: Promise<(() => void) | undefined> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function takeSample(): Promise<void> {
    const sample = watchedPosition ?? (await readPosition(location));
    watchedPosition = undefined;
    if (isStopped) return;
    if (sample !== 'denied') {
      // Without a watcher, each sample requests a position.
      watcher ??= location.watchPosition((position) => (watchedPosition = position)).catch(() => undefined);
    }
    timer = setTimeout(() => void takeSample(), intervalMs);
    listener(sample);
  }

  void takeSample();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    void watcher?.then((stopWatching) => stopWatching?.());
  };
}

/** Mounted beside the courier's screens. Reports the position while the courier is online or on a job. */
export function PositionReporter(): null {
  const { location, backgroundLocation } = useServices();
  const connection = useConnection();
  const isInForeground = useIsInForeground();
  const updateState = useUpdateCourierState();
  const [locationError, setLocationError] = useLocationError();
  const state = useLiveCourierState(useUser().id);
  const jobs = useActiveOrders('courier').data?.items;
  const hasJob = Boolean(jobs?.length);
  useBackgroundLocation(state && jobs && state.online && hasJob);
  const isReporting = useIsOnline() && state !== undefined && (state.online || hasJob);

  const handleSample = useEffectEvent((sample: DevicePosition | LocationError) => {
    if (typeof sample === 'string') {
      setLocationError(sample);
      if (sample === 'denied' && state?.online) updateState.mutate({ online: false });
      return;
    }
    if (locationError) setLocationError(undefined);
    // In the background, a phone reports through its location task.
    if (isInForeground || !backgroundLocation) void sendPosition(connection, sample);
  });
  useEffect(() => {
    if (!isReporting) return undefined;
    const intervalMs = hasJob ? ACTIVE_POSITION_INTERVAL_MS : IDLE_POSITION_INTERVAL_MS;
    return samplePositions(location, intervalMs, (sample) => handleSample(sample));
  }, [location, isReporting, hasJob]);
  return null;
}
