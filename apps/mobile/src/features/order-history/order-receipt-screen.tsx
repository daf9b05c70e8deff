import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Columns } from '../../ui/columns.tsx';
import { OrderPhoto } from '../../ui/images.tsx';
import { Card, Divider } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder, SkeletonRows } from '../../ui/states.tsx';
import { Field } from '../../ui/text-field.tsx';
import { OrderAmounts, OrderAmountsSkeleton } from '../orders/order-amounts.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { RemovedLines } from '../orders/removed-lines.tsx';
import { useCustomerOrder } from '../orders/use-customer-order.ts';
import { getCollectedBalance } from '../payments/balance-collection.ts';
import { usePaymentLabel } from '../payments/use-payment-label.ts';
import { CancellationSummary } from '../tracking/cancellation-summary.tsx';
import { CourierRow } from '../tracking/courier-row.tsx';
import { OrderStops } from '../tracking/order-stops.tsx';
import { OrderTimeline } from '../tracking/order-timeline.tsx';
import { OrderOverview } from './order-overview.tsx';
import { PastOrderActions } from './past-order-actions.tsx';
import { useOrderHistoryTexts } from './texts.ts';

const EXTRA_AMOUNT_FIELDS = ['tip', 'refundedAmount', 'cashback'] as const;
const PHOTO_FIELDS = ['photoUrl', 'receiptPhotoUrl', 'proofPhotoUrl'] as const;

function OrderReceipt({ order }: { order: Order }): ReactNode {
  const translate = useOrderHistoryTexts();
  const paymentLabel = usePaymentLabel(order);
  const { rating, currency } = order;
  const isCancelled = order.cancelReason !== null;
  const collectedBalance = getCollectedBalance(order);
  return (
    <Screen
      title={translate('receipt')}
      subtitle={`#${order.number}`}
      width="medium"
      footer={!isOrderActive(order) && <PastOrderActions order={order} isPrimary />}
    >
      <Columns>
        <>
          <OrderOverview order={order} />
          <CancellationSummary order={order} />
          <Card>
            <OrderLines order={order} />
            <RemovedLines order={order} />
            {order.items.length > 0 && <Divider />}
            <OrderAmounts order={order} isCancelled={isCancelled} />
            {isCancelled && (
              <ValueRow
                label={translate(order.cancellationFee > 0 ? 'cancellationFee' : 'charged')}
                value={formatMoney(order.cancellationFee, currency)}
                isEmphasized
              />
            )}
            {!isCancelled && collectedBalance > 0 && (
              <>
                <ValueRow label={translate('collectedBalance')} value={formatMoney(collectedBalance, currency)} />
                <ValueRow
                  label={translate('cashTotal')}
                  value={formatMoney(order.total + collectedBalance, currency)}
                  isEmphasized
                />
              </>
            )}
            <Divider />
            <ValueRow label={translate('paymentMethod')} value={paymentLabel} />
            {EXTRA_AMOUNT_FIELDS.map((field) =>
              order[field] ? (
                <ValueRow key={field} label={translate(field)} value={formatMoney(order[field], currency)} />
              ) : null,
            )}
            {rating && <ValueRow label={translate('rating')} value={`★ ${rating.stars}`} />}
          </Card>
        </>
        <Card>
          <CourierRow courier={order.courier} />
          <OrderStops order={order} />
          {PHOTO_FIELDS.map((field) =>
            order[field] ? (
              <Field key={field} label={translate(field)}>
                <OrderPhoto photoUrl={order[field]} label={translate(field)} />
              </Field>
            ) : null,
          )}
          <Divider />
          <OrderTimeline order={order} />
        </Card>
      </Columns>
    </Screen>
  );
}

export function OrderReceiptScreen({ route }: ScreenProps<'OrderReceipt'>): ReactNode {
  const translate = useOrderHistoryTexts();
  const { order, query } = useCustomerOrder(route.params.orderId);
  if (order) return <OrderReceipt order={order} />;
  const skeleton = (
    <Columns>
      <>
        <SkeletonRows rowCount={1} />
        <Card>
          <OrderAmountsSkeleton />
        </Card>
      </>
      <Card>
        <SkeletonRows rowCount={3} />
      </Card>
    </Columns>
  );
  return (
    <Screen title={translate('receipt')} width="medium">
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </Screen>
  );
}
