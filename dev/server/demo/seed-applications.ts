import { HOUR_MS } from '@superapp/domain/timeouts.ts';
import type { Database } from '@superapp/server/db/database.ts';
import { selectLanguage } from './catalogue-files.ts';
import { getScatteredPoint, MARKETS, type DemoCity } from './cities.ts';
import { getDemoAddressText } from './neighbourhoods.ts';
import { getDemoUserId } from './roster.ts';
import { insertUsers } from './seed-accounts.ts';

/** One pending application of each kind. */
export async function seedApplications(db: Database, city: DemoCity): Promise<void> {
  const { country } = city;
  const courierEmail = `new-courier.${country.toLowerCase()}@example.com`;
  const merchantEmail = `new-merchant.${country.toLowerCase()}@example.com`;
  await insertUsers(db, city, [
    { email: courierEmail, name: 'Josué Aguilar ~ Andre Campbell', role: 'customer' },
    { email: merchantEmail, name: 'Lucía Pineda ~ Simone Clarke', role: 'customer' },
  ]);
  await db
    .insertInto('roleRequests')
    .values([
      {
        userId: getDemoUserId(merchantEmail),
        country,
        role: 'merchant_staff',
        business: {
          name: selectLanguage("Repostería Doña Lucía ~ Simone's Cake Corner", MARKETS[country].language),
          category: 'restaurant',
          address: { ...getScatteredPoint(city, 1, 1.5), text: getDemoAddressText(city.name, 1) },
        },
        createdAt: new Date(Date.now() - 20 * HOUR_MS),
      },
      {
        userId: getDemoUserId(courierEmail),
        country,
        role: 'courier',
        vehicle: { class: 'motorcycle', model: 'Suzuki GN 125', plate: 'BDR 7315' },
        createdAt: new Date(Date.now() - 3 * HOUR_MS),
      },
    ])
    .execute();
}
