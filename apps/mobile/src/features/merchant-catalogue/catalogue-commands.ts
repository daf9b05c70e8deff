import type { Item } from '@superapp/domain/contract/catalogue.ts';
import type { RouteInput } from '@superapp/domain/contract/index.ts';
import type { UntypedRouteInput } from '@superapp/domain/http-request.ts';
import { CATALOGUE_QUERY_ROUTES } from '../../api/cache-updates.ts';
import { useConnection } from '../../api/connection.ts';
import type { QueueableRouteKey } from '../../api/queued-write.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useCatalogueTexts } from './texts.ts';

type NamedRecord = Pick<Item, 'id' | 'name'>;
type CatalogueRouteKey = QueueableRouteKey & `${string} /merchant/${'items' | 'sections'}${string}`;

/** Returns a function that queues a write about `record`. It rejects if the server refuses the write at once. */
export function useCatalogueWrite(): <Key extends CatalogueRouteKey>(
  routeKey: Key,
  record: NamedRecord,
  input: RouteInput<Key>,
) => Promise<unknown> {
  const translate = useCatalogueTexts();
  const { writeQueue } = useConnection();
  return (routeKey, { id, name }, input) =>
    writeQueue.enqueueWrite({
      routeKey,
      input: input as UntypedRouteInput,
      invalidates: CATALOGUE_QUERY_ROUTES,
      group: id,
      label: translate(routeKey.startsWith('DELETE') ? 'deleteWrite' : 'saveWrite', { name }),
    });
}

export function useSetInStock(): (item: NamedRecord, inStock: boolean) => void {
  const writeCatalogue = useCatalogueWrite();
  const showErrorToast = useShowErrorToast();
  return (item, inStock) =>
    void writeCatalogue('PATCH /merchant/items/{itemId}', item, {
      params: { itemId: item.id },
      body: { inStock },
    }).catch(showErrorToast);
}
