import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { RideClass } from '@superapp/domain/enums.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { useDraft } from '../../state/drafts.ts';

/** A stop that was set on the map is a `Point`, which the screen reverse-geocodes. */
interface RideDraft {
  /** Null stands for the selected address. */
  pickup: Point | Place | null;
  dropoff: Point | Place | null;
  vehicleClass: RideClass;
}

const EMPTY_DRAFT: RideDraft = { pickup: null, dropoff: null, vehicleClass: 'standard' };

export function useRideDraft(): [RideDraft, (draft: RideDraft | undefined) => void] {
  return useDraft('ride', EMPTY_DRAFT);
}
