import type { Earnings, Offer } from '@superapp/domain/contract/couriers.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiClient } from '../../api/connection.ts';
import { useOwnCourierState } from '../../api/courier-state.ts';
import { useActiveOrders, useLiveRefetchInterval } from '../../api/orders.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useDraft } from '../../state/drafts.ts';

/** The open offers. Each is removed when it expires, even if no event arrives. */
export function useOffers(): Offer[] {
  const apiClient = useApiClient();
  const input = useOwnCourierState().data?.online ? {} : null;
  const { data } = useApiQuery('GET /courier/offers', input, { refetchInterval: useLiveRefetchInterval() });
  const [expiredUntilMs, setExpiredUntilMs] = useState(apiClient.getServerTimeMs);
  const offers = data?.items.filter(({ expiresAt }) => Date.parse(expiresAt) > expiredUntilMs) ?? [];
  const nextExpiryMs = Math.min(...offers.map(({ expiresAt }) => Date.parse(expiresAt)));
  useEffect(() => {
    if (nextExpiryMs === Infinity) return undefined;
    const timer = setTimeout(() => setExpiredUntilMs(nextExpiryMs), nextExpiryMs - apiClient.getServerTimeMs());
    return () => clearTimeout(timer);
  }, [apiClient, nextExpiryMs]);
  return offers;
}

export function useActiveJob(): Order | undefined {
  return useActiveOrders('courier').data?.items[0];
}

/** The job whose outcome the courier has not acknowledged. It is persisted, so "Hand over" survives a restart. */
export function useOpenJobId(): [string | null, (orderId: string | undefined) => void] {
  return useDraft<string | null>('openJobId', null);
}

export function useEarnings(): UseQueryResult<Earnings> {
  return useApiQuery('GET /courier/earnings', {}, { refetchInterval: useLiveRefetchInterval(), isPersisted: true });
}
