import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { useCountry } from '../../state/session.ts';
import { Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OutstandingBalanceNotice } from './outstanding-balance-notice.tsx';
import { OutstandingBalanceSheet } from './outstanding-balance-sheet.tsx';
import { PaymentMethodPicker } from './payment-method-picker.tsx';
import { useHasCardPayments } from './payment-queries.ts';
import { usePaymentTexts } from './texts.ts';
import { TopUpSheet } from './top-up-sheet.tsx';
import type { PaymentSelection } from './use-payment-selection.ts';

/** The method picker, with the actions that unblock a payment: a top-up and paying the outstanding balance. */
export function PaymentMethodField({ selection }: { selection: PaymentSelection }): ReactNode {
  const translate = usePaymentTexts();
  const { currency } = useCountry();
  const hasCardPayments = useHasCardPayments();
  const [isToppingUp, setIsToppingUp] = useState(false);
  const [payableAmount, setPayableAmount] = useState<number>();
  const { payment, walletShortfall, outstandingBalance } = selection;

  function startTopUp(): void {
    // A card added for the top-up would otherwise replace a wallet that was only preselected.
    selection.selectMethod('wallet');
    setIsToppingUp(true);
  }

  return (
    <Stack gap={8}>
      <PaymentMethodPicker selection={selection} />
      {walletShortfall > 0 && (
        <Notice
          tone="highlight"
          message={translate('walletShort', { amount: formatMoney(walletShortfall, currency) })}
          action={hasCardPayments ? { label: translate('topUp'), onPress: startTopUp } : undefined}
        />
      )}
      {outstandingBalance > 0 && (
        <OutstandingBalanceNotice
          amount={outstandingBalance}
          isCollectedInCash={payment.paymentMethod === 'cash'}
          onPay={setPayableAmount}
        />
      )}
      {payableAmount !== undefined && (
        <OutstandingBalanceSheet amount={payableAmount} onClose={() => setPayableAmount(undefined)} />
      )}
      {isToppingUp && <TopUpSheet shortfall={walletShortfall} onClose={() => setIsToppingUp(false)} />}
    </Stack>
  );
}
