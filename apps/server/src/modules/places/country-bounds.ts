import type { CountryCode } from '@superapp/domain/countries.ts';
import type { Point } from '@superapp/domain/geo.ts';

/** Bounding boxes that include the outlying islands and a margin, in degrees. */
const COUNTRY_BOUNDS: Record<CountryCode, { south: number; north: number; west: number; east: number }> = {
  SV: { south: 12.7, north: 14.8, west: -90.5, east: -87.3 },
  HN: { south: 12.6, north: 17.8, west: -89.7, east: -82.5 },
  GT: { south: 13.3, north: 18.2, west: -92.6, east: -87.8 },
  NI: { south: 10.3, north: 15.4, west: -88.1, east: -82.3 },
  DO: { south: 17.1, north: 20.3, west: -72.4, east: -67.9 },
  JM: { south: 16.6, north: 18.9, west: -78.8, east: -75.6 },
};

/** A coarse check that detects swapped coordinates, a missing sign or the wrong country. */
export function isWithinCountryBounds({ lat, lng }: Point, country: CountryCode): boolean {
  const { south, north, west, east } = COUNTRY_BOUNDS[country];
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
