import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { useCountry } from '../../state/session.ts';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { PaymentSheet } from './payment-sheet.tsx';
import { usePaymentTexts } from './texts.ts';
import { useLivePayment } from './use-live-payment.ts';
import { ELECTRONIC_PAYMENT_METHODS, usePaymentSelection } from './use-payment-selection.ts';

export function OutstandingBalanceSheet({ amount, onClose }: { amount: number; onClose: () => void }): ReactNode {
  const translate = usePaymentTexts();
  const describeError = useDescribeError();
  const showToast = useShowToast();
  const { currency } = useCountry();
  const payBalance = useIdempotentMutation('POST /wallet/outstanding-payments');
  const selection = usePaymentSelection(ELECTRONIC_PAYMENT_METHODS, { amount, attemptError: payBalance.error });
  const payment = useLivePayment(payBalance.data, () => {
    showToast(translate('outstandingPaid'));
    onClose();
  });
  return (
    <PaymentSheet
      title={translate('outstandingTitle')}
      onClose={onClose}
      selection={selection}
      payment={payment}
      submitError={payBalance.error ? describeError(payBalance.error) : undefined}
      label={translate('pay')}
      detail={formatMoney(amount, currency)}
      isLoading={payBalance.isPending}
      onPress={() => payBalance.mutate({ body: { amount, ...selection.payment } })}
    >
      <Text color="mutedText">{translate('outstandingMessage')}</Text>
    </PaymentSheet>
  );
}
