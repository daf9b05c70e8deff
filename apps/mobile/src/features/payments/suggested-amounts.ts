import type { Currency } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { Choice } from '../../ui/chips.tsx';

/** Labels omit a zero fraction: `L 1,000`. */
export function createAmountChoices(amounts: readonly number[], currency: Currency): Choice<number>[] {
  return amounts.map((value) => ({ value, label: formatMoney(value, currency).replace(/\.00$/, '') }));
}
