import type { Contract, RouteInput, RouteKey, RouteResponse } from '@superapp/domain/contract/index.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { onlineManager, useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { ApiError } from './api-error.ts';
import { useConnection } from './connection.ts';
import type { IdempotentSender } from './idempotent-sender.ts';
import { invalidateRoutes } from './queries.ts';

export type IdempotentRouteKey = {
  [Key in RouteKey]: Contract[Key] extends { isIdempotent: true } ? Key : never;
}[RouteKey];

export interface MutationOptions<Key extends RouteKey> {
  /** Routes whose cached queries are refetched after a success. */
  invalidates?: RouteKey[];
  onSuccess?: (result: RouteResponse<Key>, input: RouteInput<Key>) => void;
  onError?: (error: Error) => void;
}

export type ApiMutation<Key extends RouteKey> = UseMutationResult<RouteResponse<Key>, Error, RouteInput<Key>>;

export function useOnlineMutation<Key extends RouteKey>(
  sendRequest: IdempotentSender,
  routeKey: Key,
  { invalidates = [], onSuccess, onError }: MutationOptions<Key>,
): ApiMutation<Key> {
  const queryClient = useQueryClient();
  return useMutation({
    networkMode: 'always',
    // The input can contain card fields, which must not stay in the mutation cache.
    gcTime: 0,
    mutationFn: (input: RouteInput<Key>) =>
      onlineManager.isOnline()
        ? sendRequest<RouteResponse<Key>>(routeKey, input as UntypedRouteInput)
        : Promise.reject(new ApiError('offline', `${routeKey} is blocked while offline`)),
    onSuccess: (result, input) => {
      invalidateRoutes(queryClient, ...invalidates);
      onSuccess?.(result, input);
    },
    onError,
  });
}

/** A write that is blocked offline, to a route that takes no idempotency key. */
export function useApiMutation<Key extends Exclude<RouteKey, IdempotentRouteKey>>(
  routeKey: Key,
  options: MutationOptions<Key> = {},
): ApiMutation<Key> {
  return useOnlineMutation(useConnection().apiClient.requestUntyped, routeKey, options);
}

/** A write that is blocked offline and has one effect however often the user retries it. */
export function useIdempotentMutation<Key extends IdempotentRouteKey>(
  routeKey: Key,
  options: MutationOptions<Key> = {},
): ApiMutation<Key> {
  return useOnlineMutation(useConnection().sendIdempotentRequest, routeKey, options);
}
