import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { IconButton } from '../../ui/button.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useCounterTexts } from './texts.ts';

interface PaymentRowProps {
  payment: Payment;
  country: CountryCode;
  onRefund: () => void;
}

export function PaymentRow({ payment, country, onRefund }: PaymentRowProps): ReactNode {
  const translate = useCounterTexts();
  const { formatDayAndTime } = useTimeFormatters(country);
  const { number, capturedAmount, refundedAmount, currency } = payment;
  const isFullyRefunded = refundedAmount >= capturedAmount;
  const refundLabel = translate(isFullyRefunded ? 'refunded' : 'partlyRefunded', {
    amount: formatMoney(refundedAmount, currency),
  });
  return (
    <ListRow
      title={payment.customerName}
      subtitle={joinDetails(`#${number}`, formatDayAndTime(payment.createdAt), refundedAmount > 0 && refundLabel)}
      trailing={
        <>
          <Text
            variant="heading"
            color={isFullyRefunded ? 'mutedText' : 'primary'}
            isNumeric
            style={isFullyRefunded && { textDecorationLine: 'line-through' }}
          >
            {formatMoney(capturedAmount, currency)}
          </Text>
          <IconButton
            icon={Undo2}
            label={translate('refundTitle', { number })}
            isDisabled={isFullyRefunded}
            onPress={onRefund}
          />
        </>
      }
    />
  );
}
