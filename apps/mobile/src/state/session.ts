import type { User } from '@superapp/domain/contract/accounts.ts';
import { getCountry, type Country } from '@superapp/domain/countries.ts';
import { atom, useAtomValue } from 'jotai';
import { createRequiredContext } from '../platform/create-required-context.ts';

export interface Session {
  token: string;
  user: User;
  /** True while a courier or staff member uses the customer screens. */
  isCustomerMode: boolean;
}

export const sessionAtom = atom<Session | null>(null);

/** Replaces the session's user, unless another user has signed in meanwhile. */
export const updateUserAtom = atom(null, (get, set, user: User) => {
  const session = get(sessionAtom);
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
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
