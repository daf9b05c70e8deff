import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { listUsablePromotions } from './promotion-queries.ts';

export const PROMOTION_HANDLERS = {
  'GET /promotions': async ({ context: { db, clock }, actor }) =>
    buildSinglePage(await listUsablePromotions(db, actor, clock.getNow())),
} satisfies Partial<RouteHandlers>;
