import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isPassengerOrder } from '@superapp/domain/order-types.ts';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/states.tsx';
import { useOrderTexts } from './texts.ts';

type PricedOrder = Pick<Order, 'type' | 'currency' | 'subtotal' | 'deliveryFee' | 'serviceFee' | 'discount' | 'total'> &
  Partial<Pick<Order, 'receiptAmount'>>;

/** The amounts of an order, or of a quote together with its order type. */
export function OrderAmounts({ order, isCancelled }: { order: PricedOrder; isCancelled?: boolean }): ReactNode {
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
      <ValueRow
        label={translate(isCancelled ? 'originalTotal' : 'total')}
        value={formatAmount(order.total)}
        isEmphasized={!isCancelled}
      />
    </Stack>
  );
}

export function OrderAmountsSkeleton(): ReactNode {
  return (
    <SkeletonGroup gap={14} paddingY={4}>
      {[15, 15, 15, 22].map((height, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="40%" height={height} />
          <Skeleton width={72} height={height} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}
