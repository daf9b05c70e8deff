import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { getOrderView } from '../orders/order-queries.ts';
import { acceptOffer, listOffers, skipOffer } from './offers.ts';

export const DISPATCH_HANDLERS = {
  'GET /courier/offers': async ({ context, actor }) => buildSinglePage(await listOffers(context, actor.userId)),
  async 'POST /courier/offers/{orderId}/accept'(request) {
    await acceptOffer(request, request.params.orderId);
    return getOrderView(request.context.db, request.actor, request.params.orderId);
  },
  async 'POST /courier/offers/{orderId}/skip'({ context, actor, params }) {
    await skipOffer(context, actor.userId, params.orderId);
    return {};
  },
} satisfies Partial<RouteHandlers>;
