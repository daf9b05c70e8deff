import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/query-persist-client-core';
import type { QueryClient } from '@tanstack/react-query';
import type { AppServices, KeyValueStorage } from '../platform/services.ts';

const QUERY_CACHE_MAX_AGE_MS = 7 * DAY_MS;
/** In characters. On Android, AsyncStorage cannot read back a record of more than about 2 MB. */
const QUERY_CACHE_MAX_LENGTH = 800_000;

/** Keeps the most recently updated queries that fit. */
function serializeCache(cache: PersistedClient): string {
  let remainingLength = QUERY_CACHE_MAX_LENGTH;
  const queries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** Restores the queries marked `isPersisted`, then stores their changes. Resolves to the function that stops storing. */
export async function persistQueries(
  queryClient: QueryClient,
  services: AppServices,
  key: string,
): Promise<() => void> {
  let isStopped = false;
  // The persister throttles writes. A write that fires after a sign-out must not recreate the erased record.
  const storage: KeyValueStorage = {
    ...services.storage,
    setItem: (itemKey, value) => (isStopped ? Promise.resolve() : services.storage.setItem(itemKey, value)),
  };
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, key, serialize: serializeCache }),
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
