import type { CountryCode } from '@superapp/domain/countries.ts';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserIcon from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useCountry, useUser } from '../../state/session.ts';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { WriteStatusBadge } from '../../ui/write-status-badge.tsx';
import { CountrySheet } from '../sign-in/country-sheet.tsx';
import { formatPhone } from '../sign-in/format-phone.ts';
import { LanguageChips } from '../sign-in/language-chips.tsx';
import { useHasSmsSignIn } from '../sign-in/use-has-sms-sign-in.ts';
import { NameSheet } from './name-sheet.tsx';
import { PhoneSheet } from './phone-sheet.tsx';
import { useAccountTexts } from './texts.ts';
import { useQueuedProfileUpdate, useUpdateProfile } from './use-update-profile.ts';

/** The editable rows of Profile: name, phone, country and language. */
export function AccountDetails(): ReactNode {
  const translate = useAccountTexts();
  const translateCommon = useCommonTexts();
  const requestConfirmation = useRequestConfirmation();
  const { name, phone } = useUser();
  const { code: currentCountry } = useCountry();
  const hasSmsSignIn = useHasSmsSignIn();
  const updateProfile = useUpdateProfile(useShowErrorToast());
  const updateLanguage = useQueuedProfileUpdate('language', useShowErrorToast());
  const [nameWrite] = useQueuedWrites(({ group }) => group === 'profile.name');
  const [openSheet, setOpenSheet] = useState<'name' | 'phone' | 'country'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  async function confirmCountryChange(country: CountryCode): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('changeCountryTitle', { country: translateCommon(`country.${country}`) }),
      message: translate('changeCountryMessage'),
      confirmLabel: translate('changeCountry'),
    });
    if (isConfirmed) updateProfile.mutate({ body: { country } });
  }

  return (
    <>
      <ListRow
        icon={UserIcon}
        title={translate('name')}
        subtitle={name}
        trailing={<WriteStatusBadge status={nameWrite?.status} />}
        onPress={() => setOpenSheet('name')}
      />
      {(hasSmsSignIn || phone !== null) && (
        <ListRow
          icon={Smartphone}
          title={translate('phone')}
          subtitle={phone ? formatPhone(phone) : translate('addPhone')}
          onPress={hasSmsSignIn ? () => setOpenSheet('phone') : undefined}
        />
      )}
      <ListRow
        icon={Globe}
        title={translate('country')}
        subtitle={translateCommon(`country.${currentCountry}`)}
        onPress={() => setOpenSheet('country')}
      />
      <ListRow
        icon={Languages}
        title={translate('language')}
        trailing={<LanguageChips onChange={(language) => updateLanguage.mutate({ body: { language } })} />}
      />
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'phone' && <PhoneSheet onClose={closeSheet} />}
      {openSheet === 'country' && (
        <CountrySheet
          value={currentCountry}
          onChange={(country) => void confirmCountryChange(country)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
