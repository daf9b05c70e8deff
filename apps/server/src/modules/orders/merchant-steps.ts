import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { calculateSubtotal, calculateTotal } from '@superapp/domain/pricing.ts';
import { calculateDiscount } from '@superapp/domain/promotions.ts';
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

/** The promotion keeps applying below its minimum subtotal, so the total never rises. */
export async function removeOrderLine(
  { transaction, order, actor }: OrderStep,
  { lineIndex, expectedLineCount }: RouteBody<'POST /orders/{orderId}/remove-line'>,
): Promise<void> {
  const lineCount = order.items.length;
  // Lines are never added, so an equal count means that `lineIndex` still refers to the line that the caller saw.
  if (expectedLineCount !== lineCount)
    throw new DomainError(
      'invalid_transition',
      `expectedLineCount=${expectedLineCount} does not match lineCount=${lineCount}`,
    );
  const line = order.items[lineIndex];
  if (!line)
    throw new DomainError('invalid_input', `lineIndex=${lineIndex} is not below lineCount=${lineCount}`, {
      field: 'lineIndex',
    });
  if (lineCount === 1) throw new DomainError('last_order_line', `orderId=${order.id} has only one line`);

  const items = order.items.filter((_, index) => index !== lineIndex);
  const subtotal = calculateSubtotal(items);
  const charges = { ...order, subtotal };
  const discount = order.promotionTerms ? calculateDiscount(order.promotionTerms, order.type, charges) : 0;
  await transitionOrder(transaction, order, 'remove_line', actor, {
    items,
    removedItems: [...(order.removedItems ?? []), line],
    subtotal,
    discount,
    total: calculateTotal(charges, discount),
  });
}
