import { getCurrencySymbol, type Currency } from './countries.ts';
import { CURRENCY_MARKERS } from './regional-settings.ts';

/** All six currencies have ISO 4217 exponent 2. */
export const MINOR_UNITS_PER_MAJOR = 100;
export const BASIS_POINTS_PER_UNIT = 10_000;
export const BASIS_POINTS_PER_PERCENT = 100;

const GROUPED_DECIMAL_FORMAT = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Returns floor(amount × numerator / denominator) without floating-point error. Arguments are non-negative integers. */
export function calculateProportion(amount: number, numerator: number, denominator: number): number {
  return Number((BigInt(amount) * BigInt(numerator)) / BigInt(denominator));
}

export function applyRate(amount: number, rateBps: number): number {
  return calculateProportion(amount, rateBps, BASIS_POINTS_PER_UNIT);
}

/** 430 becomes 4.3. */
export function convertBpsToPercent(rateBps: number): number {
  return rateBps / BASIS_POINTS_PER_PERCENT;
}

/** 0.043 becomes 4.3. */
export function convertFractionToPercent(fraction: number): number {
  return convertBpsToPercent(Math.round(fraction * BASIS_POINTS_PER_UNIT));
}

export function formatRate(rateBps: number): string {
  return `${convertBpsToPercent(rateBps)}%`;
}

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Formats minor units for display: `L 1,234.50`, `RD$95.00`, `−$2.00`. */
export function formatMoney(amount: number, currency: Currency): string {
  const symbol = getCurrencySymbol(currency);
  const separator = symbol.endsWith('$') ? '' : '\u00a0';
  const digits = GROUPED_DECIMAL_FORMAT.format(Math.abs(amount) / MINOR_UNITS_PER_MAJOR);
  return `${amount < 0 ? '−' : ''}${symbol}${separator}${digits}`;
}

/** Formats minor units as a plain decimal, `1234.50`, for input fields and files. */
export function formatDecimalAmount(amount: number): string {
  return (amount / MINOR_UNITS_PER_MAJOR).toFixed(2);
}

type MoneyParseError = 'invalid' | 'ambiguous' | 'foreign_currency';
export type ParsedMoney = { amount: number; error?: undefined } | { amount?: undefined; error: MoneyParseError };

const ALL_CURRENCY_MARKERS = Object.values(CURRENCY_MARKERS).flat();
const MARKED_AMOUNT_PATTERN = /^(?:([a-zó]*\$|[a-zó]+)(?:(?<!\$)\.)?)?([\d.,]+)([a-zó$]+)?\.?$/;
/** Each pattern captures the integer part and the fraction. */
const AMOUNT_PATTERNS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/,
  /^()[.,](\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
];
const MAX_AMOUNT_TEXT_LENGTH = 32;

/**
 * Parses major units as people type them (`95`, `L. 1,234.50`, `12,5`, `1.234,50 HNL`) into minor units.
 * `1,234` is 1234, because all six countries group with commas. `1.234` is ambiguous.
 */
export function parseMoney(text: string, currency: Currency): ParsedMoney {
  const compactText = text.replace(/\s/g, '').toLowerCase();
  const match = compactText.length > MAX_AMOUNT_TEXT_LENGTH ? null : MARKED_AMOUNT_PATTERN.exec(compactText);
  if (!match) return { error: 'invalid' };
  const [, prefix, digits = '', suffix] = match;
  const foreignMarker = [prefix, suffix].find((marker) => marker && !CURRENCY_MARKERS[currency].includes(marker));
  if (foreignMarker) return { error: ALL_CURRENCY_MARKERS.includes(foreignMarker) ? 'foreign_currency' : 'invalid' };

  for (const pattern of AMOUNT_PATTERNS) {
    const [isMatch, integerPart = '', fraction = ''] = pattern.exec(digits) ?? [];
    if (!isMatch) continue;
    const amount = Number(integerPart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
    return Number.isSafeInteger(amount) ? { amount } : { error: 'invalid' };
  }
  return { error: /^[1-9]\d{0,2}\.\d{3}$/.test(digits) ? 'ambiguous' : 'invalid' };
}
