import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { SECOND_MS } from '@superapp/domain/timeouts.ts';
import type { AppServices } from '../platform/services.ts';
import type { ApiClient } from './api-client.ts';
import { ApiError } from './api-error.ts';
import { calculateBackoffMs } from './backoff.ts';
import {
  addWrite,
  listSendableWrites,
  usesId,
  type QueuedWrite,
  type WriteDescription,
  type WriteOutcome,
} from './queued-write.ts';
import { WriteStore } from './write-store.ts';

/** On a network that is slower than this, the caller continues as if offline. */
const CALLER_TIMEOUT_MS = 8000;
/** A write that keeps crashing its handler counts as refused, so that it does not block the queue. */
const MAX_INTERNAL_ERRORS = 5;

interface WriteQueueOptions {
  services: Pick<AppServices, 'storage' | 'files' | 'createUuid' | 'monitoring'>;
  /** Authenticated as the user to whom `storageKey` belongs. */
  apiClient: ApiClient;
  storageKey: string;
  isOnline(): boolean;
  /** Updates the caches. The write stays visible in the queue until this resolves. */
  onApplied(write: QueuedWrite, result: unknown): Promise<void>;
}

type NewWrite = WriteDescription & Pick<QueuedWrite, 'routeKey' | 'invalidates'> & { input: UntypedRouteInput };

interface Caller {
  resolve(outcome: WriteOutcome<unknown>): void;
  reject(error: ApiError): void;
}

