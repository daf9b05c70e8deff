import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AppServices } from '../platform/services.ts';
import { eraseUserStorage, persistSession, type Store } from '../state/persistence.ts';
import { sessionAtom } from '../state/session.ts';
import { openSessionScope, type SessionScope } from './session-scope.ts';

/**
 * Restores the stored session and keeps one scope open for the current token. When the user changes, the previous
 * user's device data is erased. Returns null while a scope is opening.
 */
export function useSessionScope(services: AppServices, store: Store): SessionScope | null {
  const [scope, setScope] = useState<SessionScope | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    let currentScope: SessionScope | null = null;
    const cleanupFunctions: (() => void)[] = [];

    async function synchronizeScope(): Promise<void> {
      const session = store.get(sessionAtom);
      if (currentScope?.token === (session?.token ?? null)) return;
      currentScope?.close();
      if (currentScope && currentScope.userId !== session?.user.id)
        await eraseUserStorage(services.storage, currentScope.userId);
      currentScope = await openSessionScope(services, store, session);
      setScope(currentScope);
    }

    // Steps are chained so that two scopes never write the same atoms concurrently.
    let lastStep = Promise.resolve();
    function enqueueStep(step: () => Promise<void> | void): void {
      lastStep = lastStep.then(step).catch(showBoundary);
    }

    enqueueStep(async () => {
      const [stopPersisting] = await Promise.all([
        persistSession(store, services),
        services.loadFonts().catch(services.monitoring.captureError),
      ]);
      cleanupFunctions.push(
        stopPersisting,
        store.sub(sessionAtom, () => enqueueStep(synchronizeScope)),
      );
      await synchronizeScope();
    });
    return () =>
      enqueueStep(() => {
        cleanupFunctions.forEach((cleanUp) => cleanUp());
        currentScope?.close();
      });
  }, [services, store, showBoundary]);

  return scope;
}
