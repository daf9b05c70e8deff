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

export type ItemOptionSet = Omit<ConfigurableItem, 'price'>;

export function listGroupOptions({ options }: ItemOptionSet, group: OptionGroup): ItemOption[] {
  return options.filter(({ groupId }) => groupId === group.id);
}

/** Describes why `optionSet` is inconsistent or cannot be ordered. Undefined if it is valid. */
export function findOptionSetProblem(optionSet: ItemOptionSet): string | undefined {
  const { optionGroups, options } = optionSet;
  const groupIds = new Set(optionGroups.map(({ id }) => id));
  if (groupIds.size < optionGroups.length) return 'optionGroups repeats an id';
  if (new Set(options.map(({ id }) => id)).size < options.length) return 'options repeats an id';
  const orphan = options.find(({ groupId }) => !groupIds.has(groupId));
  if (orphan) return `groupId=${orphan.groupId} is not in optionGroups`;
  for (const group of optionGroups) {
    const { id, minSelections, maxSelections } = group;
    const optionCount = listGroupOptions(optionSet, group).length;
    if (Math.max(1, minSelections) > Math.min(optionCount, maxSelections))
      return `groupId=${id} has minSelections=${minSelections}, maxSelections=${maxSelections} and ${optionCount} options`;
  }
  return undefined;
}
