import type { Currency } from '@superapp/domain/countries.ts';
import { formatMoney, parseMoney } from '@superapp/domain/money.ts';

/** The amount as it will be recorded, for a submit button. Undefined while the text is not an amount. */
export function formatTypedAmount(text: string, currency: Currency): string | undefined {
  const { amount } = parseMoney(text, currency);
  return amount ? formatMoney(amount, currency) : undefined;
}

/** `50,000`, with the digit grouping of amounts. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
