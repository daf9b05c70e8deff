import { COUNTRIES, type CountryCode } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Flag } from './flag.tsx';
import { useSignInTexts } from './texts.ts';

interface CountrySheetProps {
  value: CountryCode;
  /** Called after `onClose`, and only for another country. */
  onChange: (country: CountryCode) => void;
  onClose: () => void;
}

export function CountrySheet({ value, onChange, onClose }: CountrySheetProps): ReactNode {
  const translate = useSignInTexts();
  const translateCommon = useCommonTexts();
  return (
    <Sheet title={translate('country')} onClose={onClose}>
      <Stack role="radiogroup" aria-label={translate('country')}>
        {COUNTRIES.map(({ code, flag }) => (
          <ChoiceRow
            key={code}
            role="radio"
            leading={<Flag flag={flag} />}
            title={translateCommon(`country.${code}`)}
            isSelected={code === value}
            onPress={() => {
              onClose();
              if (code !== value) onChange(code);
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
