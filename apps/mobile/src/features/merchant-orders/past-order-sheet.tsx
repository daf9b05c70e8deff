import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Divider, Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { useMerchantOrderTexts } from './texts.ts';

export function isPaidCancellation({ status, readyAt }: Order): boolean {
  return status === 'cancelled' && readyAt !== null;
}

export function PastOrderSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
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
