import type { CountryCode } from '@superapp/domain/countries.ts';
import { getWallClock } from '@superapp/domain/local-time.ts';
import { RawResponse } from '../http/route-handlers.ts';
import { escapeFormula } from './formula-escaping.ts';

export type CsvRow = readonly (string | number | null)[];

/** A download that Excel opens as UTF-8, and in which no cell is a formula. `fileName` is ASCII. */
export async function createCsvResponse(fileName: string, rows: readonly CsvRow[]): Promise<RawResponse> {
  const { stringify } = await import('csv-stringify/sync');
  const content = stringify([...rows], {
    bom: true,
    record_delimiter: 'windows',
    // Some locales split at semicolons or tabs, which would start an unescaped cell.
    quoted_match: /[;\t|\r\n]/,
    cast: { string: escapeFormula },
  });
  return new RawResponse(content, {
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': `attachment; filename="${fileName}"`,
  });
}

/** The country's wall-clock time, in a form that spreadsheet applications read as a date. */
export function formatCsvTimestamp(instant: Date, country: CountryCode): string {
  return getWallClock(instant, country).format('YYYY-MM-DD HH:mm');
}
