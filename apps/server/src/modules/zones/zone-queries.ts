import type { CountryCode } from '@superapp/domain/countries.ts';
import { calculatePolygonAreaKm2, type Point } from '@superapp/domain/geo.ts';
import { sql } from 'kysely';
import isPointInPolygon from 'point-in-polygon-hao';
import type { Database, Row } from '../../db/database.ts';
import { defineBatchedOperation, defineStatement } from '../../db/statements.ts';

export interface Zone extends Row<'zones'> {
  /** A point on the boundary is inside. */
  containsPoint(point: Point): boolean;
}

function buildZone(row: Row<'zones'>): Zone {
  const closedRing = [...row.area, ...row.area.slice(0, 1)].map(({ lng, lat }) => [lng, lat]);
  return { ...row, containsPoint: ({ lng, lat }) => isPointInPolygon([lng, lat], [closedRing]) !== false };
}

/** `xmin` is the transaction that last wrote a row, so the fingerprint changes with every write to the table. */
const selectFingerprint = defineStatement<object, { fingerprint: string | null }>(
  () => sql`SELECT md5(string_agg(id::text || xmin::text, '' ORDER BY id)) AS fingerprint FROM zones`,
  'lookup',
);
const cachesByDatabase = new WeakMap<Database, { fingerprint: unknown; zones: Zone[] }>();

/** Returns the country's zones, smallest first. They are parsed again only after a change. */
export const listZones = defineBatchedOperation<CountryCode, Zone[]>(async (db, countries) => {
  const fingerprint = (await selectFingerprint(db, {}))[0]?.fingerprint;
  let cache = cachesByDatabase.get(db);
  if (!cache || cache.fingerprint !== fingerprint) {
    const rows = await db.selectFrom('zones').selectAll().orderBy('id').execute();
    rows.sort((first, second) => calculatePolygonAreaKm2(first.area) - calculatePolygonAreaKm2(second.area));
    cache = { fingerprint, zones: rows.map(buildZone) };
    cachesByDatabase.set(db, cache);
  }
  const { zones } = cache;
  return countries.map((country) => zones.filter((zone) => zone.country === country));
});

export async function getZone(db: Database, zoneId: string): Promise<Zone> {
  return buildZone(await db.selectFrom('zones').selectAll().where('id', '=', zoneId).executeTakeFirstOrThrow());
}

/** `zones` comes from `listZones`, so the smallest of several overlapping zones wins. */
export function findZone(zones: readonly Zone[], point: Point): Zone | undefined {
  return zones.find((zone) => zone.containsPoint(point));
}
