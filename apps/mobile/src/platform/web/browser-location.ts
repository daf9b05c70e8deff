import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import { convertToDevicePosition } from '../expo/device-position.ts';
import type { DevicePosition, LocationService } from '../services.ts';

const POSITION_OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 };

async function getCurrentPosition(): Promise<DevicePosition> {
  const reading = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, POSITION_OPTIONS),
  );
  return convertToDevicePosition(reading);
}

/** Uses the Geolocation API directly, because expo-location's web module accepts a cached position of any age. */
export const BROWSER_LOCATION: LocationService = {
  requestPermission: () =>
    getCurrentPosition().then(
      () => true,
      (error: unknown) => error instanceof GeolocationPositionError && error.code !== error.PERMISSION_DENIED,
    ),
  getCurrentPosition,
  // The browser's `watchPosition` is silent while the device is stationary, which would read as "Location delayed".
  watchPosition(listener) {
    let isWatching = true;
    async function pollPosition(): Promise<void> {
      const position = await getCurrentPosition().catch(() => null);
      if (position && isWatching) listener(position);
    }
    void pollPosition();
    const timer = setInterval(() => void pollPosition(), ACTIVE_POSITION_INTERVAL_MS / 2);
    return Promise.resolve(() => {
      isWatching = false;
      clearInterval(timer);
    });
  },
};
