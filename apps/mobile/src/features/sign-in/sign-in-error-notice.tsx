import type { ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { Notice } from '../../ui/notice.tsx';
import { useSignInTexts } from './texts.ts';

/** Shows a form's `submitError`, or the sign-in wording if `error` means that the server is unreachable. */
export function SignInErrorNotice({ error, submitError }: { error: unknown; submitError?: string }): ReactNode {
  const translate = useSignInTexts();
  if (!submitError) return null;
  const isUnreachable = hasErrorCode(error, 'offline', 'network_error', 'internal_error');
  return <Notice tone="danger" message={isUnreachable ? translate('unreachable') : submitError} />;
}
