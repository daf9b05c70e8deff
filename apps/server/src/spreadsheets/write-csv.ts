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
