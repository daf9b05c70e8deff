import type { RouteInput, RouteKey, RouteResponse } from '@superapp/domain/contract/index.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type DataTag,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from './connection.ts';

export interface ApiQueryOptions {
  staleTime?: number;
  refetchInterval?: number | false;
  /** Keeps showing the previous result while the result for a new input loads. */
  keepsPreviousData?: boolean;
  /** Stores the result on the device, so that it is available offline and after a restart. */
  isPersisted?: boolean;
}

/** Garbage collection would also remove the query from the device's storage. */
const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

type PagedRouteKey = { [Key in RouteKey]: RouteResponse<Key> extends Page<unknown> ? Key : never }[RouteKey];
type PageItem<Key extends RouteKey> = RouteResponse<Key> extends Page<infer Item> ? Item : never;
export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

/** The cache key of `useApiQuery(routeKey, input)`, typed for `getQueryData` and `setQueryData`. */
export function createQueryKey<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key>,
): DataTag<readonly unknown[], RouteResponse<Key>> {
  return [routeKey, input] as readonly unknown[] as DataTag<readonly unknown[], RouteResponse<Key>>;
}

/** Refetches every cached query of the given routes, whatever its input. */
export function invalidateRoutes(queryClient: QueryClient, ...routeKeys: RouteKey[]): void {
  for (const routeKey of routeKeys) void queryClient.invalidateQueries({ queryKey: [routeKey] });
}

/**
 * TanStack Query re-renders the caller only for properties that have been read. A deferred child first reads them
 * after the caller has rendered, and would miss a response that arrives in between.
 */
function trackOutcome<Result extends Pick<UseQueryResult, 'data' | 'error' | 'isPaused'>>(result: Result): Result {
  for (const name of ['data', 'error', 'isPaused']) Reflect.get(result, name);
  return result;
}

/** A null `input` disables the query. */
export function useApiQuery<Key extends RouteKey>(
  routeKey: Key,
  input: RouteInput<Key> | null,
  { keepsPreviousData, isPersisted, ...options }: ApiQueryOptions = {},
): UseQueryResult<RouteResponse<Key>> {
  const apiClient = useApiClient();
  const result = useQuery({
    queryKey: [routeKey, input],
    queryFn: ({ signal }) =>
      apiClient.requestUntyped<RouteResponse<Key>>(routeKey, { ...(input as UntypedRouteInput), signal }),
    enabled: input !== null,
    placeholderData: keepsPreviousData && input !== null ? keepPreviousData : undefined,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
    ...options,
  });
  return trackOutcome(result);
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Follows `nextCursor`. `data` holds the items of all loaded pages. A null `input` disables the query. */
export function usePagedQuery<Key extends PagedRouteKey>(
  routeKey: Key,
  input: RouteInput<Key> | null,
  { keepsPreviousData, isPersisted, ...options }: ApiQueryOptions = {},
): PagedQueryResult<PageItem<Key>> {
  const apiClient = useApiClient();
  const result = useInfiniteQuery({
    queryKey: [routeKey, input, 'pages'],
    queryFn: ({ signal, pageParam }) => {
      const { params, query } = input as UntypedRouteInput;
      return apiClient.requestUntyped<Page<PageItem<Key>>>(routeKey, {
        params,
        query: { ...query, cursor: pageParam ?? undefined },
        signal,
      });
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    enabled: input !== null,
    placeholderData: keepsPreviousData && input !== null ? keepPreviousData : undefined,
    ...(isPersisted && PERSISTED_QUERY_OPTIONS),
    ...options,
  });
  return trackOutcome(result);
}
