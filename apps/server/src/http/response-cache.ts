import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { gunzipSync, gzipSync } from 'node:zlib';
import { RawResponse } from './route-handlers.ts';

type CachedResponder = (
  key: string,
  headers: IncomingHttpHeaders,
  loadBody: () => Promise<unknown>,
) => Promise<RawResponse>;

/**
 * Caches JSON bodies, gzipped and with an ETag. The key must change whenever the body would, and the body must hold
 * only fields that the caller may see, because it bypasses the response schema.
 */
export function createResponseCache(maxBytes: number): CachedResponder {
  const entriesByKey = new LRUCache<string, { gzippedBody: Buffer; etag: string }>({
    maxSize: maxBytes,
    sizeCalculation: ({ gzippedBody }, key) => gzippedBody.length + key.length,
  });

  return async (key, requestHeaders, loadBody) => {
    let entry = entriesByKey.get(key);
    if (!entry) {
      const text = JSON.stringify(await loadBody());
      // The copy releases the larger block of memory that zlib's result is a view of.
      entry = {
        gzippedBody: Buffer.from(new Uint8Array(gzipSync(text)).buffer),
        etag: `W/"${hash('sha1', text, 'base64url')}"`,
      };
      entriesByKey.set(key, entry);
    }
    const { gzippedBody, etag } = entry;
    const headers = {
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'private, no-cache',
      vary: 'accept-encoding',
      etag,
    };
    if (requestHeaders['if-none-match']?.includes(etag)) return new RawResponse('', headers, 304);
    return requestHeaders['accept-encoding']?.includes('gzip')
      ? new RawResponse(gzippedBody, { ...headers, 'content-encoding': 'gzip' })
      : new RawResponse(gunzipSync(gzippedBody), headers);
  };
}