/** Stores each write, then sends the writes one at a time, in order, until the server applies or refuses them. */
export class WriteQueue {
  readonly store: WriteStore;
  private readonly options: WriteQueueOptions;
  private readonly callersByWriteId = new Map<string, Caller>();
  private isSending = false;
  private isClosed = false;
  private failureCount = 0;
  private internalErrorCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: WriteQueueOptions) {
    this.options = options;
    this.store = new WriteStore(options.services.storage, options.storageKey);
  }

  /** Loads the stored writes, without sending them. */
  restoreWrites(): Promise<void> {
    return this.releaseCallers(() => true);
  }

  /** Resolves with the result, or as queued if none can arrive soon. Rejects if the server refuses before that. */
  async enqueueWrite<Result>({ input, ...fields }: NewWrite): Promise<WriteOutcome<Result>> {
    const { services, apiClient } = this.options;
    const id = services.createUuid();
    const bytes = input.body instanceof Uint8Array ? input.body : undefined;
    if (bytes) await services.files.writeFile(id, bytes);
    const write = {
      ...fields,
      id,
      input: bytes ? { ...input, body: undefined } : input,
      hasFile: bytes !== undefined,
      createdAt: new Date(apiClient.getServerTimeMs()).toISOString(),
      status: 'sending',
    } as QueuedWrite;

    const outcome = new Promise((resolve, reject) => this.callersByWriteId.set(id, { resolve, reject }));
    const releaseCaller = (): Promise<void> => this.releaseCallers((other) => other.id === id);
    const timer = setTimeout(() => void releaseCaller().catch(services.monitoring.captureError), CALLER_TIMEOUT_MS);
    try {
      await this.insertWrite(write);
      const isSendable = listSendableWrites(this.store.getWrites()).some((other) => other.id === id);
      if (isSendable && this.options.isOnline()) this.sendWrites();
      else await releaseCaller();
      return (await outcome) as WriteOutcome<Result>;
    } finally {
      clearTimeout(timer);
      this.callersByWriteId.delete(id);
    }
  }

  /** Starts sending at once, without waiting for the backoff. */
  sendWrites(): void {
    if (this.isSending) return;
    clearTimeout(this.retryTimer);
    this.drainQueue().catch(this.options.services.monitoring.captureError);
  }

  async retryWrite(writeId: string): Promise<void> {
    await this.changeWrites(({ id }) => id === writeId, { status: 'waiting', refusal: undefined });
    this.sendWrites();
  }

  /** Also discards the writes that use the provisional id of a discarded one. */
  async discardWrites(writes: readonly QueuedWrite[]): Promise<void> {
    const discardedWrites = [...writes];
    for (const write of this.store.getWrites())
      if (discardedWrites.some(({ id }) => usesId(write, id))) discardedWrites.push(write);
    await this.removeWrites(discardedWrites);
    this.sendWrites();
  }

  /** Deletes every write and file of the user. */
  async eraseWrites(): Promise<void> {
    await this.removeWrites(this.store.getWrites());
    await this.store.eraseStorage();
  }

  /** Stops sending. The stored writes remain for the user's next session. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private insertWrite(write: QueuedWrite): Promise<void> {
    const { replacesRefused, routeKey, group } = write;
    const replacedId = this.store
      .getWrites()
      .find((other) => replacesRefused && other.refusal && other.routeKey === routeKey && other.group === group)?.id;
    return this.store.updateWrites(
      (writes) => addWrite(writes, write, replacedId),
      replacedId === undefined ? undefined : [replacedId, write.id],
    );
  }

  private changeWrites(
    isSelected: (write: QueuedWrite) => boolean,
    change: Pick<QueuedWrite, 'status' | 'refusal'>,
  ): Promise<void> {
    return this.store.updateWrites((writes) =>
      writes.map((write) => (isSelected(write) ? { ...write, ...change } : write)),
    );
  }

  private async removeWrites(removedWrites: readonly QueuedWrite[], resolvedId?: [string, string]): Promise<void> {
    const { files, monitoring } = this.options.services;
    const removedIds = new Set(removedWrites.map(({ id }) => id));
    await this.store.updateWrites((writes) => writes.filter(({ id }) => !removedIds.has(id)), resolvedId);
    for (const { id, hasFile } of removedWrites) if (hasFile) await files.deleteFile(id).catch(monitoring.captureError);
  }

  /** Once taken, the caller cannot time out, so exactly one of the caller and the queue reports a refusal. */
  private takeCaller(writeId: string): Caller | undefined {
    const caller = this.callersByWriteId.get(writeId);
    this.callersByWriteId.delete(writeId);
    return caller;
  }

  private async releaseCallers(isSelected: (write: QueuedWrite) => boolean): Promise<void> {
    const releasedWrites = this.store.getWrites().filter(isSelected);
    const callers = releasedWrites.map(({ id }) => ({ id, caller: this.takeCaller(id) }));
    try {
      await this.changeWrites((write) => write.status === 'sending' && isSelected(write), { status: 'waiting' });
    } finally {
      for (const { id, caller } of callers) caller?.resolve({ isQueued: true, id });
    }
  }

  private findNextWrite(): QueuedWrite | undefined {
    return !this.isClosed && this.options.isOnline() ? listSendableWrites(this.store.getWrites())[0] : undefined;
  }

  private async drainQueue(): Promise<void> {
    this.isSending = true;
    try {
      for (let write = this.findNextWrite(); write; write = this.findNextWrite()) {
        await this.sendWrite(write);
        this.failureCount = this.internalErrorCount = 0;
      }
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.isSending = false;
    if (this.store.getWrites().some(({ status }) => status === 'sending')) await this.releaseCallers(() => true);
  }

  private scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) this.options.services.monitoring.captureError(error);
    const retryAfterMs = error instanceof ApiError ? (error.details.retryAfterSeconds ?? 0) * SECOND_MS : 0;
    const delayMs = Math.max(retryAfterMs, calculateBackoffMs(this.failureCount));
    this.failureCount += 1;
    if (!this.isClosed) this.retryTimer = setTimeout(() => this.sendWrites(), delayMs);
  }

  private async requestWrite({ id, routeKey, input, hasFile }: QueuedWrite): Promise<{ id?: string }> {
    const { apiClient, services } = this.options;
    const request: UntypedRouteInput = { ...(input as UntypedRouteInput), idempotencyKey: id };
    if (hasFile) {
      request.body = await services.files.readFile(id);
      if (!request.body) throw new ApiError('invalid_image', `The file of writeId=${id} does not exist`, 422);
    }
    return apiClient.requestUntyped(routeKey, request);
  }

  private isRefusal(error: unknown): error is ApiError {
    if (!(error instanceof ApiError) || error.code === 'unauthenticated') return false;
    if (error.statusCode === 500) this.internalErrorCount += 1;
    return !error.isTransient || this.internalErrorCount >= MAX_INTERNAL_ERRORS;
  }

  /** Throws if the write must be sent again. */
  private async sendWrite(write: QueuedWrite): Promise<void> {
    let result;
    try {
      result = await this.requestWrite(write);
    } catch (error) {
      if (this.isRefusal(error)) return this.recordRefusal(write, error);
      throw error;
    }
    if (!this.isClosed) await this.options.onApplied(write, result);
    const id = result.id ?? write.id;
    const caller = this.takeCaller(write.id);
    try {
      await this.removeWrites([write], [write.id, id]);
    } finally {
      caller?.resolve({ isQueued: false, id, result });
    }
  }

  private recordRefusal(write: QueuedWrite, error: ApiError): Promise<void> {
    const caller = this.takeCaller(write.id);
    const { code, message, statusCode, details } = error;
    const refusal = { code, message, statusCode, details };
    // A refused correction stays, so that the writes that depend on it keep waiting.
    const update =
      caller && !write.replacesRefused
        ? this.removeWrites([write])
        : this.changeWrites(({ id }) => id === write.id, { status: 'refused', refusal });
    return update.finally(() => caller?.reject(error));
  }
}
