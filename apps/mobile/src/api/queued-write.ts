import type { Contract, RouteInput, RouteKey } from '@superapp/domain/contract/index.ts';
import { UUID_PATTERN } from '@superapp/domain/protocol.ts';
import type { ApiError } from './api-error.ts';

/** An upload needs no idempotency key: repeating it only leaves an unreferenced copy, which the server deletes. */
export type QueueableRouteKey = {
  [Key in RouteKey]: Contract[Key] extends { isIdempotent: true } | { binaryBody: object } ? Key : never;
}[RouteKey];

export interface WriteDescription {
  /** Names the change in the user's language, in the list of unsent changes. */
  label: string;
  /** While a write is refused, the later writes of its group wait. Usually the id of the changed record. */
  group?: string;
  /** The URL path of the screen on which the user can correct the write. */
  correctionPath?: string;
  /** If true, the write takes the position of a refused write of the same route and group. */
  replacesRefused?: boolean;
}

/** A binary `input.body` is absent here, because it is stored as a file named `id`. */
export type QueuedWrite<Key extends QueueableRouteKey = QueueableRouteKey> = {
  [EachKey in Key]: WriteDescription & {
    /** The idempotency key, and the provisional id of the record that the write creates. */
    id: string;
    routeKey: EachKey;
    input: RouteInput<EachKey>;
    hasFile: boolean;
    /** Routes whose cached queries are refetched before the write leaves the queue. */
    invalidates: RouteKey[];
    /** By the server's clock. */
    createdAt: string;
    /** `sending`: the caller still awaits the response. */
    status: 'sending' | 'waiting' | 'refused';
    refusal?: Pick<ApiError, 'code' | 'message' | 'statusCode' | 'details'>;
  };
}[Key];

/** `id` is the created record's id, provisional while queued. A later queued write can refer to either. */
export type WriteOutcome<Result> =
  { isQueued: false; id: string; result: Result } | { isQueued: true; id: string; result?: undefined };

export function usesId({ input }: QueuedWrite, id: string): boolean {
  return JSON.stringify(input).includes(id);
}

/** Excludes refused writes and those that depend on one, through their group or a provisional id. */
export function listSendableWrites(writes: readonly QueuedWrite[]): QueuedWrite[] {
  const blockedWrites: QueuedWrite[] = [];
  return writes.filter((write) => {
    const isBlocked =
      write.status === 'refused' ||
      blockedWrites.some(({ id, group }) => (group !== undefined && group === write.group) || usesId(write, id));
    if (isBlocked) blockedWrites.push(write);
    return !isBlocked;
  });
}

/** Appends `write`, or puts it at the position of `replacedId`, behind the writes whose provisional ids it uses. */
export function addWrite(writes: QueuedWrite[], write: QueuedWrite, replacedId: string | undefined): QueuedWrite[] {
  const index = writes.findIndex(({ id }) => id === replacedId);
  if (index === -1) return [...writes, { ...write, replacesRefused: false }];
  const laterWrites = writes.slice(index + 1);
  const isUsed = ({ id }: QueuedWrite): boolean => usesId(write, id);
  return [
    ...writes.slice(0, index),
    ...laterWrites.filter(isUsed),
    write,
    ...laterWrites.filter((other) => !isUsed(other)),
  ];
}

const UUID_REGEXP = new RegExp(UUID_PATTERN, 'g');

/** Replaces the provisional ids anywhere in a JSON value. */
export function replaceIds<Value>(value: Value, idsByProvisionalId: Record<string, string>): Value {
  return JSON.parse(JSON.stringify(value).replace(UUID_REGEXP, (id) => idsByProvisionalId[id] ?? id)) as Value;
}
