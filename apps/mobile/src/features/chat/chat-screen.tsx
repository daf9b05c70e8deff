import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { hasActiveCourier } from '@superapp/domain/order-transitions.ts';
import { useEffect, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useIsInForeground, useIsOnline } from '../../api/connection.ts';
import { useApiMutation } from '../../api/mutations.ts';
import { useLiveOrder } from '../../api/orders.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { MessageComposer } from './message-composer.tsx';
import { MessageList, MessageSkeletons } from './message-list.tsx';
import { useChatTexts } from './texts.ts';
import { useUnreadMessages } from './use-messages.ts';

function useMarkMessagesRead(order: Order): void {
  const { mutate: markRead } = useApiMutation('POST /orders/{orderId}/messages/mark-read', {
    invalidates: ['GET /orders/{orderId}/messages'],
  });
  const messageId = useUnreadMessages(order).at(-1)?.id;
  const isReading = [useIsFocused(), useIsInForeground(), useIsOnline()].every(Boolean);
  useEffect(() => {
    if (messageId && isReading) markRead({ params: { orderId: order.id }, body: { messageId } });
  }, [isReading, markRead, messageId, order.id]);
}

function OrderChat({ order }: { order: Order }): ReactNode {
  const translate = useChatTexts();
  const relation = order.relations.includes('courier') ? 'courier' : 'customer';
  const otherPartyName = (relation === 'courier' ? order.customerName : order.courier?.name) || translate('title');
  const vehicle = relation === 'customer' ? order.courier?.vehicle : undefined;
  useMarkMessagesRead(order);
  return (
    <Screen
      title={otherPartyName}
      subtitle={joinDetails(`#${order.number}`, vehicle?.model, vehicle?.plate)}
      isScrollable={false}
      footer={
        order.courierId && hasActiveCourier(order) ? (
          <MessageComposer order={order} courierId={order.courierId} relation={relation} />
        ) : (
          <Notice message={translate('closed')} />
        )
      }
    >
      <MessageList order={order} otherPartyName={otherPartyName} />
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const translate = useChatTexts();
  const query = useLiveOrder(route.params.orderId);
  const isInaccessible = hasErrorCode(query.error, 'order_not_found');
  if (query.data && !isInaccessible) return <OrderChat order={query.data} />;
  return (
    <Screen title={translate('title')}>
      {isInaccessible ? (
        <Notice message={translate('closed')} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<MessageSkeletons />} />
      )}
    </Screen>
  );
}
