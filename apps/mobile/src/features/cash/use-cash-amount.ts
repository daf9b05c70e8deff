import { useDraft } from '../../state/drafts.ts';

/** 0 until the user chooses an amount. */
export function useCashAmount(): [number, (amount: number | undefined) => void] {
  return useDraft('cashAmount', 0);
}
