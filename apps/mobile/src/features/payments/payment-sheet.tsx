import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { ReactNode } from 'react';
import { IrreversibleButton, type ButtonProps } from '../../ui/button.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { PaymentMethodPicker } from './payment-method-picker.tsx';
import { usePaymentTexts } from './texts.ts';
import { findPaymentError, isPaymentUnresolved } from './use-live-payment.ts';
import type { PaymentSelection } from './use-payment-selection.ts';

export function PaymentPendingState(): ReactNode {
  const translate = usePaymentTexts();
  return (
    <EmptyState illustration="hourglass" title={translate('pendingTitle')} message={translate('pendingMessage')} />
  );
}

interface PayButtonProps extends Pick<ButtonProps, 'label' | 'detail' | 'isLoading' | 'onPress'> {
  selection: PaymentSelection;
  /** The result of the previous attempt. */
  payment: Payment | undefined;
  submitError: string | undefined;
}

/** The button that sends a payment, below the reason why it failed or is blocked. */
export function PayButton({ selection, payment, submitError, ...buttonProps }: PayButtonProps): ReactNode {
  // The wallet's new balance can arrive before the response, which must not be shown as a shortfall.
  const blockedReason = buttonProps.isLoading ? undefined : selection.blockedReason;
  return (
    <>
      {submitError ? <Notice tone="danger" message={submitError} /> : <ErrorNotice error={findPaymentError(payment)} />}
      {blockedReason ? (
        <Text variant="caption" align="center">
          {blockedReason}
        </Text>
      ) : null}
      <IrreversibleButton {...buttonProps} isDisabled={blockedReason !== undefined || payment?.status === 'captured'} />
    </>
  );
}

interface PaymentSheetProps extends PayButtonProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that takes one payment, and replaces its form while the result is unknown. */
export function PaymentSheet({ title, onClose, children, ...buttonProps }: PaymentSheetProps): ReactNode {
  const isUnresolved = isPaymentUnresolved(buttonProps.payment);
  return (
    <Sheet title={title} onClose={onClose} footer={!isUnresolved && <PayButton {...buttonProps} />}>
      {isUnresolved ? (
        <PaymentPendingState />
      ) : (
        <>
          {children}
          <PaymentMethodPicker selection={buttonProps.selection} />
        </>
      )}
    </Sheet>
  );
}
