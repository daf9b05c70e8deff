import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type PostgresPoolClient,
  type RawBuilder,
  type Selectable,
} from 'kysely';
import { hash } from 'node:crypto';
import pg from 'pg';
import type { DB } from './generated/schema.ts';

export type Database = Kysely<DB>;
export type Row<Table extends keyof DB> = Selectable<DB[Table]>;

interface PoolOptions {
  poolSize?: number;
  /** Receives errors of idle connections. The pool replaces such a connection on its next use. */
  onConnectionError?: (error: Error) => void;
}

const CONNECTION_TIMEOUT_MS = 10_000;

const preparedStatementNames = new Map<string, string>();

export function createPool(databaseUrl: string, { poolSize = 10, onConnectionError }: PoolOptions = {}): pg.Pool {
  // Amounts, counts and their sums stay far below Number.MAX_SAFE_INTEGER.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    // Compiling a query takes longer than any query of this server runs. pg-pool awaits the hook, although it is typed `void`.
    onConnect: (client): unknown => client.query('SET jit = off'),
  });
  const handleConnectionError = (error: Error): void => onConnectionError?.(error);
  pool.on('error', handleConnectionError);
  // Without a listener, an error on a checked-out connection between two queries would terminate the process.
  pool.on('connect', (client) => client.on('error', handleConnectionError));
  return pool;
}

/** Makes each connection parse and plan `statement` only once. */
export function markAsPrepared(statement: string): void {
  if (!preparedStatementNames.has(statement)) preparedStatementNames.set(statement, hash('sha1', statement));
}

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  let hasStalePlan = false;
  async function executeQuery(text: string, values: unknown[]): Promise<pg.QueryResult> {
    try {
      return await client.query({ text, values, name: preparedStatementNames.get(text) });
    } catch (error) {
      // A newer process's migration changed the columns of a prepared statement. Only a new connection recovers.
      hasStalePlan ||= error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
      throw error;
    }
  }
  return {
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release: (isBroken) => client.release(isBroken || hasStalePlan),
  };
}

/** `destroy()` also ends the pool. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: { connect: () => pool.connect().then(adaptClient), end: () => pool.end() } }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Encodes a `jsonb` parameter. `pg` would otherwise encode an array as a PostgreSQL array. */
export function encodeJson<Value>(value: Value): RawBuilder<Value> {
  return sql<Value>`${JSON.stringify(value)}::jsonb`;
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraintName;
}

/** The sum of a column, or 0 if there are no rows. */
export function sumColumn(column: string): RawBuilder<number> {
  return sql<number>`coalesce(sum(${sql.ref(column)}), 0)`;
}

/** The right side of `column = ANY(ids)`. Unlike `IN`, it accepts an empty list and keeps the statement's text constant. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql<string>`ANY(${ids}::uuid[])`;
}

/** The `YYYY-MM-DD` date of a timestamp column in the country's time zone. */
export function selectLocalDate(column: string, country: CountryCode): RawBuilder<string> {
  const offsetMinutes = sql.lit(getCountry(country).utcOffsetMinutes);
  return sql<string>`to_char(${sql.ref(column)} AT TIME ZONE make_interval(mins => ${offsetMinutes}), 'YYYY-MM-DD')`;
}
