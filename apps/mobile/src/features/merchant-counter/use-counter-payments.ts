import type { Payment } from '@superapp/domain/contract/payments.ts';
import { useLiveRefetchInterval } from '../../api/orders.ts';
import { usePagedQuery, type PagedQueryResult } from '../../api/queries.ts';

/** The payments received, newest first. */
export function useCounterPayments(): PagedQueryResult<Payment> {
  return usePagedQuery('GET /merchant/payments', {}, { refetchInterval: useLiveRefetchInterval() });
}
