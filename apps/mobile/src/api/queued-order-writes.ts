import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import { calculateTotal } from '@superapp/domain/pricing.ts';
import { listSendableWrites, type QueuedWrite } from './queued-write.ts';

/** Only the server ends an order, so a queued delivery or failure changes nothing here. */
function predictChanges(order: Order, write: QueuedWrite): Partial<Order> {
  switch (write.routeKey) {
    case 'POST /orders/{orderId}/arrive': {
      const field = order.status === 'picked_up' ? 'arrivedAtDropoffAt' : 'arrivedAtPickupAt';
      return { [field]: order[field] ?? write.createdAt };
    }
    case 'POST /orders/{orderId}/pickup':
      return isOrderActionAllowed(order, 'pickup', 'courier') ? { status: 'picked_up' } : {};
    case 'POST /orders/{orderId}/receipt': {
      const { amount } = write.input.body;
      const total = calculateTotal({ ...order, subtotal: amount }, order.discount);
      const cashToCollect = order.cashToCollect && order.cashToCollect + total - order.total;
      return { receiptAmount: amount, subtotal: amount, total, cashToCollect };
    }
    case 'POST /orders/{orderId}/rating':
      return { rating: { stars: write.input.body.stars, comment: write.input.body.comment ?? null } };
    default:
      return {};
  }
}

/** The order as it will be once its waiting writes are applied. */
export function applyQueuedWrites(order: Order, writes: readonly QueuedWrite[]): Order {
  return listSendableWrites(writes)
    .filter(({ status, input }) => status === 'waiting' && (input as UntypedRouteInput).params?.orderId === order.id)
    .reduce((predictedOrder, write) => ({ ...predictedOrder, ...predictChanges(predictedOrder, write) }), order);
}
