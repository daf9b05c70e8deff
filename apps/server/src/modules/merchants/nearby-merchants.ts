import type { CountryCode } from '@superapp/domain/countries.ts';
import type { MerchantCategory, ShopCategory } from '@superapp/domain/enums.ts';
import { KM_PER_DEGREE, type Point } from '@superapp/domain/geo.ts';
import { sql, type SqlBool } from 'kysely';
import { matchAnyId, type Database, type Row } from '../../db/database.ts';
import { selectPlanarDistance } from '../../db/planar-location.ts';
import { buildSearchCondition } from '../../db/text-search.ts';

const COMMON_TEXT_MATCH_COUNT = 2000;

export interface NearbyMerchantFilter {
  country: CountryCode;
  origin: Point;
  maxDistanceKm: number;
  category?: MerchantCategory;
  shopCategory?: ShopCategory;
  /** Matches the merchant or one of its items. */
  search?: string;
}

export type NearbyMerchant = Row<'merchants'> & { planarDistance: number };

/** Returns the ids of all merchants that match, or undefined if the text is too common to collect them. */
async function listRareMatchIds(db: Database, search: string): Promise<string[] | undefined> {
  const { rows } = await sql<{ matchCount: number; ids: string[] | null }>`
    SELECT count(*) AS match_count, array_agg(DISTINCT id) AS ids FROM (
      SELECT id FROM merchants WHERE ${buildSearchCondition('searchText', search)}
      UNION ALL SELECT merchant_id FROM items WHERE ${buildSearchCondition('searchText', search)}
      LIMIT ${COMMON_TEXT_MATCH_COUNT}) AS matches`.execute(db);
  return rows[0]?.matchCount === COMMON_TEXT_MATCH_COUNT ? undefined : (rows[0]?.ids ?? []);
}

/** Returns active merchants by planar distance and id, starting after the key `after`. */
export async function listNearbyMerchants(
  db: Database,
  { country, origin, maxDistanceKm, category, shopCategory, search }: NearbyMerchantFilter,
  limit: number,
  after?: readonly [planarDistance: number, id: string],
): Promise<NearbyMerchant[]> {
  const planarDistance = selectPlanarDistance(origin);
  let query = db
    .selectFrom('merchants')
    .selectAll()
    .select(planarDistance.as('planarDistance'))
    .where('status', '=', sql.lit('active' as const))
    .where(({ and }) => and({ country, category, shopCategory }));
  if (after) query = query.where(sql<SqlBool>`(${planarDistance}, id) > (${after[0]}, ${after[1]})`);

  // Rare text is found through the trigram indexes. For common text, a nearest-neighbour scan fills a page sooner.
  if (search?.trim()) {
    const matchIds = await listRareMatchIds(db, search);
    const textMatch = buildSearchCondition('searchText', search, { usesIndex: false });
    query = matchIds
      ? query.where('id', '=', matchAnyId(matchIds))
      : query.where(
          sql<SqlBool>`(${textMatch} OR EXISTS (SELECT FROM items WHERE merchant_id = merchants.id AND ${textMatch} OFFSET 0))`,
        );
  }

  // The index orders by distance alone, so ties are fetched whole and then ordered by id. The radius is applied
  // last, because as an index condition it makes the planner sort every merchant inside it.
  const nearestMerchants = query.orderBy('planarDistance').fetch(limit, 'with ties').as('nearest');
  return db
    .selectFrom(nearestMerchants)
    .selectAll()
    .where('planarDistance', '<=', maxDistanceKm / KM_PER_DEGREE)
    .orderBy('planarDistance')
    .orderBy('id')
    .limit(limit)
    .execute();
}
