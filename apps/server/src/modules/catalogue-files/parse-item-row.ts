import type { ImportError } from '@superapp/domain/contract/merchant-catalogue.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { parseMoney } from '@superapp/domain/money.ts';
import { countCharacters, normalizeText } from '@superapp/domain/text.ts';
import type { SpreadsheetRow } from '../../spreadsheets/read-spreadsheet.ts';
import type { CatalogueColumn, ItemValues } from './columns.ts';
import { parseOptionText } from './option-text.ts';

export type CellError = Pick<ImportError, 'code' | 'limit' | 'otherRow'> & { column?: CatalogueColumn };

const MAX_LENGTHS = [
  ['section', LIMITS.nameLength],
  ['name', LIMITS.nameLength],
  ['description', LIMITS.descriptionLength],
] as const;

/** Matched against normalised text. The stock column also accepts a quantity. */
const BOOLEAN_PATTERNS = {
  any: { true: /^(si|s|yes|y|true|verdadero|1|x|[✓✔])$/, false: /^(no|n|false|falso|0)$/ },
  inStock: {
    true: /^(disponible|available|in stock|en stock|en existencia|hay|[0.,]*[1-9][\d.,]*)$/,
    false: /^(agotad[oa]|no disponible|no hay|sin stock|sold out|out of stock|unavailable|0[0.,]*|-\d[\d.,]*)$/,
  },
  ageRestricted: { true: /^\+?18\+?$/, false: /^-$/ },
};

function parseBoolean(text: string, column: 'inStock' | 'ageRestricted'): boolean | undefined {
  const word = normalizeText(text);
  return [true, false].find(
    (value) => BOOLEAN_PATTERNS.any[`${value}`].test(word) || BOOLEAN_PATTERNS[column][`${value}`].test(word),
  );
}

/** A spreadsheet application saves a cell in scientific format as `3.55E+01`. */
function expandExponent(text: string): string {
  return /^\d+([.,]\d+)?e[+-]?\d+$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

/** True for a row such as `Total,,1536.50`, which sums the rows above it. */
export function isTotalRow({ cells: { section = '', name = '' } }: SpreadsheetRow<CatalogueColumn>): boolean {
  return !(section && name) && /^(sub|grand? )?total(es| general)?:?$/.test(normalizeText(section + name));
}

/** Applies a row to `currentValues`. An absent column, or an empty yes/no cell, keeps the current value. */
export function parseItemRow(
  { cells, hasExtraCells }: SpreadsheetRow<CatalogueColumn>,
  currentValues: ItemValues,
  currency: Currency,
): { values: ItemValues; errors: CellError[] } {
  const { name = '', description = currentValues.description } = cells;
  const values = { ...currentValues, name, description };
  // The cells may be shifted, so their own errors would mislead.
  if (hasExtraCells) return { values, errors: [{ code: 'extra_cells' }] };

  const errors: CellError[] = [];
  for (const column of ['section', 'name', 'price'] as const) {
    if (!cells[column]) errors.push({ column, code: 'required' });
  }
  for (const [column, limit] of MAX_LENGTHS) {
    if (countCharacters(cells[column] ?? '') > limit) errors.push({ column, code: 'too_long', limit });
  }
  if (cells.price) {
    const { amount, error } = parseMoney(expandExponent(cells.price.normalize('NFKC')), currency);
    if (error) errors.push({ column: 'price', code: `price_${error}` });
    else if (amount > LIMITS.amount) errors.push({ column: 'price', code: 'price_too_high' });
    else values.price = amount;
  }
  for (const column of ['inStock', 'ageRestricted'] as const) {
    const value = cells[column] ? parseBoolean(cells[column], column) : values[column];
    if (value === undefined) errors.push({ column, code: 'boolean_invalid' });
    else values[column] = value;
  }
  if (cells.options !== undefined) {
    const optionSet = parseOptionText(cells.options, currency, currentValues);
    if (optionSet) Object.assign(values, optionSet);
    else errors.push({ column: 'options', code: 'options_invalid' });
  }
  return { values, errors };
}
