import type { RouteKey } from '@superapp/domain/contract/index.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { HOUR_MS } from '@superapp/domain/timeouts.ts';
import type { AppServices } from '../platform/services.ts';
import type { ApiClient } from './api-client.ts';
import { ApiError } from './api-error.ts';

/** After this long, an identical request expresses a new intent, such as the same lunch on another day. */
export const KEY_TTL_MS = 2 * HOUR_MS;

interface UnresolvedRequest {
  fingerprint: string;
  idempotencyKey: string;
  createdAtMs: number;
}

export type IdempotentSender = <Result>(routeKey: RouteKey, input: UntypedRouteInput) => Promise<Result>;

/**
 * Stores an idempotency key before each request and keeps it until the server gives a final answer. Repeating a
 * request whose response was lost, even after a restart, therefore reuses its key.
 */
export async function createIdempotentSender(
  apiClient: ApiClient,
  { storage, createUuid }: Pick<AppServices, 'storage' | 'createUuid'>,
  storageKey: string,
): Promise<IdempotentSender> {
  let unresolvedRequests = JSON.parse((await storage.getItem(storageKey)) ?? '[]') as UnresolvedRequest[];

  function storeRequests(requests: UnresolvedRequest[]): Promise<void> {
    unresolvedRequests = requests;
    return requests.length > 0 ? storage.setItem(storageKey, JSON.stringify(requests)) : storage.removeItem(storageKey);
  }

  return async <Result>(routeKey: RouteKey, input: UntypedRouteInput): Promise<Result> => {
    const fingerprint = JSON.stringify([routeKey, input]);
    const liveRequests = unresolvedRequests.filter(({ createdAtMs }) => Date.now() - createdAtMs < KEY_TTL_MS);
    const earlierRequest = liveRequests.find((request) => request.fingerprint === fingerprint);
    const idempotencyKey = earlierRequest?.idempotencyKey ?? createUuid();
    if (!earlierRequest)
      await storeRequests([...liveRequests, { fingerprint, idempotencyKey, createdAtMs: Date.now() }]);

    const discardKey = (): Promise<void> =>
      storeRequests(unresolvedRequests.filter((request) => request.idempotencyKey !== idempotencyKey));
    try {
      const result = await apiClient.requestUntyped<Result>(routeKey, { ...input, idempotencyKey });
      await discardKey();
      return result;
    } catch (error) {
      if (error instanceof ApiError && !error.isTransient) await discardKey();
      throw error;
    }
  };
}
