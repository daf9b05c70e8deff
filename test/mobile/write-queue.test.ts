import { ApiError } from '@superapp/mobile/api/api-error.ts';
import { WriteQueue } from '@superapp/mobile/api/write-queue.ts';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../doubles/memory-storage.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createQueue({ storage = createMemoryStorage(), isOnline = () => true } = {}) {
  const files = { readFile: storage.getItem, writeFile: storage.setItem, deleteFile: storage.removeItem };
  const request = vi.fn(async () => ({}));
  const queue = new WriteQueue({
    services: { storage, files, createUuid: randomUUID, monitoring: { captureError: () => undefined } },
    apiClient: { requestUntyped: request, getServerTimeMs: Date.now },
    storageKey: 'queue',
    isOnline,
    onApplied: async () => undefined,
  });
  return {
    queue,
    request,
    enqueue: (label, group) =>
      queue.enqueueWrite({ label, group, routeKey: 'PATCH /me', input: { body: label }, invalidates: [] }),
    listSentLabels: () => request.mock.calls.map(([, { body }]) => body),
    listStatuses: () => queue.store.getWrites().map(({ label, status }) => `${label} ${status}`),
  };
}

test('gives an immediate refusal to the caller and keeps nothing', async () => {
  const { request, enqueue, listStatuses } = createQueue();
  request.mockRejectedValueOnce(new ApiError('invalid_input', 'Refused', 400));
  await expect(enqueue('first')).rejects.toMatchObject({ code: 'invalid_input' });
  expect(listStatuses()).toEqual([]);
});

test('keeps a refusal that arrives after the caller timed out, and blocks only its group', async () => {
  const { queue, request, enqueue, listStatuses, listSentLabels } = createQueue();
  request.mockImplementationOnce(
    () => new Promise((_resolve, reject) => setTimeout(reject, 20_000, new ApiError('invalid_input', 'Refused', 400))),
  );
  const outcomes = Promise.all([enqueue('first', 'a'), enqueue('second', 'a'), enqueue('third', 'b')]);
  await vi.advanceTimersByTimeAsync(20_000);
  expect((await outcomes).map(({ isQueued }) => isQueued)).toEqual([true, true, true]);
  expect(listStatuses()).toEqual(['first refused', 'second waiting']);

  await queue.retryWrite((await outcomes)[0].id);
  await vi.runAllTimersAsync();
  expect(listSentLabels()).toEqual(['first', 'third', 'first', 'second']);
});

test('retries an outage without limit under one key, but sets aside a write that always crashes', async () => {
  const { request, enqueue, listStatuses } = createQueue();
  for (const statusCode of [...Array(20).fill(503), 401, 0, ...Array(5).fill(500)])
    request.mockRejectedValueOnce(
      new ApiError(statusCode === 401 ? 'unauthenticated' : 'internal_error', 'Failed', statusCode),
    );
  await enqueue('first');
  await vi.runAllTimersAsync();
  expect(request).toHaveBeenCalledTimes(27);
  expect(new Set(request.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey)).size).toBe(1);
  expect(listStatuses()).toEqual(['first refused']);
});

test('sends nothing that it could not store', async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('The disk is full')) };
  const { request, enqueue } = createQueue({ storage });
  await expect(enqueue('first')).rejects.toThrow('The disk is full');
  expect(request).not.toHaveBeenCalled();
});

test("two browser tabs keep each other's writes", async () => {
  const storage = createMemoryStorage();
  const tabs = [0, 1].map(() => createQueue({ storage, isOnline: () => false }));
  for (const index of [0, 1, 2]) await tabs[index % 2].enqueue(`write ${index}`);

  const { queue, listSentLabels } = createQueue({ storage });
  await queue.restoreWrites();
  queue.sendWrites();
  await vi.runAllTimersAsync();
  expect(listSentLabels()).toEqual(['write 0', 'write 1', 'write 2']);
});

test('keeps a photo as a file, outside the stored queue, and erases both', async () => {
  const storage = createMemoryStorage();
  const { queue } = createQueue({ storage, isOnline: () => false });
  const body = new Uint8Array(10_000);
  const { id } = await queue.enqueueWrite({
    label: 'Photo',
    routeKey: 'POST /photos',
    input: { body },
    invalidates: [],
  });
  expect(storage.valuesByKey.get(id)).toBe(body);
  expect(storage.valuesByKey.get('queue').length).toBeLessThan(500);

  await queue.eraseWrites();
  expect(storage.valuesByKey.size).toBe(0);
});
