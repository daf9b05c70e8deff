import type { Currency } from '@superapp/domain/countries.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { atom } from 'jotai';

export interface CartLine {
  itemId: string;
  name: string;
  qty: number;
  /** As last seen. The server's quote decides the price. */
  unitPrice: number;
  options: { id: string; name: string }[];
}

export interface CartMerchant {
  orderType: 'delivery' | 'shop';
  merchantId: string;
  merchantName: string;
  currency: Currency;
}

export interface Cart extends CartMerchant {
  /** Never empty. */
  lines: CartLine[];
  note?: string;
}

export const cartAtom = atom<Cart | null>(null);

export function listOptionIds(line: CartLine): string[] {
  return line.options.map(({ id }) => id);
}

/** Equal for lines with the same item and options. */
export function getLineKey(line: CartLine): string {
  return JSON.stringify([line.itemId, listOptionIds(line).sort()]);
}

/** Adds up the quantities of lines with the same key, and drops lines whose quantity is 0. */
export function mergeLines(lines: readonly CartLine[]): CartLine[] {
  const linesByKey = new Map<string, CartLine>();
  for (const line of lines) {
    const key = getLineKey(line);
    const qty = Math.min(line.qty + (linesByKey.get(key)?.qty ?? 0), LIMITS.lineQuantity);
    if (qty > 0) linesByKey.set(key, { ...line, qty });
  }
  return [...linesByKey.values()];
}

/** A `qty` of 0 removes the line. Removing the last line removes the cart. */
export const replaceCartLineAtom = atom(null, (get, set, previousLine: CartLine, nextLine: CartLine) => {
  const cart = get(cartAtom);
  if (!cart) return;
  const previousKey = getLineKey(previousLine);
  const lines = mergeLines(cart.lines.map((line) => (getLineKey(line) === previousKey ? nextLine : line)));
  set(cartAtom, lines.length > 0 ? { ...cart, lines } : null);
});
