import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { addMilliseconds, MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { endOrder } from './end-order.ts';
import type { OrderStep } from './order-command.ts';
import { transitionOrder } from './transition-order.ts';

export async function acceptOrder(
  { transaction, order, actor }: OrderStep,
  { preparationMinutes }: RouteBody<'POST /orders/{orderId}/accept'>,
): Promise<void> {
  const estimatedReadyAt = addMilliseconds(transaction.now, preparationMinutes * MINUTE_MS);
  await transitionOrder(transaction, order, 'accept', actor, { preparationMinutes, estimatedReadyAt });
}

export function rejectOrder(
  { transaction, order, actor }: OrderStep,
  { reason }: RouteBody<'POST /orders/{orderId}/reject'>,
): Promise<void> {
  return endOrder(transaction, order, 'reject', actor, {
    cancelReason: 'merchant_rejected',
    cancelNote: reason.trim(),
  });
}

export async function markOrderReady({ transaction, order, actor }: OrderStep): Promise<void> {
  if (!order.readyAt) await transitionOrder(transaction, order, 'mark_ready', actor, { readyAt: transaction.now });
}
