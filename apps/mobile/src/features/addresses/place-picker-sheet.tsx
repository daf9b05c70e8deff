import type { Place } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import type { Point } from '@superapp/domain/geo.ts';
import Joi from 'joi';
import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraft } from '../../state/drafts.ts';
import { addRecentAddressAtom, convertToPlace, isSamePoint, selectedPointAtom } from '../../state/selected-address.ts';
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

/** The smallest height at which the locate button does not cover the pin. */
const MAP_HEIGHT = 200;

/** Unconfirmed directions with their pin. They are restored only if the picker opens at the same point again. */
interface PlaceDraft {
  initialPoint: Point;
  place: Place;
}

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
  const addRecentAddress = useSetAtom(addRecentAddressAtom);
  const initialPoint = initialPlace ?? selectedPoint ?? getCountry(country).capital;
  const [draft, setDraft] = useDraft<PlaceDraft | null>(`placePicker.${title}`, null);
  const draftPlace = draft && isSamePoint(draft.initialPoint, initialPoint) ? draft.place : undefined;
  const pin = useMapPin(draftPlace ?? initialPoint, country, { isNoteOptional });

  function selectPlace(place: Place): void {
    setDraft(undefined);
    onSelect(place);
  }

  function selectUnsavedPlace(place: Place): void {
    addRecentAddress(place);
    selectPlace(convertToPlace(place));
  }

  const form = useAppForm({
    schema: Joi.object<{ note?: string }>({ note: pin.noteRule }),
    defaultValues: { note: (draftPlace ?? initialPlace)?.note ?? '' },
    onSubmit: ({ note }) => selectUnsavedPlace({ ...pin.place, note }),
  });

  const note = useWatch({ control: form.control, name: 'note' });
  const saveDraft = useEffectEvent(() => {
    setDraft(note && note !== initialPlace?.note ? { initialPoint, place: { ...pin.place, note } } : undefined);
  });
  useEffect(() => saveDraft(), [note, pin.place.text, pin.place.lat, pin.place.lng]);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={!pin.isSearching && <SubmitButton form={form} label={translate('confirmPlace')} />}
    >
      <PlaceSearch pin={pin}>
        <SavedAddressShortcuts onSelect={selectPlace} />
        <Stack radius="card" background="mapLand" style={{ height: MAP_HEIGHT, overflow: 'hidden' }}>
          <PinMap pin={pin} />
          <Stack style={{ position: 'absolute', top: 8, left: 8 }}>
            <LocateButton pin={pin} />
          </Stack>
        </Stack>
        <PinDetails pin={pin} control={form.control} />
        <RecentAddresses onSelect={selectUnsavedPlace} />
      </PlaceSearch>
    </Sheet>
  );
}
