import { COUNTRY_CODES } from '@superapp/domain/countries.ts';
import type { ServerContext } from '@superapp/server/context.ts';
import { runTransaction } from '@superapp/server/transaction.ts';
import { DEMO_CITIES } from './cities.ts';
import { seedImages } from './images.ts';
import { listDemoMerchants } from './roster.ts';
import { seedAccounts } from './seed-accounts.ts';
import { seedApplications } from './seed-applications.ts';
import { getZoneId, seedPromotions, seedZone } from './seed-markets.ts';
import { seedMerchants } from './seed-merchants.ts';

/** Inserts the demo data in one transaction. A database that already has it is left unchanged, edits included. */
export async function seedDemoData(context: ServerContext): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const { db } = transaction;
    const zoneIds = DEMO_CITIES.map(getZoneId);
    if (await db.selectFrom('zones').select('id').where('id', 'in', zoneIds).executeTakeFirst()) return;

    await seedImages(db, DEMO_CITIES.flatMap(listDemoMerchants));
    for (const country of COUNTRY_CODES) await seedPromotions(db, country);
    for (const city of DEMO_CITIES) {
      const merchants = listDemoMerchants(city);
      await seedZone(db, city);
      await seedMerchants(db, city, merchants);
      await seedAccounts(transaction, city, merchants);
      if (city.isCapital) await seedApplications(db, city);
    }
  });
}
