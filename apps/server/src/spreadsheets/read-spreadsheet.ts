import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { compareHeaderMatches, findHeader, type ColumnDefinitions, type HeaderMatch } from './find-header.ts';
import { unescapeFormula } from './formula-escaping.ts';
import { yieldPeriodically } from './yield-periodically.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export interface SpreadsheetRow<Column extends string> {
  /** As a spreadsheet application numbers it. */
  rowNumber: number;
  /** Trimmed text. A column that the file lacks is undefined. */
  cells: Partial<Record<Column, string>>;
  /** The row is wider than the header, typically because of an unquoted delimiter. */
  hasExtraCells: boolean;
}

export interface Spreadsheet<Column extends string> {
  /** The titles as the file spells them. */
  titles: Partial<Record<Column, string>>;
  ignoredTitles: string[];
  /** Without empty rows and repetitions of the header. */
  rows: SpreadsheetRow<Column>[];
}

/** The parsers load on first use, because most processes never receive a file. */
async function readTables(file: Buffer, definitions: ColumnDefinitions<string>): Promise<string[][][]> {
  const isWorkbook = file.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const reader = isWorkbook ? await import('./read-workbook.ts') : await import('./read-csv.ts');
  try {
    return 'readWorkbook' in reader ? await reader.readWorkbook(file) : [await reader.readCsv(file, definitions)];
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('spreadsheet_unreadable', `body is not a readable CSV or xlsx file: ${String(error)}`, {
      field: 'body',
    });
  }
}

/** Removes characters that are invisible or that PostgreSQL cannot store. */
export function cleanCellText(text: string): string {
  return text
    .replace(/(?![\t\n])[\p{Cc}\p{Cs}\u200b\ufeff]/gu, '')
    .trim()
    .normalize();
}

function assertHeaderUsable({ missingColumns, repeatedTitle }: HeaderMatch<string>): void {
  if (missingColumns.length > 0) {
    throw new DomainError('spreadsheet_header_missing', `No header row has the columns ${missingColumns.join(', ')}`, {
      field: missingColumns[0],
    });
  }
  if (repeatedTitle) {
    throw new DomainError('spreadsheet_header_repeated', `Several columns have the title "${repeatedTitle}"`, {
      field: 'body',
      columnTitle: repeatedTitle,
    });
  }
}

/** Reads a CSV or xlsx file, recognised by its content. Of a workbook it reads the worksheet with the best header. */
export async function readSpreadsheet<Column extends string>(
  file: Buffer,
  definitions: ColumnDefinitions<Column>,
): Promise<Spreadsheet<Column>> {
  const [header = { table: [], ...findHeader([], definitions) }] = (await readTables(file, definitions))
    .map((table) => ({ table, ...findHeader(table, definitions) }))
    .sort(compareHeaderMatches);
  assertHeaderUsable(header);

  const columnIndexes = [...header.indexesByColumn];
  const selectCells = (row: readonly string[]): Partial<Record<Column, string>> =>
    Object.fromEntries(
      columnIndexes.map(([column, index]) => [column, unescapeFormula(cleanCellText(row[index] ?? ''))]),
    ) as Record<Column, string>;
  const headerRow = header.table[header.rowIndex] ?? [];
  const titles = selectCells(headerRow);

  const rows: SpreadsheetRow<Column>[] = [];
  for await (const [rowIndex, row] of yieldPeriodically(header.table.entries())) {
    if (rowIndex <= header.rowIndex) continue;
    const cells = selectCells(row);
    if (columnIndexes.every(([column]) => !cells[column] || cells[column] === titles[column])) continue;
    const hasExtraCells = row.slice(headerRow.length).some((cell) => cell.trim() !== '');
    if (rows.push({ rowNumber: rowIndex + 1, cells, hasExtraCells }) > LIMITS.spreadsheetRows) {
      throw new DomainError('spreadsheet_too_large', `The file has more than ${LIMITS.spreadsheetRows} rows`, {
        field: 'body',
      });
    }
  }
  const usedIndexes = new Set(header.indexesByColumn.values());
  const ignoredTitles = headerRow.flatMap((title, index) => (usedIndexes.has(index) ? [] : cleanCellText(title) || []));
  return { titles, ignoredTitles, rows };
}
