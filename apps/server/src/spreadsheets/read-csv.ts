import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { CsvError, Parser } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { compareHeaderMatches, findHeader, HEADER_SEARCH_ROWS, type ColumnDefinitions } from './find-header.ts';
import { yieldPeriodically } from './yield-periodically.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** Includes empty rows. */
const MAX_RECORD_COUNT = 4 * LIMITS.spreadsheetRows;
const CHUNK_PATTERN = /.{1,16384}/gsu;
const PARSER_OPTIONS = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** A byte order mark takes precedence. Excel's plain CSV format is Windows-1252 in this region. */
export function decodeText(file: Buffer): string {
  return legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
}

/** Returns the rows of delimited text. The delimiter is the one that yields the best header. */
export async function readCsv(file: Buffer, definitions: ColumnDefinitions<string>): Promise<string[][]> {
  const text = decodeText(file);
  if (text.includes('\0')) throw new Error('The file is binary');
  const [bestCandidate] = DELIMITERS.map((delimiter) => {
    const rows = parse(text, { ...PARSER_OPTIONS, delimiter, to: HEADER_SEARCH_ROWS, skip_records_with_error: true });
    return { delimiter, ...findHeader(rows, definitions) };
  }).sort(compareHeaderMatches);
  try {
    const parser = new Parser({ ...PARSER_OPTIONS, delimiter: bestCandidate?.delimiter });
    const rows: string[][] = [];
    // The parser's `to` option ends its stream, so a chunk that is already on its way would raise a stream error.
    for await (const row of Readable.from(yieldPeriodically(text.match(CHUNK_PATTERN) ?? [])).pipe(parser)) {
      if (rows.push(row as string[]) > MAX_RECORD_COUNT) {
        throw new DomainError('spreadsheet_too_large', `The file has more than ${MAX_RECORD_COUNT} lines`, {
          field: 'body',
        });
      }
    }
    return rows;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = Number(error.records) + 1;
    throw new DomainError('spreadsheet_quote_unclosed', `row=${rowNumber}: ${error.message}`, {
      field: 'body',
      rowNumber,
    });
  }
}
