import { atom } from 'jotai';

export const GPS_MODES = ['simulated', 'noSignal', 'denied', 'device'] as const;

export const gpsModeAtom = atom<(typeof GPS_MODES)[number]>('simulated');
/** Whether the simulated position moves toward the next stop of the signed-in courier's job. */
export const isDrivingAtom = atom(false);
/** Off by default, so that the dev app makes no request outside the machine. */
export const hasStreetMapAtom = atom(false);
export const latestCodeAtom = atom<string | null>(null);
