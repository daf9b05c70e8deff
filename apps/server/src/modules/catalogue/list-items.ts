import type { Item, ItemSearchResult } from '@superapp/domain/contract/catalogue.ts';
import type { RouteQuery } from '@superapp/domain/contract/index.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type Currency } from '@superapp/domain/countries.ts';
import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import { getImageUrl } from '@superapp/domain/media-urls.ts';
import { sql } from 'kysely';
import type { Actor } from '../../context.ts';
import { matchAnyId, type Database, type Row } from '../../db/database.ts';
import { buildPage, decodeCursor, DEFAULT_PAGE_SIZE } from '../../db/pagination.ts';
import { buildSearchCondition } from '../../db/text-search.ts';
import { getOptionalPoint } from '../../require-field.ts';
import { buildNearbyFilter } from '../merchants/list-merchants.ts';
import { listNearbyMerchants } from '../merchants/nearby-merchants.ts';

/** A search across merchants covers this many of the nearest matching ones. */
const MAX_SEARCHED_MERCHANTS = 40;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** It lists each field, because a cached page bypasses the response schema. */
export function buildItemView(item: Row<'items'> & { section: string }, currency: Currency): Item {
  return {
    id: item.id,
    merchantId: item.merchantId,
    sectionId: item.sectionId,
    section: item.section,
    name: item.name,
    description: item.description,
    price: item.price,
    currency,
    inStock: item.inStock,
    ageRestricted: item.ageRestricted,
    imageUrl: getImageUrl(item.imageId),
    optionGroups: item.optionGroups,
    options: item.options,
  };
}

/** Reads at most one page from each section's index, so the time does not grow with the catalogue. */
export async function listMerchantItems(
  db: Database,
  merchant: Pick<Row<'merchants'>, 'id' | 'country'>,
  { sectionId, ids, search, cursor, limit: requestedLimit }: RouteQuery<'GET /merchants/{merchantId}/items'>,
): Promise<Page<Item>> {
  const itemIds = ids?.split(',');
  const limit = requestedLimit ?? itemIds?.length ?? DEFAULT_PAGE_SIZE;
  const [lastSectionIndex, lastItemIndex] = decodeCursor(cursor, ['integer', 'integer']) ?? [0, 0];
  const rows = await db
    .selectFrom('sections')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('items')
        .selectAll()
        .whereRef('items.sectionId', '=', 'sections.id')
        .where(
          'items.sortIndex',
          '>',
          sql<number>`CASE sections.sort_index WHEN ${lastSectionIndex}::bigint THEN ${lastItemIndex}::bigint ELSE 0 END`,
        )
        .where(buildSearchCondition('items.searchText', search, { usesIndex: false }))
        .$if(itemIds !== undefined, (query) => query.where('items.id', '=', matchAnyId(itemIds ?? [])))
        .orderBy('items.sortIndex')
        .limit(limit + 1)
        .as('item'),
    )
    .selectAll('item')
    .select(['sections.name as section', 'sections.sortIndex as sectionIndex'])
    .where(({ and }) => and({ 'sections.merchantId': merchant.id, 'sections.id': sectionId }))
    .where('sections.sortIndex', '>=', sql<number>`${lastSectionIndex}::bigint`)
    .orderBy('sections.sortIndex')
    .orderBy('item.sortIndex')
    .limit(limit + 1)
    .execute();
  const { currency } = getCountry(merchant.country);
  return buildPage(
    rows,
    limit,
    (row) => [row.sectionIndex, row.sortIndex],
    (row) => buildItemView(row, currency),
  );
}

/** Orders by item id, which is random and therefore interleaves the merchants. */
export async function searchNearbyItems(
  db: Database,
  actor: Actor,
  query: RouteQuery<'GET /items'>,
): Promise<Page<ItemSearchResult>> {
  const { search, cursor, limit = DEFAULT_PAGE_SIZE } = query;
  const [lastItemId] = decodeCursor(cursor, ['uuid']) ?? [NIL_UUID];
  const filter = buildNearbyFilter(actor, query);
  const dropoff = getOptionalPoint(query);
  const merchantIds = (await listNearbyMerchants(db, filter, MAX_SEARCHED_MERCHANTS))
    .filter((merchant) => !dropoff || calculateDistanceKm(merchant, dropoff) <= merchant.deliveryRadiusKm)
    .map((merchant) => merchant.id);

  const rows = await db
    .selectFrom('merchants')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('items')
        .selectAll()
        .whereRef('items.merchantId', '=', 'merchants.id')
        .where('items.id', '>', lastItemId)
        .where('inStock', '=', true)
        .where(buildSearchCondition('items.searchText', search, { usesIndex: false }))
        .orderBy('items.id')
        .limit(limit + 1)
        .as('item'),
    )
    .selectAll('item')
    .select(({ selectFrom }) => [
      'merchants.name as merchantName',
      selectFrom('sections')
        .select('sections.name')
        .whereRef('sections.id', '=', 'item.sectionId')
        .$asScalar()
        .$notNull()
        .as('section'),
    ])
    .where('merchants.id', '=', matchAnyId(merchantIds))
    .orderBy('item.id')
    .limit(limit + 1)
    .execute();
  const { currency } = getCountry(filter.country);
  return buildPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => ({ ...buildItemView(row, currency), merchantName: row.merchantName }),
  );
}
