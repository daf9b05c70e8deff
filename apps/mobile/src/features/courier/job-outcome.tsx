import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { hasDeliveryFailed, isOrderActive } from '@superapp/domain/order-transitions.ts';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Shuffle from 'lucide-react-native/icons/shuffle';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { listSendableWrites, type QueuedWrite } from '../../api/queued-write.ts';
import { Icon, type IconComponent } from '../../ui/icon.tsx';
import { Card, Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { TONES, type Tone } from '../../ui/theme.ts';
import { getJobKind } from './job-steps.ts';
import { useJobTexts } from './job-texts.ts';

const OUTCOME_STYLES = {
  wait: { icon: Hourglass, tone: 'highlight' },
  unconfirmed: { icon: CloudUpload, tone: 'highlight' },
  done: { icon: Check, tone: 'primary' },
  declined: { icon: Hand, tone: 'danger' },
  cancelled: { icon: X, tone: 'danger' },
  failed: { icon: Flag, tone: 'neutral' },
  reassigned: { icon: Shuffle, tone: 'neutral' },
} satisfies Record<string, { icon: IconComponent; tone: Tone }>;
type JobOutcome = keyof typeof OUTCOME_STYLES;

function isWaitingFinalStep({ routeKey, status }: QueuedWrite): boolean {
  return (
    status === 'waiting' &&
    (routeKey === 'POST /orders/{orderId}/deliver' || routeKey === 'POST /orders/{orderId}/fail')
  );
}

/** Undefined while the courier has a step to take. */
export function findJobOutcome(order: Order, courierId: string, jobWrites: QueuedWrite[]): JobOutcome | undefined {
  if (order.courierId !== courierId) return 'reassigned';
  if (order.status === 'delivered') return 'done';
  if (order.status !== 'cancelled' && listSendableWrites(jobWrites).some(isWaitingFinalStep)) return 'unconfirmed';
  if (order.status !== 'cancelled') return order.codeVerifiedAt ? 'wait' : undefined;
  if (order.cancelReason === 'capture_declined') return 'declined';
  return hasDeliveryFailed(order) ? 'failed' : 'cancelled';
}

function JobAmounts({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const { courierEarnings = 0, tip = 0, cashToCollect = 0, currency } = order;
  if (courierEarnings === 0) return null;
  return (
    <Card>
      <ValueRow label={translate('yourEarnings')} value={formatMoney(courierEarnings, currency)} isEmphasized />
      {tip > 0 && <ValueRow label={translate('tip')} value={`+${formatMoney(tip, currency)}`} color="primary" />}
      {order.status === 'delivered' && cashToCollect > 0 && (
        <ValueRow label={translate('cashCollected')} value={formatMoney(cashToCollect, currency)} />
      )}
    </Card>
  );
}

/** `order` is undefined if the courier can no longer read it. */
export function JobOutcomeView({ outcome, order }: { outcome: JobOutcome; order: Order | undefined }): ReactNode {
  const translate = useJobTexts();
  const { icon, tone } = OUTCOME_STYLES[outcome];
  const { background, color } = TONES[tone];

  function getTexts(): [title?: string, message?: string] {
    if (outcome !== 'done') return [translate(`${outcome}Title`), translate(`${outcome}Message`)];
    if (!order) return [];
    const amount = formatMoney(order.cashAmount ?? 0, order.currency);
    const title = translate(`doneTitle.${getJobKind(order)}`, { amount });
    return order.cashAmount ? [title, translate('handOverMessage')] : [title];
  }
  const [title, message] = getTexts();

  return (
    <>
      <Stack
        align="center"
        justify="center"
        gap={12}
        padding={24}
        background={background}
        radius="sheet"
        style={{ flexGrow: 1 }}
      >
        <Stack background={color} radius="pill" padding={20} style={{ marginBottom: 8 }}>
          <Icon icon={icon} size={44} color={background} />
        </Stack>
        <Heading variant="display" color={color} align="center" aria-live="assertive">
          {title}
        </Heading>
        {message ? (
          <Text color={color} align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {order && !isOrderActive(order) && outcome !== 'reassigned' && <JobAmounts order={order} />}
    </>
  );
}
