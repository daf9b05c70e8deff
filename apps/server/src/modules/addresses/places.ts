import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { findNearestPlace } from '@superapp/domain/gazetteer.ts';
import type { Point } from '@superapp/domain/geo.ts';

/** Keeps only the fields of `Place`, trimmed. */
export function normalizePlace({ lat, lng, text, note }: Place): Required<Place> {
  return { lat, lng, text: text.trim(), note: note?.trim() || null };
}

/** The neighbourhood or town of a point. It never reveals the address that the customer typed. */
export function getAreaName(point: Point, zone: { name: string; country: CountryCode }): string {
  return findNearestPlace(point, zone.country)?.text.split(',')[0] ?? zone.name;
}
