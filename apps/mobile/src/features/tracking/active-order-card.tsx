import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Illustration } from '../../ui/images.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { UnreadMessagesBadge } from '../chat/chat-button.tsx';
import { ORDER_TYPE_ILLUSTRATIONS, useOrderTitle } from './order-identity.ts';
import { useOrderProgress } from './use-order-progress.ts';

export function ActiveOrderCard({ order }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const title = useOrderTitle(order);
  const { phaseText, eta } = useOrderProgress(order);
  return (
    <Stack background="primaryTint" radius="card" paddingX={14} paddingY={2}>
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
