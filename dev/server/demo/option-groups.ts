import type { CountryCode } from '@superapp/domain/countries.ts';
import type { ItemOption, OptionGroup } from '@superapp/domain/item-options.ts';
import { selectLanguage } from './catalogue-files.ts';
import { convertUsd, MARKETS } from './cities.ts';

const EXACTLY_ONE = { minSelections: 1, maxSelections: 1 };

/** `choices` maps each option's name to its surcharge in US dollars. */
const OPTION_GROUPS: (OptionGroup & { choices: Record<string, number> })[] = [
  { id: 'portion', name: 'Tamaño ~ Size', ...EXACTLY_ONE, choices: { 'Mediano ~ Regular': 0, 'Grande ~ Large': 1.5 } },
  {
    id: 'extras',
    name: 'Extras',
    minSelections: 0,
    maxSelections: 2,
    choices: { 'Aguacate ~ Avocado': 0.6, 'Queso ~ Cheese': 0.4, 'Plátano frito ~ Fried plantain': 0.6 },
  },
  {
    id: 'toppings',
    name: 'Ingredientes ~ Toppings',
    minSelections: 1,
    maxSelections: 3,
    choices: { Pepperoni: 1, 'Jamón ~ Ham': 1, 'Hongos ~ Mushrooms': 0.8, 'Aceitunas ~ Olives': 0.8, Jalapeños: 0.6 },
  },
  { id: 'size', name: 'Talla ~ Size', ...EXACTLY_ONE, choices: { S: 0, M: 0, L: 0, XL: 1 } },
  { id: 'shoeSize', name: 'Talla ~ Size', ...EXACTLY_ONE, choices: { 37: 0, 38: 0, 39: 0, 40: 0, 41: 0, 42: 0 } },
  {
    id: 'colour',
    name: 'Color ~ Colour',
    ...EXACTLY_ONE,
    choices: { 'Negro ~ Black': 0, 'Blanco ~ White': 0, 'Azul ~ Blue': 0 },
  },
  { id: 'shade', name: 'Tono ~ Shade', ...EXACTLY_ONE, choices: { 'Rojo ~ Red': 0, Coral: 0, 'Vino ~ Wine': 0 } },
];

/** Returns the groups whose ids are among `tags`, and their options. */
export function createItemOptions(
  tags: string[],
  country: CountryCode,
): { optionGroups: OptionGroup[]; options: ItemOption[] } {
  const { language } = MARKETS[country];
  const groups = OPTION_GROUPS.filter(({ id }) => tags.includes(id));
  return {
    optionGroups: groups.map(({ choices, ...group }) => ({ ...group, name: selectLanguage(group.name, language) })),
    options: groups.flatMap(({ id: groupId, choices }) =>
      Object.entries(choices).map(([name, surchargeUsd], index) => ({
        id: `${groupId}-${index}`,
        groupId,
        name: selectLanguage(name, language),
        priceDelta: convertUsd(surchargeUsd, country),
      })),
    ),
  };
}
