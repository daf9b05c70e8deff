import type { RouteHandlers } from '../../http/route-handlers.ts';
import { getVisibleMerchant } from '../merchants/merchant-queries.ts';
import { listMerchantItems, searchNearbyItems } from './list-items.ts';

export const CATALOGUE_HANDLERS = {
  'GET /merchants/{merchantId}/items': async ({ context: { db }, actor, params, query }) =>
    listMerchantItems(db, await getVisibleMerchant(db, actor, params.merchantId), query),
  'GET /items': ({ context, actor, query }) => searchNearbyItems(context.db, actor, query),
} satisfies Partial<RouteHandlers>;
