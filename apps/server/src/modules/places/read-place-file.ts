import { COUNTRIES, type CountryCode } from '@superapp/domain/countries.ts';
import type { PlaceKind } from '@superapp/domain/enums.ts';
import { DomainError, type PlaceRowError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { normalizeText } from '@superapp/domain/text.ts';
import type { Row } from '../../db/database.ts';
import { findHeader } from '../../spreadsheets/find-header.ts';
import { decodeText } from '../../spreadsheets/read-csv.ts';
import { cleanCellText, readSpreadsheet, type SpreadsheetRow } from '../../spreadsheets/read-spreadsheet.ts';
import { isWithinCountryBounds } from './country-bounds.ts';

const MAX_REPORTED_ERRORS = 50;
/** Five decimals are about one metre. */
const COORDINATE_DECIMALS = 5;

const COLUMNS = {
  text: { synonyms: ['text', 'name', 'nombre', 'lugar', 'place', 'texto'], isRequired: true },
  lat: { synonyms: ['lat', 'latitude', 'latitud'], isRequired: true },
  lng: { synonyms: ['lng', 'lon', 'long', 'longitude', 'longitud'], isRequired: true },
  country: { synonyms: ['country', 'país', 'country code'] },
  kind: { synonyms: ['kind', 'type', 'tipo'] },
  population: { synonyms: ['population', 'población', 'habitantes'] },
};
type PlaceFileRow = SpreadsheetRow<keyof typeof COLUMNS>;
export type PlaceRecord = Pick<Row<'places'>, keyof typeof COLUMNS>;

const KIND_SYNONYMS: Record<PlaceKind, string[]> = {
  city: ['ciudad'],
  town: ['pueblo', 'municipio'],
  village: ['aldea', 'caserio', 'canton'],
  neighbourhood: ['', 'neighborhood', 'barrio', 'colonia', 'residencial', 'sector'],
  landmark: ['referencia', 'punto de referencia'],
};
const KINDS_BY_NAME = new Map(
  Object.entries(KIND_SYNONYMS).flatMap(([kind, synonyms]) =>
    [kind, ...synonyms].map((name) => [name, kind as PlaceKind]),
  ),
);
const COUNTRIES_BY_NAME = new Map<string, CountryCode>([
  ...COUNTRIES.flatMap(({ code, name }) => [code, name].map((text) => [normalizeText(text), code] as const)),
  ['republica dominicana', 'DO'],
]);

function createInvalidFileError(problem: string): DomainError {
  return new DomainError('invalid_place_file', `body ${problem}`, { field: 'body' });
}

/** Returns undefined unless the file starts like an array of objects. A row number is a 1-based array index. */
function readJsonRows(file: Buffer): PlaceFileRow[] | undefined {
  if (!/^\W*\[[\s\0]*[{\]]/.test(file.toString('latin1', 0, 256))) return undefined;
  let records: unknown[];
  try {
    records = JSON.parse(decodeText(file)) as unknown[];
  } catch (error) {
    throw createInvalidFileError(`is not valid JSON: ${String(error)}`);
  }
  if (records.length > LIMITS.spreadsheetRows)
    throw new DomainError('spreadsheet_too_large', `body has more than ${LIMITS.spreadsheetRows} records`, {
      field: 'body',
    });

  const columnsByKeys = new Map<string, [string, number][]>();
  return records.map((record, index) => {
    const keys = Object.keys(record ?? {});
    const values: unknown[] = Object.values(record ?? {});
    const columns = columnsByKeys.get(keys.join()) ?? [...findHeader([keys], COLUMNS).indexesByColumn];
    columnsByKeys.set(keys.join(), columns);
    const cells = columns.map(([column, valueIndex]) => {
      const value = values[valueIndex];
      return [column, typeof value === 'object' ? '' : cleanCellText(String(value))] as const;
    });
    return { rowNumber: index + 1, cells: Object.fromEntries(cells), hasExtraCells: false };
  });
}

/** Accepts a decimal point or comma. Returns NaN for anything else. */
function parseCoordinate(text: string): number {
  const numberText = text.replace(/[\s°]/g, '').replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(numberText)
    ? Number(Number(numberText).toFixed(COORDINATE_DECIMALS))
    : NaN;
}

function parsePopulation(text: string): number {
  const digits = text.replace(/[.,]0{1,2}$/, '').replace(/[\s.,'](?=\d{3}(\D|$))/g, '');
  return /^\d{0,8}$/.test(digits) ? Number(digits) : NaN;
}

function parseRow(
  { rowNumber, cells, hasExtraCells }: PlaceFileRow,
  defaultCountry: CountryCode,
): PlaceRecord | PlaceRowError {
  const createError = (problem: PlaceRowError['problem'], value = ''): PlaceRowError => ({
    rowNumber,
    problem,
    value: value.slice(0, LIMITS.nameLength),
  });
  const text = cells.text?.replace(/\s+/g, ' ');
  const point = { lat: parseCoordinate(cells.lat ?? ''), lng: parseCoordinate(cells.lng ?? '') };
  const coordinateText = `${cells.lat ?? ''}; ${cells.lng ?? ''}`;
  const country = cells.country ? COUNTRIES_BY_NAME.get(normalizeText(cells.country)) : defaultCountry;
  const kind = KINDS_BY_NAME.get(normalizeText(cells.kind ?? ''));
  const population = parsePopulation(cells.population ?? '');

  if (hasExtraCells) return createError('extra_cells', text);
  if (!text || text.length > LIMITS.addressLength) return createError('text', text);
  if (Number.isNaN(point.lat + point.lng)) return createError('coordinates', coordinateText);
  if (!country) return createError('country', cells.country);
  if (!isWithinCountryBounds(point, country)) return createError('outside_country', coordinateText);
  if (!kind) return createError('kind', cells.kind);
  if (Number.isNaN(population)) return createError('population', cells.population);
  return { text, ...point, country, kind, population };
}

/** Reads JSON, CSV or xlsx. Of rows with the same text and point, the last one counts. Throws if any row is invalid. */
export async function readPlaceFile(file: Buffer, defaultCountry: CountryCode): Promise<PlaceRecord[]> {
  const rows = readJsonRows(file) ?? (await readSpreadsheet(file, COLUMNS)).rows;
  if (rows.length === 0) throw createInvalidFileError('has no places');
  const placesByKey = new Map<string, PlaceRecord>();
  const rowErrors: PlaceRowError[] = [];
  for (const row of rows) {
    const result = parseRow(row, defaultCountry);
    if ('problem' in result) rowErrors.push(result);
    else placesByKey.set([result.lat, result.lng, result.country, result.text].join(), result);
  }
  if (rowErrors.length === 0) return [...placesByKey.values()];
  throw new DomainError('invalid_place_rows', `${rowErrors.length} of ${rows.length} rows are invalid`, {
    field: 'body',
    errorCount: rowErrors.length,
    rowErrors: rowErrors.slice(0, MAX_REPORTED_ERRORS),
  });
}
