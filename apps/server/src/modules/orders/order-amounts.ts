import { applyRate } from '@superapp/domain/money.ts';
import { ORDER_TYPE_POLICIES } from './policies/index.ts';
import type { OrderRow } from './policies/order-type-policy.ts';

export function calculateCashback({
  subtotal,
  discount,
  cashbackBps,
}: Pick<OrderRow, 'subtotal' | 'discount' | 'cashbackBps'>): number {
  return applyRate(Math.max(0, subtotal - discount), cashbackBps);
}

/** An order cancelled before pickup pays a share of the cancellation fee only. */
export function calculateCourierEarnings(order: OrderRow): number {
  const isCancelledBeforePickup = order.cancelReason !== null && order.pickedUpAt === null;
  const shareBase = isCancelledBeforePickup
    ? order.cancellationFee
    : ORDER_TYPE_POLICIES[order.type].getCourierShareBase(order);
  return applyRate(shareBase, order.courierShareBps);
}

/** The merchant is paid for every order that became ready, even if it was then cancelled. Cashback is deducted at capture. */
export function calculateMerchantEarnings(order: OrderRow): number {
  return order.readyAt ? order.subtotal - applyRate(order.subtotal, order.commissionBps) : 0;
}

export function calculateCashToCollect(order: OrderRow): number {
  return order.paymentMethod === 'cash' && !order.cancelReason ? order.total + order.outstandingToCollect : 0;
}
