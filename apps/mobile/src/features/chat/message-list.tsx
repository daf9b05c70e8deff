import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useUser } from '../../state/session.ts';
import { Stack } from '../../ui/layout.tsx';
import { EmptyState, QueryPlaceholder, Skeleton, SkeletonGroup } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useChatTexts } from './texts.ts';
import { useMessages } from './use-messages.ts';

interface DisplayedMessage {
  key: string;
  text: string;
  createdAt: string;
  /** Undefined for a received message. */
  status?: 'sending' | 'waiting' | 'refused' | 'sent' | 'read';
}

/** A queued message that the server already lists is shown once, under the same key. */
function useDisplayedMessages(order: Order): DisplayedMessage[] {
  const { id: userId } = useUser();
  const messages = (useMessages(order).data?.items ?? []).map((message): DisplayedMessage => {
    const ownStatus = message.isRead ? 'read' : 'sent';
    return {
      ...message,
      key: message.idempotencyKey ?? message.id,
      status: message.senderId === userId ? ownStatus : undefined,
    };
  });
  const queuedMessages = useQueuedWrites().flatMap(({ id, routeKey, input, createdAt, status }) =>
    routeKey === 'POST /orders/{orderId}/messages' &&
    input.params.orderId === order.id &&
    !messages.some(({ key }) => key === id)
      ? [{ key: id, text: input.body.text, createdAt, status }]
      : [],
  );
  return [...messages, ...queuedMessages];
}

interface MessageListProps {
  order: Order;
  otherPartyName: string;
}

function MessageBubble({
  message: { text, createdAt, status },
  order,
  otherPartyName,
}: MessageListProps & { message: DisplayedMessage }): ReactNode {
  const translate = useChatTexts();
  const translateCommon = useCommonTexts();
  const { formatTime } = useTimeFormatters(order.country);
  const statusText =
    status === 'waiting' || status === 'refused'
      ? translateCommon(`writeStatus.${status}`)
      : status && translate(status);
  const caption = joinDetails(formatTime(createdAt), statusText);
  return (
    <Stack
      role="group"
      accessible
      aria-label={joinDetails(`${status ? translate('you') : otherPartyName}: ${text}`, caption)}
      align={status ? 'flex-end' : 'flex-start'}
      gap={2}
    >
      <Stack
        background={status ? 'primary' : 'surface'}
        radius="card"
        paddingX={14}
        paddingY={10}
        style={[{ maxWidth: '82%' }, status ? { borderBottomRightRadius: 4 } : { borderBottomLeftRadius: 4 }]}
      >
        <Text selectable color={status ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </Stack>
      <Text variant="caption" color={status === 'refused' ? 'danger' : 'mutedText'} style={{ fontSize: 12 }}>
        {caption}
      </Text>
    </Stack>
  );
}

export function MessageSkeletons(): ReactNode {
  return (
    <SkeletonGroup flex={1} justify="flex-end" gap={24}>
      {[180, 130, 220].map((width, index) => (
        <Stack key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <Skeleton width={width} height={42} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

export function MessageList(props: MessageListProps): ReactNode {
  const translate = useChatTexts();
  const query = useMessages(props.order);
  const messages = useDisplayedMessages(props.order);
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  const placeholder =
    query.data || !props.order.courierId ? (
      <EmptyState illustration="chat" title={translate('emptyTitle')} message={translate('emptyMessage')} />
    ) : (
      <QueryPlaceholder query={query} skeleton={<MessageSkeletons />} />
    );
  return (
    <ScrollView
      ref={scrollView}
      role="log"
      aria-label={translate('conversation')}
      aria-live="polite"
      tabIndex={0}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end', gap: 10, padding: SCREEN_MARGIN }}
    >
      {messages.length === 0
        ? placeholder
        : messages.map((message) => <MessageBubble key={message.key} message={message} {...props} />)}
    </ScrollView>
  );
}
