import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { createOptionalTextRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import type { StringSchema } from 'joi';
import { useRef, useState } from 'react';
import { useServices } from '../../platform/services.ts';
import { requiresDirections } from './requires-directions.ts';
import { useResolvedPlace } from './use-resolved-place.ts';

/** A place's note remains valid while the pin is within this distance of it. */
const NOTE_RADIUS_KM = 0.2;

type LocationStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

export interface MapPin {
  country: CountryCode;
  place: Place;
  hasMoved: boolean;
  /** True if a courier could not find the place by `place.text`. */
  isNoteRequired: boolean;
  noteRule: StringSchema;
  /** The note of the initial place, once the pin is beyond `NOTE_RADIUS_KM`. */
  staleNote: string | null | undefined;
  /** `resetCount` increases when the camera must return to an unchanged `point`. */
  camera: { point: Point; resetCount: number };
  locationStatus: LocationStatus;
  searchText: string;
  setSearchText: (text: string) => void;
  /** True while search results replace the form, which must then not be submitted. */
  isSearching: boolean;
  /** Follows the map's centre without moving the camera. */
  followCenter: (point: Point) => void;
  /** Moves the pin and the camera. A point without `text` is reverse-geocoded. */
  moveTo: (target: Point | Place) => void;
  moveToDevicePosition: () => Promise<void>;
}

export function useMapPin(
  initialTarget: Point | Place,
  country: CountryCode,
  { isNoteOptional }: { isNoteOptional?: boolean } = {},
): MapPin {
  const { location } = useServices();
  const [origin] = useState<Point & Partial<Place>>(initialTarget);
  const [pin, setPin] = useState({ target: initialTarget, hasMoved: false });
  const place = useResolvedPlace(pin.target, country);
  const [camera, setCamera] = useState<MapPin['camera']>({ point: place, resetCount: 0 });
  const [locationStatus, setLocationStatus] = useState<LocationStatus>('idle');
  const [searchText, setSearchText] = useState('');
  const moveCountRef = useRef(0);

  function followCenter(target: Point | Place): void {
    moveCountRef.current += 1;
    setPin({ target, hasMoved: true });
  }

  function moveTo(target: Point | Place): void {
    followCenter(target);
    setCamera(({ point, resetCount }) => ({
      point: target,
      resetCount: point.lat === target.lat && point.lng === target.lng ? resetCount + 1 : resetCount,
    }));
  }

  async function moveToDevicePosition(): Promise<void> {
    const initialMoveCount = moveCountRef.current;
    setLocationStatus('locating');
    try {
      if (!(await location.requestPermission())) return setLocationStatus('denied');
      const { lat, lng } = await location.getCurrentPosition();
      // A late position must not replace a place that the user chose meanwhile.
      if (moveCountRef.current === initialMoveCount) moveTo({ lat, lng });
      setLocationStatus('idle');
    } catch {
      setLocationStatus('unavailable');
    }
  }

  const isNoteRequired = !isNoteOptional && requiresDirections(place, country);
  const noteRule = (isNoteRequired ? createTextRule : createOptionalTextRule)(LIMITS.noteLength);
  return {
    country,
    place,
    hasMoved: pin.hasMoved,
    isNoteRequired,
    noteRule,
    staleNote: calculateDistanceKm(origin, place) > NOTE_RADIUS_KM ? origin.note : undefined,
    camera,
    locationStatus,
    searchText,
    setSearchText,
    isSearching: searchText.trim() !== '',
    followCenter,
    moveTo,
    moveToDevicePosition,
  };
}
