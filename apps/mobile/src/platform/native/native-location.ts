import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import type * as ExpoLocation from 'expo-location';
import { convertToDevicePosition } from '../expo/device-position.ts';
import type { LocationService } from '../services.ts';

const POSITION_TIMEOUT_MS = 15_000;

export function createNativeLocation(location: typeof ExpoLocation): LocationService {
  const accuracy = location.Accuracy.High;
  return {
    // On Android a request goes through the activity even if it shows no prompt, and is denied if there is no activity.
    async requestPermission() {
      const { granted, canAskAgain } = await location.getForegroundPermissionsAsync();
      return granted || (canAskAgain && (await location.requestForegroundPermissionsAsync()).granted);
    },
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
