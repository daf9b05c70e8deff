import type { DevicePosition } from '../services.ts';

/** The fields that expo-location and the browser's Geolocation API have in common. */
interface LocationReading {
  coords: { latitude: number; longitude: number; heading: number | null };
  timestamp: number;
}

/** A stationary device reports its heading as null, NaN or -1. */
export function convertToDevicePosition({ coords, timestamp }: LocationReading): DevicePosition {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: Math.max(0, coords.heading || 0),
    timestampMs: timestamp,
  };
}
