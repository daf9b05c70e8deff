import type { KeyValueStorage } from '../platform/services.ts';
import { replaceIds, type QueuedWrite } from './queued-write.ts';

/** An open form or a draft can still hold a provisional id after its write was applied. */
const MAX_RESOLVED_IDS = 100;

interface StoredQueue {
  writes: QueuedWrite[];
  resolvedIds: [provisionalId: string, id: string][];
}

/** The persisted writes of one user. Each update starts from the stored value, which browser tabs share. */
export class WriteStore {
  private readonly storage: KeyValueStorage;
  private readonly storageKey: string;
  private readonly listeners = new Set<() => void>();
  private writes: QueuedWrite[] = [];
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage, storageKey: string) {
    this.storage = storage;
    this.storageKey = storageKey;
  }

  readonly getWrites = (): QueuedWrite[] => this.writes;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Listeners see the change only after it is stored. `resolvedId` is applied to present and future writes. */
  updateWrites(
    update: (writes: QueuedWrite[]) => QueuedWrite[],
    resolvedId?: StoredQueue['resolvedIds'][number],
  ): Promise<void> {
    return this.updateStoredQueue((stored) => {
      const resolvedIds = resolvedId ? [...stored.resolvedIds, resolvedId] : stored.resolvedIds;
      const writes = replaceIds(update(stored.writes), Object.fromEntries(resolvedIds));
      return { writes, resolvedIds: resolvedIds.slice(-MAX_RESOLVED_IDS) };
    });
  }

  eraseStorage(): Promise<void> {
    return this.updateStoredQueue(() => ({ writes: [], resolvedIds: [] }));
  }

  private updateStoredQueue(update: (stored: StoredQueue) => StoredQueue): Promise<void> {
    const completion = this.lastUpdate.then(async () => {
      const storedText = await this.storage.getItem(this.storageKey);
      const queue = update(storedText ? (JSON.parse(storedText) as StoredQueue) : { writes: [], resolvedIds: [] });
      if (queue.writes.length + queue.resolvedIds.length === 0) await this.storage.removeItem(this.storageKey);
      else await this.storage.setItem(this.storageKey, JSON.stringify(queue));
      this.writes = queue.writes;
      this.listeners.forEach((listener) => listener());
    });
    this.lastUpdate = completion.catch(() => undefined);
    return completion;
  }
}
