import { userInfo } from 'node:os';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/superapp_dev';
const UNDEFINED_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL` or the local default. Like `psql`, the user defaults to the operating system's user. */
export function getLocalDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER)
    url.searchParams.set('user', userInfo().username);
  return url.toString();
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** The message is one line that names the address, without credentials, and the variable to set. */
export class DatabaseUnavailableError extends Error {
  constructor(databaseUrl: string, cause: unknown) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = cause as NodeJS.ErrnoException;
    super(
      `Cannot use PostgreSQL at ${host}${pathname} (${message || code}). Start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE with a role that can create databases.',
    );
  }
}

/** Creates the database named in `databaseUrl` if it does not exist, optionally as a copy of `templateUrl`. */
export async function ensureDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
      const template = templateUrl ? getQuotedDatabaseName(templateUrl) : "template0 ENCODING 'UTF8'";
      return executeStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE ${template}`,
      );
    });
  } catch (error) {
    throw new DatabaseUnavailableError(databaseUrl, error);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
