import { atom } from 'jotai';
import { sessionAtom } from './session.ts';

interface RequestedScreen {
  /** A URL path without the base path, such as `/orders/{id}`. */
  path: string;
  isCustomerMode: boolean;
}

/** Read and cleared by the navigator of the requested mode, once it is mounted. */
export const requestedScreenAtom = atom<RequestedScreen | null>(null);

/** Opens a screen from outside the navigators, switching to or from the customer screens if needed. */
export const openScreenAtom = atom(null, (get, set, path: string, requestedMode?: { isCustomerMode: boolean }) => {
  const session = get(sessionAtom);
  if (!session) return;
  const { isCustomerMode } = requestedMode ?? session;
  if (isCustomerMode !== session.isCustomerMode) set(sessionAtom, { ...session, isCustomerMode });
  set(requestedScreenAtom, { path, isCustomerMode });
});
