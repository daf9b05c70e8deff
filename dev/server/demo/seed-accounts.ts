import { getCountry } from '@superapp/domain/countries.ts';
import type { UserRole } from '@superapp/domain/enums.ts';
import { getDefaultZoneSettings } from '@superapp/domain/zones.ts';
import { encodeJson, type Database } from '@superapp/server/db/database.ts';
import { postLedgerTransaction } from '@superapp/server/modules/ledger/post-ledger-transaction.ts';
import type { Transaction } from '@superapp/server/context.ts';
import { selectLanguage } from './catalogue-files.ts';
import { convertUsd, MARKETS, type DemoCity } from './cities.ts';
import { getDemoEmail } from './demo-accounts.ts';
import { getDemoCustomerPlace } from './neighbourhoods.ts';
import { getDemoUserId, isSimulatedEmail, listDemoCouriers, type DemoMerchant } from './roster.ts';

const ADMIN_COUNTRY = 'HN';
/** Simulated couriers never receive more cash, so their float lasts for dozens of cash requests. */
const CASH_FLOAT_USD = { person: 600, simulated: 5000 };

interface Account {
  email: string;
  name: string;
  role: UserRole;
  merchantId?: string;
}

export async function insertUsers(db: Database, { country }: DemoCity, accounts: Account[]): Promise<void> {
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

async function seedCouriers(transaction: Transaction, city: DemoCity): Promise<void> {
  const { db } = transaction;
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
      .values({ courierId, country: city.country, vehicle: encodeJson(vehicle), ratingSum: 588, ratingCount: 120 })
      .execute();
    const floatUsd = CASH_FLOAT_USD[isSimulatedEmail(email) ? 'simulated' : 'person'];
    const amount = convertUsd(floatUsd, city.country, 10 * getDefaultZoneSettings(city.country).cashLimits.step);
    await postLedgerTransaction(transaction, {
      kind: 'float_issue',
      referenceId: courierId,
      currency: getCountry(city.country).currency,
      entries: [
        { account: 'courier_cash', ownerId: courierId, amount: -amount },
        { account: 'bank', amount },
      ],
    });
  }
}

async function seedCustomer(db: Database, city: DemoCity): Promise<void> {
  const { language } = MARKETS[city.country];
  const email = getDemoEmail('customer', city.country);
  await insertUsers(db, city, [{ email, name: 'Ana López ~ Alicia Bennett', role: 'customer' }]);
  await db
    .insertInto('addresses')
    .values({
      ...getDemoCustomerPlace(city),
      userId: getDemoUserId(email),
      label: selectLanguage('Casa ~ Home', language),
      note: selectLanguage('Portón verde, frente al parque ~ Green gate, across from the park', language),
    })
    .execute();
}

export async function seedAccounts(transaction: Transaction, city: DemoCity, merchants: DemoMerchant[]): Promise<void> {
  const { country } = city;
  const { db } = transaction;
  await seedCouriers(transaction, city);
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
