import { COUNTRIES, type CountryCode, type Language } from '@superapp/domain/countries.ts';
import { offsetPoint, type Point } from '@superapp/domain/geo.ts';
import { estimateLocalAmount } from '@superapp/domain/zones.ts';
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
  /** Prices are multiples of this many minor units. */
  priceStep: number;
}

export const MARKETS: Record<CountryCode, Market> = {
  SV: { language: 'es', priceStep: 5 },
  HN: { language: 'es', priceStep: 500 },
  GT: { language: 'es', priceStep: 100 },
  NI: { language: 'es', priceStep: 500 },
  DO: { language: 'es', priceStep: 500 },
  JM: { language: 'en', priceStep: 1000 },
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
  return estimateLocalAmount(usd, country, step);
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
