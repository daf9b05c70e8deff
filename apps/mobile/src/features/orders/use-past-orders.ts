import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { usePagedQuery, type PagedQueryResult } from '../../api/queries.ts';

export function usePastOrders(): PagedQueryResult<Order> {
  return usePagedQuery('GET /orders', { query: { relation: 'customer', state: 'past' } }, { isPersisted: true });
}
