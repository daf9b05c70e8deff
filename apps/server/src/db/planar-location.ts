import type { Point } from '@superapp/domain/geo.ts';
import { type RawBuilder, sql } from 'kysely';

/** The cosine of latitude 16 degrees, which makes planar distances accurate to 2% across the six countries. */
export const LONGITUDE_SCALE = 0.96;

/** Matches the expression of the indexes `merchants_location` and `places_location`. */
export const PLANAR_LOCATION = sql`point(lng * ${sql.lit(LONGITUDE_SCALE)}, lat)`;

/** The distance of a row from a point, in degrees of latitude. */
export function selectPlanarDistance({ lat, lng }: Point): RawBuilder<number> {
  return sql`(${PLANAR_LOCATION} <-> point(${lng * LONGITUDE_SCALE}, ${lat}))`;
}
