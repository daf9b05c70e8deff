import type { Payment } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../platform/services.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useCounterTexts } from './texts.ts';
import { useCounterPayments } from './use-counter-payments.ts';

/** Mounted beside the merchant's screens, so that each payment after the first load is announced on every tab. */
export function CounterPaymentAlert(): null {
  const translate = useCounterTexts();
  const services = useServices();
  const showToast = useShowToast();
  const payments = useCounterPayments().data;
  const previousPaymentsRef = useRef(payments);

  const announcePayment = useEffectEvent(({ customerName, capturedAmount, currency }: Payment) => {
    services.playAlertSound();
    showToast(translate('paymentArrived', { name: customerName, amount: formatMoney(capturedAmount, currency) }));
  });
  useEffect(() => {
    const previousPayments = previousPaymentsRef.current;
    previousPaymentsRef.current = payments;
    const newestPayment = payments?.[0];
    if (previousPayments && newestPayment && newestPayment.id !== previousPayments[0]?.id)
      announcePayment(newestPayment);
  }, [payments]);
  return null;
}
