import type { DeletionPreview } from '@superapp/domain/contract/accounts.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { lockPayment } from '../payments/payment-records.ts';
import { refundPayment } from '../payments/refund-payment.ts';

export type WalletClosure = DeletionPreview['wallets'][number] & { refunds: { paymentId: string; amount: number }[] };

/**
 * Replays the wallet's history on the rule that payments spend cashback first, which leaves the user the largest
 * refund. A hold that was released spent nothing.
 */
async function calculateUnspentCashback(db: Database, { userId, currency }: Row<'wallets'>): Promise<number> {
  const history = await db
    .selectFrom('walletTransactions')
    .innerJoin('payments', 'payments.id', 'walletTransactions.paymentId')
    .select(['type', 'walletTransactions.amount', 'capturedAmount', 'refundedAmount'])
    .where(({ and }) => and({ 'walletTransactions.userId': userId, 'walletTransactions.currency': currency }))
    .where('type', 'in', ['cashback', 'payment'])
    .orderBy('walletTransactions.sequence')
    .execute();
  return history.reduce(
    (cashback, { type, amount, capturedAmount, refundedAmount }) =>
      Math.max(0, cashback + (type === 'cashback' ? amount : refundedAmount - capturedAmount)),
    0,
  );
}

/** Held funds count as available, because deletion cancels the orders that hold them. Newer top-ups are refunded first. */
export async function planWalletClosure(db: Database, wallet: Row<'wallets'>): Promise<WalletClosure> {
  const { userId, currency } = wallet;
  const funds = wallet.balance + wallet.held;
  const outstandingDeducted = Math.min(funds, wallet.outstandingBalance);
  const topUps = await db
    .selectFrom('payments')
    .select(['id', 'capturedAmount', 'refundedAmount'])
    .where(({ and }) => and({ userId, currency, purpose: 'topup', status: 'captured' }))
    .orderBy('sequence', 'desc')
    .execute();

  let unrefundedAmount = funds - Math.max(outstandingDeducted, await calculateUnspentCashback(db, wallet));
  const refunds: WalletClosure['refunds'] = [];
  for (const { id, capturedAmount, refundedAmount } of topUps) {
    const amount = Math.min(unrefundedAmount, capturedAmount - refundedAmount);
    if (amount <= 0) continue;
    refunds.push({ paymentId: id, amount });
    unrefundedAmount -= amount;
  }
  const refundedToCards = sumAmounts(refunds.map((refund) => refund.amount));
  return {
    currency,
    outstandingDeducted,
    refundedToCards,
    forfeited: funds - outstandingDeducted - refundedToCards,
    refunds,
  };
}

/** Empties a locked wallet that holds nothing. An outstanding balance that it cannot cover is written off. */
export async function closeWallet(transaction: Transaction, wallet: Row<'wallets'>): Promise<void> {
  const { userId, currency, outstandingBalance } = wallet;
  const { outstandingDeducted, forfeited, refunds } = await planWalletClosure(transaction.db, wallet);
  for (const { paymentId, amount } of refunds) {
    await refundPayment(transaction, await lockPayment(transaction, paymentId), {
      amount,
      reason: 'account_deleted',
      createdBy: userId,
      fundingAccount: { account: 'wallet', ownerId: userId, type: 'topup' },
    });
  }
  const remainingBalance = outstandingDeducted + forfeited;
  await postLedgerTransaction(transaction, {
    kind: 'account_closure',
    referenceId: randomUUID(),
    currency,
    entries: [
      { account: 'wallet', ownerId: userId, type: 'payment', amount: -remainingBalance },
      { account: 'outstanding', ownerId: userId, amount: outstandingBalance },
      { account: 'platform', amount: remainingBalance - outstandingBalance },
    ],
  });
}
