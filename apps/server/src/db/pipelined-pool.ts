import DataLoader from 'dataloader';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { hash } from 'node:crypto';
import pg from 'pg';

/**
 * How a prepared statement reaches PostgreSQL. A round trip costs more CPU time than most statements do.
 * - `immediate`: in a round trip of its own.
 * - `lookup`: a read that takes no row lock. Outside a transaction, concurrent lookups share one round trip.
 * - `deferred`: a write that returns nothing. In a transaction, it is sent with the next statement or with the commit,
 *   and its error rejects that one.
 */
export type StatementMode = 'immediate' | 'lookup' | 'deferred';

type StatementResult = Pick<pg.QueryResult, 'rows'>;

const preparedStatements = new Map<string, { name: string; mode: StatementMode }>();

/** Makes each connection parse and plan `text` only once. */
export function registerPreparedStatement(text: string, mode: StatementMode): void {
  if (!preparedStatements.has(text)) preparedStatements.set(text, { name: hash('sha1', text), mode });
}

/** A deferred write that failed to encode in the driver would not abort its transaction, so JSON is encoded first. */
function encodeParameter(value: unknown): unknown {
  return value?.constructor === Object ? JSON.stringify(value) : value;
}

class Connection {
  private readonly client: pg.PoolClient;
  private hasStalePlan = false;

  constructor(client: pg.PoolClient) {
    this.client = client;
  }

  /** Sends `queries` in one socket write. PostgreSQL runs them in order. */
  sendQueries(queries: readonly pg.QueryConfig[]): Promise<(StatementResult | Error)[]> {
    const { stream } = this.client.connection;
    stream.cork();
    const results = queries.map((query) =>
      this.client.query(query).catch((error: Error) => {
        // A newer process's migration changed the columns of a prepared statement. Only a new connection recovers.
        this.hasStalePlan ||= error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery';
        return error;
      }),
    );
    stream.uncork();
    return Promise.all(results);
  }

  release(isBroken = false): void {
    this.client.release(isBroken || this.hasStalePlan);
  }
}

/** It takes a connection from `pool` when it first has to send a statement. */
function createClient(pool: pg.Pool, lookups: DataLoader<pg.QueryConfig, StatementResult>): PostgresPoolClient {
  const deferredQueries: pg.QueryConfig[] = [];
  let connection: Connection | undefined;
  let isInTransaction = false;

  async function executeQuery(text: string, values: unknown[]): Promise<StatementResult> {
    const { name, mode } = preparedStatements.get(text) ?? {};
    if (mode === 'lookup' && !isInTransaction && !connection) return lookups.load({ text, values, name });
    if (text === 'begin' || (mode === 'deferred' && isInTransaction)) {
      isInTransaction = true;
      deferredQueries.push({ text, values: values.map(encodeParameter), name });
      return { rows: [] };
    }
    if (text === 'commit' || text === 'rollback') isInTransaction = false;
    if (text === 'rollback') {
      deferredQueries.length = 0;
      if (!connection) return { rows: [] };
    }

    connection ??= new Connection(await pool.connect());
    const results = await connection.sendQueries([...deferredQueries.splice(0), { text, values, name }]);
    // The first error aborts the transaction, so PostgreSQL refuses the later statements and rolls back a commit.
    for (const result of results) if (result instanceof Error) throw result;
    return results.at(-1) as StatementResult;
  }

  return {
    query: executeQuery as unknown as PostgresPoolClient['query'],
    release: (isBroken) => connection?.release(Boolean(isBroken)),
  };
}

/** Adapts a pool in pipeline mode to Kysely, and applies each statement's `StatementMode`. */
export function createPipelinedPool(pool: pg.Pool): PostgresPool {
  const lookups = new DataLoader<pg.QueryConfig, StatementResult>(
    async (queries) => {
      const connection = new Connection(await pool.connect());
      return connection.sendQueries(queries).finally(() => connection.release());
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
  // `pool.end()` resolves before the connections have closed.
  const closePromises = new Set<Promise<unknown>>();
  pool.on('connect', (client) => {
    const closePromise: Promise<unknown> = new Promise<void>((resolve) => client.once('end', resolve)).then(() =>
      closePromises.delete(closePromise),
    );
    closePromises.add(closePromise);
  });

  return {
    connect: async () => createClient(pool, lookups),
    async end() {
      await pool.end();
      await Promise.all(closePromises);
    },
  };
}
