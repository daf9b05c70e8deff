import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { Divider, Stack } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { useMerchantOrderTexts } from './texts.ts';

function isPaidCancellation({ status, readyAt }: Order): boolean {
  return status === 'cancelled' && readyAt !== null;
}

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

function PastOrderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useMerchantOrderTexts();
  const getStatusLabel = useOrderStatusLabel();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  return (
    <Sheet title={translate('orderLabel', { number: order.number })} onClose={onClose}>
      {isPaidCancellation(order) && <Notice tone="primary" message={translate('stillPaidNotice')} />}
      {order.cancelReason === 'merchant_timeout' && (
        <Notice message={translate('timedOutNotice', { number: order.number })} />
      )}
      <Stack gap={8}>
        <ValueRow label={translate('status')} value={getStatusLabel(order)} />
        {order.cancelNote ? <ValueRow label={translate('reason')} value={order.cancelNote} /> : null}
        {order.customerName ? <ValueRow label={translate('customer')} value={order.customerName} /> : null}
        <ValueRow label={translate('date')} value={formatDayAndTime(order.createdAt)} />
      </Stack>
      <Divider />
      <OrderLines order={order} />
      <ValueRow label={translate('subtotal')} value={formatMoney(order.subtotal, order.currency)} isEmphasized />
    </Sheet>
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
