import type { createStore, PrimitiveAtom } from 'jotai';
import type { AppServices, KeyValueStorage } from '../platform/services.ts';
import { cartAtom } from './cart.ts';
import { draftsAtom } from './drafts.ts';
import { recentAddressesAtom, selectedAddressAtom } from './selected-address.ts';
import { sessionAtom } from './session.ts';

export type Store = ReturnType<typeof createStore>;
type PersistedAtom<Value> = PrimitiveAtom<Value> & { init: Value };

/** The number is the storage format's version. A new version needs a migration from every released one. */
const KEY_PREFIX = 'superapp.1';
export const SESSION_STORAGE_KEY = `${KEY_PREFIX}.session`;
export const SIGNED_OUT_TOKEN_STORAGE_KEY = `${KEY_PREFIX}.signedOutToken`;
const USER_RECORD_NAMES = [
  'cart',
  'selectedAddress',
  'recentAddresses',
  'drafts',
  'queryCache',
  'idempotencyKeys',
] as const;
type UserRecordName = (typeof USER_RECORD_NAMES)[number];

/** `userId` is null before sign-in. The write queue outlives a sign-out, unlike the other records. */
export function getUserStorageKey(userId: string | null, recordName: UserRecordName | 'writeQueue'): string {
  return `${KEY_PREFIX}.${userId ?? 'anonymous'}.${recordName}`;
}

/** Loads the stored value into the atom, then stores each change. Resolves to the function that stops storing. */
async function persistAtom<Value>(
  store: Store,
  persistedAtom: PersistedAtom<Value>,
  storage: KeyValueStorage,
  key: string,
  onError: (error: unknown) => void,
): Promise<() => void> {
  store.set(persistedAtom, persistedAtom.init);
  try {
    const storedText = await storage.getItem(key);
    if (storedText !== null) store.set(persistedAtom, JSON.parse(storedText) as Value);
  } catch (error) {
    onError(error);
  }
  return store.sub(persistedAtom, () => {
    const value = store.get(persistedAtom);
    (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value))).catch(onError);
  });
}

export function persistSession(store: Store, { secureStorage, monitoring }: AppServices): Promise<() => void> {
  return persistAtom(store, sessionAtom, secureStorage, SESSION_STORAGE_KEY, monitoring.captureError);
}

export async function persistUserState(
  store: Store,
  { storage, monitoring }: AppServices,
  userId: string | null,
): Promise<() => void> {
  const persistRecord = <Value>(persistedAtom: PersistedAtom<Value>, recordName: UserRecordName): Promise<() => void> =>
    persistAtom(store, persistedAtom, storage, getUserStorageKey(userId, recordName), monitoring.captureError);
  const unsubscribeFunctions = await Promise.all([
    persistRecord(cartAtom, 'cart'),
    persistRecord(selectedAddressAtom, 'selectedAddress'),
    persistRecord(recentAddressesAtom, 'recentAddresses'),
    persistRecord(draftsAtom, 'drafts'),
  ]);
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

export async function eraseUserStorage(storage: KeyValueStorage, userId: string | null): Promise<void> {
  await Promise.all(USER_RECORD_NAMES.map((recordName) => storage.removeItem(getUserStorageKey(userId, recordName))));
}
