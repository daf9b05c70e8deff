import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { ReactNode } from 'react';
import { IrreversibleButton, type ButtonProps } from '../../ui/button.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { findPaymentError } from './use-live-payment.ts';

export interface PayButtonProps extends Pick<ButtonProps, 'label' | 'detail' | 'isLoading' | 'onPress'> {
  /** Disables the button and is shown above it. */
  blockedReason: string | undefined;
  /** The result of the previous attempt. */
  payment: Payment | undefined;
  submitError: string | undefined;
}

/** The button that sends a payment, below the reason why it failed or is blocked. */
export function PayButton({ blockedReason, payment, submitError, ...buttonProps }: PayButtonProps): ReactNode {
  // The wallet's new balance can arrive before the response, which must not be shown as a shortfall.
  const hint = buttonProps.isLoading ? undefined : blockedReason;
  return (
    <>
      {submitError ? <Notice tone="danger" message={submitError} /> : <ErrorNotice error={findPaymentError(payment)} />}
      {hint ? (
        <Text variant="caption" align="center">
          {hint}
        </Text>
      ) : null}
      <IrreversibleButton {...buttonProps} isDisabled={hint !== undefined || payment?.status === 'captured'} />
    </>
  );
}
