import type { CountryCode } from '@superapp/domain/countries.ts';
import type { Point } from '@superapp/domain/geo.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { getGazetteer } from '../../platform/lazy-gazetteer.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useZoneTexts } from './zone-texts.ts';

const MAX_TOWN_RESULTS = 4;

export function TownSearch({
  country,
  onSelect,
}: {
  country: CountryCode;
  onSelect: (center: Point, townName: string) => void;
}): ReactNode {
  const translate = useZoneTexts();
  const [searchText, setSearchText] = useState('');
  return (
    <Stack>
      <SearchField label={translate('searchTown')} value={searchText} onChangeText={setSearchText} />
      {getGazetteer()
        .searchPlaces(country, searchText)
        .slice(0, MAX_TOWN_RESULTS)
        .map((town) => (
          <ListRow
            key={[town.text, town.lat].join()}
            icon={MapPin}
            title={town.text}
            onPress={() => {
              setSearchText('');
              onSelect(town, town.text.replace(/,.*/, ''));
            }}
          />
        ))}
    </Stack>
  );
}
