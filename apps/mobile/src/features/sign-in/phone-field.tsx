import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { EXAMPLE_PHONE_NUMBERS } from '@superapp/domain/regional-settings.ts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { CountrySheet } from './country-sheet.tsx';
import { Flag } from './flag.tsx';
import { useSignInTexts } from './texts.ts';

interface PhoneFieldProps<Input extends { phone: string }, Output> {
  control: Control<Input, unknown, Output>;
  country: CountryCode;
  onCountryChange: (country: CountryCode) => void;
  onSubmitEditing: () => void;
}

export function PhoneField<Input extends { phone: string }, Output>({
  country,
  onCountryChange,
  ...fieldProps
}: PhoneFieldProps<Input, Output>): ReactNode {
  const translate = useSignInTexts();
  const translateCommon = useCommonTexts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { flag, callingCode } = getCountry(country);
  return (
    <>
      <FormTextField
        {...fieldProps}
        name={'phone' as Path<Input>}
        label={translate('phone')}
        placeholder={EXAMPLE_PHONE_NUMBERS[country]}
        inputMode="tel"
        autoComplete="tel"
        leading={
          <Touchable
            aria-label={translate('callingCode', { country: translateCommon(`country.${country}`), callingCode })}
            onPress={() => setIsPickerOpen(true)}
            direction="row"
            gap={6}
            style={{ minHeight: TOUCH_TARGET_SIZE }}
          >
            <Flag flag={flag} />
            <Text variant="label">{`+${callingCode}`}</Text>
            <Icon icon={ChevronDown} size={16} color="mutedText" />
          </Touchable>
        }
      />
      {isPickerOpen && (
        <CountrySheet value={country} onChange={onCountryChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
