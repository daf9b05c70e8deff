import type { CountryCode } from '@superapp/domain/countries.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { COUNTRY_BOUNDS } from '@superapp/domain/regional-settings.ts';

/** A coarse check that detects swapped coordinates, a missing sign or the wrong country. */
export function isWithinCountryBounds({ lat, lng }: Point, country: CountryCode): boolean {
  const { south, north, west, east } = COUNTRY_BOUNDS[country];
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
