import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { ORDER_TYPE_ILLUSTRATIONS, useOrderTitle } from '../tracking/order-identity.ts';

/** For a cancelled or rejected order, the amount is the fee that was charged, if any. */
export function OrderOverview({ order }: { order: Order }): ReactNode {
  const getStatusLabel = useOrderStatusLabel();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  const chargedAmount = order.cancelReason ? order.cancellationFee : order.total;
  return (
    <Row gap={12}>
      <CatalogueImage
        imageUrl={order.merchant?.imageUrl ?? null}
        fallback={ORDER_TYPE_ILLUSTRATIONS[order.type]}
        style={{ width: 64, height: 64 }}
      />
      <Stack flex={1} gap={2}>
        <Text variant="label" numberOfLines={2}>
          {useOrderTitle(order)}
        </Text>
        <Text variant="caption">{formatDayAndTime(order.createdAt)}</Text>
        <Row gap={8} justify="space-between" wrap>
          <Badge tone={order.cancelReason ? 'danger' : 'primary'} label={getStatusLabel(order)} />
          {chargedAmount > 0 && (
            <Text variant="label" isNumeric>
              {formatMoney(chargedAmount, order.currency)}
            </Text>
          )}
        </Row>
      </Stack>
    </Row>
  );
}
