/** The production entry point: the server, and the commands that an operator runs beside it. */
import { DomainError } from '@superapp/domain/errors.ts';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createDatabase, createPool, type Database } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { findInvariantViolations } from './modules/ledger/invariants.ts';
import { createAdmin } from './modules/users/create-admin.ts';
import { ConfigurationError, readDatabaseUrl, readEnvironment } from './production/environment.ts';

const USAGE = 'Usage: npm start | npm run create-admin -- <e-mail or +phone> | npm run verify-ledger';

/** Fails with one line if PostgreSQL is unreachable. */
async function runWithDatabase(runCommand?: (db: Database) => Promise<void>): Promise<void> {
  const pool = createPool(readDatabaseUrl(process.env));
  try {
    await pool.query('SELECT').catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new ConfigurationError([`DATABASE_URL cannot be used: ${message || code}`]);
    });
    await runCommand?.(createDatabase(pool));
  } finally {
    await pool.end();
  }
}

async function verifyLedger(db: Database): Promise<void> {
  const violations = await findInvariantViolations(db);
  for (const { invariant, rows } of violations)
    console.log([`Violated: ${invariant}`, ...rows.map((row) => JSON.stringify(row))].join('\n  '));
  if (violations.length === 0) console.log('All invariants hold.');
  else process.exitCode = 1;
}

async function runMain(commandName: string | undefined, argument: string): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  if (commandName === undefined) {
    const environment = readEnvironment(process.env);
    await runWithDatabase();
    // The other commands do not load the HTTP server.
    const { serveApplication } = await import('./production/serve.ts');
    await serveApplication(environment, join(import.meta.dirname, 'web'));
  } else if (commandName === 'verify-ledger') {
    await runWithDatabase(verifyLedger);
  } else if (commandName === 'create-admin' && argument) {
    await runWithDatabase(async (db) => {
      await migrateDatabase(db);
      console.log(`${await createAdmin(db, argument)} is an admin and can sign in with a one-time code.`);
    });
  } else {
    throw new DomainError('invalid_input', USAGE);
  }
}

await runMain(process.argv[2], process.argv.slice(3).join(' ')).catch((error: NodeJS.ErrnoException) => {
  const isExpected = error instanceof ConfigurationError || error instanceof DomainError || error.syscall === 'listen';
  console.error(isExpected ? error.message : error);
  process.exit(1);
});
