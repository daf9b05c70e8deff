import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { DataTable, type TableColumn } from '../../ui/data-table.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { TitleCell } from '../back-office/title-cell.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { isPaidCancellation, PastOrderSheet } from './past-order-sheet.tsx';
import { useMerchantOrderTexts } from './texts.ts';

function OrderCell({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  return (
    <TitleCell
      title={joinDetails(`#${order.number}`, order.customerName)}
      detail={joinDetails(formatDayAndTime(order.createdAt), isPaidCancellation(order) && translate('stillPaid'))}
    />
  );
}

function usePastOrderColumns(): TableColumn<Order>[] {
  const translate = useMerchantOrderTexts();
  const getStatusLabel = useOrderStatusLabel();
  return [
    { title: translate('order'), flex: 2, renderCell: (order) => <OrderCell order={order} /> },
    {
      title: translate('items'),
      flex: 3,
      renderCell: ({ items }) => items.map(({ qty, name }) => `${qty}\u00a0×\u00a0${name}`).join(', '),
    },
    {
      title: translate('subtotal'),
      isNumeric: true,
      compactPosition: 'trailing',
      renderCell: ({ subtotal, currency }) => formatMoney(subtotal, currency),
    },
    {
      title: translate('status'),
      isNumeric: true,
      compactPosition: 'trailing',
      renderCell: (order) => (
        <Badge tone={order.status === 'delivered' ? 'primary' : 'danger'} label={getStatusLabel(order)} />
      ),
    },
  ];
}

export function PastOrdersScreen(): ReactNode {
  const translate = useMerchantOrderTexts();
  const query = usePagedQuery('GET /orders', { query: { relation: 'merchant', state: 'past' } });
  const [selectedOrder, setSelectedOrder] = useState<Order>();
  return (
    <Screen title={translate('pastOrders')} width="wide" isScrollable={false}>
      <DataTable
        query={query}
        columns={usePastOrderColumns()}
        getRowKey={({ id }) => id}
        onRowPress={setSelectedOrder}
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
