import type { OrderRequest, QuoteRequest } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderType } from '@superapp/domain/enums.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { isTransientError } from '../../api/api-error.ts';
import { useServerTimeMs } from '../../api/connection.ts';
import { KEY_TTL_MS } from '../../api/idempotent-sender.ts';
import { useOrderCommand } from '../../api/orders.ts';
import { invalidateRoutes } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { useDraft } from '../../state/drafts.ts';
import { usePaymentSelection, type PaymentSelection } from '../payments/use-payment-selection.ts';
import { usePromoCode } from './use-promo-code.ts';
import { useQuote, type QuoteResult } from './use-quote.ts';

/** A placement whose final answer has not arrived. */
interface UnansweredAttempt {
  /** The serialized `QuoteRequest`. */
  requestKey: string;
  body: OrderRequest;
  sentAtMs: number;
}

interface OrderPlacementOptions {
  type: OrderType;
  /** Null while the form is incomplete. */
  request: Omit<QuoteRequest, 'type'> | null;
  attachments?: Pick<OrderRequest, 'note' | 'photoId'>;
  /** Discards the form's own state. */
  onPlaced: () => void;
}

export interface OrderPlacement extends QuoteResult {
  type: OrderType;
  selection: PaymentSelection;
  /** The amount that `placeOrder` confirms. */
  total: number | undefined;
  /** True if an earlier attempt may have created the order. `placeOrder` then repeats that attempt. */
  isUnconfirmed: boolean;
  isPlacing: boolean;
  /** The last attempt's error, until the request or the payment method changes. */
  placementError: Error | null;
  placeOrder: () => void;
}

/** Quote, payment and placement for every order type. A success replaces the form with Tracking. */
export function useOrderPlacement({
  type,
  request: requestFields,
  attachments,
  onPlaced,
}: OrderPlacementOptions): OrderPlacement {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const nowMs = useServerTimeMs(MINUTE_MS);
  const [, setPromoCode] = usePromoCode();
  const request = requestFields && { type, ...requestFields };
  const quoteResult = useQuote(request);
  const { quote } = quoteResult;
  const selection = usePaymentSelection(ORDER_TYPE_TRAITS[type].paymentMethods, {
    amount: quote?.total,
    outstandingBalance: quote?.outstandingBalance,
  });

  // An order whose response was lost has used its promotion, balance and allowance, so a new quote can differ.
  // Only the original body maps to the stored idempotency key.
  const [attempt, setAttempt] = useDraft<UnansweredAttempt | undefined>(`placement.${type}`, undefined);
  const [submission, setSubmission] = useState<{ inputKey: string; isRetry: boolean }>();
  const requestKey = JSON.stringify(request);
  const inputKey = JSON.stringify([request, selection.payment]);
  const repeatedBody =
    attempt?.requestKey === requestKey && nowMs - attempt.sentAtMs < KEY_TTL_MS ? attempt.body : undefined;

  const command = useOrderCommand('POST /orders', {
    invalidates: ['GET /wallet', 'GET /promotions', 'GET /service-area'],
    onSuccess: (order, { body }) => {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Tracking', params: { orderId: order.id } }] });
      setAttempt(undefined);
      if (body.promoCode) setPromoCode(undefined);
      onPlaced();
    },
    onError: (error) => {
      if (isTransientError(error)) return;
      setAttempt(undefined);
      invalidateRoutes(
        queryClient,
        'POST /orders/quote',
        'GET /merchants/{merchantId}',
        'GET /merchants/{merchantId}/items',
        'GET /service-area',
        'GET /wallet',
        'GET /cards',
      );
    },
  });

  function placeOrder(): void {
    const body =
      repeatedBody ??
      (request &&
        quote && {
          ...request,
          ...attachments,
          ...selection.payment,
          promoCode: quote.promoCode ?? undefined,
          expectedTotal: quote.total,
        });
    if (!body || !onlineManager.isOnline()) return;
    if (!repeatedBody) setAttempt({ requestKey, body, sentAtMs: nowMs });
    setSubmission({ inputKey, isRetry: repeatedBody !== undefined });
    command.mutate({ body });
  }

  return {
    ...quoteResult,
    type,
    selection,
    total: repeatedBody?.expectedTotal ?? quote?.total,
    isUnconfirmed: repeatedBody !== undefined && (!command.isPending || submission?.isRetry === true),
    isPlacing: command.isPending,
    placementError: submission?.inputKey === inputKey ? command.error : null,
    placeOrder,
  };
}
