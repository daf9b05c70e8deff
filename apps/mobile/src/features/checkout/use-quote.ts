import type { Quote, QuoteRequest } from '@superapp/domain/contract/order-schemas.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { ApiError, isTransientError } from '../../api/api-error.ts';
import { useApiQuery } from '../../api/queries.ts';
import { usePromoCode } from './use-promo-code.ts';

const QUOTE_OPTIONS = { keepsPreviousData: true, staleTime: 0, refetchInterval: MINUTE_MS };

export interface QuoteResult {
  /** The previous request's quote while `isUpdating`. Undefined after a refusal. */
  quote: Quote | undefined;
  isUpdating: boolean;
  error: Error | null;
  /** Why the promo code does not apply. `quote` then has no discount. */
  promoError: Error | null;
  refetch: () => void;
}

/** Prices `request` with the applied promo code, or without it if the server refuses the code. */
export function useQuote(request: QuoteRequest | null): QuoteResult {
  const [{ text, isApplied }] = usePromoCode();
  const hasPromoCode = isApplied && request !== null && ORDER_TYPE_TRAITS[request.type].discountScope !== 'none';
  const discounted = useApiQuery(
    'POST /orders/quote',
    hasPromoCode ? { body: { ...request, promoCode: text } } : null,
    QUOTE_OPTIONS,
  );
  const undiscounted = useApiQuery('POST /orders/quote', request && { body: request }, QUOTE_OPTIONS);

  const promoError =
    discounted.error instanceof ApiError && discounted.error.code.startsWith('promotion_') ? discounted.error : null;
  const { data, error, isPlaceholderData, refetch } = hasPromoCode && !promoError ? discounted : undiscounted;
  // A failed refresh leaves the quote usable, because placement verifies its total.
  const blockingError = data && isTransientError(error) ? null : error;
  return {
    quote: blockingError ? undefined : (data ?? undiscounted.data),
    isUpdating: request !== null && !blockingError && (isPlaceholderData || !data),
    error: blockingError,
    promoError,
    refetch: () => void refetch(),
  };
}
