import type { Currency } from '@superapp/domain/countries.ts';
import type { LedgerKind } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { defineStatement } from '../../db/statements.ts';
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

const incrementWallet = defineStatement<Row<'wallets'>, unknown>(
  (_db, { userId, currency, balance, held, outstandingBalance, cashbackEarned }) => sql`
    UPDATE wallets SET balance = balance + ${balance}, held = held + ${held},
      outstanding_balance = outstanding_balance + ${outstandingBalance}, cashback_earned = cashback_earned + ${cashbackEarned}
    WHERE user_id = ${userId} AND currency = ${currency} AND balance + ${balance} >= 0 RETURNING user_id`,
);

/** Each entry of the `wallet` account is also a row of its owner's wallet history. */
const insertEntries = defineStatement<
  Omit<LedgerTransaction, 'entries'> & { entriesJson: string; createdAt: Date },
  unknown
>(
  (_db, { referenceId, kind, currency, orderId, paymentId, createdAt, entriesJson }) => sql`
    WITH entries AS (
      SELECT * FROM json_to_recordset(${entriesJson})
        AS entry (index smallint, account ledger_account, "ownerId" uuid, amount bigint, type wallet_transaction_type)),
    inserted_entries AS (
      INSERT INTO ledger_entries
        (reference_id, kind, entry_index, account, owner_id, currency, amount, order_id, payment_id, created_at)
      SELECT ${referenceId}, ${kind}, index, account, "ownerId", ${currency}, amount, ${orderId}, ${paymentId}, ${createdAt}
      FROM entries)
    INSERT INTO wallet_transactions (user_id, currency, type, amount, payment_id, created_at)
    SELECT "ownerId", ${currency}, type, amount, ${paymentId}, ${createdAt} FROM entries WHERE account = 'wallet'`,
  'deferred',
);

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
  const increments = { userId, currency, ...delta };
  if ((await incrementWallet(db, increments)).length > 0) return;

  if (delta.balance < 0) {
    const { balance } = await getWallet(db, userId, currency);
    throw createInsufficientBalanceError(balance, -delta.balance, currency);
  }
  await db
    .insertInto('wallets')
    .values({ userId, currency })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await incrementWallet(db, increments);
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
  const entries = ledgerTransaction.entries.filter(({ amount }) => amount !== 0);
  if (entries.length === 0) return;

  for (const [userId, delta] of calculateWalletDeltas(entries)) {
    await applyWalletDelta(transaction, userId, ledgerTransaction.currency, delta);
    transaction.publishEvent({ type: 'wallet', userId });
  }
  const entriesJson = JSON.stringify(entries.map((entry, index) => ({ ...entry, index })));
  await insertEntries(transaction.db, { ...ledgerTransaction, entriesJson, createdAt: transaction.now });
}
