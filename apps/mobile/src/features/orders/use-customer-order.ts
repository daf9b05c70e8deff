import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useActiveOrders, useLiveOrder } from '../../api/orders.ts';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import { applyQueuedWrites } from '../../api/queued-order-writes.ts';
import { usePastOrders } from './use-past-orders.ts';

/** `order` includes the queued writes. While `query` has no data, it is the copy in an order list, if there is one. */
export function useCustomerOrder(orderId: string): { order: Order | undefined; query: UseQueryResult<Order> } {
  const query = useLiveOrder(orderId);
  const writes = useQueuedWrites();
  const listedOrders = [...(useActiveOrders('customer').data?.items ?? []), ...(usePastOrders().data ?? [])];
  const order = query.data ?? listedOrders.find(({ id }) => id === orderId);
  return { order: order && applyQueuedWrites(order, writes), query };
}
