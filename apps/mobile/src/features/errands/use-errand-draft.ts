import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { ErrandKind } from '@superapp/domain/enums.ts';
import { useSetAtom } from 'jotai';
import { useDraft, writeDraftAtom } from '../../state/drafts.ts';

export const ERRAND_FORM_DRAFT_KEY = 'errand.form';

export interface Errand {
  errandKind: ErrandKind;
  pickup: Place;
  dropoff: Place;
  description: string;
  maxPurchase?: number;
  photoId?: string;
}

/** The validated errand that awaits checkout. Setting it discards the form's unsubmitted edits. */
export function useErrandDraft(): [Errand | undefined, (errand: Errand | undefined) => void] {
  const [errand, setErrand] = useDraft<Errand | undefined>('errand', undefined);
  const writeDraft = useSetAtom(writeDraftAtom);
  return [
    errand,
    (nextErrand) => {
      writeDraft(ERRAND_FORM_DRAFT_KEY, undefined);
      setErrand(nextErrand);
    },
  ];
}
