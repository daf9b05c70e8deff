import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useAddressTexts } from './texts.ts';
import type { MapPin } from './use-map-pin.ts';

interface PinDetailsProps<Input extends { note: string }, Output> {
  pin: MapPin;
  control: Control<Input, unknown, Output>;
}

/** The pin's reverse-geocoded name and the form's `note` field, which is cleared if it describes a previous place. */
export function PinDetails<Input extends { note: string }, Output>({
  pin,
  control,
}: PinDetailsProps<Input, Output>): ReactNode {
  const translate = useAddressTexts();
  const name = 'note' as Path<Input>;
  const { field } = useController({ control, name });
  const clearStaleNote = useEffectEvent(() => {
    if (field.value === pin.staleNote) field.onChange('');
  });
  useEffect(() => clearStaleNote(), [pin.staleNote]);
  return (
    <>
      <Row gap={12}>
        <Illustration name="pin" size={28} />
        <Stack flex={1}>
          <Text variant="heading" aria-live="polite">
            {pin.place.text}
          </Text>
          <Text variant="caption">{translate(pin.isNoteRequired ? 'noteRequired' : 'pinHint')}</Text>
        </Stack>
      </Row>
      <FormTextField
        control={control}
        name={name}
        label={translate('note')}
        placeholder={translate('notePlaceholder')}
      />
    </>
  );
}
