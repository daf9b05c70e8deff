import type { Address } from '@superapp/domain/contract/accounts.ts';
import { useApiQuery } from '../../api/queries.ts';

/** Undefined until the addresses have been loaded once. They remain available offline. */
export function useSavedAddresses(): Address[] | undefined {
  return useApiQuery('GET /addresses', {}, { isPersisted: true }).data?.items;
}
