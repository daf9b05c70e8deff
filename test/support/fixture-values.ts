import { offsetPoint } from '@superapp/domain/geo.ts';

/** Tegucigalpa. Fixture merchants and couriers stand here unless a test moves them. */
export const CITY_CENTER = { lat: 14.0818, lng: -87.2068 };

/** A place `distanceKm` north of `origin`. */
export function createPlace(distanceKm: number, fields = {}, origin = CITY_CENTER) {
  return { ...offsetPoint(origin, 0, distanceKm), text: `Calle Norte, km ${distanceKm}`, ...fields };
}

export function createSquareArea(center, halfSideKm: number) {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([east, north]) => offsetPoint(center, east * halfSideKm, north * halfSideKm));
}

export function createDailyHours(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));
}

/** Deliveries and errands cost a flat fee, so that expected amounts do not depend on distance. */
export const TARIFFS = {
  delivery: { base: 2000, perKm: 0, serviceFee: 0 },
  shop: { base: 2000, perKm: 0, serviceFee: 0 },
  errand: { base: 5000, perKm: 0, serviceFee: 1000 },
  cash: { base: 3000, perKm: 0, serviceFee: 1500 },
  standard: { base: 4000, perKm: 1000, serviceFee: 0 },
  luxury: { base: 8000, perKm: 2000, serviceFee: 0 },
};
