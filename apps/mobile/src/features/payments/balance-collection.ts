import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { useActiveOrders } from '../../api/orders.ts';

/** The outstanding balance that a cash order collects on top of its total. */
export function getCollectedBalance({ cashToCollect = 0, total }: Order): number {
  return Math.max(0, cashToCollect - total);
}

/** The active order that collects the customer's outstanding balance, if there is one. */
export function useBalanceCollection(): { orderNumber: string; amount: number } | undefined {
  const order = useActiveOrders('customer').data?.items.find((activeOrder) => getCollectedBalance(activeOrder) > 0);
  return order && { orderNumber: order.number, amount: getCollectedBalance(order) };
}
