import type { Currency } from '@superapp/domain/countries.ts';
import { atom } from 'jotai';

export interface CartLine {
  itemId: string;
  name: string;
  imageUrl: string | null;
  qty: number;
  /** As last seen. The server's quote decides the price. */
  unitPrice: number;
  options: { id: string; name: string }[];
}

export interface Cart {
  orderType: 'delivery' | 'shop';
  merchantId: string;
  merchantName: string;
  currency: Currency;
  lines: CartLine[];
}

export const cartAtom = atom<Cart | null>(null);
