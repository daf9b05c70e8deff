/** Options in one cell: `Size [1-1]: Small; Large +15.00 | Extras [0-2]: Cheese +10.00`. A backslash escapes. */
import type { Item } from '@superapp/domain/contract/catalogue.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { findOptionSetProblem, listGroupOptions, type ItemOptionSet } from '@superapp/domain/item-options.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount, parseMoney } from '@superapp/domain/money.ts';
import { countCharacters, normalizeText } from '@superapp/domain/text.ts';
import { randomUUID } from 'node:crypto';

type ParsedOptionSet = Pick<Item, keyof ItemOptionSet>;

const GROUP_LIST_PATTERN = /(?:\\.|[^\\|])+/gs;
const OPTION_LIST_PATTERN = /(?:\\.|[^\\;])+/gs;
/** Captures the name, the minimum, the maximum and the options. */
const GROUP_PATTERN = /^((?:\\.|[^\\[:])+)(?:\[ ?(\d{1,3}) ?(?:[-–] ?(\d{1,3}) ?)?\] ?)?:(.*)$/s;
/** Captures the name and the extra price. */
const OPTION_PATTERN = /^((?:\\.|[^\\+])+)(?:\+(.*))?$/s;
const MAX_TEXT_LENGTH = 30_000;

function escapeName(name: string): string {
  return name.trim().replace(/[\\|;:[+]/g, '\\$&');
}

/** Undefined if the name is empty or too long. */
function parseName(text = ''): string | undefined {
  const name = text.replace(/\\(.)/gs, '$1').trim();
  return name && countCharacters(name) <= LIMITS.nameLength ? name : undefined;
}

function splitList(text: string, pattern: RegExp): string[] {
  return text.match(pattern)?.filter((part) => part.trim()) ?? [];
}

export function formatOptionText(optionSet: ItemOptionSet): string {
  return optionSet.optionGroups
    .map((group) => {
      const optionTexts = listGroupOptions(optionSet, group).map(
        ({ name, priceDelta }) => escapeName(name) + (priceDelta > 0 ? ` +${formatDecimalAmount(priceDelta)}` : ''),
      );
      return `${escapeName(group.name)} [${group.minSelections}-${group.maxSelections}]: ${optionTexts.join('; ')}`;
    })
    .join(' | ');
}

/** Reuses the id of a current entry with the same name, so that customers' carts stay valid. */
function chooseId(
  name: string,
  currentEntries: readonly { id: string; name: string }[],
  parsedEntries: readonly { id: string }[],
): string {
  const match = currentEntries.find(
    (entry) => normalizeText(entry.name) === normalizeText(name) && !parsedEntries.some(({ id }) => id === entry.id),
  );
  return match?.id ?? randomUUID();
}

/** Undefined if `text` is malformed or the item could not be ordered. A group without a range allows any selection. */
export function parseOptionText(text: string, currency: Currency, current: ItemOptionSet): ParsedOptionSet | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const { optionGroups, options }: ParsedOptionSet = { optionGroups: [], options: [] };
  for (const groupText of splitList(text, GROUP_LIST_PATTERN)) {
    const [, groupNameText, minimum, maximum = minimum, optionList = ''] = GROUP_PATTERN.exec(groupText) ?? [];
    const groupName = parseName(groupNameText);
    if (!groupName || optionGroups.length === LIMITS.optionGroups) return undefined;
    const optionTexts = splitList(optionList, OPTION_LIST_PATTERN);
    const group = {
      id: chooseId(groupName, current.optionGroups, optionGroups),
      name: groupName,
      minSelections: Number(minimum ?? 0),
      maxSelections: Math.min(Number(maximum ?? optionTexts.length), LIMITS.itemOptions),
    };
    optionGroups.push(group);

    for (const optionText of optionTexts) {
      const [, nameText, priceText = '0'] = OPTION_PATTERN.exec(optionText) ?? [];
      const name = parseName(nameText);
      const { amount: priceDelta = Infinity } = parseMoney(priceText, currency);
      if (!name || priceDelta > LIMITS.amount || options.length === LIMITS.itemOptions) return undefined;
      options.push({
        id: chooseId(name, listGroupOptions(current, group), options),
        groupId: group.id,
        name,
        priceDelta,
      });
    }
  }
  return findOptionSetProblem({ optionGroups, options }) ? undefined : { optionGroups, options };
}
