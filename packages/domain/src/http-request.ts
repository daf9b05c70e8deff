import { IDEMPOTENCY_KEY_HEADER } from './protocol.ts';

export interface UntypedRouteInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  idempotencyKey?: string;
}

export interface HttpRequest {
  method: string;
  /** Includes the query string. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

/** Serializes a call to the contract route `routeKey`. */
export function buildHttpRequest(routeKey: string, input: UntypedRouteInput, token?: string | null): HttpRequest {
  const { params = {}, query = {}, body, idempotencyKey } = input;
  const [method = '', pathTemplate = ''] = routeKey.split(' ');
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
  const queryString = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]): [string, string][] =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();

  const request: HttpRequest = { method, path: queryString ? `${path}?${queryString}` : path, headers: {} };
  if (token) request.headers.authorization = `Bearer ${token}`;
  if (idempotencyKey) request.headers[IDEMPOTENCY_KEY_HEADER] = idempotencyKey;
  if (body !== undefined) {
    const isBinary = body instanceof Uint8Array;
    request.headers['content-type'] = isBinary ? 'application/octet-stream' : 'application/json';
    request.body = isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body);
  }
  return request;
}
