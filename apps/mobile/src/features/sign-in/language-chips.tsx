import { LANGUAGES, type Language } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { useSignInTexts } from './texts.ts';

export function LanguageChips({ onChange }: { onChange: (language: Language) => void }): ReactNode {
  const translate = useSignInTexts();
  const translateCommon = useCommonTexts();
  return (
    <ChipGroup
      label={translate('language')}
      choices={LANGUAGES.map((value) => ({ value, label: translateCommon(`language.${value}`) }))}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
