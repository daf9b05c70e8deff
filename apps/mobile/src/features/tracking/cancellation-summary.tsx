import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { PaymentStatus } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useErrorTexts } from '../../i18n/error-texts.ts';
import { Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useTrackingTexts } from './texts.ts';

type MoneyOutcome = 'notCharged' | 'pending' | 'releasing' | 'released' | 'returned' | 'feeCharged' | 'feeOwed';

const CARD_OUTCOMES: Partial<Record<PaymentStatus, MoneyOutcome>> = {
  pending: 'pending',
  authorised: 'releasing',
  voided: 'released',
};

function getMoneyOutcome({ cancellationFee, total, paymentMethod, paymentStatus }: Order): MoneyOutcome {
  if (cancellationFee > 0)
    return paymentMethod === 'cash' || paymentStatus === 'capture_failed' ? 'feeOwed' : 'feeCharged';
  if (paymentMethod === 'cash' || total === 0) return 'notCharged';
  return paymentMethod === 'wallet' ? 'returned' : (CARD_OUTCOMES[paymentStatus] ?? 'notCharged');
}

/** Why an order was cancelled or rejected, and what happened to its payment. Renders nothing for other orders. */
export function CancellationSummary({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const translateError = useErrorTexts();
  const { cancelReason, cancelNote, declineReason } = order;
  if (!cancelReason) return null;
  const amount = formatMoney(order.cancellationFee || order.total, order.currency);
  return (
    <Stack gap={12}>
      <Stack gap={2}>
        <Text>{translate(`reason.${cancelReason}`, { context: order.type })}</Text>
        {declineReason && <Text color="mutedText">{translateError(`decline.${declineReason}`)}</Text>}
        {cancelNote ? <Text color="mutedText">{`“${cancelNote}”`}</Text> : null}
      </Stack>
      <Notice
        tone={order.cancellationFee > 0 ? 'highlight' : 'primary'}
        icon={Wallet}
        message={translate(`money.${getMoneyOutcome(order)}`, { amount })}
      />
    </Stack>
  );
}
