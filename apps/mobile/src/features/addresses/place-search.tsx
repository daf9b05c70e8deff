import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { formatDistance } from '../../i18n/formatters.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SkeletonRows } from '../../ui/states.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useOpenSettingsAction } from '../../ui/use-open-settings-action.ts';
import { useAddressTexts } from './texts.ts';
import type { MapPin } from './use-map-pin.ts';
import { usePlaceResults } from './use-place-results.ts';

function LocationNotice({ status }: { status: MapPin['locationStatus'] }): ReactNode {
  const translate = useAddressTexts();
  const action = useOpenSettingsAction();
  if (status !== 'denied' && status !== 'unavailable') return null;
  return <Notice tone="highlight" message={translate(`location.${status}`)} action={action} />;
}

/** A gazetteer search whose results replace `children` while there is search text. */
export function PlaceSearch({ pin, children }: { pin: MapPin; children: ReactNode }): ReactNode {
  const translate = useAddressTexts();
  const { searchText, setSearchText } = pin;
  const { results, isLoading } = usePlaceResults(pin, searchText.trim());

  function closeSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
  }

  return (
    <>
      <SearchField label={translate('search')} value={searchText} onChangeText={setSearchText} />
      {pin.isSearching ? (
        <Stack style={{ minHeight: 220 }}>
          {results.length === 0 &&
            (isLoading ? (
              <SkeletonRows rowCount={2} />
            ) : (
              <Notice
                message={translate('noResults')}
                action={{ label: translate('choosePlace'), onPress: closeSearch }}
              />
            ))}
          {results.map((result) => (
            <ListRow
              key={`${result.text}:${result.lat}:${result.lng}`}
              icon={MapPinIcon}
              title={result.text}
              subtitle={formatDistance(calculateDistanceKm(pin.place, result))}
              onPress={() => {
                closeSearch();
                pin.moveTo(result);
              }}
            />
          ))}
        </Stack>
      ) : (
        <>
          <LocationNotice status={pin.locationStatus} />
          {children}
        </>
      )}
    </>
  );
}
