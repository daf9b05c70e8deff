import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { isPaymentUnresolved } from '../payments/use-live-payment.ts';
import { PaymentRow } from './payment-row.tsx';

const RECENT_TOP_UP_COUNT = 10;

/** A top-up becomes a wallet transaction only once the bank has confirmed it. */
export function PendingTopUps(): ReactNode {
  const { data } = useApiQuery(
    'GET /wallet/payments',
    { query: { purpose: 'topup', limit: RECENT_TOP_UP_COUNT } },
    { staleTime: 0 },
  );
  return data?.items.filter(isPaymentUnresolved).map((payment) => <PaymentRow key={payment.id} payment={payment} />);
}
