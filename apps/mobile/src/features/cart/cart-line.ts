import type { Item } from '@superapp/domain/contract/catalogue.ts';
import { calculateUnitPrice, listSelectedOptions } from '@superapp/domain/item-options.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import type { CartLine } from '../../state/cart.ts';

export function createCartLine(item: Item, optionIds: readonly string[], qty: number): CartLine {
  return {
    itemId: item.id,
    name: item.name,
    qty,
    unitPrice: calculateUnitPrice(item, optionIds),
    options: listSelectedOptions(item, optionIds).map(({ id, name }) => ({ id, name })),
  };
}

export function countUnits(lines: readonly { qty: number }[]): number {
  return sumAmounts(lines.map(({ qty }) => qty));
}
