import type { ReactNode } from 'react';
import { Sheet } from '../../ui/sheet.tsx';
import { PayButton, type PayButtonProps } from './pay-button.tsx';
import { PaymentMethodPicker } from './payment-method-picker.tsx';
import { PaymentPendingState } from './payment-pending-state.tsx';
import { isPaymentUnresolved } from './use-live-payment.ts';
import type { PaymentSelection } from './use-payment-selection.ts';

interface PaymentSheetProps extends Omit<PayButtonProps, 'blockedReason'> {
  title: string;
  selection: PaymentSelection;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that takes one payment, and replaces its form while the result is unknown. */
export function PaymentSheet({ title, selection, onClose, children, ...buttonProps }: PaymentSheetProps): ReactNode {
  const isUnresolved = isPaymentUnresolved(buttonProps.payment);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={!isUnresolved && <PayButton {...buttonProps} blockedReason={selection.blockedReason} />}
    >
      {isUnresolved ? (
        <PaymentPendingState />
      ) : (
        <>
          {children}
          <PaymentMethodPicker selection={selection} />
        </>
      )}
    </Sheet>
  );
}
