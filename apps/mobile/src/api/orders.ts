import type { CourierState } from '@superapp/domain/contract/couriers.ts';
import type { RouteResponse } from '@superapp/domain/contract/index.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import type { OrderRelation } from '@superapp/domain/enums.ts';
import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from './api-error.ts';
import { applyOrderUpdate } from './cache-updates.ts';
import { useChannel, useConnectionStatus } from './connection.ts';
import { useIdempotentMutation, type ApiMutation, type IdempotentRouteKey, type MutationOptions } from './mutations.ts';
import { createQueryKey, invalidateRoutes, useApiQuery } from './queries.ts';

const CONNECTED_REFETCH_INTERVAL_MS = 45_000;
const DISCONNECTED_REFETCH_INTERVAL_MS = 5000;

/** A slow interval that recovers from a lost event, or a fast one that substitutes for a disconnected socket. */
export function useLiveRefetchInterval(): number {
  return useConnectionStatus() === 'disconnected' ? DISCONNECTED_REFETCH_INTERVAL_MS : CONNECTED_REFETCH_INTERVAL_MS;
}

export function useLiveOrder(orderId: string): UseQueryResult<Order> {
  const queryClient = useQueryClient();
  useChannel('orders', orderId, (order) => applyOrderUpdate(queryClient, order));
  return useApiQuery(
    'GET /orders/{orderId}',
    { params: { orderId } },
    { refetchInterval: useLiveRefetchInterval(), isPersisted: true },
  );
}

/** Kept current by the user's channel. */
export function useActiveOrders(relation: OrderRelation): UseQueryResult<Page<Order>> {
  return useApiQuery(
    'GET /orders',
    { query: { relation, state: 'active' } },
    { refetchInterval: useLiveRefetchInterval(), isPersisted: true },
  );
}

/** The caller re-renders on every position, so use it in the smallest component that needs the position. */
export function useLiveCourierState(courierId: string | null): CourierState | undefined {
  const queryClient = useQueryClient();
  useChannel('courierStates', courierId, (state) => {
    queryClient.setQueryData(
      createQueryKey('GET /couriers/{courierId}/state', { params: { courierId: state.courierId } }),
      (cachedState) => ((cachedState?.updatedAt ?? '') > (state.updatedAt ?? '') ? cachedState : state),
    );
  });
  const input = courierId === null ? null : { params: { courierId } };
  return useApiQuery('GET /couriers/{courierId}/state', input, { refetchInterval: useLiveRefetchInterval() }).data;
}

/** These refusals mean that the cached order is out of date. */
export function refetchAfterConflict(queryClient: QueryClient, error: Error): void {
  if (hasErrorCode(error, 'invalid_transition', 'order_not_found'))
    invalidateRoutes(queryClient, 'GET /orders', 'GET /orders/{orderId}');
}

type OrderCommandKey = {
  [Key in IdempotentRouteKey]: RouteResponse<Key> extends Order ? Key : never;
}[IdempotentRouteKey];

/** A command whose response is the order. The response updates the cache. */
export function useOrderCommand<Key extends OrderCommandKey>(
  routeKey: Key,
  options: MutationOptions<Key> = {},
): ApiMutation<Key> {
  const queryClient = useQueryClient();
  return useIdempotentMutation(routeKey, {
    ...options,
    onSuccess: (order, input) => {
      applyOrderUpdate(queryClient, order as Order);
      options.onSuccess?.(order, input);
    },
    onError: (error) => {
      refetchAfterConflict(queryClient, error);
      options.onError?.(error);
    },
  });
}
