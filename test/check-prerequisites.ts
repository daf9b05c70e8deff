/** Runs before `npm test`, so that a missing prerequisite gives one line instead of a stack trace from each suite. */
import {
  dropDatabase,
  ensureDatabase,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '@superapp/dev-server/local-database.ts';

try {
  await import('./browser/support/chromium.ts');
  const databaseUrl = replaceDatabaseName(getLocalDatabaseUrl(), `superapp_test_${process.pid}`);
  await ensureDatabase(databaseUrl);
  await dropDatabase(databaseUrl);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
