import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { FilterBar } from '../../ui/filter-bar.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { useConsoleWorkload, usePollingOptions } from '../admin/admin-queries.ts';
import { ListEmptyState } from '../admin/list-empty-state.tsx';
import { useListSearch } from '../admin/use-list-search.ts';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { LiveMapPanel } from './live-map-panel.tsx';
import { OrderSummaryCard } from './order-summary-card.tsx';
import { useLiveTexts } from './texts.ts';

const MIN_LIST_WIDTH = 350;
const ILLUSTRATIONS_BY_STATE = { flagged: 'success', active: 'scooter', past: 'receipt' } as const;
type OrderState = keyof typeof ILLUSTRATIONS_BY_STATE;

/** In the wide layout the map stands beside the list, unless the list failed to load: one error is enough. */
export function OrderList(): ReactNode {
  const translate = useLiveTexts();
  const isWideLayout = useIsWideLayout();
  const { flaggedOrderCount } = useConsoleWorkload();
  const { searchField, query } = useListSearch(translate('search'));
  const [selectedState, setSelectedState] = useState<OrderState>();
  const state = selectedState ?? (flaggedOrderCount > 0 ? 'flagged' : 'active');
  const orders = usePagedQuery(
    'GET /admin/orders',
    { query: { ...query, state } },
    { ...usePollingOptions(), staleTime: 0 },
  );
  const choices = (Object.keys(ILLUSTRATIONS_BY_STATE) as OrderState[]).map((value) => ({
    value,
    label: joinDetails(
      translate(`state.${value}`),
      value === 'flagged' && flaggedOrderCount > 0 && String(flaggedOrderCount),
    ),
  }));
  const hasFailed = !orders.data && (orders.isPaused || orders.errorUpdateCount > 0);
  return (
    <Row flex={1} align="stretch">
      <Stack flex={2} style={isWideLayout && { minWidth: MIN_LIST_WIDTH }}>
        <FilterBar search={searchField}>
          {!query.search && (
            <ChipGroup label={translate('orders')} choices={choices} value={state} onChange={setSelectedState} />
          )}
        </FilterBar>
        {orders.data && orders.error ? (
          <Stack padding={SCREEN_MARGIN} style={{ paddingTop: 0 }}>
            <Notice tone="danger" message={translate('staleList')} />
          </Stack>
        ) : null}
        <PagedList
          key={query.search ?? state}
          query={orders}
          data={orders.data}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <OrderSummaryCard order={item} />}
          skeleton={<DashboardSkeleton columns={[[100, 100, 100]]} />}
          emptyState={
            <ListEmptyState
              search={query.search}
              illustration={ILLUSTRATIONS_BY_STATE[state]}
              title={translate(`empty.${state}`)}
              message={translate('emptyHint')}
            />
          }
        />
      </Stack>
      {isWideLayout && !hasFailed && (
        <Stack flex={3}>
          <LiveMapPanel />
        </Stack>
      )}
    </Row>
  );
}
