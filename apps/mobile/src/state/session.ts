import type { User } from '@superapp/domain/contract/accounts.ts';
import { getCountry, type Country } from '@superapp/domain/countries.ts';
import { atom, useAtomValue } from 'jotai';
import { createRequiredContext } from '../platform/create-required-context.ts';
import { cartAtom } from './cart.ts';
import { draftsAtom } from './drafts.ts';
import { recentAddressesAtom, selectedAddressAtom } from './selected-address.ts';

export interface Session {
  token: string;
  user: User;
  /** True while a courier or staff member uses the customer screens. */
  isCustomerMode: boolean;
}

export const sessionAtom = atom<Session | null>(null);

/** The role whose screens are shown. */
export const displayedRoleAtom = atom((get) => {
  const session = get(sessionAtom);
  return !session || session.isCustomerMode ? 'customer' : session.user.role;
});

/**
 * Replaces the session's user, unless another user has signed in meanwhile. A change of country discards the state
 * that refers to the previous country's merchants, places and currency.
 */
export const updateUserAtom = atom(null, (get, set, user: User) => {
  const session = get(sessionAtom);
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
  if (session.user.country && session.user.country !== user.country) {
    set(cartAtom, null);
    set(selectedAddressAtom, null);
    set(recentAddressesAtom, []);
    set(draftsAtom, {});
  }
  set(sessionAtom, { ...session, user });
});

/** Provided above every signed-in screen, so that a sign-out unmounts those screens before the value disappears. */
export const [UserContext, useUser] = createRequiredContext<User>('UserContext');

/** For screens after onboarding. */
export function useCountry(): Country {
  const { id, country } = useUser();
  if (!country) throw new Error(`userId=${id} has no country`);
  return getCountry(country);
}

export function useSessionToken(): string | undefined {
  return useAtomValue(sessionAtom)?.token;
}
