import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { usePagedQuery, type PagedQueryResult } from '../../api/queries.ts';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import { applyQueuedWrites } from '../../api/queued-order-writes.ts';

export function usePastOrders(): PagedQueryResult<Order> {
  const writes = useQueuedWrites();
  const query = usePagedQuery('GET /orders', { query: { relation: 'customer', state: 'past' } }, { isPersisted: true });
  if (writes.length === 0) return query;
  return { ...query, data: query.data?.map((order) => applyQueuedWrites(order, writes)) } as PagedQueryResult<Order>;
}
