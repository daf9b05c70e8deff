import { COUNTRY_CODES } from '@superapp/domain/countries.ts';
import type { Database } from '@superapp/server/db/database.ts';
import { DEMO_CITIES } from './cities.ts';
import { seedImages } from './images.ts';
import { listDemoMerchants } from './roster.ts';
import { seedAccounts } from './seed-accounts.ts';
import { getZoneId, seedPromotions, seedZone } from './seed-markets.ts';
import { seedMerchants } from './seed-merchants.ts';

/** Inserts the demo data in one transaction. A database that already has it is left unchanged, edits included. */
export async function seedDemoData(db: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const zoneIds = DEMO_CITIES.map(getZoneId);
    if (await transaction.selectFrom('zones').select('id').where('id', 'in', zoneIds).executeTakeFirst()) return;

    await seedImages(transaction, DEMO_CITIES.flatMap(listDemoMerchants));
    for (const country of COUNTRY_CODES) await seedPromotions(transaction, country);
    for (const city of DEMO_CITIES) {
      const merchants = listDemoMerchants(city);
      await seedZone(transaction, city);
      await seedMerchants(transaction, city, merchants);
      await seedAccounts(transaction, city, merchants);
    }
  });
}
