import type { DailyReport, ReportTotals } from '@superapp/domain/contract/admin-money.ts';
import type { RouteQuery } from '@superapp/domain/contract/index.ts';
import { getRangeBounds, listDates } from '@superapp/domain/date-range.ts';
import { ORDER_TYPES } from '@superapp/domain/enums.ts';
import { isPassengerOrder, ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { sql } from 'kysely';
import { selectLocalDate, type Database } from '../../../db/database.ts';

const PASS_THROUGH_TYPES = ORDER_TYPES.filter((type) => !ORDER_TYPE_TRAITS[type].isSubtotalSale);
const PASSENGER_TYPES = ORDER_TYPES.filter((type) => isPassengerOrder({ type }));
const EMPTY_TOTALS: ReportTotals = { deliveredCount: 0, cancelledCount: 0, sales: 0, averageDeliveryMinutes: null };

/** An order counts on the day on which it ended. One whose payment was never confirmed does not count. */
export async function getDailyReport(db: Database, query: RouteQuery<'GET /admin/daily-report'>): Promise<DailyReport> {
  const { country } = query;
  const dates = listDates(query);
  const { startsAt, endsAt } = getRangeBounds(query, country);
  const { rows } = await sql<ReportTotals & { date: string | null }>`
    SELECT ${selectLocalDate('endedAt', country)} AS date,
      count(*) FILTER (WHERE status = 'delivered') AS delivered_count,
      count(*) FILTER (WHERE status <> 'delivered') AS cancelled_count,
      coalesce(sum(total - CASE WHEN type = ANY(${PASS_THROUGH_TYPES}) THEN subtotal ELSE 0 END)
        FILTER (WHERE status = 'delivered'), 0) AS sales,
      round(avg(extract(epoch FROM ended_at - placed_at) / 60)
        FILTER (WHERE status = 'delivered' AND type <> ALL(${PASSENGER_TYPES})), 1) AS average_delivery_minutes
    FROM orders
    WHERE country = ${country} AND ended_at >= ${startsAt} AND ended_at < ${endsAt} AND placed_at IS NOT NULL
    GROUP BY ROLLUP (1)`.execute(db);
  const totalsByDate = new Map(rows.map(({ date, ...totals }) => [date, totals]));
  return {
    totals: totalsByDate.get(null) ?? EMPTY_TOTALS,
    days: dates.map((date) => ({ date, ...(totalsByDate.get(date) ?? EMPTY_TOTALS) })),
  };
}
