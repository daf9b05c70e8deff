import type { ChatMessage } from '@superapp/domain/contract/contact.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLiveRefetchInterval } from '../../api/orders.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useUser } from '../../state/session.ts';

/** Kept current by the user's channel. Disabled while the order has no courier. */
export function useMessages({ id: orderId, courierId }: Order): UseQueryResult<Page<ChatMessage>> {
  return useApiQuery('GET /orders/{orderId}/messages', courierId ? { params: { orderId } } : null, {
    refetchInterval: useLiveRefetchInterval(),
    isPersisted: true,
  });
}

export function useUnreadMessages(order: Order): ChatMessage[] {
  const { id: userId } = useUser();
  return useMessages(order).data?.items.filter(({ senderId, isRead }) => senderId !== userId && !isRead) ?? [];
}
