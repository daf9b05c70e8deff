import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { UnreadMessagesBadge } from '../chat/chat-button.tsx';
import { ORDER_TYPE_ILLUSTRATIONS, useOrderTitle } from './order-identity.ts';
import { useOrderProgress } from './use-order-progress.ts';

const MIN_CARD_WIDTH = 400;

function ActiveOrderCard({ order }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const title = useOrderTitle(order);
  const { phaseText, eta } = useOrderProgress(order);
  return (
    <Stack
      background="primaryTint"
      radius="card"
      paddingX={14}
      paddingY={2}
      justify="center"
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH }}
    >
      <ListRow
        leading={<Illustration name={ORDER_TYPE_ILLUSTRATIONS[order.type]} size={32} />}
        title={phaseText}
        subtitle={joinDetails(title, eta?.text)}
        trailing={<UnreadMessagesBadge order={order} />}
        onPress={() => navigation.navigate('Tracking', { orderId: order.id })}
      />
    </Stack>
  );
}

export function ActiveOrderCards({ orders }: { orders: readonly Order[] }): ReactNode {
  if (orders.length === 0) return null;
  return (
    <Row wrap gap={12} align="stretch">
      {orders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
    </Row>
  );
}
