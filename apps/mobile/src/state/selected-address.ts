import type { Place } from '@superapp/domain/contract/primitives.ts';
import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { atom } from 'jotai';

const MAX_RECENT_ADDRESSES = 5;
const SAME_POINT_TOLERANCE_KM = 0.02;

export interface SelectedAddress extends Place {
  /** Present if the address is saved. */
  id?: string;
  label?: string;
}

export const selectedAddressAtom = atom<SelectedAddress | null>(null);

/** The `lat` and `lng` parameters of catalogue queries. Undefined while no address is selected. */
export const selectedPointAtom = atom((get): Point | undefined => {
  const address = get(selectedAddressAtom);
  return address ? { lat: address.lat, lng: address.lng } : undefined;
});

/** Most recent first. */
export const recentAddressesAtom = atom<SelectedAddress[]>([]);

export function isSamePoint(first: Point, second: Point): boolean {
  return calculateDistanceKm(first, second) < SAME_POINT_TOLERANCE_KM;
}

/** Removes the properties that a saved address has beyond those of `Place`. */
export function convertToPlace({ lat, lng, text, note }: Place): Place {
  return { lat, lng, text, note: note ?? undefined };
}

/** The selected address as an order's stop. */
export const selectedPlaceAtom = atom((get) => {
  const address = get(selectedAddressAtom);
  return address && convertToPlace(address);
});

export const addRecentAddressAtom = atom(null, (get, set, place: Place) => {
  const otherAddresses = get(recentAddressesAtom).filter((address) => !isSamePoint(address, place));
  set(recentAddressesAtom, [convertToPlace(place), ...otherAddresses].slice(0, MAX_RECENT_ADDRESSES));
});
