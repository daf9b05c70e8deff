import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { countMinutesUntil, estimateTravelMs } from '@superapp/domain/eta.ts';
import { MINUTE_MS, POSITION_DELAYED_AGE_MS } from '@superapp/domain/timeouts.ts';
import type { ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { getCourierPoint } from '../../api/courier-state.ts';
import { useLiveCourierState } from '../../api/orders.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatCountdown, joinDetails } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { Card, Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { OrderLines } from '../orders/order-lines.tsx';
import type { BoardColumn } from './board-columns.ts';
import { MarkReadyButton, RemoveLineButton, ResponseActions } from './order-actions.tsx';
import { useMerchantOrderTexts } from './texts.ts';

interface OrderCardProps {
  order: Order;
  column: BoardColumn;
}

function TimeBadge({ order, column }: OrderCardProps): ReactNode {
  const translate = useMerchantOrderTexts();
  const nowMs = useServerTimeMs();
  if (column === 'ready') return <Badge tone="primary" label={translate('ready')} />;
  const dueAt = column === 'new' ? order.deadlineAt : order.estimatedReadyAt;
  if (!dueAt) return null;
  const dueAtMs = Date.parse(dueAt);
  if (column === 'new') {
    const label = translate('respondIn', { countdown: formatCountdown(dueAtMs - nowMs) });
    return <Badge tone={dueAtMs - nowMs < MINUTE_MS ? 'danger' : 'highlight'} label={label} />;
  }
  return dueAtMs >= nowMs ? (
    <Badge tone="primary" label={translate('minutesLeft', { minutes: countMinutesUntil(dueAtMs, nowMs) })} />
  ) : (
    <Badge tone="danger" label={translate('minutesLate', { minutes: countMinutesUntil(nowMs, dueAtMs) })} />
  );
}

function CourierStatus({ order }: { order: Order }): ReactNode {
  const translate = useMerchantOrderTexts();
  const translateCommon = useCommonTexts();
  const nowMs = useServerTimeMs();
  const state = useLiveCourierState(order.courierId);
  const { courier, pickup } = order;
  if (!courier) return <Text variant="caption">{translate('findingCourier')}</Text>;

  function describeCourierEta(): string {
    if (order.arrivedAtPickupAt) return translate('courierWaiting');
    const point = getCourierPoint(state);
    const isPositionRecent = nowMs - Date.parse(state?.updatedAt ?? '') <= POSITION_DELAYED_AGE_MS;
    if (!point || !pickup || !isPositionRecent) return translate('courierOnTheWay');
    return translate('courierEta', {
      minutes: countMinutesUntil(estimateTravelMs(point, pickup, order.roadFactor), 0),
    });
  }

  return (
    <Stack>
      <Text variant="captionStrong" color={order.arrivedAtPickupAt ? 'primary' : 'text'} aria-live="polite">
        {describeCourierEta()}
      </Text>
      <Text variant="caption">
        {joinDetails(courier.name, translateCommon(`vehicleClass.${courier.vehicle.class}`), courier.vehicle.plate)}
      </Text>
    </Stack>
  );
}

export function OrderCard({ order, column }: OrderCardProps): ReactNode {
  const translate = useMerchantOrderTexts();
  const isNew = column === 'new';
  return (
    <Card
      role="group"
      aria-label={translate('orderLabel', { number: order.number })}
      padding={14}
      gap={10}
      border={isNew ? 'primary' : 'border'}
      style={isNew && { borderWidth: 2 }}
    >
      <Stack>
        <Row justify="space-between" gap={8} wrap>
          <Text variant="heading">{`#${order.number}`}</Text>
          <TimeBadge order={order} column={column} />
        </Row>
        <Text variant="caption">{order.customerName}</Text>
      </Stack>
      <OrderLines order={order} hasPrices={false} />
      {order.note ? (
        <Stack background="surface" radius="badge" paddingX={10} paddingY={8}>
          <Text variant="caption" color="text">
            {translate('note', { note: order.note })}
          </Text>
        </Stack>
      ) : null}
      {isNew ? <ResponseActions order={order} /> : <CourierStatus order={order} />}
      {column === 'preparing' && <MarkReadyButton orderId={order.id} />}
      <RemoveLineButton order={order} />
    </Card>
  );
}
