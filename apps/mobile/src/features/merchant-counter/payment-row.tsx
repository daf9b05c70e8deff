import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { RefundButton } from '../back-office/refund-button.tsx';
import { useBackOfficeTexts } from '../back-office/texts.ts';
import { useCounterTexts } from './texts.ts';

interface PaymentRowProps {
  payment: Payment;
  country: CountryCode;
  onRefund: () => void;
}

export function PaymentRow({ payment, country, onRefund }: PaymentRowProps): ReactNode {
  const translate = useCounterTexts();
  const translateBackOffice = useBackOfficeTexts();
  const { formatDayAndTime } = useTimeFormatters(country);
  const { number, capturedAmount, refundedAmount, currency } = payment;
  const isFullyRefunded = refundedAmount >= capturedAmount;
  const refundLabel = isFullyRefunded
    ? translate('refunded')
    : translateBackOffice('refundedAmount', { amount: formatMoney(refundedAmount, currency) });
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
          <RefundButton payment={payment} onPress={onRefund} />
        </>
      }
    />
  );
}
