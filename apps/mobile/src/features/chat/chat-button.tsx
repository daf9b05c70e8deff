import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, type ReactNode } from 'react';
import { defineTexts } from '../../i18n/i18n.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { Badge, CountBadge } from '../../ui/badge.tsx';
import { IconButton, type ButtonProps } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { useUnreadMessages } from './use-messages.ts';

const useChatButtonTexts = defineTexts('chatButton', {
  en: { chat: 'Chat', unread_one: '{{count}} new message', unread_other: '{{count}} new messages' },
  es: { chat: 'Chat', unread_one: '{{count}} mensaje nuevo', unread_other: '{{count}} mensajes nuevos' },
});

export function UnreadMessagesBadge({ order }: { order: Order }): ReactNode {
  const translate = useChatButtonTexts();
  const count = useUnreadMessages(order).length;
  return count > 0 && <Badge tone="highlight" label={translate('unread', { count })} />;
}

/** Shows the number of unread messages, and plays the alert sound for each one unless the chat is open. */
export function ChatButton({ order, variant }: { order: Order } & Pick<ButtonProps, 'variant'>): ReactNode {
  const translate = useChatButtonTexts();
  const navigation = useAppNavigation();
  const services = useServices();
  const count = useUnreadMessages(order).length;
  useEffect(() => {
    if (count > 0 && navigation.isFocused()) services.playAlertSound();
  }, [count, navigation, services]);
  return (
    <Stack>
      <IconButton
        variant={variant}
        icon={MessageCircle}
        label={count > 0 ? `${translate('chat')}, ${translate('unread', { count })}` : translate('chat')}
        onPress={() => navigation.navigate('Chat', { orderId: order.id })}
      />
      <CountBadge count={count} position={{ top: -2, right: -2 }} />
    </Stack>
  );
}
