import { sql } from 'kysely';

/** The cosine of latitude 16 degrees, which makes planar distances accurate to 2% across the six countries. */
export const LONGITUDE_SCALE = 0.96;

/** Matches the expression of the indexes `merchants_location` and `places_location`. */
export const PLANAR_LOCATION = sql`point(lng * ${sql.lit(LONGITUDE_SCALE)}, lat)`;
