import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { QueryClient } from '@tanstack/react-query';
import type { Store } from '../state/persistence.ts';
import { applyOrderUpdate } from './cache-updates.ts';
import type { QueuedWrite } from './queued-write.ts';

const REFETCH_TIMEOUT_MS = 3000;

function updateCaches(queryClient: QueryClient, _store: Store, write: QueuedWrite, result: unknown): void {
  if (write.routeKey.startsWith('POST /orders/')) applyOrderUpdate(queryClient, result as Order);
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
