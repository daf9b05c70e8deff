import { useSetAtom } from 'jotai';
import { useApiMutation } from '../../api/mutations.ts';
import { sessionAtom } from '../../state/session.ts';

/** The returned function ends the session on this device even if the server cannot be reached. */
export function useSignOut(): () => void {
  const setSession = useSetAtom(sessionAtom);
  const revokeSession = useApiMutation('POST /auth/sign-out');
  return () => {
    revokeSession.mutate({});
    setSession(null);
  };
}
