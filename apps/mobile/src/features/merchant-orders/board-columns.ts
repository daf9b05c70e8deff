import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import { useActiveOrders } from '../../api/orders.ts';

export const BOARD_COLUMNS = ['new', 'preparing', 'ready'] as const;
export type BoardColumn = (typeof BOARD_COLUMNS)[number];

/** Undefined once the order has left the shop or ended. */
export function findBoardColumn(order: Order): BoardColumn | undefined {
  if (isOrderActionAllowed(order, 'accept', 'merchant')) return 'new';
  if (!isOrderActionAllowed(order, 'mark_ready', 'merchant')) return undefined;
  return order.readyAt ? 'ready' : 'preparing';
}

/** The orders that await an answer, newest first. */
export function useNewOrders(): Order[] {
  return useActiveOrders('merchant').data?.items.filter((order) => findBoardColumn(order) === 'new') ?? [];
}
