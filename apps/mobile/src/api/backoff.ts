const MIN_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential, with jitter so that clients do not retry in step after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  return Math.min(MAX_DELAY_MS, MIN_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}
