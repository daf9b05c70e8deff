import type { SalesReport } from '@superapp/domain/contract/merchant-sales.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import type { StatementLineType } from '@superapp/domain/statement-lines.ts';
import { selectLocalDate, sumColumn, type Database } from '../../db/database.ts';
import { getBalances, selectStatementLines, type StatementPeriod } from './statement-lines.ts';

/** Sales are not listed: their lines are split into `sales` and `commission`. */
const TOTAL_BY_LINE_TYPE: Partial<Record<StatementLineType, keyof SalesReport['totals']>> = {
  cashback: 'cashback',
  cashback_reversal: 'cashback',
  refund: 'refunds',
  payout: 'payouts',
  debt_collection: 'payouts',
  settlement_reversal: 'payouts',
};

export async function getSalesReport(db: Database, period: StatementPeriod): Promise<SalesReport> {
  const { country } = period.merchant;
  const [{ openingBalance, balance }, groups] = await Promise.all([
    getBalances(db, period),
    db
      .selectFrom(selectStatementLines(period))
      .select(({ fn }) => [
        selectLocalDate('createdAt', country).as('date'),
        'type',
        fn.countAll<number>().as('lineCount'),
        sumColumn('sales').as('sales'),
        sumColumn('commission').as('commission'),
        sumColumn('amount').as('amount'),
      ])
      .groupBy(['date', 'type'])
      .execute(),
  ]);

  const daysByDate = new Map(
    period.dates.map((date) => [date, { date, orderCount: 0, counterPaymentCount: 0, sales: 0 }]),
  );
  const totals = {
    openingBalance,
    sales: 0,
    commission: 0,
    cashback: 0,
    refunds: 0,
    payouts: 0,
    closingBalance: openingBalance,
  };
  for (const { date, type, lineCount, sales, commission, amount } of groups) {
    const totalName = TOTAL_BY_LINE_TYPE[type];
    if (totalName) totals[totalName] += amount;
    totals.sales += sales;
    totals.commission += commission;
    totals.closingBalance += amount;

    const day = daysByDate.get(date);
    if (!day) throw new Error(`date=${date} is outside the statement's period`);
    day.sales += sales;
    if (type === 'order') day.orderCount = lineCount;
    if (type === 'counter_payment') day.counterPaymentCount = lineCount;
  }
  return { currency: getCountry(country).currency, balance, days: [...daysByDate.values()], totals };
}
