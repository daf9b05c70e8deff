import { afterAll } from 'vitest';
import { createTestServer } from './test-server.ts';

/** Starts a server for one test file. The file fails at its end if the database violates an invariant. */
export async function setUpServer(options = {}) {
  const server = await createTestServer(options);
  afterAll(() => server.close());
  return server;
}

/** Counts responses by error code, with `ok` for successes. */
export function countCodes(responses) {
  return responses.reduce((counts, { code }) => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});
}

export function runConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}
