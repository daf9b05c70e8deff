import { DomainError } from '@superapp/domain/errors.ts';
import { calculateProportion } from '@superapp/domain/money.ts';
import { randomUUID } from 'node:crypto';
import type { PaymentRow, ServerContext, Transaction } from '../../context.ts';
import { runTransaction } from '../../transaction.ts';
import { lockWallet } from '../ledger/balances.ts';
import type { AccountReference, LedgerEntry } from '../ledger/ledger-entry.ts';
import { lockUserAgainstDeletion } from '../users/user-queries.ts';
import { callGateway } from './call-gateway.ts';
import { requiresGateway } from './payment-methods.ts';
import { lockPayment, postPaymentEntries, updatePayment } from './payment-records.ts';

export interface RefundRequest {
  amount: number;
  reason: string;
  createdBy: string;
  /** The account that bears the refund. */
  fundingAccount: AccountReference;
}

/** Returns cashback to the merchant. The part that the wallet cannot cover becomes an outstanding balance. */
async function createCashbackReversalEntries(
  transaction: Transaction,
  payment: PaymentRow,
  amount: number,
  walletCredit: number,
): Promise<LedgerEntry[]> {
  if (amount === 0 || !payment.merchantId) return [];
  const { balance } = await lockWallet(transaction, payment.userId, payment.currency);
  const coveredAmount = Math.min(amount, balance + walletCredit);
  return [
    { account: 'wallet', ownerId: payment.userId, type: 'cashback', amount: -coveredAmount },
    { account: 'outstanding', ownerId: payment.userId, type: 'cashback', amount: coveredAmount - amount },
    { account: 'merchant', ownerId: payment.merchantId, amount },
  ];
}

/** Refunds part of a locked payment to its card, or to the wallet if it was paid by wallet or in cash. */
export async function refundPayment(
  transaction: Transaction,
  payment: PaymentRow,
  { amount, reason, createdBy, fundingAccount }: RefundRequest,
): Promise<void> {
  const refundableAmount = payment.capturedAmount - payment.refundedAmount;
  if (amount > refundableAmount) {
    throw new DomainError('refund_exceeds_payment', `amount=${amount} exceeds refundableAmount=${refundableAmount}`, {
      field: 'amount',
      currency: payment.currency,
      amount: refundableAmount,
    });
  }
  // The reversal follows the cumulative refund, so any split of a full refund reverses the cashback exactly.
  const refundedAmount = payment.refundedAmount + amount;
  const cashbackReversed = calculateProportion(payment.cashback, refundedAmount, payment.capturedAmount);
  await updatePayment(transaction, payment, { refundedAmount, cashbackReversed });

  const refundId = randomUUID();
  const isCardRefund = requiresGateway(payment);
  await transaction.db
    .insertInto('refunds')
    .values({
      id: refundId,
      paymentId: payment.id,
      amount,
      reason: reason.trim(),
      status: isCardRefund ? 'pending' : 'refunded_to_wallet',
      createdBy,
      createdAt: transaction.now,
    })
    .execute();
  const entries: LedgerEntry[] = [
    { ...fundingAccount, amount: -amount },
    isCardRefund
      ? { account: 'clearing', ownerId: refundId, amount }
      : { account: 'wallet', ownerId: payment.userId, type: 'refund', amount },
    ...(await createCashbackReversalEntries(
      transaction,
      payment,
      cashbackReversed - payment.cashbackReversed,
      isCardRefund ? 0 : amount,
    )),
  ];
  await postPaymentEntries(transaction, payment, 'refund', entries, refundId);
  if (isCardRefund) transaction.enqueueJob({ name: 'send_refund', data: { refundId } });
}

/**
 * A refund by an admin or a merchant. A deleted payer can be refunded only to a card, and `reason` is dropped, because
 * no later deletion would erase it. Returns the stored reason.
 */
export async function refundPayer(
  transaction: Transaction,
  paymentId: string,
  request: RefundRequest,
): Promise<string> {
  const payerId = transaction.db.selectFrom('payments').select('userId').where('payments.id', '=', paymentId);
  const { isDeleted } = await lockUserAgainstDeletion(transaction, payerId);
  const payment = await lockPayment(transaction, paymentId);
  if (isDeleted && !requiresGateway(payment))
    throw new DomainError('recipient_deleted', `The payer of paymentId=${paymentId} is deleted and has no wallet`);
  const reason = isDeleted ? '' : request.reason;
  await refundPayment(transaction, payment, { ...request, reason });
  return reason;
}

/** Job: sends a card refund to the gateway. If the gateway refuses it, the amount goes to the wallet. */
export async function sendRefund(context: ServerContext, refundId: string): Promise<void> {
  const { status, paymentId, amount } = await context.db
    .selectFrom('refunds')
    .selectAll()
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow();
  if (status !== 'pending') return;
  const result = await callGateway(context, (gateway) => gateway.refund({ paymentId, refundId, amount }));
  if (result.status === 'unknown') throw new Error(`refundId=${refundId} has an unknown result`);
  const isApproved = result.status === 'approved';
  if (!isApproved)
    context.logger.error(`The gateway declined refundId=${refundId}; amount=${amount} is credited to the wallet`);

  await runTransaction(context, async (transaction) => {
    const payment = await lockPayment(transaction, paymentId);
    const { numUpdatedRows } = await transaction.db
      .updateTable('refunds')
      .set({ status: isApproved ? 'refunded_to_card' : 'refunded_to_wallet' })
      .where(({ and }) => and({ id: refundId, status: 'pending' }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) return;
    const destination: AccountReference = isApproved
      ? { account: 'gateway' }
      : { account: 'wallet', ownerId: payment.userId, type: 'refund' };
    await postPaymentEntries(
      transaction,
      payment,
      'refund_result',
      [
        { account: 'clearing', ownerId: refundId, amount: -amount },
        { ...destination, amount },
      ],
      refundId,
    );
  });
}
