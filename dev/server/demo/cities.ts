import { COUNTRIES, type CountryCode, type Language } from '@superapp/domain/countries.ts';
import { offsetPoint, type Point } from '@superapp/domain/geo.ts';
import { createHash } from 'node:crypto';

const GOLDEN_RATIO_CONJUGATE = (Math.sqrt(5) - 1) / 2;

export interface DemoCity {
  name: string;
  country: CountryCode;
  center: Point;
  /** The demo accounts live in the capitals. */
  isCapital: boolean;
}

interface Market {
  language: Language;
  /** An approximate exchange rate, in major units. */
  unitsPerUsd: number;
  /** Prices are multiples of this many minor units. */
  priceStep: number;
  /** Fees are multiples of this many minor units. */
  feeStep: number;
  /** The banknote of cash requests, in minor units. */
  cashStep: number;
  roadFactor: number;
}

export const MARKETS: Record<CountryCode, Market> = {
  SV: { language: 'es', unitsPerUsd: 1, priceStep: 5, feeStep: 5, cashStep: 1000, roadFactor: 1.36 },
  HN: { language: 'es', unitsPerUsd: 26, priceStep: 500, feeStep: 100, cashStep: 10_000, roadFactor: 1.4 },
  GT: { language: 'es', unitsPerUsd: 7.7, priceStep: 100, feeStep: 100, cashStep: 5000, roadFactor: 1.59 },
  NI: { language: 'es', unitsPerUsd: 36.6, priceStep: 500, feeStep: 100, cashStep: 10_000, roadFactor: 1.24 },
  DO: { language: 'es', unitsPerUsd: 62, priceStep: 500, feeStep: 500, cashStep: 50_000, roadFactor: 1.32 },
  JM: { language: 'en', unitsPerUsd: 158, priceStep: 1000, feeStep: 1000, cashStep: 100_000, roadFactor: 1.51 },
};

export const DEMO_CITIES: readonly DemoCity[] = [
  ...COUNTRIES.map(({ code, capital: { text, ...center } }) => ({
    name: text,
    country: code,
    center,
    isCapital: true,
  })),
  { name: 'San Pedro Sula', country: 'HN', center: { lat: 15.5042, lng: -88.025 }, isCapital: false },
];

/** Returns minor units of the country's currency, rounded to a multiple of `step`. */
export function convertUsd(usd: number, country: CountryCode, step = MARKETS[country].priceStep): number {
  return Math.round((usd * MARKETS[country].unitsPerUsd * 100) / step) * step;
}

/** Spreads successive `index` values over the bearings north of the centre, which are on land in every demo city. */
export function getScatteredPoint({ center }: DemoCity, index: number, distanceKm: number): Point {
  const angle = Math.PI * (0.1 + 0.8 * ((0.2 + index * GOLDEN_RATIO_CONJUGATE) % 1));
  return offsetPoint(center, distanceKm * Math.cos(angle), distanceKm * Math.sin(angle));
}

/** A UUID that depends only on `keyParts`, so that every seeded database has the same ids. */
export function createDemoId(...keyParts: string[]): string {
  const digest = createHash('sha256').update(keyParts.join('/')).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
