import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { hasActiveCourier, isOrderActionAllowed, isOrderActive } from '@superapp/domain/order-transitions.ts';
import Banknote from 'lucide-react-native/icons/banknote';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Divider, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { countUnits } from '../cart/cart-line.ts';
import { ChatButton } from '../chat/chat-button.tsx';
import { NotificationNotice } from '../notifications/notification-notice.tsx';
import { EmergencyButton } from '../orders/emergency-button.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import { isRatingAllowed } from '../orders/rating-rules.ts';
import { RemovedLines } from '../orders/removed-lines.tsx';
import { useOrderTexts } from '../orders/texts.ts';
import { useCustomerOrder } from '../orders/use-customer-order.ts';
import { getCollectedBalance } from '../payments/balance-collection.ts';
import { usePaymentLabel } from '../payments/use-payment-label.ts';
import { CancelButton } from './cancel-button.tsx';
import { CancellationSummary } from './cancellation-summary.tsx';
import { CourierRow } from './courier-row.tsx';
import { DeliveryCode } from './delivery-code.tsx';
import { useOrderTitle } from './order-identity.ts';
import { OrderStops } from './order-stops.tsx';
import { OrderTimeline } from './order-timeline.tsx';
import { ReorderButton } from './reorder-button.tsx';
import { ShareButton } from './share-button.tsx';
import { useTrackingTexts } from './texts.ts';
import { TrackingMap } from './tracking-map.tsx';
import { TrackingPlaceholder } from './tracking-placeholder.tsx';
import { LocationDelayWarning, ProgressSteps, TrackingHeadline } from './tracking-status.tsx';

/** Replaces Tracking with Rating if the order is delivered while it is being tracked. */
function useRatingRedirect(order: Order): void {
  const navigation = useAppNavigation();
  const [wasActive] = useState(isOrderActive(order));
  const shouldRedirect = useIsFocused() && wasActive && isRatingAllowed(order);
  useEffect(() => {
    if (shouldRedirect) navigation.replace('Rating', { orderId: order.id });
  }, [navigation, shouldRedirect, order.id]);
}

function OrderSummaryRow({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const navigation = useAppNavigation();
  const count = countUnits(order.items);
  return (
    <ListRow
      title={useOrderTitle(order)}
      subtitle={joinDetails(count > 0 && translate('itemCount', { count }), usePaymentLabel(order))}
      trailing={
        !order.cancelReason && (
          <Text variant="label" isNumeric>
            {formatMoney(order.total, order.currency)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('OrderReceipt', { orderId: order.id })}
    />
  );
}

function CloseButton(): ReactNode {
  const translate = useCommonTexts();
  const navigation = useAppNavigation();
  return <IconButton icon={X} variant="floating" label={translate('close')} onPress={() => navigation.goBack()} />;
}

/** The primary action of an order that has ended. */
function NextActionButton({ order }: { order: Order }): ReactNode {
  const translate = useOrderTexts();
  const navigation = useAppNavigation();
  if (isRatingAllowed(order))
    return <Button label={translate('rate')} onPress={() => navigation.replace('Rating', { orderId: order.id })} />;
  if (order.status === 'rejected')
    return <Button label={translate('browse')} onPress={() => navigation.replace('Merchants')} />;
  return <ReorderButton order={order} />;
}

/** Only the map, the headline and the delay warning subscribe to the courier's position. */
function OrderTracking({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const collectedBalance = getCollectedBalance(order);
  useRatingRedirect(order);
  return (
    <MapScreen
      title={translate('title')}
      map={<TrackingMap order={order} />}
      mapControls={
        <>
          <CloseButton />
          {isOrderActionAllowed(order, 'cancel', 'customer') && <CancelButton order={order} />}
        </>
      }
      footer={!isOrderActive(order) && <NextActionButton order={order} />}
    >
      <Row gap={8}>
        <TrackingHeadline order={order} />
        <EmergencyButton order={order} />
        {!order.courier && <ShareButton order={order} />}
      </Row>
      {hasActiveCourier(order) && <LocationDelayWarning order={order} />}
      {order.status === 'payment_pending' && <Notice tone="highlight" message={translate('paymentPending')} />}
      <CancellationSummary order={order} />
      <RemovedLines order={order} />
      <ProgressSteps order={order} />
      <CourierRow courier={order.cancelReason ? null : order.courier}>
        {hasActiveCourier(order) && <ChatButton order={order} />}
        <ShareButton order={order} />
      </CourierRow>
      <DeliveryCode order={order} />
      {isOrderActive(order) && collectedBalance > 0 && (
        <Notice
          tone="highlight"
          icon={Banknote}
          message={translate('cashDue', { amount: formatMoney(order.total + collectedBalance, order.currency) })}
        />
      )}
      {isOrderActive(order) && <NotificationNotice />}
      <OrderSummaryRow order={order} />
      <OrderLines order={order} />
      <Divider />
      <OrderStops order={order} />
      <Divider />
      <OrderTimeline order={order} />
    </MapScreen>
  );
}

export function TrackingScreen({ route }: ScreenProps<'Tracking'>): ReactNode {
  const translate = useTrackingTexts();
  const { order, query } = useCustomerOrder(route.params.orderId);
  if (order) return <OrderTracking key={order.id} order={order} />;
  return <TrackingPlaceholder title={translate('title')} query={query} mapControls={<CloseButton />} />;
}
