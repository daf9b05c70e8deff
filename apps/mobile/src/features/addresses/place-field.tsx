import type { Place } from '@superapp/domain/contract/primitives.ts';
import { COUNTRY_CODES, type CountryCode } from '@superapp/domain/countries.ts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Suspense, useState, type ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { loadDeferredComponents } from '../../navigation/create-deferred-component.ts';
import { createLazyGazetteerComponent } from '../../platform/lazy-gazetteer.ts';
import { useUser } from '../../state/session.ts';
import { Icon, type IconComponent } from '../../ui/icon.tsx';
import { Stack, Touchable } from '../../ui/layout.tsx';
import { Field } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useAddressTexts } from './texts.ts';

const PlacePickerSheet = createLazyGazetteerComponent(async () => (await loadDeferredComponents()).PlacePickerSheet);

interface PlaceFieldProps {
  label: string;
  value: Place | null;
  onChange: (place: Place) => void;
  error?: string;
  /** Becomes the caption once there is a value. */
  placeholder?: string;
  icon?: IconComponent;
  /** The country to search. Defaults to the user's. */
  country?: CountryCode;
  /** Accepts any place without directions. */
  isNoteOptional?: boolean;
}

/** A control that opens a picker with a map pin, search and the user's known addresses. */
export function PlaceInput({
  label,
  value,
  onChange,
  error,
  placeholder,
  icon = MapPin,
  country,
  isNoteOptional,
}: PlaceFieldProps): ReactNode {
  const translate = useAddressTexts();
  const user = useUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value?.text ?? placeholder ?? translate('choosePlace');
  const caption = value && joinDetails(placeholder, value.note);
  return (
    <>
      <Touchable
        aria-label={`${label}: ${joinDetails(valueText, caption)}`}
        onPress={() => setIsPickerOpen(true)}
        direction="row"
        gap={10}
        paddingX={12}
        paddingY={4}
        background="surface"
        border={error ? 'danger' : 'surface'}
        radius="control"
        style={{ minHeight: 50, borderWidth: 2 }}
      >
        <Icon icon={icon} color={value ? 'primary' : 'mutedText'} />
        <Stack flex={1}>
          <Text variant={value ? 'label' : 'body'} color={value ? 'text' : 'mutedText'} numberOfLines={2}>
            {valueText}
          </Text>
          {caption ? (
            <Text variant="caption" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </Stack>
        <Icon icon={ChevronRight} color="mutedText" />
      </Touchable>
      {isPickerOpen && (
        <Suspense>
          <PlacePickerSheet
            title={label}
            country={country ?? user.country ?? COUNTRY_CODES[0]}
            initialPlace={value}
            isNoteOptional={isNoteOptional}
            onClose={() => setIsPickerOpen(false)}
            onSelect={(place) => {
              setIsPickerOpen(false);
              onChange(place);
            }}
          />
        </Suspense>
      )}
    </>
  );
}

export function PlaceField(props: PlaceFieldProps): ReactNode {
  return (
    <Field label={props.label} error={props.error}>
      <PlaceInput {...props} />
    </Field>
  );
}
