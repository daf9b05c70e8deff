import { useDraft } from '../../state/drafts.ts';

interface PromoCodeDraft {
  text: string;
  /** False while the user is still typing. Only an applied code is sent with a quote. */
  isApplied: boolean;
}

const EMPTY_DRAFT: PromoCodeDraft = { text: '', isApplied: false };

/** Shared by Home's promotions and every order form. */
export function usePromoCode(): [PromoCodeDraft, (draft: PromoCodeDraft | undefined) => void] {
  return useDraft('promoCode', EMPTY_DRAFT);
}
