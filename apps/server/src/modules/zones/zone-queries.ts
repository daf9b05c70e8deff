import type { CountryCode } from '@superapp/domain/countries.ts';
import { calculatePolygonAreaKm2, type Point } from '@superapp/domain/geo.ts';
import isPointInPolygon from 'point-in-polygon-hao';
import type { Database, Row } from '../../db/database.ts';

export interface Zone extends Row<'zones'> {
  /** A point on the boundary is inside. */
  containsPoint(point: Point): boolean;
}

function buildZone(row: Row<'zones'>): Zone {
  const closedRing = [...row.area, ...row.area.slice(0, 1)].map(({ lng, lat }) => [lng, lat]);
  return { ...row, containsPoint: ({ lng, lat }) => isPointInPolygon([lng, lat], [closedRing]) !== false };
}

/** Returns the country's zones, smallest first. */
export async function listZones(db: Database, country: CountryCode): Promise<Zone[]> {
  const rows = await db.selectFrom('zones').selectAll().where('country', '=', country).orderBy('id').execute();
  return rows
    .sort((first, second) => calculatePolygonAreaKm2(first.area) - calculatePolygonAreaKm2(second.area))
    .map(buildZone);
}

export async function getZone(db: Database, zoneId: string): Promise<Zone> {
  return buildZone(await db.selectFrom('zones').selectAll().where('id', '=', zoneId).executeTakeFirstOrThrow());
}

/** `zones` comes from `listZones`, so the smallest of several overlapping zones wins. */
export function findZone(zones: readonly Zone[], point: Point): Zone | undefined {
  return zones.find((zone) => zone.containsPoint(point));
}
