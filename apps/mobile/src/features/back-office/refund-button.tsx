import type { Payment } from '@superapp/domain/contract/payments.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { useBackOfficeTexts } from './texts.ts';

/** The button on a counter payment's row. It is disabled once the whole payment is refunded. */
export function RefundButton({ payment, onPress }: { payment: Payment; onPress: () => void }): ReactNode {
  const translate = useBackOfficeTexts();
  return (
    <IconButton
      icon={Undo2}
      label={translate('refundPayment', { number: payment.number })}
      isDisabled={payment.refundedAmount >= payment.capturedAmount}
      onPress={onPress}
    />
  );
}
