import type { OrderSummary } from '@superapp/domain/contract/admin-orders.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { FilterBar } from '../../ui/data-table.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useConsoleWorkload, usePollingOptions } from '../admin/admin-queries.ts';
import { ListEmptyState } from '../admin/list-empty-state.tsx';
import { useListSearch } from '../admin/use-list-search.ts';
import { OrderStatusBadge } from './order-status-badge.tsx';
import { useLiveTexts } from './texts.ts';

const ILLUSTRATIONS_BY_STATE = { flagged: 'success', active: 'scooter', past: 'receipt' } as const;
type OrderState = keyof typeof ILLUSTRATIONS_BY_STATE;

function OrderCard({ order }: { order: OrderSummary }): ReactNode {
  const translate = useLiveTexts();
  const translateCommon = useCommonTexts();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  return (
    <Touchable
      onPress={() => navigation.navigate('AdminOrder', { orderId: order.id })}
      background="raised"
      border="border"
      radius="card"
      padding={14}
      gap={4}
      style={{ marginBottom: 10 }}
    >
      <Row gap={8} wrap justify="space-between">
        <Text variant="heading">#{order.number}</Text>
        <OrderStatusBadge order={order} />
      </Row>
      <Row gap={8} align="flex-start">
        <Text flex={1}>
          {joinDetails(order.merchantName ?? translateCommon(`orderType.${order.type}`), order.dropoffArea)}
        </Text>
        <Text variant="label" isNumeric>
          {formatMoney(order.total, getCountry(order.country).currency)}
        </Text>
      </Row>
      <Text variant="caption">
        {joinDetails(
          formatDayAndTime(order.createdAt),
          order.customerName,
          order.courierName && translate('withCourier', { name: order.courierName }),
        )}
      </Text>
      {order.attentionReason && (
        <Row background="dangerTint" radius="badge" gap={8} paddingX={10} paddingY={8} style={{ marginTop: 4 }}>
          <Icon icon={TriangleAlert} color="danger" size={16} />
          <Text variant="captionStrong" color="danger" flex={1}>
            {translate(`flag.${order.attentionReason}`)}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

export function OrderList(): ReactNode {
  const translate = useLiveTexts();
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
  return (
    <>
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
        query={orders}
        data={orders.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderCard order={item} />}
        emptyState={
          <ListEmptyState
            search={query.search}
            illustration={ILLUSTRATIONS_BY_STATE[state]}
            title={translate(`empty.${state}`)}
            message={translate('emptyHint')}
          />
        }
      />
    </>
  );
}
