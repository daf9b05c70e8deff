import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';
import { convertToDevicePosition } from '../expo/device-position.ts';
import type { LocationService } from '../services.ts';

export const NATIVE_LOCATION: LocationService = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  getCurrentPosition: async () => convertToDevicePosition(await getCurrentPositionAsync({ accuracy: Accuracy.High })),
  async watchPosition(listener) {
    const subscription = await watchPositionAsync(
      // `distanceInterval: 0` keeps the position of a stationary courier fresh.
      { accuracy: Accuracy.High, timeInterval: ACTIVE_POSITION_INTERVAL_MS / 2, distanceInterval: 0 },
      (reading) => listener(convertToDevicePosition(reading)),
    );
    return () => subscription.remove();
  },
};
