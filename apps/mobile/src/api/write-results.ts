import type { Address, User } from '@superapp/domain/contract/accounts.ts';
import type { ChatMessage } from '@superapp/domain/contract/contact.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { QueryClient } from '@tanstack/react-query';
import type { Store } from '../state/persistence.ts';
import { selectedAddressAtom } from '../state/selected-address.ts';
import { updateUserAtom } from '../state/session.ts';
import { applyOrderUpdate, replaceItem, restartFetch } from './cache-updates.ts';
import { createQueryKey } from './queries.ts';
import type { QueuedWrite } from './queued-write.ts';

const REFETCH_TIMEOUT_MS = 3000;

/** `previousId` is provisional for a new address. A null `address` is a deletion. */
function replaceAddress(queryClient: QueryClient, store: Store, previousId: string, address: Address | null): void {
  const listKey = createQueryKey('GET /addresses', {});
  queryClient.setQueryData(
    listKey,
    (page) => page && { ...page, items: replaceItem(page.items, address?.id ?? previousId, address) },
  );
  restartFetch(queryClient, listKey);
  store.set(selectedAddressAtom, (selected) => (selected?.id === previousId ? address : selected));
}

function appendMessage(queryClient: QueryClient, orderId: string, message: ChatMessage): void {
  const listKey = createQueryKey('GET /orders/{orderId}/messages', { params: { orderId } });
  queryClient.setQueryData(listKey, (page) =>
    !page || page.items.some(({ id }) => id === message.id) ? page : { ...page, items: [...page.items, message] },
  );
  restartFetch(queryClient, listKey);
}

function updateCaches(queryClient: QueryClient, store: Store, write: QueuedWrite, result: unknown): void {
  switch (write.routeKey) {
    case 'PATCH /me':
      return store.set(updateUserAtom, result as User);
    case 'POST /addresses':
      return replaceAddress(queryClient, store, write.id, result as Address);
    case 'PUT /addresses/{addressId}':
      return replaceAddress(queryClient, store, write.input.params.addressId, result as Address);
    case 'DELETE /addresses/{addressId}':
      return replaceAddress(queryClient, store, write.input.params.addressId, null);
    case 'POST /orders/{orderId}/messages':
      return appendMessage(queryClient, write.input.params.orderId, result as ChatMessage);
    default:
      if (write.routeKey.startsWith('POST /orders/')) applyOrderUpdate(queryClient, result as Order);
  }
}

/** Brings the caches up to date with an applied write. It needs no mounted screen, so it also works after a restart. */
export function applyWriteResult(
  queryClient: QueryClient,
  store: Store,
  write: QueuedWrite,
  result: unknown,
): Promise<void> {
  updateCaches(queryClient, store, write, result);
  const refetches = write.invalidates.map((routeKey) => queryClient.invalidateQueries({ queryKey: [routeKey] }));
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REFETCH_TIMEOUT_MS);
    void Promise.allSettled(refetches).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
