import type { Currency } from '@superapp/domain/countries.ts';
import type { LedgerKind } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import type { ExpressionBuilder, UpdateObject } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import type { DB } from '../../db/generated/schema.ts';
import { getWallet } from './balances.ts';
import type { LedgerEntry } from './ledger-entry.ts';

export interface LedgerTransaction {
  kind: LedgerKind;
  /** The record that causes the transaction. The database accepts each `kind` once per `referenceId`. */
  referenceId: string;
  currency: Currency;
  orderId?: string | null;
  paymentId?: string;
  /** They must sum to zero. Entries of zero are dropped. */
  entries: LedgerEntry[];
}

type WalletDelta = Omit<Row<'wallets'>, 'userId' | 'currency'>;

function calculateWalletDeltas(entries: LedgerEntry[]): Map<string, WalletDelta> {
  const deltasByUserId = new Map<string, WalletDelta>();
  for (const { account, ownerId, type, amount } of entries) {
    if (account !== 'wallet' && account !== 'wallet_hold' && account !== 'outstanding') continue;
    const delta = deltasByUserId.get(ownerId) ?? { balance: 0, held: 0, outstandingBalance: 0, cashbackEarned: 0 };
    deltasByUserId.set(ownerId, delta);
    if (account === 'wallet') delta.balance += amount;
    if (account === 'wallet_hold') delta.held += amount;
    if (account === 'outstanding') delta.outstandingBalance -= amount;
    if (type === 'cashback') delta.cashbackEarned += amount;
  }
  return deltasByUserId;
}

async function applyWalletDelta(
  { db }: Transaction,
  userId: string,
  currency: Currency,
  delta: WalletDelta,
): Promise<void> {
  const buildIncrements = (builder: ExpressionBuilder<DB, 'wallets'>): UpdateObject<DB, 'wallets'> => ({
    balance: builder('wallets.balance', '+', delta.balance),
    held: builder('wallets.held', '+', delta.held),
    outstandingBalance: builder('wallets.outstandingBalance', '+', delta.outstandingBalance),
    cashbackEarned: builder('wallets.cashbackEarned', '+', delta.cashbackEarned),
  });
  const walletUpdate = db
    .updateTable('wallets')
    .set(buildIncrements)
    .where(({ and }) => and({ userId, currency }))
    .where('balance', '>=', -delta.balance);
  if ((await walletUpdate.executeTakeFirstOrThrow()).numUpdatedRows > 0) return;

  if (delta.balance < 0) {
    const { balance } = await getWallet(db, userId, currency);
    throw createInsufficientBalanceError(balance, -delta.balance, currency);
  }
  await db
    .insertInto('wallets')
    .values({ userId, currency })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await walletUpdate.execute();
}

function createInsufficientBalanceError(balance: number, requiredAmount: number, currency: Currency): DomainError {
  return new DomainError('insufficient_balance', `balance=${balance} is below amount=${requiredAmount}`, {
    field: 'paymentMethod',
    currency,
    amount: Math.max(0, requiredAmount - balance),
  });
}

/** The only writer of `ledger_entries`, `wallets` and `wallet_transactions`. */
export async function postLedgerTransaction(
  transaction: Transaction,
  ledgerTransaction: LedgerTransaction,
): Promise<void> {
  const { db, now: createdAt } = transaction;
  const { kind, referenceId, currency, orderId = null, paymentId = null } = ledgerTransaction;
  const entries = ledgerTransaction.entries.filter(({ amount }) => amount !== 0);
  if (entries.length === 0) return;

  for (const [userId, delta] of calculateWalletDeltas(entries)) {
    await applyWalletDelta(transaction, userId, currency, delta);
    transaction.publishEvent({ type: 'wallet', userId });
  }
  await db
    .insertInto('ledgerEntries')
    .values(
      entries.map(({ account, ownerId = null, amount }, entryIndex) => ({
        referenceId,
        kind,
        entryIndex,
        account,
        ownerId,
        currency,
        amount,
        orderId,
        paymentId,
        createdAt,
      })),
    )
    .execute();

  const walletEntries = entries.filter((entry) => entry.account === 'wallet');
  if (walletEntries.length === 0) return;
  await db
    .insertInto('walletTransactions')
    .values(
      walletEntries.map(({ ownerId, type, amount }) => ({
        userId: ownerId,
        currency,
        type,
        amount,
        paymentId,
        createdAt,
      })),
    )
    .execute();
}
