/** The composition root of the modules: their routes, payment purposes, jobs and periodic tasks. */
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@superapp/domain/timeouts.ts';
import type { ServerContext } from '../context.ts';
import type { RouteHandlers } from '../http/route-handlers.ts';
import type { JobHandlers } from '../jobs/job-queue.ts';
import type { PeriodicTask } from '../jobs/periodic-task.ts';
import { ACCOUNT_DELETION_HANDLERS } from './account-deletion/routes.ts';
import { ADDRESS_HANDLERS } from './addresses/routes.ts';
import { ADMIN_HANDLERS } from './admin/routes.ts';
import { CATALOGUE_HANDLERS } from './catalogue/routes.ts';
import { CATALOGUE_FILE_HANDLERS } from './catalogue-files/routes.ts';
import { CHAT_HANDLERS } from './chat/routes.ts';
import { COURIER_HANDLERS } from './couriers/routes.ts';
import { dispatchOrders } from './dispatch/dispatch-orders.ts';
import { DISPATCH_HANDLERS } from './dispatch/routes.ts';
import { MEDIA_HANDLERS } from './media/routes.ts';
import { MERCHANT_PAYMENT_POLICY } from './merchant-payments/pay-merchant.ts';
import { MERCHANT_PAYMENT_HANDLERS } from './merchant-payments/routes.ts';
import { MERCHANT_CATALOGUE_HANDLERS } from './merchant-catalogue/routes.ts';
import { MERCHANT_SALES_HANDLERS } from './merchant-sales/routes.ts';
import { MERCHANT_HANDLERS } from './merchants/routes.ts';
import { sendOrderNotification } from './notifications/order-notifications.ts';
import { checkPushReceipts } from './notifications/push-results.ts';
import { PUSH_TOKEN_HANDLERS } from './notifications/routes.ts';
import { ORDER_PAYMENT_POLICY, TIP_POLICY } from './orders/payment-purposes.ts';
import { processDueDeadlines } from './orders/process-deadlines.ts';
import { ORDER_HANDLERS } from './orders/routes.ts';
import { reconcilePayment, voidOrphanedHold } from './payments/authorise-payment.ts';
import { sendRefund } from './payments/refund-payment.ts';
import { PAYMENT_HANDLERS } from './payments/routes.ts';
import { sendSettlement } from './payments/settle-payment.ts';
import { PLACE_HANDLERS } from './places/routes.ts';
import { PROMOTION_HANDLERS } from './promotions/routes.ts';
import { SHARE_LINK_HANDLERS } from './share-links/routes.ts';
import { deleteExpiredRows } from './system/delete-expired-rows.ts';
import { SYSTEM_HANDLERS } from './system/routes.ts';
import { USER_HANDLERS } from './users/routes.ts';
import { OUTSTANDING_BALANCE_POLICY, TOP_UP_POLICY } from './wallet/payment-purposes.ts';
import { WALLET_HANDLERS } from './wallet/routes.ts';

export const ROUTE_HANDLERS: RouteHandlers = {
  ...ACCOUNT_DELETION_HANDLERS,
  ...ADDRESS_HANDLERS,
  ...ADMIN_HANDLERS,
  ...CATALOGUE_HANDLERS,
  ...CATALOGUE_FILE_HANDLERS,
  ...CHAT_HANDLERS,
  ...COURIER_HANDLERS,
  ...DISPATCH_HANDLERS,
  ...MEDIA_HANDLERS,
  ...MERCHANT_HANDLERS,
  ...MERCHANT_CATALOGUE_HANDLERS,
  ...MERCHANT_SALES_HANDLERS,
  ...MERCHANT_PAYMENT_HANDLERS,
  ...ORDER_HANDLERS,
  ...PAYMENT_HANDLERS,
  ...PLACE_HANDLERS,
  ...PROMOTION_HANDLERS,
  ...PUSH_TOKEN_HANDLERS,
  ...SHARE_LINK_HANDLERS,
  ...SYSTEM_HANDLERS,
  ...USER_HANDLERS,
  ...WALLET_HANDLERS,
};

export const PAYMENT_PURPOSE_POLICIES: ServerContext['paymentPurposePolicies'] = {
  order: ORDER_PAYMENT_POLICY,
  topup: TOP_UP_POLICY,
  merchant_payment: MERCHANT_PAYMENT_POLICY,
  tip: TIP_POLICY,
  outstanding_balance: OUTSTANDING_BALANCE_POLICY,
};

export function createJobHandlers(context: ServerContext): JobHandlers {
  return {
    reconcile_payment: ({ paymentId }) => reconcilePayment(context, paymentId),
    async settle_payment({ paymentId }) {
      if (!(await sendSettlement(context, paymentId)))
        throw new Error(`The settlement of paymentId=${paymentId} has an unknown result`);
    },
    void_orphaned_hold: ({ paymentId }) => voidOrphanedHold(context, paymentId),
    send_refund: ({ refundId }) => sendRefund(context, refundId),
    send_notification: (data) => sendOrderNotification(context, data),
  };
}

export function createPeriodicTasks(context: ServerContext): PeriodicTask[] {
  return [
    { name: 'dispatch_orders', intervalMs: SECOND_MS / 2, run: () => dispatchOrders(context) },
    { name: 'process_deadlines', intervalMs: SECOND_MS, run: () => processDueDeadlines(context) },
    { name: 'check_push_receipts', intervalMs: MINUTE_MS, run: () => checkPushReceipts(context) },
    { name: 'delete_expired_rows', intervalMs: HOUR_MS, run: () => deleteExpiredRows(context) },
  ];
}
