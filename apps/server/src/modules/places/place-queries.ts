import type { RouteQuery } from '@superapp/domain/contract/index.ts';
import type { ImportedPlace } from '@superapp/domain/contract/places.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { findNearestPlace, MAX_NEAREST_DISTANCE_KM } from '@superapp/domain/gazetteer.ts';
import { calculateDistanceKm, KM_PER_DEGREE, type Point } from '@superapp/domain/geo.ts';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { LONGITUDE_SCALE, PLANAR_LOCATION, selectPlanarDistance } from '../../db/planar-location.ts';
import { defineBatchedOperation, defineStatement } from '../../db/statements.ts';
import { buildSearchCondition } from '../../db/text-search.ts';

const MAX_SEARCH_RESULTS = 8;
/** People say “Escalón” for “Colonia Escalón”. */
const GENERIC_PREFIX_PATTERN = '^(colonia|barrio|residencial|reparto|ensanche|urbanizacion) ';
/** A landmark names only the points beside it. */
const LANDMARK_RADIUS_KM = 0.1;

interface LookupTarget {
  point: Point;
  country: CountryCode;
}

/** Ranks the whole name first, then names with a word that starts with the text, then by population and proximity. */
export function searchImportedPlaces(
  db: Database,
  { country, search, lat, lng }: RouteQuery<'GET /places'>,
): Promise<ImportedPlace[]> {
  const name = sql`split_part(search_text, ',', 1)`;
  const searchText = sql`normalize_search_text(${search.trim()})`;
  const distanceKm = sql`${selectPlanarDistance({ lat, lng })} * ${KM_PER_DEGREE}`;
  return db
    .selectFrom('places')
    .selectAll()
    .where('country', '=', country)
    .where(buildSearchCondition('searchText', search.replace(/[.,]/g, ' ')))
    .orderBy(
      sql`(${searchText} IN (${name}, regexp_replace(${name}, ${GENERIC_PREFIX_PATTERN}, '')))::int
        + (strpos(' ' || ${name}, ' ' || ${searchText}) > 0)::int`,
      'desc',
    )
    .orderBy(sql`(population + 1000) / (${distanceKm} + 5)`, 'desc')
    .limit(MAX_SEARCH_RESULTS)
    .execute();
}

/** Radii are in degrees. */
const selectNearestPlaces = defineStatement<
  { circlesJson: string; landmarkRadius: number },
  { place: ImportedPlace | null }
>(
  (_db, { circlesJson, landmarkRadius }) => sql`
    SELECT (
      SELECT to_json(places) FROM places
      WHERE places.country = target.country AND ${PLANAR_LOCATION} <@ circle(center, radius)
        AND (kind <> 'landmark' OR ${PLANAR_LOCATION} <-> center < ${landmarkRadius})
      ORDER BY ${PLANAR_LOCATION} <-> center LIMIT 1
    ) AS place
    FROM jsonb_to_recordset(${circlesJson}::jsonb) AS target(index integer, country country_code, center point, radius float8)
    ORDER BY index`,
  'lookup',
);

/** For each target, the nearest imported place that is nearer than any bundled one. It runs one indexed query. */
async function findNearerPlaces(
  db: Database,
  targets: readonly LookupTarget[],
  landmarkRadiusKm: number,
): Promise<(ImportedPlace | null)[]> {
  const circles = targets.map(({ point, country }, index) => {
    const bundledPlace = findNearestPlace(point, country);
    const radiusKm = bundledPlace ? calculateDistanceKm(point, bundledPlace) : MAX_NEAREST_DISTANCE_KM;
    return {
      index,
      country,
      center: `(${point.lng * LONGITUDE_SCALE},${point.lat})`,
      radius: radiusKm / KM_PER_DEGREE,
    };
  });
  const rows = await selectNearestPlaces(db, {
    circlesJson: JSON.stringify(circles),
    landmarkRadius: landmarkRadiusKm / KM_PER_DEGREE,
  });
  return rows.map(({ place }) => place);
}

export async function findNearestImportedPlace(db: Database, target: LookupTarget): Promise<ImportedPlace | null> {
  return (await findNearerPlaces(db, [target], LANDMARK_RADIUS_KM))[0] ?? null;
}

/** The neighbourhood or town of a point. It never reveals a landmark or the address that the customer typed. */
export const findAreaName = defineBatchedOperation<LookupTarget, string | undefined>(async (db, targets) => {
  const importedPlaces = await findNearerPlaces(db, targets, 0);
  return targets.map(
    ({ point, country }, index) => (importedPlaces[index] ?? findNearestPlace(point, country))?.text.split(',')[0],
  );
});
