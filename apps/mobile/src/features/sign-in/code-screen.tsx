import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { sessionAtom } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { CodeEntry } from './code-entry.tsx';
import { formatPhone } from './format-phone.ts';
import { SIGN_IN_CODE_SCHEMA, usePendingSignIn } from './sent-code.ts';
import { SignInErrorNotice } from './sign-in-error-notice.tsx';
import { useSignInTexts } from './texts.ts';
import { WelcomeFrame } from './welcome-frame.tsx';

export function CodeScreen({ navigation }: ScreenProps<'SignInCode'>): ReactNode {
  const translate = useSignInTexts();
  const language = useLanguage();
  const setSession = useSetAtom(sessionAtom);
  const [sentCode, setSentCode] = usePendingSignIn();
  const verifyCode = useApiMutation('POST /auth/verify', {
    onSuccess: ({ token, user }) => setSession({ token, user, isCustomerMode: false }),
  });
  const form = useAppForm({
    schema: SIGN_IN_CODE_SCHEMA,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => verifyCode.mutateAsync({ body: { ...sentCode?.recipient, language, code } }),
  });

  useEffect(() => {
    if (!sentCode) navigation.popTo('SignIn');
  }, [navigation, sentCode]);
  if (!sentCode) return null;

  return (
    <WelcomeFrame
      title={translate('codeTitle')}
      subtitle={translate('codeSent', { destination: formatPhone(sentCode.destination) })}
      onBack={() => navigation.popTo('SignIn')}
      footer={
        <>
          <SignInErrorNotice error={verifyCode.error} submitError={form.submitError} />
          <Button label={translate('verify')} isLoading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <CodeEntry form={form} sentCode={sentCode} onResent={setSentCode} />
    </WelcomeFrame>
  );
}
