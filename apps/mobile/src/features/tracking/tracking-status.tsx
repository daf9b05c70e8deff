import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderStatus } from '@superapp/domain/enums.ts';
import { POSITION_DELAYED_AGE_MS } from '@superapp/domain/timeouts.ts';
import type { ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useTrackingTexts } from './texts.ts';
import { useOrderCourierState, useOrderProgress } from './use-order-progress.ts';

const STEP_INDEXES = [0, 1, 2, 3] as const;
const STEP_INDEX_BY_STATUS: Partial<Record<OrderStatus, (typeof STEP_INDEXES)[number]>> = {
  placed: 0,
  accepted: 1,
  courier_assigned: 1,
  picked_up: 2,
  delivered: 3,
};

export function TrackingHeadline({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const { formatTime } = useTimeFormatters(order.country);
  const { phaseText, eta } = useOrderProgress(order);
  return (
    <Stack aria-live="polite" flex={1}>
      <Heading variant="title">{eta?.text ?? phaseText}</Heading>
      {eta && <Text variant="caption">{joinDetails(phaseText, formatTime(eta.arrivalMs))}</Text>}
      {order.status === 'placed' && <Text variant="caption">{translate('waitingHint')}</Text>}
    </Stack>
  );
}

/** Driven by the clock, because a courier's silence produces no message. */
export function PositionDelayWarning({
  country,
  updatedAt,
}: Pick<Order, 'country'> & { updatedAt?: string | null }): ReactNode {
  const translate = useTrackingTexts();
  const { formatTime } = useTimeFormatters(country);
  const nowMs = useServerTimeMs();
  if (!updatedAt || nowMs - Date.parse(updatedAt) <= POSITION_DELAYED_AGE_MS) return null;
  return (
    <Row role="status" aria-live="polite" gap={8} wrap>
      <Badge tone="highlight" label={translate('locationDelayed')} />
      <Text variant="caption">{translate('lastSeen', { time: formatTime(updatedAt) })}</Text>
    </Row>
  );
}

export function LocationDelayWarning({ order }: { order: Order }): ReactNode {
  return <PositionDelayWarning country={order.country} updatedAt={useOrderCourierState(order)?.updatedAt} />;
}

export function ProgressSteps({ order }: { order: Pick<Order, 'type' | 'status'> }): ReactNode {
  const translate = useTrackingTexts();
  const currentIndex = STEP_INDEX_BY_STATUS[order.status];
  if (currentIndex === undefined) return null;
  const context = order.type;
  return (
    <Row
      role="progressbar"
      accessible
      aria-label={translate('progress')}
      aria-valuemin={0}
      aria-valuemax={STEP_INDEXES.length - 1}
      aria-valuenow={currentIndex}
      aria-valuetext={translate(`step.${currentIndex}`, { context })}
      gap={4}
      align="flex-start"
    >
      {STEP_INDEXES.map((index) => (
        <Stack key={index} flex={1} gap={4}>
          <Stack background={index <= currentIndex ? 'primary' : 'border'} radius="pill" style={{ height: 5 }} />
          <Text variant={index === currentIndex ? 'captionStrong' : 'caption'} style={{ fontSize: 12 }}>
            {translate(`step.${index}`, { context })}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
