import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { isPassengerOrder } from '@superapp/domain/order-types.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useQueuedMutation } from '../../api/queued-mutations.ts';
import { useDraft } from '../../state/drafts.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Carousel } from '../../ui/card-layout.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { InputBox } from '../../ui/text-field.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useChatTexts } from './texts.ts';

const QUICK_REPLY_INDEXES = [0, 1, 2, 3] as const;

interface MessageComposerProps {
  order: Order;
  courierId: string;
  relation: 'customer' | 'courier';
}

/** True while the courier is at the stop where the customer's code is given. */
function isCourierWaiting(order: Order): boolean {
  if (!isPassengerOrder(order)) return Boolean(order.arrivedAtDropoffAt);
  return order.status === 'courier_assigned' && Boolean(order.arrivedAtPickupAt);
}

export function MessageComposer({ order, courierId, relation }: MessageComposerProps): ReactNode {
  const translate = useChatTexts();
  const isWideLayout = useIsWideLayout();
  const [draft, setDraft] = useDraft(`message.${order.id}`, '');
  const messageCommand = useQueuedMutation('POST /orders/{orderId}/messages', {
    describe: ({ body: { text } }) => ({ label: translate('queuedMessage', { text }) }),
  });
  const typedText = draft.trim();

  function sendMessage(text: string, onError?: () => void): void {
    messageCommand.mutate({ params: { orderId: order.id }, body: { courierId, text } }, { onError });
  }

  function sendTypedText(): void {
    if (!typedText) return;
    setDraft(undefined);
    sendMessage(typedText, () => setDraft(typedText));
  }

  const quickReplies = QUICK_REPLY_INDEXES.map((index) => {
    const text = translate(`${relation}.${index}`);
    return <Button key={index} variant="tinted" size="small" label={text} onPress={() => sendMessage(text)} />;
  });
  return (
    <>
      {relation === 'customer' && order.courier && isCourierWaiting(order) && (
        <Notice tone="highlight" icon={MapPin} message={translate('arrived', { name: order.courier.name })} />
      )}
      <ErrorNotice error={messageCommand.error} />
      {order.deliveryCode && draft.includes(order.deliveryCode) ? (
        <Notice tone="highlight" message={translate('codeWarning')} />
      ) : null}
      {isWideLayout ? (
        <Row gap={8} wrap>
          {quickReplies}
        </Row>
      ) : (
        <Carousel gap={8}>{quickReplies}</Carousel>
      )}
      <Row gap={8}>
        <Stack flex={1}>
          <InputBox
            label={translate('message')}
            placeholder={translate('message')}
            value={draft}
            onChangeText={setDraft}
            maxLength={LIMITS.descriptionLength}
            enterKeyHint="send"
            // react-native-web does not support `submitBehavior`.
            blurOnSubmit={false}
            onSubmitEditing={sendTypedText}
          />
        </Stack>
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          size="medium"
          label={translate('send')}
          isDisabled={!typedText}
          onPress={sendTypedText}
        />
      </Row>
    </>
  );
}
