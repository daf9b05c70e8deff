import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { CamelCasePlugin, Kysely, PostgresDialect, type RawBuilder, type Selectable, sql } from 'kysely';
import pg from 'pg';
import type { DB } from './generated/schema.ts';
import { createPipelinedPool } from './pipelined-pool.ts';

export type Database = Kysely<DB>;
export type Row<Table extends keyof DB> = Selectable<DB[Table]>;

interface PoolOptions {
  poolSize?: number;
  /** Receives errors of idle connections. The pool replaces such a connection on its next use. */
  onConnectionError?: (error: Error) => void;
}

const CONNECTION_TIMEOUT_MS = 10_000;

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
    pipeline: true,
    // Compiling a query takes longer than any query of this server runs. pg-pool awaits the hook, although it is typed `void`.
    onConnect: (client): unknown => client.query('SET jit = off'),
  });
  const handleConnectionError = (error: Error): void => onConnectionError?.(error);
  pool.on('error', handleConnectionError);
  // Without a listener, an error on a checked-out connection between two queries would terminate the process.
  pool.on('connect', (client) => client.on('error', handleConnectionError));
  return pool;
}

/** `destroy()` also ends the pool, and waits until its connections have closed. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPipelinedPool(pool) }),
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
