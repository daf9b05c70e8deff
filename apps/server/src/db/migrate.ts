import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database.ts';
import { ACCOUNTS_AND_CATALOGUE_SQL } from './migrations/0001-accounts-and-catalogue.ts';
import { ORDERS_SQL } from './migrations/0002-orders.ts';
import { MONEY_SQL } from './migrations/0003-money.ts';
import { ROUTING_SQL } from './migrations/0004-routing.ts';
import { MERCHANT_CONSOLE_SQL } from './migrations/0005-merchant-console.ts';
import { OPERATIONS_SQL } from './migrations/0006-operations.ts';
import { CONTACT_SQL } from './migrations/0007-contact.ts';
import { CATALOGUE_VERSIONS_SQL } from './migrations/0008-catalogue-versions.ts';
import { MONEY_CONTROLS_SQL } from './migrations/0009-money-controls.ts';
import { ORDERS_BY_ZONE_SQL } from './migrations/0010-orders-by-zone.ts';

/** Append only: a released migration is never edited. */
const MIGRATION_SQL_BY_NAME: Record<string, string> = {
  '0001-accounts-and-catalogue': ACCOUNTS_AND_CATALOGUE_SQL,
  '0002-orders': ORDERS_SQL,
  '0003-money': MONEY_SQL,
  '0004-routing': ROUTING_SQL,
  '0005-merchant-console': MERCHANT_CONSOLE_SQL,
  '0006-operations': OPERATIONS_SQL,
  '0007-contact': CONTACT_SQL,
  '0008-catalogue-versions': CATALOGUE_VERSIONS_SQL,
  '0009-money-controls': MONEY_CONTROLS_SQL,
  '0010-orders-by-zone': ORDERS_BY_ZONE_SQL,
};

/** Applies pending migrations in one transaction. Kysely's advisory lock serialises concurrent callers. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATION_SQL_BY_NAME)) {
    migrations[name] = {
      up: async (transaction) => {
        await sql.raw(statements).execute(transaction);
      },
    };
  }
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
