import { LIMITS } from '@superapp/domain/limits.ts';
import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { getOrderRecord } from '../orders/order-queries.ts';
import { createAuditedHandlers } from './admin-action.ts';
import { listAuditEntries } from './audit-log.ts';
import { listImportedPlaces, PLACE_ACTIONS } from './city/places.ts';
import { listAdminPromotions, PROMOTION_ACTIONS } from './city/promotions.ts';
import { ZONE_ACTIONS } from './city/zones.ts';
import { COUNTER_PAYMENT_ACTIONS, listCounterPayments } from './money/counter-payments.ts';
import { getDailyReport } from './money/daily-report.ts';
import { exportBalances, exportSettlements } from './money/exports.ts';
import { SETTLEMENT_ACTIONS } from './money/settlements.ts';
import { listAdminOrders, listWorkloads } from './orders/live-board.ts';
import { getLiveMap } from './orders/live-map.ts';
import { ADMIN_ORDER_ACTIONS } from './orders/order-actions.ts';
import { getOrderDetail } from './orders/order-detail.ts';
import { listEligibleCouriers } from './orders/reassignment.ts';
import { APPLICATION_ACTIONS, listApplications } from './partners/applications.ts';
import { MERCHANT_ACTIONS } from './partners/merchant-actions.ts';
import { getMerchantDetail, listAdminCouriers, listAdminMerchants } from './partners/partner-queries.ts';
import { SUSPENSION_ACTIONS } from './partners/suspension.ts';

export const ADMIN_HANDLERS = {
  'GET /admin/audit-entries': ({ context, query }) => listAuditEntries(context.db, query),
  'GET /admin/applications': ({ context, query }) => listApplications(context.db, query),
  'GET /admin/merchants': ({ context, query }) => listAdminMerchants(context, query),
  'GET /admin/merchants/{merchantId}': ({ context, params }) => getMerchantDetail(context, params.merchantId),
  'GET /admin/couriers': ({ context, query }) => listAdminCouriers(context, query),
  'GET /admin/zones': async ({ context: { db }, query: { country } }) =>
    buildSinglePage(await db.selectFrom('zones').selectAll().where('country', '=', country).orderBy('name').execute()),
  'GET /admin/promotions': ({ context, query }) => listAdminPromotions(context, query),
  'GET /admin/places': ({ context, query }) => listImportedPlaces(context.db, query),
  'GET /admin/workload': async ({ context }) => buildSinglePage(await listWorkloads(context)),
  'GET /admin/live-map': ({ context, query }) => getLiveMap(context, query.country),
  'GET /admin/orders': ({ context, query }) => listAdminOrders(context, query),
  'GET /admin/orders/{orderId}': (request) => getOrderDetail(request, request.params.orderId),
  async 'GET /admin/orders/{orderId}/eligible-couriers'({ context: { db, clock }, params }) {
    const couriers = await listEligibleCouriers({ db, now: clock.getNow() }, await getOrderRecord(db, params.orderId));
    return buildSinglePage(couriers.slice(0, LIMITS.pageSize));
  },
  'GET /admin/counter-payments': ({ context, query }) => listCounterPayments(context.db, query),
  'GET /admin/daily-report': ({ context, query }) => getDailyReport(context.db, query),
  'GET /admin/balances/export': ({ context, query }) => exportBalances(context, query),
  'GET /admin/settlements/export': ({ context, query }) => exportSettlements(context, query),
  ...createAuditedHandlers({
    ...APPLICATION_ACTIONS,
    ...MERCHANT_ACTIONS,
    ...SUSPENSION_ACTIONS,
    ...ZONE_ACTIONS,
    ...PROMOTION_ACTIONS,
    ...PLACE_ACTIONS,
    ...ADMIN_ORDER_ACTIONS,
    ...SETTLEMENT_ACTIONS,
    ...COUNTER_PAYMENT_ACTIONS,
  }),
} satisfies Partial<RouteHandlers>;
