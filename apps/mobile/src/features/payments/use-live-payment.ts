import type { Payment } from '@superapp/domain/contract/payments.ts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { createQueryKey, invalidateRoutes, useApiQuery } from '../../api/queries.ts';

const UNRESOLVED_REFETCH_INTERVAL_MS = 3000;

/** True while the gateway's result is unknown. */
export function isPaymentUnresolved(payment: Payment | undefined): boolean {
  return payment?.status === 'pending' || payment?.status === 'authorised';
}

/** The error of a payment that ended without a capture. */
export function findPaymentError(payment: Payment | undefined): ApiError | undefined {
  if (!payment || payment.status === 'captured' || isPaymentUnresolved(payment)) return undefined;
  return new ApiError('payment_declined', `paymentId=${payment.id} has status=${payment.status}`, 402, {
    reason: payment.declineReason ?? 'not_processed',
  });
}

/** Follows the payment that a command returned until it is resolved. `onCaptured` is called once per payment. */
export function useLivePayment(
  sentPayment: Payment | undefined,
  onCaptured?: (payment: Payment) => void,
): Payment | undefined {
  const queryClient = useQueryClient();
  const input = sentPayment && isPaymentUnresolved(sentPayment) ? { params: { paymentId: sentPayment.id } } : null;
  const cachedPayment = input && queryClient.getQueryData(createQueryKey('GET /payments/{paymentId}', input));
  const refetchInterval = isPaymentUnresolved(cachedPayment ?? sentPayment) && UNRESOLVED_REFETCH_INTERVAL_MS;
  const payment = useApiQuery('GET /payments/{paymentId}', input, { refetchInterval }).data ?? sentPayment;

  const capturedPaymentId = payment?.status === 'captured' ? payment.id : null;
  const handleCapture = useEffectEvent(() => {
    invalidateRoutes(queryClient, 'GET /wallet', 'GET /wallet/transactions', 'POST /orders/quote');
    if (payment) onCaptured?.(payment);
  });
  useEffect(() => {
    if (capturedPaymentId) handleCapture();
  }, [capturedPaymentId]);
  return payment;
}
