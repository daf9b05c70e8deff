import type { Address } from '@superapp/domain/contract/accounts.ts';
import { useMemo } from 'react';
import { replaceItem } from '../../api/cache-updates.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import type { QueuedWrite } from '../../api/queued-write.ts';
import { useUser } from '../../state/session.ts';

type SavedAddress = Address & { writeStatus?: QueuedWrite['status'] };

function applyWrite(addresses: SavedAddress[], write: QueuedWrite, userId: string): SavedAddress[] {
  if (write.status === 'sending') return addresses;
  switch (write.routeKey) {
    case 'POST /addresses':
    case 'PUT /addresses/{addressId}': {
      const id = write.routeKey === 'POST /addresses' ? write.id : write.input.params.addressId;
      return replaceItem(addresses, id, { id, userId, note: null, ...write.input.body, writeStatus: write.status });
    }
    case 'DELETE /addresses/{addressId}':
      return write.refusal ? addresses : replaceItem(addresses, write.input.params.addressId, null);
    default:
      return addresses;
  }
}

/** Includes the queued changes. Empty until the addresses have been loaded once; they remain available offline. */
export function useSavedAddresses(): SavedAddress[] {
  const { id: userId } = useUser();
  const writes = useQueuedWrites();
  const addresses = useApiQuery('GET /addresses', {}, { isPersisted: true }).data?.items;
  return useMemo(
    () => writes.reduce<SavedAddress[]>((result, write) => applyWrite(result, write, userId), addresses ?? []),
    [addresses, writes, userId],
  );
}
