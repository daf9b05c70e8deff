import { LIMITS } from '@superapp/domain/limits.ts';
import { useTransition, type ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { formatCountdown } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { FormCodeField } from '../../ui/code-field.tsx';
import { useShowErrorToast, useShowToast } from '../../ui/toast.tsx';
import type { AppForm } from '../../ui/use-app-form.ts';
import { useSendCode, type CodeValues, type SentCode } from './sent-code.ts';
import { useSignInTexts } from './texts.ts';

interface ResendButtonProps {
  sentCode: SentCode;
  onResent: (sentCode: SentCode) => void;
}

function ResendButton({ sentCode, onResent }: ResendButtonProps): ReactNode {
  const translate = useSignInTexts();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const { sendCode } = useSendCode();
  const [isSending, startSending] = useTransition();
  const remainingMs = sentCode.resendAtMs - useServerTimeMs();

  async function resendCode(): Promise<void> {
    onResent(await sendCode(sentCode.recipient));
    showToast(translate('resent'));
  }

  return (
    <Button
      variant="link"
      size="small"
      label={
        remainingMs > 0
          ? translate('resendCountdown', { countdown: formatCountdown(remainingMs) })
          : translate('resend')
      }
      isDisabled={remainingMs > 0}
      isLoading={isSending}
      onPress={() => startSending(() => resendCode().catch(showErrorToast))}
    />
  );
}

/** The one-time code's field, which submits `form` when it is complete, and the resend countdown. */
export function CodeEntry({
  form,
  sentCode,
  onResent,
}: ResendButtonProps & { form: AppForm<CodeValues, CodeValues> }): ReactNode {
  const translate = useSignInTexts();
  return (
    <>
      <FormCodeField
        control={form.control}
        name="code"
        label={translate('code')}
        length={LIMITS.signInCodeLength}
        autoComplete="one-time-code"
        autoFocus
        onComplete={form.submit}
        onSubmitEditing={form.submit}
      />
      <ResendButton
        sentCode={sentCode}
        onResent={(resentCode) => {
          form.reset();
          onResent(resentCode);
        }}
      />
    </>
  );
}
