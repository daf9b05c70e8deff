import type { ImportedPlace } from '@superapp/domain/contract/places.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { SearchTable } from '../admin/search-table.tsx';
import { useListSearch } from '../admin/use-list-search.ts';
import { PlaceImportSheet } from './place-import-sheet.tsx';
import { useCityTexts } from './texts.ts';

export function PlaceTable(): ReactNode {
  const translate = useCityTexts();
  const translateCommon = useCommonTexts();
  const requestConfirmation = useRequestConfirmation();
  const search = useListSearch(translate('searchPlaces'));
  const places = usePagedQuery('GET /admin/places', { query: search.query }, { keepsPreviousData: true });
  const deletePlace = useAdminAction('DELETE /admin/places/{placeId}', { onError: useShowErrorToast() });
  const [isImporting, setIsImporting] = useState(false);

  function renderRemoveButton({ id, text }: ImportedPlace): ReactNode {
    const title = translate('removePlace', { name: text });
    async function confirmRemoval(): Promise<void> {
      const confirmation = {
        title,
        message: translate('removePlaceMessage'),
        confirmLabel: translateCommon('remove'),
        isDestructive: true,
      };
      if (await requestConfirmation(confirmation)) deletePlace.mutate({ params: { placeId: id } });
    }
    return <IconButton variant="plain" icon={Trash2} label={title} onPress={() => void confirmRemoval()} />;
  }

  return (
    <>
      <SearchTable
        search={search}
        query={places}
        columns={[
          { title: translate('place'), flex: 3, renderCell: ({ text }) => text },
          { title: translate('placeKind'), renderCell: ({ kind }) => translate(`placeKind.${kind}`) },
          { title: translate('coordinates'), flex: 1.2, renderCell: ({ lat, lng }) => `${lat}, ${lng}` },
        ]}
        rowActions={{ width: TOUCH_TARGET_SIZE, render: renderRemoveButton }}
        emptyState={{ illustration: 'pin', title: translate('noPlaces'), message: translate('noPlacesHint') }}
      >
        <Button size="small" icon={Upload} label={translate('importPlaces')} onPress={() => setIsImporting(true)} />
      </SearchTable>
      {isImporting && <PlaceImportSheet country={search.query.country} onClose={() => setIsImporting(false)} />}
    </>
  );
}
