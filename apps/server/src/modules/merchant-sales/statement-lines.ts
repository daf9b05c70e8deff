import { getCountry } from '@superapp/domain/countries.ts';
import { getRangeBounds, listDates, type DateRange } from '@superapp/domain/date-range.ts';
import type { StatementLineType } from '@superapp/domain/statement-lines.ts';
import { sql, type AliasedRawBuilder } from 'kysely';
import { sumColumn, type Database, type Row } from '../../db/database.ts';
import { selectReceiptNumber } from '../payments/payment-view.ts';

type StatementMerchant = Pick<Row<'merchants'>, 'id' | 'country'>;

export interface StatementPeriod {
  merchant: StatementMerchant;
  dates: string[];
  startsAt: Date;
  /** Exclusive. */
  endsAt: Date;
}

interface LineRow {
  sequence: number;
  type: StatementLineType;
  referenceNumber: string | null;
  sales: number;
  commission: number;
  amount: number;
  createdAt: Date;
}

export function createStatementPeriod(merchant: StatementMerchant, range: DateRange): StatementPeriod {
  return { merchant, dates: listDates(range), ...getRangeBounds(range, merchant.country) };
}

/** The merchant's ledger entries in the period. An order's entry is its subtotal less the commission. */
export function selectStatementLines({
  merchant,
  startsAt,
  endsAt,
}: StatementPeriod): AliasedRawBuilder<LineRow, 'line'> {
  return sql<LineRow>`(
    SELECT entry.sequence, entry.amount, entry.created_at,
      coalesce(orders.number, ${selectReceiptNumber('entry.paymentId')}) AS reference_number,
      CASE kind
        WHEN 'order_settlement' THEN 'order'
        WHEN 'settlement_reversal' THEN kind
        WHEN 'capture' THEN CASE WHEN amount > 0 THEN 'counter_payment' ELSE 'cashback' END
        WHEN 'refund' THEN CASE WHEN amount > 0 THEN 'cashback_reversal' ELSE 'refund' END
        ELSE CASE WHEN amount > 0 THEN 'debt_collection' ELSE 'payout' END
      END AS type,
      CASE kind WHEN 'order_settlement' THEN subtotal WHEN 'capture' THEN greatest(amount, 0) ELSE 0 END AS sales,
      CASE kind WHEN 'order_settlement' THEN amount - subtotal ELSE 0 END AS commission
    FROM ledger_entries AS entry LEFT JOIN orders ON orders.id = entry.order_id
    WHERE owner_id = ${merchant.id} AND account = 'merchant' AND entry.currency = ${getCountry(merchant.country).currency}
      AND entry.created_at >= ${startsAt} AND entry.created_at < ${endsAt})`.as('line');
}

/** The balance at the start of the period, and now. */
export function getBalances(
  db: Database,
  { merchant, startsAt }: StatementPeriod,
): Promise<{ openingBalance: number; balance: number }> {
  return db
    .selectFrom('ledgerEntries')
    .select([
      sql<number>`coalesce(sum(amount) FILTER (WHERE created_at < ${startsAt}), 0)`.as('openingBalance'),
      sumColumn('amount').as('balance'),
    ])
    .where(({ and }) =>
      and({ ownerId: merchant.id, account: 'merchant', currency: getCountry(merchant.country).currency }),
    )
    .executeTakeFirstOrThrow();
}
