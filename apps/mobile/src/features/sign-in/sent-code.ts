import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { SECOND_MS } from '@superapp/domain/timeouts.ts';
import { useApiClient } from '../../api/connection.ts';
import { useApiMutation } from '../../api/mutations.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { useDraft } from '../../state/drafts.ts';
import { createSingleFieldSchema } from './single-field-schema.ts';

export type CodeRecipient = Omit<RouteBody<'POST /auth/code'>, 'language'>;

export interface SentCode {
  recipient: CodeRecipient;
  /** The normalised phone number or e-mail address. */
  destination: string;
  resendAtMs: number;
}

export interface CodeValues {
  code: string;
}

export const SIGN_IN_CODE_SCHEMA = createSingleFieldSchema<CodeValues>('code', LIMITS.signInCodeLength);

export function useSendCode(): { sendCode: (recipient: CodeRecipient) => Promise<SentCode>; error: Error | null } {
  const apiClient = useApiClient();
  const language = useLanguage();
  const { mutateAsync, error } = useApiMutation('POST /auth/code');
  async function sendCode(recipient: CodeRecipient): Promise<SentCode> {
    const { destination, resendAfterSeconds } = await mutateAsync({ body: { ...recipient, language } });
    return { recipient, destination, resendAtMs: apiClient.getServerTimeMs() + resendAfterSeconds * SECOND_MS };
  }
  return { sendCode, error };
}

/** Persisted, because the system can end the app while the user reads the message in another one. */
export function usePendingSignIn(): [SentCode | null, (sentCode: SentCode) => void] {
  return useDraft<SentCode | null>('pendingSignIn', null);
}
