import { atom, useAtom, useAtomValue } from 'jotai';
import { useEffect, useId, useLayoutEffect, useState } from 'react';

const DOUBLE_PRESS_WINDOW_MS = 400;

/** The last id is that of the topmost sheet. */
const openSheetIdsAtom = atom<string[]>([]);

export function useHasOpenSheet(): boolean {
  return useAtomValue(openSheetIdsAtom).length > 0;
}

/** Registers a sheet while it is mounted. `isCovered` is true while another sheet is open above it. */
export function useSheetRegistration(): { isCovered: boolean } {
  const sheetId = useId();
  const [openSheetIds, setOpenSheetIds] = useAtom(openSheetIdsAtom);
  useLayoutEffect(() => {
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setOpenSheetIds]);
  return { isCovered: openSheetIds.slice(0, -1).includes(sheetId) };
}

/**
 * True for `DOUBLE_PRESS_WINDOW_MS` after the caller mounts and after a sheet opens or closes. Primary buttons share
 * one position, so the second press of a double press lands on the button that replaced the pressed one.
 */
export function useIsInDoublePressWindow(): boolean {
  const openSheetIds = useAtomValue(openSheetIdsAtom);
  const [settledSheetIds, setSettledSheetIds] = useState<string[]>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledSheetIds(openSheetIds), DOUBLE_PRESS_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [openSheetIds]);
  return settledSheetIds !== openSheetIds;
}
