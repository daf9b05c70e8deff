import { useAtom } from 'jotai';
import { scheduleRevocation } from '../../api/session-revocation.ts';
import { useServices } from '../../platform/services.ts';
import { sessionAtom } from '../../state/session.ts';

/** The returned function ends the session on this device even if the server cannot be reached. */
export function useSignOut(): () => void {
  const services = useServices();
  const [session, setSession] = useAtom(sessionAtom);
  return () => {
    if (!session) return;
    void scheduleRevocation(services, session.token)
      .catch(services.monitoring.captureError)
      .then(() => setSession(null));
  };
}
