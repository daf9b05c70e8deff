import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { Divider, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { isPaidCancellation, PastOrderSheet } from './past-order-sheet.tsx';
import { useMerchantOrderTexts } from './texts.ts';

function PastOrderRow({ order, onPress }: { order: Order; onPress: () => void }): ReactNode {
  const translate = useMerchantOrderTexts();
  const getStatusLabel = useOrderStatusLabel();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  return (
    <ListRow
      title={joinDetails(`#${order.number}`, order.customerName)}
      subtitle={joinDetails(formatDayAndTime(order.createdAt), isPaidCancellation(order) && translate('stillPaid'))}
      trailing={
        <Stack align="flex-end" gap={2}>
          <Text variant="label" isNumeric>
            {formatMoney(order.subtotal, order.currency)}
          </Text>
          <Badge tone={order.status === 'delivered' ? 'primary' : 'danger'} label={getStatusLabel(order)} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}

export function PastOrdersScreen(): ReactNode {
  const translate = useMerchantOrderTexts();
  const query = usePagedQuery('GET /orders', { query: { relation: 'merchant', state: 'past' } });
  const [selectedOrder, setSelectedOrder] = useState<Order>();
  return (
    <Screen title={translate('pastOrders')} width="medium" isScrollable={false}>
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PastOrderRow order={item} onPress={() => setSelectedOrder(item)} />}
        ItemSeparatorComponent={Divider}
        emptyState={
          <EmptyState
            illustration="receipt"
            title={translate('noPastOrders')}
            message={translate('noPastOrdersMessage')}
          />
        }
      />
      {selectedOrder && <PastOrderSheet order={selectedOrder} onClose={() => setSelectedOrder(undefined)} />}
    </Screen>
  );
}
