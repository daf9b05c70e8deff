import type { Place } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import Joi from 'joi';
import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { addRecentAddressAtom, convertToPlace, selectedPointAtom } from '../../state/selected-address.ts';
import { Stack } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { RecentAddresses, SavedAddressShortcuts } from './known-addresses.tsx';
import { PinDetails } from './pin-details.tsx';
import { LocateButton, PinMap } from './pin-map.tsx';
import { PlaceSearch } from './place-search.tsx';
import { useAddressTexts } from './texts.ts';
import { useMapPin } from './use-map-pin.ts';

/** Leaves room for the directions and their error on a small phone. */
const MAP_HEIGHT_FRACTION = 0.27;

interface PlacePickerSheetProps {
  title: string;
  country: CountryCode;
  initialPlace: Place | null;
  isNoteOptional?: boolean;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PlacePickerSheet({
  title,
  country,
  initialPlace,
  isNoteOptional,
  onSelect,
  onClose,
}: PlacePickerSheetProps): ReactNode {
  const translate = useAddressTexts();
  const selectedPoint = useAtomValue(selectedPointAtom);
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const addRecentAddress = useSetAtom(addRecentAddressAtom);
  const pin = useMapPin(initialPlace ?? selectedPoint ?? getCountry(country).capital, country, { isNoteOptional });

  function selectPlace(place: Place): void {
    addRecentAddress(place);
    onSelect(convertToPlace(place));
  }

  const form = useAppForm({
    schema: Joi.object<{ note?: string }>({ note: pin.noteRule }),
    defaultValues: { note: initialPlace?.note ?? '' },
    onSubmit: ({ note }) => selectPlace({ ...pin.place, note }),
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={!pin.isSearching && <SubmitButton form={form} label={translate('confirmPlace')} />}
    >
      <PlaceSearch pin={pin}>
        <SavedAddressShortcuts onSelect={onSelect} />
        <Stack radius="card" background="mapLand" style={{ height: mapHeight, overflow: 'hidden' }}>
          <PinMap pin={pin} />
          <Stack style={{ position: 'absolute', top: 8, left: 8 }}>
            <LocateButton pin={pin} />
          </Stack>
        </Stack>
        <PinDetails pin={pin} control={form.control} />
        <RecentAddresses onSelect={selectPlace} />
      </PlaceSearch>
    </Sheet>
  );
}
