import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { OrderPhoto } from '../../ui/images.tsx';
import { Card, Divider, Stack } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Field } from '../../ui/text-field.tsx';
import { OrderAmounts } from '../orders/order-amounts.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { RemovedLines } from '../orders/removed-lines.tsx';
import { usePaymentLabel } from '../payments/use-payment-label.ts';
import { CancellationSummary } from '../tracking/cancellation-summary.tsx';
import { CourierRow } from '../tracking/courier-row.tsx';
import { OrderLoader } from '../tracking/order-loader.tsx';
import { OrderTimeline } from '../tracking/order-timeline.tsx';
import { OrderOverview } from './order-overview.tsx';
import { PastOrderActions } from './past-order-actions.tsx';
import { useOrderHistoryTexts } from './texts.ts';

const EXTRA_AMOUNT_FIELDS = ['cancellationFee', 'tip', 'refundedAmount', 'cashback'] as const;
const TEXT_FIELDS = ['description', 'note'] as const;
const PHOTO_FIELDS = ['photoUrl', 'receiptPhotoUrl', 'proofPhotoUrl'] as const;

function OrderReceipt({ order }: { order: Order }): ReactNode {
  const translate = useOrderHistoryTexts();
  const paymentLabel = usePaymentLabel(order);
  const { pickup, dropoff, rating } = order;
  return (
    <Screen
      title={translate('receipt')}
      subtitle={`#${order.number}`}
      footer={!isOrderActive(order) && <PastOrderActions order={order} isPrimary />}
    >
      <OrderOverview order={order} />
      <CancellationSummary order={order} />
      {/* The content has no control, so this focus stop lets a keyboard scroll it. */}
      <Card role="group" aria-label={translate('receipt')} tabIndex={0}>
        <OrderLines order={order} />
        <RemovedLines order={order} />
        {order.items.length > 0 && <Divider />}
        <OrderAmounts order={order} />
        <Divider />
        <ValueRow label={translate('paymentMethod')} value={paymentLabel} />
        {EXTRA_AMOUNT_FIELDS.map((field) =>
          order[field] ? (
            <ValueRow key={field} label={translate(field)} value={formatMoney(order[field], order.currency)} />
          ) : null,
        )}
        {rating && <ValueRow label={translate('rating')} value={`★ ${rating.stars}`} />}
      </Card>
      <Stack>
        <CourierRow courier={order.courier} />
        {pickup && ORDER_TYPE_TRAITS[order.type].hasPickupLeg && (
          <ListRow icon={CircleDot} title={pickup.text} subtitle={pickup.note} />
        )}
        {dropoff && <ListRow icon={MapPin} title={dropoff.text} subtitle={dropoff.note} />}
        {TEXT_FIELDS.map((field) =>
          order[field] ? (
            <ListRow key={field} icon={ClipboardList} title={translate(field)} subtitle={order[field]} />
          ) : null,
        )}
      </Stack>
      {PHOTO_FIELDS.map((field) =>
        order[field] ? (
          <Field key={field} label={translate(field)}>
            <OrderPhoto photoUrl={order[field]} label={translate(field)} />
          </Field>
        ) : null,
      )}
      <OrderTimeline order={order} />
    </Screen>
  );
}

export function OrderReceiptScreen({ route }: ScreenProps<'OrderReceipt'>): ReactNode {
  const translate = useOrderHistoryTexts();
  return <OrderLoader orderId={route.params.orderId} title={translate('receipt')} component={OrderReceipt} />;
}
