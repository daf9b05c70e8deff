import { sql } from 'kysely';
import { defineLookup } from '../../db/statements.ts';
import { createResponseCache } from '../../http/response-cache.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { requireVisibleMerchant } from '../merchants/merchant-queries.ts';
import { listMerchantItems, searchNearbyItems } from './list-items.ts';

/** About 8,000 pages of 50 items. */
const PAGE_CACHE_BYTES = 24 * 2 ** 20;

const respondWithCachedPage = createResponseCache(PAGE_CACHE_BYTES);

const findCatalogueState = defineLookup('id', (db, anyId) =>
  db
    .selectFrom('merchants')
    .select([
      'id',
      'country',
      'status',
      sql<number | null>`(SELECT version FROM catalogue_versions WHERE merchant_id = id)`.as('version'),
    ])
    .where('id', '=', anyId),
);

export const CATALOGUE_HANDLERS = {
  // Permission and version come from the database on every request, so no process can serve a stale page.
  async 'GET /merchants/{merchantId}/items'({ context: { db }, actor, params: { merchantId }, query, headers }) {
    const merchant = requireVisibleMerchant(await findCatalogueState(db, merchantId), actor, merchantId);
    return respondWithCachedPage(`${merchantId} ${merchant.version} ${JSON.stringify(query)}`, headers, () =>
      listMerchantItems(db, merchant, query),
    );
  },
  'GET /items': ({ context, actor, query }) => searchNearbyItems(context.db, actor, query),
} satisfies Partial<RouteHandlers>;
