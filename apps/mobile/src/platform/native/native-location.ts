import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import type * as ExpoLocation from 'expo-location';
import { convertToDevicePosition } from '../expo/device-position.ts';
import type { LocationService } from '../services.ts';

const POSITION_TIMEOUT_MS = 15_000;

export function createNativeLocation(location: typeof ExpoLocation): LocationService {
  const accuracy = location.Accuracy.High;
  return {
    // On Android a request pauses the activity even if the permission is granted, so the permission is read first.
    requestPermission: async () =>
      (await location.getForegroundPermissionsAsync()).granted ||
      (await location.requestForegroundPermissionsAsync()).granted,
    // expo-location has no timeout option.
    getCurrentPosition: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
          POSITION_TIMEOUT_MS,
        );
        void location
          .getCurrentPositionAsync({ accuracy })
          .then(convertToDevicePosition)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
    async watchPosition(listener) {
      const subscription = await location.watchPositionAsync(
        // `distanceInterval: 0` keeps the position of a stationary courier fresh.
        { accuracy, timeInterval: ACTIVE_POSITION_INTERVAL_MS / 2, distanceInterval: 0 },
        (reading) => listener(convertToDevicePosition(reading)),
      );
      return () => subscription.remove();
    },
  };
}
