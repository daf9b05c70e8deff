import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { atom } from 'jotai';
import { createApiClient } from '../api/api-client.ts';
import { isTransientError } from '../api/api-error.ts';
import { applyUserChannelData } from '../api/cache-updates.ts';
import type { Connection } from '../api/connection.ts';
import { createIdempotentSender } from '../api/idempotent-sender.ts';
import { RealtimeClient } from '../api/realtime-client.ts';
import { sendPendingRevocation } from '../api/session-revocation.ts';
import { WriteQueue } from '../api/write-queue.ts';
import { applyWriteResult } from '../api/write-results.ts';
import type { AppServices } from '../platform/services.ts';
import { getUserStorageKey, persistUserState, type Store } from '../state/persistence.ts';
import { sessionAtom, type Session } from '../state/session.ts';
import { persistQueries } from './persist-queries.ts';

const DEFAULT_STALE_TIME_MS = 15_000;
const MAX_QUERY_RETRIES = 2;

/** Set while a scope is open, so that the background location task can use its socket. */
export const connectionAtom = atom<Connection | null>(null);

/** The caches, clients and persisted state of one session. Nothing in it is shared between users. */
export interface SessionScope extends Connection {
  token: string | null;
  userId: string | null;
  queryClient: QueryClient;
  close(): void;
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
        retry: (failureCount, error) => failureCount < MAX_QUERY_RETRIES && isTransientError(error),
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
  function sendStoredRequests(): void {
    writeQueue.sendWrites();
    sendPendingRevocation(services).catch(services.monitoring.captureError);
  }
  sendStoredRequests();

  if (userId) realtimeClient.subscribe('users', userId, (data) => applyUserChannelData(queryClient, store, data));
  realtimeClient.connect();
  if (session) services.enableOfflineStart?.();
  const skipBackoff = (isAvailable: boolean): void => {
    if (!isAvailable) return;
    if (realtimeClient.getStatus() === 'disconnected') realtimeClient.connect();
    sendStoredRequests();
  };
  cleanupFunctions.push(
    onlineManager.subscribe(skipBackoff),
    focusManager.subscribe(skipBackoff),
    resetQueriesOnCountryChange(queryClient, store),
  );

  const connection = { apiClient, realtimeClient, sendIdempotentRequest, writeQueue };
  store.set(connectionAtom, connection);
  return {
    ...connection,
    token,
    userId,
    queryClient,
    close() {
      store.set(connectionAtom, (current) => (current === connection ? null : current));
      writeQueue.close();
      cleanupFunctions.forEach((cleanUp) => cleanUp());
      realtimeClient.disconnect();
      queryClient.clear();
    },
  };
}
