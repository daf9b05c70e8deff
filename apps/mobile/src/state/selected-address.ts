import type { Place } from '@superapp/domain/contract/primitives.ts';
import { atom } from 'jotai';

export interface SelectedAddress extends Place {
  /** Present if the address is saved. */
  id?: string;
  label?: string;
}

export const selectedAddressAtom = atom<SelectedAddress | null>(null);

/** Most recent first. */
export const recentAddressesAtom = atom<SelectedAddress[]>([]);
