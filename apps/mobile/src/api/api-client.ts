import type { RouteArguments, RouteKey, RouteResponse } from '@superapp/domain/contract/index.ts';
import type { ErrorBody } from '@superapp/domain/errors.ts';
import { buildHttpRequest, type UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { SERVER_TIME_HEADER } from '@superapp/domain/protocol.ts';
import type { AppServices } from '../platform/services.ts';
import { ApiError } from './api-error.ts';

const REQUEST_TIMEOUT_MS = 25_000;
const FILE_TIMEOUT_MS = 120_000;

interface RequestOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
  /** A successful response is returned as a `Uint8Array`. */
  hasBinaryResponse?: boolean;
}

export interface ApiClient {
  request<Key extends RouteKey>(
    routeKey: Key,
    ...input: RouteArguments<Key, RequestOptions>
  ): Promise<RouteResponse<Key>>;
  /** For generic callers, whose own signature checks `input` against the contract. */
  requestUntyped<Result>(routeKey: RouteKey, input: UntypedRouteInput & RequestOptions): Promise<Result>;
  /** The server's current time, estimated from its last response. Device clocks are often wrong. */
  getServerTimeMs(): number;
}

interface ApiClientOptions {
  services: Pick<AppServices, 'apiUrl' | 'fetch' | 'upload' | 'monitoring'>;
  token: string | null;
  onUnauthenticated(): void;
}

export function createApiClient({ services, token, onUnauthenticated }: ApiClientOptions): ApiClient {
  let clockOffsetMs = 0;

  async function fetchBody(
    routeKey: RouteKey,
    input: UntypedRouteInput & RequestOptions,
  ): Promise<[Response, unknown]> {
    const { path, ...init } = buildHttpRequest(routeKey, input, token);
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(
      abortRequest,
      input.body instanceof Uint8Array || input.hasBinaryResponse ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    );
    input.signal?.addEventListener('abort', abortRequest);
    try {
      const request = { ...init, signal: controller.signal };
      const response = await (input.onUploadProgress
        ? services.upload(services.apiUrl + path, request, input.onUploadProgress)
        : services.fetch(services.apiUrl + path, request));
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) clockOffsetMs = Number(serverTime) - Date.now();
      // A reverse proxy refuses an oversized body in HTML, which must not be retried as a network error.
      if (response.status === 413)
        return [response, await response.json().catch(() => ({ code: 'payload_too_large' }))];
      const isBinary = input.hasBinaryResponse && response.ok;
      return [response, isBinary ? new Uint8Array(await response.arrayBuffer()) : await response.json()];
    } catch (error) {
      throw new ApiError('network_error', `${routeKey} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function requestUntyped<Result>(
    routeKey: RouteKey,
    input: UntypedRouteInput & RequestOptions = {},
  ): Promise<Result> {
    const [response, body] = await fetchBody(routeKey, input);
    if (input.idempotencyKey || routeKey === 'POST /cards')
      services.monitoring.addBreadcrumb('command', routeKey, { statusCode: response.status });
    if (response.ok) return body as Result;
    const { code = 'internal_error', message = routeKey, details } = body as Partial<ErrorBody>;
    if (code === 'unauthenticated') onUnauthenticated();
    throw new ApiError(code, message, response.status, details);
  }

  return {
    request: requestUntyped as ApiClient['request'],
    requestUntyped,
    getServerTimeMs: () => Date.now() + clockOffsetMs,
  };
}
