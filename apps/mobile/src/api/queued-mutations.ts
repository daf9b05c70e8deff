import type { RouteInput, RouteKey, RouteResponse } from '@superapp/domain/contract/index.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { ApiError } from './api-error.ts';
import { useConnection } from './connection.ts';
import type { QueueableRouteKey, QueuedWrite, WriteDescription, WriteOutcome } from './queued-write.ts';

interface QueuedMutationOptions<Key extends QueueableRouteKey> {
  describe: (input: RouteInput<Key>) => WriteDescription;
  /** Routes whose cached queries are refetched once the write is applied, also after a restart. */
  invalidates?: RouteKey[];
  /** The write was applied or queued. */
  onSuccess?: (outcome: WriteOutcome<RouteResponse<Key>>, input: RouteInput<Key>) => void;
  /** The write was refused while the caller waited. A later refusal appears in the list of unsent changes. */
  onError?: (error: Error) => void;
}

export type QueuedMutation<Key extends QueueableRouteKey> = UseMutationResult<
  WriteOutcome<RouteResponse<Key>>,
  Error,
  RouteInput<Key>
>;

/** A write that can wait. Online it behaves like a direct call; offline it is stored and applied once, later. */
export function useQueuedMutation<Key extends QueueableRouteKey>(
  routeKey: Key,
  { describe, invalidates = [], onSuccess, onError }: QueuedMutationOptions<Key>,
): QueuedMutation<Key> {
  const { writeQueue } = useConnection();
  return useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (input: RouteInput<Key>) =>
      writeQueue.enqueueWrite<RouteResponse<Key>>({
        ...describe(input),
        routeKey,
        input: input as UntypedRouteInput,
        invalidates,
      }),
    onSuccess,
    onError,
  });
}

const NO_WRITES: QueuedWrite[] = [];

/**
 * The user's unapplied writes, oldest first, to lay over server data. `routeKey` narrows the type of `input`. While no
 * write passes `isRelevant`, changes of the queue do not render the caller.
 */
export function useQueuedWrites(isRelevant: (write: QueuedWrite) => boolean = () => true): QueuedWrite[] {
  const { store } = useConnection().writeQueue;
  const getSnapshot = (): QueuedWrite[] => (store.getWrites().some(isRelevant) ? store.getWrites() : NO_WRITES);
  return useSyncExternalStore(store.subscribe, getSnapshot).filter(isRelevant);
}

export function getRefusalError({ refusal }: QueuedWrite): ApiError | undefined {
  return refusal && new ApiError(refusal.code, refusal.message, refusal.statusCode, refusal.details);
}
