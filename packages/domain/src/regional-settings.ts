/** The maintained values of each country and currency. `countries.json` has the generated ones. */
import type { CountryCode, Currency } from './countries.ts';

interface MarketEstimates {
  /** An approximate exchange rate, in major units. */
  unitsPerUsd: number;
  /** The smallest coin in everyday use, in minor units. */
  roundingStep: number;
  /** The banknote of cash requests, in minor units. */
  cashStep: number;
  roadFactor: number;
  /** The cost of transport in US dollars, relative to the other countries. */
  tariffMultiplier?: number;
}

export const MARKET_ESTIMATES: Record<CountryCode, MarketEstimates> = {
  SV: { unitsPerUsd: 1, roundingStep: 5, cashStep: 1000, roadFactor: 1.36 },
  HN: { unitsPerUsd: 26, roundingStep: 100, cashStep: 10_000, roadFactor: 1.4 },
  GT: { unitsPerUsd: 7.7, roundingStep: 100, cashStep: 5000, roadFactor: 1.59 },
  NI: { unitsPerUsd: 36.6, roundingStep: 100, cashStep: 10_000, roadFactor: 1.24 },
  DO: { unitsPerUsd: 62, roundingStep: 500, cashStep: 50_000, roadFactor: 1.32 },
  JM: { unitsPerUsd: 158, roundingStep: 1000, cashStep: 100_000, roadFactor: 1.51, tariffMultiplier: 1.8 },
};

/** Bounding boxes that include the outlying islands and a margin, in degrees. */
export const COUNTRY_BOUNDS: Record<CountryCode, { south: number; north: number; west: number; east: number }> = {
  SV: { south: 12.7, north: 14.8, west: -90.5, east: -87.3 },
  HN: { south: 12.6, north: 17.8, west: -89.7, east: -82.5 },
  GT: { south: 13.3, north: 18.2, west: -92.6, east: -87.8 },
  NI: { south: 10.3, north: 15.4, west: -88.1, east: -82.3 },
  DO: { south: 17.1, north: 20.3, west: -72.4, east: -67.9 },
  JM: { south: 16.6, north: 18.9, west: -78.8, east: -75.6 },
};

export const EXAMPLE_PHONE_NUMBERS: Record<CountryCode, string> = {
  SV: '7012 3456',
  HN: '9123 4567',
  GT: '5123 4567',
  NI: '8123 4567',
  DO: '809 234 5678',
  JM: '876 210 1234',
};

/** A round amount worth about one US dollar, in minor units. Limits and suggested amounts are multiples of it. */
export const REFERENCE_AMOUNTS: Record<Currency, number> = {
  USD: 100,
  HNL: 2500,
  GTQ: 1000,
  NIO: 4000,
  DOP: 5000,
  JMD: 15_000,
};

/** The symbols and names that can accompany a typed amount: lowercase, without periods or spaces. */
export const CURRENCY_MARKERS: Record<Currency, readonly string[]> = {
  USD: ['usd', '$', 'us$'],
  HNL: ['hnl', 'l', 'lps', 'lempiras'],
  GTQ: ['gtq', 'q', 'quetzales'],
  NIO: ['nio', 'c$', 'córdobas', 'cordobas'],
  DOP: ['dop', 'rd$', '$', 'pesos'],
  JMD: ['jmd', 'j$', 'ja$', '$'],
};

/** ISO 4217. */
export const NUMERIC_CURRENCY_CODES: Record<Currency, string> = {
  USD: '840',
  HNL: '340',
  GTQ: '320',
  NIO: '558',
  DOP: '214',
  JMD: '388',
};
