import countryRecords from './countries.json' with { type: 'json' };
import type { Point } from './geo.ts';

export const COUNTRY_CODES = ['SV', 'HN', 'GT', 'NI', 'DO', 'JM'] as const;
export const CURRENCIES = ['USD', 'HNL', 'GTQ', 'NIO', 'DOP', 'JMD'] as const;
export const LANGUAGES = ['es', 'en'] as const;

export type CountryCode = (typeof COUNTRY_CODES)[number];
export type Currency = (typeof CURRENCIES)[number];
export type Language = (typeof LANGUAGES)[number];

export interface Country {
  name: string;
  code: CountryCode;
  currency: Currency;
  symbol: string;
  flag: string;
  callingCode: string;
  /** The unified emergency line, or that of the police where there is none. */
  emergencyNumber: string;
  /** Constant, because none of the six countries observes daylight saving time. */
  utcOffsetMinutes: number;
  capital: Point & { text: string };
}

export const COUNTRIES = countryRecords as readonly Country[];

function indexCountries<Key extends 'code' | 'currency'>(key: Key): Record<Country[Key], Country> {
  return Object.fromEntries(COUNTRIES.map((country) => [country[key], country])) as Record<Country[Key], Country>;
}

const COUNTRY_BY_CODE = indexCountries('code');
const COUNTRY_BY_CURRENCY = indexCountries('currency');

export function getCountry(code: CountryCode): Country {
  return COUNTRY_BY_CODE[code];
}

export function getCurrencySymbol(currency: Currency): string {
  return COUNTRY_BY_CURRENCY[currency].symbol;
}
