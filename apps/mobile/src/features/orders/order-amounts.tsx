import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isPassengerOrder } from '@superapp/domain/order-types.ts';
import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { useOrderTexts } from './texts.ts';

type PricedOrder = Pick<Order, 'type' | 'currency' | 'subtotal' | 'deliveryFee' | 'serviceFee' | 'discount' | 'total'> &
  Partial<Pick<Order, 'receiptAmount'>>;

/** The amounts of an order, or of a quote together with its order type. */
export function OrderAmounts({ order }: { order: PricedOrder }): ReactNode {
  const translate = useOrderTexts();
  const formatAmount = (amount: number): string => formatMoney(amount, order.currency);
  const subtotalLabel = translate(typeof order.receiptAmount === 'number' ? 'receiptAmount' : `subtotal.${order.type}`);
  const feeLabel = translate(isPassengerOrder(order) ? 'baseFare' : 'deliveryFee');
  return (
    <Stack gap={8}>
      {order.subtotal > 0 && <ValueRow label={subtotalLabel} value={formatAmount(order.subtotal)} />}
      <ValueRow label={feeLabel} value={formatAmount(order.deliveryFee)} />
      {order.serviceFee > 0 && <ValueRow label={translate('serviceFee')} value={formatAmount(order.serviceFee)} />}
      {order.discount > 0 && (
        <ValueRow label={translate('discount')} value={formatAmount(-order.discount)} color="primary" />
      )}
      <ValueRow label={translate('total')} value={formatAmount(order.total)} isEmphasized />
    </Stack>
  );
}
