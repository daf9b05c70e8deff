import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '@superapp/dev-server/local-database.ts';
import { createDatabase, createPool } from '@superapp/server/db/database.ts';
import { migrateDatabase } from '@superapp/server/db/migrate.ts';
import { createJobQueue } from '@superapp/server/jobs/job-queue.ts';
import { randomBytes } from 'node:crypto';

/** Creates a database with a random name: a copy of the run's template if there is one, otherwise empty. */
export async function createTemporaryDatabase(templateUrl = process.env.TEST_TEMPLATE_DATABASE_URL) {
  const databaseUrl = replaceDatabaseName(getLocalDatabaseUrl(), `superapp_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

/** Vitest global setup: migrates once, so that each test file only copies a database. */
export default async function createTemplateDatabase() {
  const templateUrl = await createTemporaryDatabase();
  const db = createDatabase(createPool(templateUrl));
  await migrateDatabase(db);
  await (await createJobQueue(db, console.error)).close();
  await db.destroy();
  process.env.TEST_TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
