import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderEventType } from '@superapp/domain/enums.ts';
import type { ReactNode } from 'react';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { useTrackingTexts } from './texts.ts';

export function OrderTimeline({ order: { type, country, events } }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const getStatusLabel = useOrderStatusLabel();
  const { formatTime } = useTimeFormatters(country);

  function getEventLabel(eventType: OrderEventType): string {
    switch (eventType) {
      case 'payment_pending':
      case 'courier_assigned':
      case 'picked_up':
      case 'delivered':
      case 'cancelled':
      case 'rejected':
        return getStatusLabel({ type, status: eventType });
      default:
        return translate(`event.${eventType}`, { context: type });
    }
  }

  return (
    <Stack gap={10}>
      <Heading variant="label">{translate('timeline')}</Heading>
      {events.map((event, index) => {
        const isLatest = index === events.length - 1;
        return (
          <Row key={index} gap={12}>
            <Stack background={isLatest ? 'primary' : 'border'} radius="pill" style={{ width: 10, height: 10 }} />
            <Text variant={isLatest ? 'captionStrong' : 'caption'} flex={1}>
              {getEventLabel(event.type)}
            </Text>
            <Text variant="caption" isNumeric>
              {formatTime(event.createdAt)}
            </Text>
          </Row>
        );
      })}
    </Stack>
  );
}
