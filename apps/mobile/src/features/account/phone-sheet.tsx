import { PHONE_RULE } from '@superapp/domain/field-rules.ts';
import Joi from 'joi';
import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations.ts';
import { updateUserAtom, useCountry } from '../../state/session.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { CodeEntry } from '../sign-in/code-entry.tsx';
import { formatPhone } from '../sign-in/format-phone.ts';
import { PhoneField } from '../sign-in/phone-field.tsx';
import { SIGN_IN_CODE_SCHEMA, useSendCode, type SentCode } from '../sign-in/sent-code.ts';
import { useSignInTexts } from '../sign-in/texts.ts';
import { useAccountTexts } from './texts.ts';

const PHONE_SCHEMA = Joi.object<{ phone: string }>({ phone: PHONE_RULE });

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useAccountTexts();
  const translateSignIn = useSignInTexts();
  const showToast = useShowToast();
  const updateUser = useSetAtom(updateUserAtom);
  const [country, setCountry] = useState(useCountry().code);
  const [sentCode, setSentCode] = useState<SentCode>();
  const { sendCode } = useSendCode();
  const changePhone = useApiMutation('PUT /me/phone', {
    onSuccess: (user) => {
      updateUser(user);
      showToast(translate('phoneChanged'));
      onClose();
    },
  });
  const phoneForm = useAppForm({
    schema: PHONE_SCHEMA,
    defaultValues: { phone: '' },
    draftKey: 'profilePhone',
    onSubmit: ({ phone }) => sendCode({ phone, country }).then(setSentCode),
  });
  const codeForm = useAppForm({
    schema: SIGN_IN_CODE_SCHEMA,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => sentCode && changePhone.mutateAsync({ body: { phone: sentCode.destination, code } }),
  });

  return (
    <Sheet
      title={translate('changePhone')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={sentCode ? codeForm : phoneForm}
          label={translateSignIn(sentCode ? 'verify' : 'sendCode')}
        />
      }
    >
      <Text color="mutedText">
        {sentCode
          ? translateSignIn('codeSent', { destination: formatPhone(sentCode.destination) })
          : translate('changePhoneMessage')}
      </Text>
      {sentCode ? (
        <CodeEntry form={codeForm} sentCode={sentCode} onResent={setSentCode} />
      ) : (
        <PhoneField
          control={phoneForm.control}
          country={country}
          onCountryChange={setCountry}
          onSubmitEditing={phoneForm.submit}
        />
      )}
    </Sheet>
  );
}
