/** Regenerates the Kysely table types from a temporary database that has every migration applied. */
import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '@superapp/dev-server/local-database.ts';
import { createDatabase, createPool } from '@superapp/server/db/database.ts';
import { migrateDatabase } from '@superapp/server/db/migrate.ts';
import { generate, PostgresDialect } from 'kysely-codegen';
import { readFile } from 'node:fs/promises';

const DATABASE_DIRECTORY = `${import.meta.dirname}/../apps/server/src/db`;

const COLUMN_TYPES = {
  'audit_entries.action': 'AuditAction',
  'audit_entries.changes': 'AuditChange[]',
  'courier_states.vehicle': 'Vehicle',
  'items.option_groups': 'OptionGroup[]',
  'items.options': 'ItemOption[]',
  'ledger_entries.kind': 'LedgerKind',
  'merchants.hours': 'OpeningInterval[]',
  'order_events.type': 'OrderEventType',
  'orders.attention_reason': 'AttentionReason | null',
  'orders.cancel_reason': 'CancelReason | null',
  'orders.dropoff': 'Place | null',
  'orders.items': 'OrderLine[]',
  'orders.pickup': 'Place | null',
  'orders.promotion_terms': 'DiscountTerms | null',
  'orders.removed_items': 'OrderLine[] | null',
  'orders.route': 'GeoPoint[] | null',
  'payments.card': '{ brand: string; last4: string } | null',
  'payments.decline_reason': 'DeclineReason | null',
  'promotions.order_types': 'OrderType[]',
  'promotions.title': 'Record<LanguageCode, string>',
  'role_requests.business': 'Business | null',
  'role_requests.vehicle': 'Vehicle | null',
  'zones.area': 'GeoPoint[]',
  'zones.cash_limits': 'CashLimits',
  'zones.services': 'OrderType[]',
  'zones.tariffs': 'Record<TariffName, Tariff>',
};

const columnTypesSource = await readFile(`${DATABASE_DIRECTORY}/column-types.ts`, 'utf8');
const importedTypeNames = [...columnTypesSource.matchAll(/export type \{([^}]+)\}/g)].flatMap(
  ([, names]) => names?.match(/\w+(?=,|\s*$)/g) ?? [],
);

const databaseUrl = replaceDatabaseName(getLocalDatabaseUrl(), `superapp_codegen_${process.pid}`);
await ensureDatabase(databaseUrl);
const db = createDatabase(createPool(databaseUrl));
try {
  await migrateDatabase(db);
  await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect(),
    outFile: `${DATABASE_DIRECTORY}/generated/schema.ts`,
    camelCase: true,
    typeMapping: { int8: 'number', timestamptz: 'Date' },
    overrides: { columns: COLUMN_TYPES },
    customImports: Object.fromEntries(importedTypeNames.map((name) => [name, '../column-types.ts'])),
  });
} finally {
  await db.destroy();
  await dropDatabase(databaseUrl);
}
