import type { DateRange } from '@superapp/domain/date-range.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import { STATEMENT_LINE_NAMES } from '@superapp/domain/statement-lines.ts';
import type { Command } from '../../command.ts';
import { buildPage, decodeCursor, DEFAULT_PAGE_SIZE } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { createCsvResponse, formatCsvTimestamp } from '../../spreadsheets/write-csv.ts';
import { getOwnMerchant } from '../merchants/merchant-queries.ts';
import { getSalesReport } from './sales-report.ts';
import { createStatementPeriod, getBalances, selectStatementLines, type StatementPeriod } from './statement-lines.ts';

const EXPORT_TITLES = {
  en: ['Date', 'Type', 'Number', 'Sale', 'Commission', 'Amount', 'Balance'],
  es: ['Fecha', 'Tipo', 'Número', 'Venta', 'Comisión', 'Monto', 'Saldo'],
};

async function getRequestedPeriod({ context, actor, query }: Command & { query: DateRange }): Promise<StatementPeriod> {
  return createStatementPeriod(await getOwnMerchant(context.db, actor), query);
}

export const MERCHANT_SALES_HANDLERS = {
  'GET /merchant/sales': async (request) => getSalesReport(request.context.db, await getRequestedPeriod(request)),
  async 'GET /merchant/statement'(request) {
    const { cursor, limit = DEFAULT_PAGE_SIZE } = request.query;
    const period = await getRequestedPeriod(request);
    const [lastTimeMs, lastSequence] = decodeCursor(cursor, ['integer', 'integer']) ?? [period.endsAt.getTime(), 0];
    const lines = await request.context.db
      .selectFrom(selectStatementLines(period))
      .selectAll()
      .where('createdAt', '<=', new Date(lastTimeMs))
      .where((builder) => builder('createdAt', '<', new Date(lastTimeMs)).or('sequence', '<', lastSequence))
      .orderBy('createdAt', 'desc')
      .orderBy('sequence', 'desc')
      .limit(limit + 1)
      .execute();
    return buildPage(
      lines,
      limit,
      (line) => [line.createdAt.getTime(), line.sequence],
      (line) => ({ ...line, id: String(line.sequence), createdAt: line.createdAt.toISOString() }),
    );
  },
  async 'GET /merchant/statement/export'(request) {
    const { db } = request.context;
    const { from, to, language = 'es' } = request.query;
    const period = await getRequestedPeriod(request);
    let { openingBalance: balance } = await getBalances(db, period);
    const lines = await db
      .selectFrom(selectStatementLines(period))
      .selectAll()
      .orderBy('createdAt')
      .orderBy('sequence')
      .execute();
    const rows = lines.map(({ createdAt, type, referenceNumber, sales, commission, amount }) => {
      balance += amount;
      return [
        formatCsvTimestamp(createdAt, period.merchant.country),
        STATEMENT_LINE_NAMES[language][type],
        // Without the sign, a spreadsheet application would read a number such as 12E4 as 120000.
        referenceNumber && `#${referenceNumber}`,
        ...[sales, commission, amount, balance].map(formatDecimalAmount),
      ];
    });
    return createCsvResponse(`statement-${from}-${to}.csv`, [EXPORT_TITLES[language], ...rows]);
  },
} satisfies Partial<RouteHandlers>;
