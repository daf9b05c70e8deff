/** Writes countries.json, the gazetteer and the land outlines. docs/data-credits.md lists the sources and licences. */
import { getCountryByCode } from '@countrystatecity/countries';
import { COUNTRY_CODES, type CountryCode } from '@superapp/domain/countries.ts';
import { mkdir, writeFile } from 'node:fs/promises';
import { readGeoNamesRecords } from './geo/geonames.ts';
import { getOutline, getRegionOutlines } from './geo/outlines.ts';
import { collectPlaces, getLocalName } from './geo/places.ts';

const OUTPUT_DIRECTORY = `${import.meta.dirname}/../packages/domain/src`;
/** The source has an ambiguous "$" for three of the currencies. */
const CURRENCY_SYMBOLS: Record<CountryCode, string> = { SV: '$', HN: 'L', GT: 'Q', NI: 'C$', DO: 'RD$', JM: 'J$' };
const EMERGENCY_NUMBERS: Record<CountryCode, string> = {
  SV: '911',
  HN: '911',
  GT: '110',
  NI: '118',
  DO: '911',
  JM: '119',
};
/** Also drawn on the offline map. */
const NEIGHBOUR_CODES = ['MX', 'BZ', 'CR', 'PA', 'HT', 'CU'];
const CAPITAL_FEATURE_CODE = 'PPLC';

function roundCoordinate(degrees: number, fractionDigits = 4): number {
  return Number(degrees.toFixed(fractionDigits));
}

/** One element per line, which keeps diffs readable. */
function formatRows(rows: unknown[]): string {
  return `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
}

async function loadCountry(code: string): Promise<NonNullable<Awaited<ReturnType<typeof getCountryByCode>>>> {
  const country = await getCountryByCode(code);
  if (!country) throw new Error(`code=${code} is not in @countrystatecity/countries`);
  return country;
}

const geoNamesRecords = await readGeoNamesRecords();

const countryRows = [];
const placeSections = [];
for (const code of COUNTRY_CODES) {
  const country = await loadCountry(code);
  const records = geoNamesRecords.filter((record) => record.countryCode === code);
  const capital = records.find((record) => record.featureCode === CAPITAL_FEATURE_CODE);
  const [timezone] = country.timezones;
  if (!capital || !timezone) throw new Error(`code=${code} has no capital or no time zone`);
  countryRows.push({
    name: country.name,
    code,
    emergencyNumber: EMERGENCY_NUMBERS[code],
    currency: country.currency,
    symbol: CURRENCY_SYMBOLS[code],
    flag: country.emoji,
    callingCode: country.phonecode,
    utcOffsetMinutes: timezone.gmtOffset / 60,
    capital: {
      text: getLocalName(capital.name),
      lat: roundCoordinate(capital.latitude),
      lng: roundCoordinate(capital.longitude),
    },
  });
  const places = await collectPlaces(code, records, getOutline(country.numeric_code));
  const placeRows = places.map(({ name, city, lat, lng, population }) => [
    name,
    city,
    roundCoordinate(lat),
    roundCoordinate(lng),
    population,
  ]);
  placeSections.push(`"${code}": ${formatRows(placeRows)}`);
  console.log(`${code}: ${places.length} places`);
}

const outlinedCountries = await Promise.all([...Object.keys(CURRENCY_SYMBOLS), ...NEIGHBOUR_CODES].map(loadCountry));
const outlines = getRegionOutlines(outlinedCountries.map((country) => country.numeric_code));
const outlineSections = Object.entries(outlines).map(([name, lines]) => {
  const roundedLines = lines.map((line) => line.map((position) => position.map((value) => roundCoordinate(value, 3))));
  return `"${name}": ${formatRows(roundedLines)}`;
});

await mkdir(`${OUTPUT_DIRECTORY}/generated`, { recursive: true });
await writeFile(`${OUTPUT_DIRECTORY}/countries.json`, `${formatRows(countryRows)}\n`);
await writeFile(`${OUTPUT_DIRECTORY}/generated/places.json`, `{\n${placeSections.join(',\n')}\n}\n`);
await writeFile(`${OUTPUT_DIRECTORY}/generated/outlines.json`, `{\n${outlineSections.join(',\n')}\n}\n`);
