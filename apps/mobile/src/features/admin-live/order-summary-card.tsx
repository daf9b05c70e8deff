import type { OrderSummary } from '@superapp/domain/contract/admin-orders.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Icon } from '../../ui/icon.tsx';
import { Row, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { OrderStatusBadge } from './order-status-badge.tsx';
import { useLiveTexts } from './texts.ts';

export function OrderSummaryCard({ order }: { order: OrderSummary }): ReactNode {
  const translate = useLiveTexts();
  const translateCommon = useCommonTexts();
  const navigation = useAppNavigation();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  return (
    <Touchable
      onPress={() => navigation.navigate('AdminOrder', { orderId: order.id })}
      background="raised"
      border="border"
      radius="card"
      padding={14}
      gap={4}
      style={{ marginBottom: 10 }}
    >
      <Row gap={8} wrap justify="space-between">
        <Text variant="heading">#{order.number}</Text>
        <OrderStatusBadge order={order} />
      </Row>
      <Row gap={8} align="flex-start">
        <Text flex={1}>
          {joinDetails(order.merchantName ?? translateCommon(`orderType.${order.type}`), order.dropoffArea)}
        </Text>
        <Text variant="label" isNumeric>
          {formatMoney(order.total, getCountry(order.country).currency)}
        </Text>
      </Row>
      <Text variant="caption">
        {joinDetails(
          formatDayAndTime(order.createdAt),
          order.customerName,
          order.courierName && translate('withCourier', { name: order.courierName }),
        )}
      </Text>
      {order.attentionReason && (
        <Row background="dangerTint" radius="badge" gap={8} paddingX={10} paddingY={8} style={{ marginTop: 4 }}>
          <Icon icon={TriangleAlert} color="danger" size={16} />
          <Text variant="captionStrong" color="danger" flex={1}>
            {translate(`flag.${order.attentionReason}`)}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}
