import type { Item } from '@superapp/domain/contract/catalogue.ts';
import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { includesEveryWord } from '@superapp/domain/text.ts';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery, usePagedQuery, type PagedQueryResult } from '../../api/queries.ts';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import type { QueryState } from '../../ui/states.tsx';
import { applyItemWrite, applySectionWrite, type OwnItem } from './pending-changes.ts';

export interface ItemFilter {
  sectionId?: string;
  search?: string;
}

export function useOwnSections(): QueryState<OwnSection[]> {
  const { data, error, isPaused, refetch } = useApiQuery('GET /merchant/sections', {}, { isPersisted: true });
  const writes = useQueuedWrites(({ routeKey }) => routeKey.includes('/merchant/sections'));
  return { data: data && writes.reduce(applySectionWrite, data.items), error, isPaused, refetch };
}

function matchesFilter(item: OwnItem, { sectionId = item.sectionId, search = '' }: ItemFilter): boolean {
  return item.sectionId === sectionId && includesEveryWord(item.name, search);
}

/** The unfiltered list remains available offline. */
export function useOwnItems(filter: ItemFilter): PagedQueryResult<OwnItem> {
  const isPersisted = !filter.sectionId && !filter.search;
  const query = usePagedQuery('GET /merchant/items', { query: filter }, { keepsPreviousData: true, isPersisted });
  const writes = useQueuedWrites();
  // The server has filtered the other items, unless an offline query still shows the previous filter's result.
  const isStale = query.isPlaceholderData && query.isPaused;
  const data =
    query.data &&
    writes
      .reduce(applyItemWrite, query.data)
      .filter((item) => !(item.writeStatus ?? isStale) || matchesFilter(item, filter));
  return { ...query, data } as PagedQueryResult<OwnItem>;
}

/** Until the item has been fetched, this is its copy in the list on screen, which is also available offline. */
export function useOwnItem(itemId: string): QueryState<OwnItem> {
  const queryClient = useQueryClient();
  const writes = useQueuedWrites();
  const [listedItem] = useState(() =>
    queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: ['GET /merchant/items'], type: 'active' })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find(({ id }) => id === itemId),
  );
  const { data, error, isPaused, refetch, isFetchedAfterMount } = useApiQuery(
    'GET /merchant/items/{itemId}',
    { params: { itemId } },
    { staleTime: 0 },
  );
  const savedItem = (isFetchedAfterMount ? data : undefined) ?? listedItem;
  const item = writes.reduce(applyItemWrite, savedItem ? [savedItem] : []).find(({ id }) => id === itemId);
  return { data: item, error, isPaused, refetch };
}
