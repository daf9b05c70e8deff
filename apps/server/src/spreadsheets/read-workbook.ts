import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import readExcelFile, { type CellValue } from 'read-excel-file/node';

const MAX_WORKSHEET_ROWS = 1_048_576;
const MAX_CELL_COUNT = 5_000_000;
/** Captures the column letters, the row number and the slash of an element without content. */
const REFERENCE_PATTERN = /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"'<>]*)["'][^<>]*?(\/?)>/g;
/** Excel displays this many significant digits. Further digits are floating-point error. */
const NUMBER_PRECISION = 15;

function createSizeError(problem: string): DomainError {
  return new DomainError('spreadsheet_too_large', `The workbook ${problem}`, { field: 'body' });
}

/** The size of the rectangle that the parser allocates, which one distant cell can make huge. */
function countAllocatedCells(worksheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, letters = '', digits, slash] of worksheetXml.matchAll(REFERENCE_PATTERN)) {
    if (!(Number(digits) <= MAX_WORKSHEET_ROWS)) return Infinity;
    if (slash || !letters) continue;
    rowCount = Math.max(rowCount, Number(digits));
    columnCount = Math.max(
      columnCount,
      [...letters].reduce((columnNumber, letter) => columnNumber * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return rowCount * columnCount;
}

/** Returns an uncompressed archive of the XML parts. Each part is truncated at the size that it declares. */
function decompressWithinLimits(file: Buffer): Buffer {
  let byteCount = 0;
  const parts = unzipSync(file, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      byteCount += Math.max(size, originalSize);
      if (byteCount > LIMITS.spreadsheetDecompressedBytes)
        throw createSizeError(`decompresses to more than ${LIMITS.spreadsheetDecompressedBytes} bytes`);
      return true;
    },
  });
  const cellCount = Object.values(parts).reduce((count, part) => count + countAllocatedCells(strFromU8(part)), 0);
  if (cellCount > MAX_CELL_COUNT) throw createSizeError(`spans more than ${MAX_CELL_COUNT} cells`);
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function formatCell(value: CellValue | null): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return String(typeof value === 'number' ? Number(value.toPrecision(NUMBER_PRECISION)) : (value ?? ''));
}

/** Returns the rows of each worksheet of an xlsx file, as text. */
export async function readWorkbook(file: Buffer): Promise<string[][][]> {
  const worksheets = await readExcelFile(decompressWithinLimits(file));
  return worksheets.map(({ data }) => data.map((row) => row.map(formatCell)));
}
