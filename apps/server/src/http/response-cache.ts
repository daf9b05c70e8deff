import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { constants, gunzipSync, gzipSync } from 'node:zlib';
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
  const entriesByKey = new LRUCache<string, { gzippedBody: Buffer; bodyBytes: number; etag: string }>({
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
        bodyBytes: Buffer.byteLength(text),
        etag: `W/"${hash('sha1', text, 'base64url')}"`,
      };
      entriesByKey.set(key, entry);
    }
    const { gzippedBody, bodyBytes, etag } = entry;
    const headers = {
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'private, no-cache',
      vary: 'accept-encoding',
      etag,
    };
    if (requestHeaders['if-none-match']?.includes(etag)) return new RawResponse('', headers, 304);
    if (requestHeaders['accept-encoding']?.includes('gzip'))
      return new RawResponse(gzippedBody, { ...headers, 'content-encoding': 'gzip' });
    // With a chunk larger than the body, zlib allocates one buffer instead of several and their concatenation.
    return new RawResponse(gunzipSync(gzippedBody, { chunkSize: bodyBytes + constants.Z_MIN_CHUNK }), headers);
  };
}
