import type { Card, OutstandingCharge, Wallet } from '@superapp/domain/contract/payments.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { HOUR_MS } from '@superapp/domain/timeouts.ts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/queries.ts';

export function useCards(): UseQueryResult<Page<Card>> {
  return useApiQuery('GET /cards', {}, { isPersisted: true });
}

export function useWallet(): UseQueryResult<Wallet> {
  return useApiQuery('GET /wallet', {}, { isPersisted: true });
}

export function useOutstandingCharges(): OutstandingCharge[] {
  return useWallet().data?.outstandingCharges ?? [];
}

/** True until the server reports that it has no payment gateway. */
export function useHasCardPayments(): boolean {
  return useApiQuery('GET /capabilities', {}, { staleTime: HOUR_MS, isPersisted: true }).data?.hasCardPayments ?? true;
}
