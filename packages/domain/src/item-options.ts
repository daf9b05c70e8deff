import { sumAmounts } from './money.ts';

export interface OptionGroup {
  id: string;
  name: string;
  minSelections: number;
  maxSelections: number;
}

export interface ItemOption {
  id: string;
  groupId: string;
  name: string;
  priceDelta: number;
}

export interface ConfigurableItem {
  price: number;
  optionGroups: readonly OptionGroup[];
  options: readonly ItemOption[];
}

/** Returns the selected options in catalogue order. Unknown ids are ignored. */
export function listSelectedOptions(item: ConfigurableItem, optionIds: readonly string[]): ItemOption[] {
  return item.options.filter((option) => optionIds.includes(option.id));
}

/** Returns the first group whose number of selected options is outside its minimum and maximum. */
export function findUnsatisfiedGroup(item: ConfigurableItem, optionIds: readonly string[]): OptionGroup | undefined {
  const selectedOptions = listSelectedOptions(item, optionIds);
  return item.optionGroups.find((group) => {
    const selectionCount = selectedOptions.filter((option) => option.groupId === group.id).length;
    return selectionCount < group.minSelections || selectionCount > group.maxSelections;
  });
}

/** False if an id is unknown or repeated, or if a group's minimum or maximum is violated. */
export function isOptionSelectionValid(item: ConfigurableItem, optionIds: readonly string[]): boolean {
  return listSelectedOptions(item, optionIds).length === optionIds.length && !findUnsatisfiedGroup(item, optionIds);
}

export function calculateUnitPrice(item: ConfigurableItem, optionIds: readonly string[]): number {
  return item.price + sumAmounts(listSelectedOptions(item, optionIds).map((option) => option.priceDelta));
}
