import type { CourierState } from '@superapp/domain/contract/couriers.ts';
import { randomUUID } from 'node:crypto';

/** Events name what changed and whom it concerns. Except for positions, each process reads the record itself. */
export type ServerEvent =
  | { type: 'order'; orderId: string; customerId: string; merchantId: string | null; courierId: string | null }
  | { type: 'courier_state'; state: CourierState; customerId: string | null; merchantId: string | null }
  | { type: 'account' | 'offers' | 'wallet'; userId: string }
  | { type: 'payment'; paymentId: string; userId: string; merchantId: string | null }
  | { type: 'messages'; orderId: string; userIds: (string | null)[] }
  | { type: 'merchant'; merchantId: string }
  /** Local to one process: the transport reconnected, so events may have been lost. */
  | { type: 'events_lost' };

/** Carries text payloads to every server process, at most once. */
export interface EventTransport {
  maxPayloadBytes: number;
  start(listeners: {
    onPayload(payload: string): void;
    onReconnected(): void;
    onError(error: unknown): void;
  }): Promise<void>;
  /** Calls settle in the order in which they were made. */
  sendPayloads(payloads: string[]): Promise<void>;
  close(): Promise<void>;
}

export interface EventBus {
  /** Call only after the change has committed. Local listeners run at once; other processes receive batches. */
  publish(event: ServerEvent): void;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

const BATCH_DELAY_MS = 25;
const ENVELOPE_BYTES = 100;

export async function createEventBus(transport: EventTransport, onError: (error: unknown) => void): Promise<EventBus> {
  const processId = randomUUID();
  const listeners: ((event: ServerEvent) => void)[] = [];
  let pendingBatches: { byteCount: number; events: string[] }[] = [];
  let flushTimer: NodeJS.Timeout | undefined;
  let lastSend: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  const emitEvent = (event: ServerEvent): void => listeners.forEach((listener) => listener(event));

  function flushBatches(): void {
    const payloads = pendingBatches.map(({ events }) => `${processId}[${events.join()}]`);
    pendingBatches = [];
    clearTimeout(flushTimer);
    flushTimer = undefined;
    if (payloads.length > 0) lastSend = transport.sendPayloads(payloads).catch(onError);
  }

  await transport.start({
    onPayload(payload) {
      if (!payload.startsWith(processId))
        (JSON.parse(payload.slice(processId.length)) as ServerEvent[]).forEach(emitEvent);
    },
    onReconnected: () => emitEvent({ type: 'events_lost' }),
    onError,
  });

  return {
    publish(event) {
      emitEvent(event);
      if (isClosed) return;
      const serializedEvent = JSON.stringify(event);
      const byteCount = Buffer.byteLength(serializedEvent) + 1;
      let batch = pendingBatches.at(-1);
      if (!batch || batch.byteCount + byteCount > transport.maxPayloadBytes) {
        batch = { byteCount: ENVELOPE_BYTES, events: [] };
        pendingBatches.push(batch);
      }
      batch.byteCount += byteCount;
      batch.events.push(serializedEvent);
      flushTimer ??= setTimeout(flushBatches, BATCH_DELAY_MS);
    },
    subscribe: (listener) => listeners.push(listener),
    async close() {
      isClosed = true;
      flushBatches();
      await lastSend;
      await transport.close();
    },
  };
}
