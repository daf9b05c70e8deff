import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/query-persist-client-core';
import { atom } from 'jotai';
import { createApiClient } from '../api/api-client.ts';
import { ApiError } from '../api/api-error.ts';
import { applyUserChannelData } from '../api/cache-updates.ts';
import type { Connection } from '../api/connection.ts';
import { createIdempotentSender } from '../api/idempotent-sender.ts';
import { RealtimeClient } from '../api/realtime-client.ts';
import { WriteQueue } from '../api/write-queue.ts';
import { applyWriteResult } from '../api/write-results.ts';
import type { AppServices, KeyValueStorage } from '../platform/services.ts';
import { getUserStorageKey, persistUserState, type Store } from '../state/persistence.ts';
import { sessionAtom, type Session } from '../state/session.ts';

const DEFAULT_STALE_TIME_MS = 15_000;
const MAX_QUERY_RETRIES = 2;
const QUERY_CACHE_MAX_AGE_MS = 7 * DAY_MS;

/** The caches, clients and persisted state of one session. Nothing in it is shared between users. */
export interface SessionScope extends Connection {
  token: string | null;
  userId: string | null;
  queryClient: QueryClient;
  close(): void;
}

/** Restores the queries marked `isPersisted`, then stores their changes. Resolves to the function that stops storing. */
async function persistQueries(queryClient: QueryClient, services: AppServices, key: string): Promise<() => void> {
  let isStopped = false;
  // The persister throttles writes. A write that fires after a sign-out must not recreate the erased record.
  const storage: KeyValueStorage = {
    ...services.storage,
    setItem: (itemKey, value) => (isStopped ? Promise.resolve() : services.storage.setItem(itemKey, value)),
  };
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key }),
    maxAge: QUERY_CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
  await restoration.catch(services.monitoring.captureError);
  await queryClient.invalidateQueries();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

/** The wallet, merchants and promotions all depend on the user's country. Returns the unsubscribe function. */
function resetQueriesOnCountryChange(queryClient: QueryClient, store: Store): () => void {
  const countryAtom = atom((get) => get(sessionAtom)?.user.country);
  return store.sub(countryAtom, () => {
    if (store.get(countryAtom)) void queryClient.resetQueries();
  });
}

export async function openSessionScope(
  services: AppServices,
  store: Store,
  session: Session | null,
): Promise<SessionScope> {
  const token = session?.token ?? null;
  const userId = session?.user.id ?? null;
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: DEFAULT_STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && error instanceof ApiError && error.isTransient,
      },
    },
  });
  const onUnauthenticated = (): void =>
    store.set(sessionAtom, (current) => (current?.token === token ? null : current));
  const apiClient = createApiClient({ services, token, onUnauthenticated });
  const realtimeClient = new RealtimeClient({
    services,
    token,
    onUnauthenticated,
    onReconnected: () => void queryClient.invalidateQueries(),
  });
  const writeQueue = new WriteQueue({
    services,
    apiClient,
    storageKey: getUserStorageKey(userId, 'writeQueue'),
    isOnline: () => onlineManager.isOnline(),
    onApplied: (write, result) => applyWriteResult(queryClient, store, write, result),
  });

  const [sendIdempotentRequest, ...cleanupFunctions] = await Promise.all([
    createIdempotentSender(apiClient, services, getUserStorageKey(userId, 'idempotencyKeys')),
    persistUserState(store, services, userId),
    persistQueries(queryClient, services, getUserStorageKey(userId, 'queryCache')),
  ]);
  await writeQueue.restoreWrites().catch(services.monitoring.captureError);
  writeQueue.sendWrites();

  if (userId) realtimeClient.subscribe('users', userId, (data) => applyUserChannelData(queryClient, store, data));
  realtimeClient.connect();
  const skipBackoff = (isAvailable: boolean): void => {
    if (!isAvailable) return;
    if (realtimeClient.getStatus() === 'disconnected') realtimeClient.connect();
    writeQueue.sendWrites();
  };
  cleanupFunctions.push(
    onlineManager.subscribe(skipBackoff),
    focusManager.subscribe(skipBackoff),
    resetQueriesOnCountryChange(queryClient, store),
  );

  return {
    token,
    userId,
    queryClient,
    apiClient,
    realtimeClient,
    sendIdempotentRequest,
    writeQueue,
    close() {
      writeQueue.close();
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      realtimeClient.disconnect();
      queryClient.clear();
    },
  };
}
