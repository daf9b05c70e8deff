import type { UserRole } from '@superapp/domain/enums.ts';
import { findNearestPlace } from '@superapp/domain/gazetteer.ts';
import { encodeJson, type Database } from '@superapp/server/db/database.ts';
import { selectLanguage } from './catalogue-files.ts';
import { MARKETS, type DemoCity } from './cities.ts';
import { getDemoEmail } from './demo-accounts.ts';
import { getDemoUserId, listDemoCouriers, type DemoMerchant } from './roster.ts';

const ADMIN_COUNTRY = 'HN';

interface Account {
  email: string;
  name: string;
  role: UserRole;
  merchantId?: string;
}

async function insertUsers(db: Database, { country }: DemoCity, accounts: Account[]): Promise<void> {
  const { language } = MARKETS[country];
  const userRows = accounts.map((account) => ({
    ...account,
    id: getDemoUserId(account.email),
    name: selectLanguage(account.name, language),
    country,
    language,
  }));
  await db.insertInto('users').values(userRows).execute();
}

async function seedCouriers(db: Database, city: DemoCity): Promise<void> {
  const couriers = listDemoCouriers(city);
  await insertUsers(
    db,
    city,
    couriers.map(({ email, name }) => ({ email, name, role: 'courier' })),
  );
  for (const { email, vehicle } of couriers) {
    const courierId = getDemoUserId(email);
    await db
      .insertInto('courierStates')
      .values({ courierId, country: city.country, vehicle: encodeJson(vehicle) })
      .execute();
  }
}

async function seedCustomer(db: Database, city: DemoCity): Promise<void> {
  const { language } = MARKETS[city.country];
  const email = getDemoEmail('customer', city.country);
  await insertUsers(db, city, [{ email, name: 'Ana López ~ Alicia Bennett', role: 'customer' }]);
  await db
    .insertInto('addresses')
    .values({
      ...city.center,
      userId: getDemoUserId(email),
      label: selectLanguage('Casa ~ Home', language),
      text: findNearestPlace(city.center, city.country)?.text ?? city.name,
      note: selectLanguage('Portón verde, frente al parque ~ Green gate, across from the park', language),
    })
    .execute();
}

export async function seedAccounts(db: Database, city: DemoCity, merchants: DemoMerchant[]): Promise<void> {
  const { country } = city;
  await seedCouriers(db, city);
  const accounts = merchants.map(({ id, name, simulatedEmail }): Account => ({
    email: simulatedEmail,
    name,
    role: 'merchant_staff',
    merchantId: id,
  }));
  if (city.isCapital) {
    await seedCustomer(db, city);
    accounts.push({
      email: getDemoEmail('merchant', country),
      name: 'Rosa Martínez ~ Marcia Williams',
      role: 'merchant_staff',
      merchantId: merchants[0]?.id,
    });
    if (country === ADMIN_COUNTRY)
      accounts.push({ email: getDemoEmail('admin', country), name: 'Elena Flores', role: 'admin' });
  }
  await insertUsers(db, city, accounts);
}
