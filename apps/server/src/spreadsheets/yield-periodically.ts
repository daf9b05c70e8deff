import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_MS = 10;

/** Iterates over `values` and lets the event loop run in between, so that a large file does not delay other requests. */
export async function* yieldPeriodically<Value>(values: Iterable<Value>): AsyncGenerator<Value> {
  let startMs = performance.now();
  for (const value of values) {
    yield value;
    if (performance.now() - startMs < MAX_BLOCKING_MS) continue;
    await setImmediate();
    startMs = performance.now();
  }
}
