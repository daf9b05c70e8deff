import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useMemo } from 'react';

/** Unsubmitted input by key. It is persisted per user, so it must never hold card fields or one-time codes. */
export const draftsAtom = atom<Record<string, unknown>>({});

/** An undefined value removes the draft. */
export const writeDraftAtom = atom(null, (get, set, key: string, value: unknown) => {
  set(draftsAtom, { ...get(draftsAtom), [key]: value });
});

/** Like `useState`, but the value survives navigation and restarts, and is shared by the users of `key`. */
export function useDraft<Value>(key: string, defaultValue: Value): [Value, (value: Value | undefined) => void] {
  const valueAtom = useMemo(() => atom((get) => get(draftsAtom)[key] as Value | undefined), [key]);
  const writeDraft = useSetAtom(writeDraftAtom);
  const setValue = useCallback((value: Value | undefined) => writeDraft(key, value), [key, writeDraft]);
  return [useAtomValue(valueAtom) ?? defaultValue, setValue];
}
