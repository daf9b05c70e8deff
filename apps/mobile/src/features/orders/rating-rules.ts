import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';

export function isRatingAllowed(order: Order): boolean {
  return isOrderActionAllowed(order, 'rate', 'customer') && order.rating === null;
}

export function isTipAllowed(order: Order): boolean {
  return isOrderActionAllowed(order, 'tip', 'customer') && order.tip === 0;
}
