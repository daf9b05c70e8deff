import type { CountryCode } from '@superapp/domain/countries.ts';
import { MERCHANT_CODE_LENGTH } from '@superapp/domain/pay-code.ts';
import { encodeJson, type Database } from '@superapp/server/db/database.ts';
import { createDemoId, type DemoCity } from './cities.ts';
import { getImageId } from './images.ts';
import { getDemoAddressText } from './neighbourhoods.ts';
import { createItemOptions } from './option-groups.ts';
import type { DemoMerchant } from './roster.ts';

/** Assigned in rotation. The first merchant, which the demo account runs, gives 5%. */
const CASHBACK_RATES_BPS = [500, 0, 300, 200, 0, 400, 0];

async function seedItems(db: Database, merchants: DemoMerchant[], country: CountryCode): Promise<void> {
  const sections = merchants.flatMap((merchant) =>
    merchant.sections.map((section, sortIndex) => ({
      ...section,
      id: createDemoId(merchant.id, section.name),
      merchantId: merchant.id,
      sortIndex,
    })),
  );
  const itemRows = sections.flatMap((section) =>
    section.items.map(({ emoji, tags, ...item }) => {
      const { optionGroups, options } = createItemOptions(tags, country);
      return {
        ...item,
        id: createDemoId(section.id, item.name),
        merchantId: section.merchantId,
        sectionId: section.id,
        imageId: getImageId('item', emoji),
        inStock: !tags.includes('soldOut'),
        ageRestricted: tags.includes('adult'),
        optionGroups: encodeJson(optionGroups),
        options: encodeJson(options),
      };
    }),
  );
  await db
    .insertInto('sections')
    .values(sections.map(({ items, ...section }) => section))
    .execute();
  await db.insertInto('items').values(itemRows).execute();
}

export async function seedMerchants(db: Database, city: DemoCity, merchants: DemoMerchant[]): Promise<void> {
  const merchantRows = merchants.map(({ emoji, point, hours, sections, simulatedEmail, ...merchant }, index) => {
    const ratingCount = 40 + ((172 + index * 97) % 380);
    return {
      ...merchant,
      ...point,
      country: city.country,
      addressText: getDemoAddressText(city.name, index + 1),
      imageId: getImageId('cover', emoji),
      hours: encodeJson(hours),
      status: 'active' as const,
      deliveryRadiusKm: merchant.category === 'restaurant' ? 10 : 20,
      cashbackBps: CASHBACK_RATES_BPS[index % CASHBACK_RATES_BPS.length],
      preparationMinutes: 10 + 5 * (index % 3),
      payCode: merchant.id.slice(0, MERCHANT_CODE_LENGTH).toUpperCase(),
      ratingCount,
      ratingSum: Math.round(ratingCount * (4.8 - 0.1 * ((index * 3) % 5))),
    };
  });
  await db.insertInto('merchants').values(merchantRows).execute();
  await seedItems(db, merchants, city.country);
}
