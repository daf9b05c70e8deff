import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { RideClass } from '@superapp/domain/enums.ts';
import { useDraft } from '../../state/drafts.ts';

interface RideDraft {
  /** Null stands for the selected address. */
  pickup: Place | null;
  dropoff: Place | null;
  vehicleClass: RideClass;
}

const EMPTY_DRAFT: RideDraft = { pickup: null, dropoff: null, vehicleClass: 'standard' };

export function useRideDraft(): [RideDraft, (draft: RideDraft | undefined) => void] {
  return useDraft('ride', EMPTY_DRAFT);
}
