import { normalizeText } from '@superapp/domain/text.ts';

/** The header is searched for in this many leading rows. */
export const HEADER_SEARCH_ROWS = 50;

export interface ColumnDefinition {
  /** Best first. Case, accents, punctuation and a parenthesised suffix are ignored. */
  synonyms: readonly string[];
  isRequired?: boolean;
}

export type ColumnDefinitions<Column extends string> = Record<Column, ColumnDefinition>;

export interface HeaderMatch<Column extends string> {
  rowIndex: number;
  indexesByColumn: Map<Column, number>;
  missingColumns: Column[];
  /** A title that several cells have, which makes the column ambiguous. */
  repeatedTitle?: string;
}

function normalizeTitle(title: string): string {
  return normalizeText(title).replace(/[^a-z0-9]/g, '');
}

function matchRow<Column extends string>(
  row: readonly string[],
  rowIndex: number,
  definitions: ColumnDefinitions<Column>,
): HeaderMatch<Column> {
  const titles = row.map((cell) => normalizeTitle(cell.split(/[([]/, 1)[0] ?? ''));
  const match: HeaderMatch<Column> = { rowIndex, indexesByColumn: new Map(), missingColumns: [] };
  for (const [column, { synonyms, isRequired }] of Object.entries(definitions) as [Column, ColumnDefinition][]) {
    const title = synonyms.map(normalizeTitle).find((synonym) => titles.includes(synonym));
    if (title) {
      const columnIndex = titles.indexOf(title);
      if (titles.lastIndexOf(title) !== columnIndex) match.repeatedTitle = row[columnIndex];
      match.indexesByColumn.set(column, columnIndex);
      // Columns can share a synonym. The one that is defined first takes the cell.
      titles[columnIndex] = '';
    } else if (isRequired) {
      match.missingColumns.push(column);
    }
  }
  return match;
}

/** Orders the better match first. */
export function compareHeaderMatches(first: HeaderMatch<string>, second: HeaderMatch<string>): number {
  return (
    first.missingColumns.length - second.missingColumns.length ||
    second.indexesByColumn.size - first.indexesByColumn.size
  );
}

/** Returns the leading row that names the most columns, so that titles above it are skipped. */
export function findHeader<Column extends string>(
  rows: readonly (readonly string[])[],
  definitions: ColumnDefinitions<Column>,
): HeaderMatch<Column> {
  const matches = rows.slice(0, HEADER_SEARCH_ROWS).map((row, rowIndex) => matchRow(row, rowIndex, definitions));
  return matches.sort(compareHeaderMatches)[0] ?? matchRow([], 0, definitions);
}
