import type { Payment } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useLiveRefetchInterval } from '../../api/orders.ts';
import { usePagedQuery, type PagedQueryResult } from '../../api/queries.ts';
import { useServices } from '../../platform/services.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useCounterTexts } from './texts.ts';

/** Lists the payments received, and announces each one that arrives after the first load with a sound and a toast. */
export function useCounterPayments(): PagedQueryResult<Payment> {
  const translate = useCounterTexts();
  const services = useServices();
  const showToast = useShowToast();
  const query = usePagedQuery('GET /merchant/payments', {}, { refetchInterval: useLiveRefetchInterval() });
  const payments = query.data;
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
  return query;
}
