import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children in an interruptible render, so that what surrounds them is painted first. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
