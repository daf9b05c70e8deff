import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { MINIMUM_PURCHASE_AGE } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { calculateSubtotal } from '@superapp/domain/pricing.ts';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { formatOptions } from './format-lines.ts';

interface OrderLinesProps {
  order: Pick<Order, 'items' | 'currency'>;
  hasPrices?: boolean;
}

/** Renders nothing for an order without items. */
export function OrderLines({ order, hasPrices = true }: OrderLinesProps): ReactNode {
  if (order.items.length === 0) return null;
  return (
    <Stack gap={10}>
      {order.items.map((line, index) => (
        <Row key={index} gap={8} align="flex-start">
          <Text variant="label" isNumeric>{`${line.qty} ×`}</Text>
          <Stack flex={1}>
            <Text>{line.name}</Text>
            {line.options.length > 0 && <Text variant="caption">{formatOptions(line.options)}</Text>}
          </Stack>
          {line.ageRestricted && <Badge tone="highlight" label={`${MINIMUM_PURCHASE_AGE}+`} />}
          {hasPrices && <Text isNumeric>{formatMoney(calculateSubtotal([line]), order.currency)}</Text>}
        </Row>
      ))}
    </Stack>
  );
}
