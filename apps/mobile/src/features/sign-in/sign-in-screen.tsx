import { COUNTRY_CODES, type CountryCode } from '@superapp/domain/countries.ts';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/connection.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { useDraft } from '../../state/drafts.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { LanguageChips } from './language-chips.tsx';
import { PhoneField } from './phone-field.tsx';
import { usePendingSignIn, useSendCode, type CodeRecipient } from './sent-code.ts';
import { SignInErrorNotice } from './sign-in-error-notice.tsx';
import { createSingleFieldSchema } from './single-field-schema.ts';
import { useSignInTexts } from './texts.ts';
import { useHasSmsSignIn } from './use-has-sms-sign-in.ts';
import { WelcomeFrame } from './welcome-frame.tsx';

const PHONE_SCHEMA = createSingleFieldSchema<CodeRecipient>('phone');
const EMAIL_SCHEMA = createSingleFieldSchema<CodeRecipient>('email');

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const translate = useSignInTexts();
  const { i18n } = useTranslation();
  const apiClient = useApiClient();
  const { deviceCountry } = useServices();
  const [country, setCountry] = useDraft<CountryCode>('signInCountry', deviceCountry ?? COUNTRY_CODES[0]);
  const [prefersEmail, setPrefersEmail] = useDraft('signInPrefersEmail', false);
  const [pendingSignIn, setPendingSignIn] = usePendingSignIn();
  const hasSmsSignIn = useHasSmsSignIn();
  const usesPhone = hasSmsSignIn && !prefersEmail;
  const { sendCode, error } = useSendCode();

  const form = useAppForm({
    schema: usesPhone ? PHONE_SCHEMA : EMAIL_SCHEMA,
    defaultValues: { phone: pendingSignIn?.recipient.phone ?? '', email: pendingSignIn?.recipient.email ?? '' },
    draftKey: 'signIn',
    onSubmit: async (values) => {
      const recipient = usesPhone ? { ...values, country } : values;
      const isCodeRecent =
        pendingSignIn !== null &&
        JSON.stringify(pendingSignIn.recipient) === JSON.stringify(recipient) &&
        apiClient.getServerTimeMs() < pendingSignIn.resendAtMs;
      if (!isCodeRecent) setPendingSignIn(await sendCode(recipient));
      navigation.navigate('SignInCode');
    },
  });

  return (
    <WelcomeFrame
      hasHero
      title={translate('title')}
      subtitle={translate('subtitle')}
      headerActions={<LanguageChips onChange={(language) => void i18n.changeLanguage(language)} />}
      footer={
        <>
          <SignInErrorNotice error={error} submitError={form.submitError} />
          <Button label={translate('sendCode')} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      {usesPhone ? (
        <PhoneField
          control={form.control}
          country={country}
          onCountryChange={setCountry}
          onSubmitEditing={form.submit}
        />
      ) : (
        <FormTextField
          control={form.control}
          name="email"
          label={translate('email')}
          placeholder={translate('emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      )}
      {hasSmsSignIn && (
        <Button
          variant="link"
          size="small"
          icon={usesPhone ? Mail : Smartphone}
          label={translate(usesPhone ? 'useEmail' : 'usePhone')}
          onPress={() => {
            form.clearErrors();
            setPrefersEmail(usesPhone);
          }}
        />
      )}
    </WelcomeFrame>
  );
}
