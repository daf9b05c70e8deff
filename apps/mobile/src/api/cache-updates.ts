import type { RouteKey } from '@superapp/domain/contract/index.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { UserChannelData } from '@superapp/domain/contract/realtime.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { QueryClient } from '@tanstack/react-query';
import type { Store } from '../state/persistence.ts';
import { updateUserAtom } from '../state/session.ts';
import { createQueryKey, invalidateRoutes } from './queries.ts';

/** The queries that a change to the caller's own merchant or its catalogue makes stale. */
export const CATALOGUE_QUERY_ROUTES: RouteKey[] = [
  'GET /merchant',
  'GET /merchant/sections',
  'GET /merchant/items',
  'GET /merchant/items/{itemId}',
];

/** Restarts a fetch in progress, whose response may predate a value that was just written to the cache. */
export function restartFetch(queryClient: QueryClient, queryKey: readonly unknown[]): void {
  const filters = { queryKey, exact: true };
  if (queryClient.isFetching(filters) === 0) return;
  void queryClient.cancelQueries(filters).then(() => queryClient.refetchQueries(filters));
}

/** Replaces the item with `id`, or prepends `replacement` if there is none. A null `replacement` removes the item. */
export function replaceItem<Item extends { id: string }>(items: Item[], id: string, replacement: Item | null): Item[] {
  if (replacement && !items.some((item) => item.id === id)) return [replacement, ...items];
  return items.flatMap((item) => (item.id === id ? (replacement ?? []) : item));
}

/** Writes an order from a socket event or a command response to its detail query and to the active lists. */
export function applyOrderUpdate(queryClient: QueryClient, order: Order): void {
  const detailKey = createQueryKey('GET /orders/{orderId}', { params: { orderId: order.id } });
  const { version: cachedVersion = 0, courierId: cachedCourierId } = queryClient.getQueryData(detailKey) ?? {};
  if (order.version < cachedVersion) return;
  queryClient.setQueryData(detailKey, order);
  if (order.version === cachedVersion) return;
  if (cachedVersion > 0) restartFetch(queryClient, detailKey);
  if (cachedCourierId && cachedCourierId !== order.courierId) {
    const queryKey = createQueryKey('GET /orders/{orderId}/messages', { params: { orderId: order.id } });
    void queryClient.resetQueries({ queryKey });
  }

  for (const relation of order.relations) {
    const listKey = createQueryKey('GET /orders', { query: { relation, state: 'active' } });
    queryClient.setQueryData(listKey, (page) => {
      if (!page) return page;
      const otherOrders = page.items.filter(({ id }) => id !== order.id);
      const items = isOrderActive(order) ? [order, ...otherOrders] : otherOrders;
      return { ...page, items: items.sort((first, second) => second.createdAt.localeCompare(first.createdAt)) };
    });
    restartFetch(queryClient, listKey);
  }
  if (!isOrderActive(order)) {
    void queryClient.invalidateQueries({ queryKey: createQueryKey('GET /orders', { query: { state: 'past' } }) });
    invalidateRoutes(queryClient, 'GET /courier/earnings', 'GET /promotions', 'GET /service-area');
  }
  invalidateRoutes(queryClient, 'GET /merchant');
}

export function applyUserChannelData(queryClient: QueryClient, store: Store, data: UserChannelData): void {
  switch (data.kind) {
    case 'account':
      return store.set(updateUserAtom, data.user);
    case 'order':
      return applyOrderUpdate(queryClient, data.order);
    case 'order_unassigned':
      return invalidateRoutes(queryClient, 'GET /orders', 'GET /orders/{orderId}');
    case 'messages':
      return invalidateRoutes(queryClient, 'GET /orders/{orderId}/messages');
    case 'offers': {
      const offersKey = createQueryKey('GET /courier/offers', {});
      queryClient.setQueryData(offersKey, { items: data.offers, nextCursor: null });
      return restartFetch(queryClient, offersKey);
    }
    case 'payment':
      queryClient.setQueryData(
        createQueryKey('GET /payments/{paymentId}', { params: { paymentId: data.payment.id } }),
        data.payment,
      );
      return invalidateRoutes(queryClient, 'GET /merchant/payments', 'GET /wallet/payments');
    case 'wallet':
      return invalidateRoutes(queryClient, 'GET /wallet', 'GET /wallet/transactions', 'GET /wallet/payments');
    case 'merchant':
      return invalidateRoutes(queryClient, ...CATALOGUE_QUERY_ROUTES);
  }
}
