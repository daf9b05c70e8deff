/**
 * Parses `catalogues/*.txt`. A text is `Spanish ~ English`, or one text for both. The kinds of line are:
 *
 *     # emoji | category or shop category | name | description | opening hours (default: always open)
 *     ## section name
 *     emoji | price in US dollars | name | description | tags (`adult`, `soldOut` and option group ids)
 *
 * A blank line ends a catalogue. The merchants at the head of one catalogue share its sections.
 */
import type { CountryCode, Language } from '@superapp/domain/countries.ts';
import {
  MERCHANT_CATEGORIES,
  SHOP_CATEGORIES,
  type MerchantCategory,
  type ShopCategory,
} from '@superapp/domain/enums.ts';
import type { OpeningInterval } from '@superapp/domain/opening-hours.ts';
import { readFileSync } from 'node:fs';
import { convertUsd, MARKETS } from './cities.ts';

const SHARED_FILE_NAMES = ['groceries', 'restaurants', 'shops'];

interface ItemTemplate {
  emoji: string;
  price: number;
  name: string;
  description: string;
  tags: string[];
}

interface SectionTemplate {
  name: string;
  items: ItemTemplate[];
}

export interface MerchantTemplate {
  emoji: string;
  category: MerchantCategory;
  shopCategory: ShopCategory | null;
  name: string;
  description: string;
  hours: OpeningInterval[];
  sections: SectionTemplate[];
}

export function selectLanguage(text: string, language: Language): string {
  const [spanish = '', english = spanish] = text.split(' ~ ');
  return language === 'es' ? spanish : english;
}

function parseCatalogue(catalogueText: string, country: CountryCode): MerchantTemplate[] {
  const parseFields = (line: string): string[] =>
    line.split(' | ').map((field) => selectLanguage(field, MARKETS[country].language));
  const [merchantRows = [], ...sectionBlocks] = catalogueText
    .split('\n## ')
    .map((block) => block.replace(/^# /gm, '').split('\n').map(parseFields));

  const sections = sectionBlocks.map(([[sectionName = ''] = [], ...itemRows]) => ({
    name: sectionName,
    items: itemRows.map(([emoji = '', priceUsd, name = '', description = '', tags]) => ({
      emoji,
      price: convertUsd(Number(priceUsd), country),
      name,
      description,
      tags: tags?.split(' ') ?? [],
    })),
  }));
  return merchantRows.map(([emoji = '', categoryName, name = '', description = '', hoursText = '00:00-00:00']) => {
    const [open = '', close = ''] = hoursText.split('-');
    return {
      emoji,
      category: MERCHANT_CATEGORIES.find((category) => category === categoryName) ?? 'shop',
      shopCategory: SHOP_CATEGORIES.find((category) => category === categoryName) ?? null,
      name,
      description,
      hours: Array.from({ length: 7 }, (_, day) => ({ day, open, close })),
      sections,
    };
  });
}

/** The first merchant is the country's always-open local restaurant. */
export function readMerchantTemplates(country: CountryCode): MerchantTemplate[] {
  return [country.toLowerCase(), ...SHARED_FILE_NAMES].flatMap((fileName) =>
    readFileSync(new URL(`catalogues/${fileName}.txt`, import.meta.url), 'utf8')
      .replaceAll('\r', '')
      .trim()
      .split('\n\n')
      .flatMap((catalogueText) => parseCatalogue(catalogueText, country)),
  );
}
