import { SECOND_MS } from '@superapp/domain/timeouts.ts';
import type { AuthorisationResult } from '../../adapters/payment-gateway.ts';
import type { PaymentRow, ServerContext, Transaction } from '../../context.ts';
import { defineWritePerColumnSet } from '../../db/statements.ts';
import { runTransaction } from '../../transaction.ts';
import { callGateway, GATEWAY_TIMEOUT_MS, getPaymentGateway } from './call-gateway.ts';
import { getCard } from './cards.ts';
import { PAYMENT_METHOD_POLICIES, requiresGateway } from './payment-methods.ts';
import { getPaymentState, lockPayment, postPaymentEntries, updatePayment } from './payment-records.ts';

/** Longer than the gateway timeout, so that a status query does not overtake the authorisation. */
const RECONCILIATION_DELAY_SECONDS = GATEWAY_TIMEOUT_MS / SECOND_MS + 5;
const ORPHANED_HOLD_DELAY_SECONDS = 30;

export type NewPayment = Pick<PaymentRow, 'id' | 'userId' | 'purpose' | 'method' | 'currency' | 'amount'> &
  Partial<Pick<PaymentRow, 'orderId' | 'merchantId' | 'paymentRequestId' | 'cashback' | 'settlementAmount'>> & {
    cardId?: string;
  };

export interface PaymentAttempt {
  payment: PaymentRow;
  /** Present if the payment is `pending` and must be passed to `requestAuthorisation` after the commit. */
  cardToken?: string;
}

const insertPayment = defineWritePerColumnSet<PaymentRow>((db, columns) => db.insertInto('payments').values(columns));

/** Records a payment. Wallet funds are held at once; a card attempt commits with its reconciliation job. */
export async function createPayment(
  transaction: Transaction,
  { cardId, ...fields }: NewPayment,
): Promise<PaymentAttempt> {
  const { context, db, now } = transaction;
  const isPending = requiresGateway(fields);
  if (isPending) getPaymentGateway(context);
  const card = isPending ? await getCard(db, fields.userId, cardId) : undefined;
  const payment: PaymentRow = {
    ...fields,
    status: isPending ? 'pending' : 'authorised',
    card: card ? { brand: card.brand, last4: card.last4 } : null,
    orderId: fields.orderId ?? null,
    merchantId: fields.merchantId ?? null,
    paymentRequestId: fields.paymentRequestId ?? null,
    settlementAmount: fields.settlementAmount ?? null,
    capturedAmount: 0,
    refundedAmount: 0,
    cashback: fields.cashback ?? 0,
    cashbackReversed: 0,
    declineReason: null,
    holdExpiresAt: null,
    createdAt: now,
  };
  await insertPayment(db, payment);

  await postPaymentEntries(
    transaction,
    payment,
    'hold',
    PAYMENT_METHOD_POLICIES[payment.method].createHoldEntries(payment.userId, payment.amount),
  );
  if (isPending)
    transaction.enqueueJob({
      name: 'reconcile_payment',
      data: { paymentId: payment.id },
      delaySeconds: RECONCILIATION_DELAY_SECONDS,
    });
  return { payment, cardToken: card?.providerToken };
}

/** Applies a result from a response, a callback or a status query. Repeated and reordered results have one effect. */
export function recordAuthorisationResult(
  context: ServerContext,
  paymentId: string,
  result: AuthorisationResult,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const pendingPayment = await lockPayment(transaction, paymentId);
    if (pendingPayment.status === 'declined' && result.status !== 'declined') {
      transaction.enqueueJob({ name: 'void_orphaned_hold', data: { paymentId } });
    }
    if (pendingPayment.status !== 'pending' || result.status === 'unknown') return;

    const payment = await updatePayment(
      transaction,
      pendingPayment,
      result.status === 'approved'
        ? { status: 'authorised', holdExpiresAt: result.expiresAt }
        : { status: 'declined', declineReason: result.reason },
    );
    if (payment.status === 'authorised' && payment.settlementAmount !== null)
      transaction.enqueueJob({ name: 'settle_payment', data: { paymentId } });
    // A request that the acquirer had not received may still be in transit.
    if (payment.declineReason === 'not_processed') {
      transaction.enqueueJob({
        name: 'void_orphaned_hold',
        data: { paymentId },
        delaySeconds: ORPHANED_HOLD_DELAY_SECONDS,
      });
    }
    await context.paymentPurposePolicies[payment.purpose].handleGatewayResult?.(transaction, payment);
  });
}

/** Call it after the transaction of `createPayment` has committed. */
export async function requestAuthorisation(
  context: ServerContext,
  { payment, cardToken }: PaymentAttempt,
): Promise<void> {
  if (!cardToken) return;
  const { id: paymentId, amount, currency } = payment;
  const result = await callGateway(context, (gateway) => gateway.authorise({ paymentId, cardToken, amount, currency }));
  await recordAuthorisationResult(context, paymentId, result);
}

/** Job: resolves a payment whose authorisation result never arrived. */
export async function reconcilePayment(context: ServerContext, paymentId: string): Promise<void> {
  const { status } = await getPaymentState(context.db, paymentId);
  if (status !== 'pending') return;
  const result = await callGateway(context, (gateway) => gateway.getPaymentStatus({ paymentId }));
  if (result.status === 'unknown') throw new Error(`The status of paymentId=${paymentId} is unknown`);
  await recordAuthorisationResult(
    context,
    paymentId,
    result.status === 'not_found' ? { status: 'declined', reason: 'not_processed' } : result,
  );
}

/** Job: releases a hold that the acquirer may have created for a payment that is recorded as declined. */
export async function voidOrphanedHold(context: ServerContext, paymentId: string): Promise<void> {
  const { status } = await callGateway(context, (gateway) => gateway.voidAuthorisation({ paymentId }));
  if (status === 'unknown') throw new Error(`The void of paymentId=${paymentId} has an unknown result`);
}
