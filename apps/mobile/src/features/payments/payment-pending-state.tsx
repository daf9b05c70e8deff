import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/states.tsx';
import { usePaymentTexts } from './texts.ts';

export function PaymentPendingState(): ReactNode {
  const translate = usePaymentTexts();
  return (
    <EmptyState illustration="hourglass" title={translate('pendingTitle')} message={translate('pendingMessage')} />
  );
}
