import type { Payment } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useCountry } from '../../state/session.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { isPaymentUnresolved } from '../payments/use-live-payment.ts';
import { useWalletTexts } from './texts.ts';

export function PaymentRow({ payment, onPress }: { payment: Payment; onPress?: () => void }): ReactNode {
  const translate = useWalletTexts();
  const { formatDay, formatTime } = useTimeFormatters(useCountry().code);
  const { merchantName, purpose, amount, currency, createdAt } = payment;
  const isPending = isPaymentUnresolved(payment);
  return (
    <ListRow
      icon={isPending ? Hourglass : ReceiptText}
      title={merchantName ?? translate(purpose === 'topup' ? 'type.topup' : 'outstandingBalance')}
      subtitle={joinDetails(isPending ? translate('awaitingBank') : formatDay(createdAt), formatTime(createdAt))}
      trailing={
        <Text variant="label" isNumeric>
          {formatMoney(amount, currency)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
