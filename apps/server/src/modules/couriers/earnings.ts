import type { Earnings } from '@superapp/domain/contract/couriers.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { getStartOfLocalDay } from '@superapp/domain/local-time.ts';
import { DAY_MS } from '@superapp/domain/timeouts.ts';
import { sql } from 'kysely';
import { selectLocalDate, sumColumn, type Database } from '../../db/database.ts';
import { summarizeRating } from '../../view-fields.ts';
import { selectAccountBalance, selectCourierCashBalance } from '../ledger/balances.ts';

const REPORTED_DAY_COUNT = 30;

export async function getEarnings(db: Database, courierId: string, now: Date): Promise<Earnings> {
  const state = await db
    .selectFrom('courierStates')
    .selectAll()
    .where('courierId', '=', courierId)
    .executeTakeFirstOrThrow();
  const { currency } = getCountry(state.country);
  const balances = await db
    .selectNoFrom([
      selectAccountBalance('courier', courierId, currency).as('unpaidBalance'),
      selectCourierCashBalance(courierId, currency).as('cashBalance'),
    ])
    .executeTakeFirstOrThrow();
  // A tip is the only capture that credits a courier directly.
  const days = await db
    .selectFrom('ledgerEntries')
    .select([
      selectLocalDate('createdAt', state.country).as('date'),
      sql<number>`count(*) FILTER (WHERE kind = 'order_settlement')`.as('jobCount'),
      sql<number>`coalesce(sum(amount) FILTER (WHERE kind = 'capture'), 0)`.as('tips'),
      sumColumn('amount').as('total'),
    ])
    .where(({ and }) => and({ ownerId: courierId, account: 'courier', currency }))
    .where('kind', 'in', ['order_settlement', 'capture'])
    .where('createdAt', '>=', getStartOfLocalDay(now.getTime() - (REPORTED_DAY_COUNT - 1) * DAY_MS, state.country))
    .groupBy('date')
    .orderBy('date', 'desc')
    .execute();
  return {
    currency,
    ...balances,
    rating: summarizeRating(state),
    days: days.map((day) => ({ ...day, fees: day.total - day.tips })),
  };
}
