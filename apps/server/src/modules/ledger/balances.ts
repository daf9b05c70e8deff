import type { Currency } from '@superapp/domain/countries.ts';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import type { LedgerAccount } from '../../db/generated/schema.ts';
import { defineStatement } from '../../db/statements.ts';
import type { LedgerEntry } from './ledger-entry.ts';

type WalletKey = Pick<Row<'wallets'>, 'userId' | 'currency'>;

const selectWallet = defineStatement<WalletKey, Row<'wallets'>>(
  (_db, { userId, currency }) => sql`SELECT * FROM wallets WHERE user_id = ${userId} AND currency = ${currency}`,
);

/** The default values of a wallet that has no row yet. */
export function createEmptyWallet(userId: string, currency: Currency): Row<'wallets'> {
  return { userId, currency, balance: 0, held: 0, outstandingBalance: 0, cashbackEarned: 0 };
}

export async function getWallet(db: Database, userId: string, currency: Currency): Promise<Row<'wallets'>> {
  const [wallet] = await selectWallet(db, { userId, currency });
  return wallet ?? createEmptyWallet(userId, currency);
}

/** In a transaction, the rows stay locked until the commit. */
export function listWallets(db: Database, userId: string): Promise<Row<'wallets'>[]> {
  return db
    .selectFrom('wallets')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('currency')
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .execute();
}

export async function lockWallet({ db }: Transaction, userId: string, currency: Currency): Promise<Row<'wallets'>> {
  const wallet = await db
    .selectFrom('wallets')
    .selectAll()
    .where(({ and }) => and({ userId, currency }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return wallet ?? createEmptyWallet(userId, currency);
}

/** A scalar subquery for the sum of one owner's entries. */
export function selectAccountBalance(
  account: LedgerAccount,
  ownerId: string | Expression<string>,
  currency: Currency,
): RawBuilder<number> {
  return sql<number>`(
    SELECT coalesce(sum(entry.amount), 0) FROM ledger_entries AS entry
    WHERE entry.owner_id = ${ownerId} AND entry.account = ${sql.lit(account)} AND entry.currency = ${currency})`;
}

/** The platform's cash that a courier holds. The account is a receivable, so its sum has the opposite sign. */
export function selectCourierCashBalance(
  courierId: string | Expression<string>,
  currency: Currency,
): RawBuilder<number> {
  return sql<number>`-${selectAccountBalance('courier_cash', courierId, currency)}`;
}

/** Credits `amount` to the user's outstanding balance. If a concurrent payment already reduced it, the excess goes to the wallet. */
export async function createRepaymentEntries(
  transaction: Transaction,
  userId: string,
  currency: Currency,
  amount: number,
): Promise<LedgerEntry[]> {
  const { outstandingBalance } = await lockWallet(transaction, userId, currency);
  const repaidAmount = Math.min(amount, outstandingBalance);
  return [
    { account: 'outstanding', ownerId: userId, amount: repaidAmount },
    { account: 'wallet', ownerId: userId, type: 'refund', amount: amount - repaidAmount },
  ];
}
