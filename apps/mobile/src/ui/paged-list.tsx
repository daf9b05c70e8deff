import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { PagedQueryResult } from '../api/queries.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { ErrorNotice } from './notice.tsx';
import { VERTICAL_SCROLL_PROPS } from './scroll-area.tsx';
import { QueryPlaceholder, SkeletonRows } from './states.tsx';
import { SCREEN_MARGIN } from './theme.ts';

interface PagedListProps<ListItem> extends Omit<FlashListProps<ListItem>, 'data'> {
  ref?: Ref<FlashListRef<ListItem>>;
  query: PagedQueryResult<unknown>;
  /** Usually `query.data`, or rows derived from it. */
  data: readonly ListItem[] | undefined;
  emptyState: ReactElement;
  skeleton?: ReactNode;
}

/** A virtualized list that loads further pages on scroll and shows the skeleton, empty and error states. */
export function PagedList<ListItem>({
  query,
  data,
  emptyState,
  skeleton,
  ...listProps
}: PagedListProps<ListItem>): ReactNode {
  const translate = useCommonTexts();
  const fetchNextPage = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  const footer = query.isFetchNextPageError ? (
    <ErrorNotice error={query.error} action={{ label: translate('retry'), onPress: fetchNextPage }} />
  ) : (
    <SkeletonRows rowCount={1} />
  );
  return (
    <FlashList
      data={data}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      {...VERTICAL_SCROLL_PROPS}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      ListEmptyComponent={query.data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />}
      ListFooterComponent={query.hasNextPage ? footer : null}
      {...listProps}
    />
  );
}
