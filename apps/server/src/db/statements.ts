import DataLoader from 'dataloader';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';
import { registerPreparedStatement, type StatementMode } from './pipelined-pool.ts';

const MAX_BATCH_SIZE = 500;

/** A parameter of a compiled query that each execution replaces with the value of that name. */
class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

type Placeholders<Values> = { readonly [Name in keyof Values]-?: RawBuilder<Exclude<Values[Name], undefined>> };

/**
 * For queries on hot paths: `buildQuery` runs and compiles once, and PostgreSQL plans it once per connection. Use it
 * only where the best plan does not depend on the values, such as a lookup by key.
 */
export function defineStatement<Values, ResultRow>(
  buildQuery: (db: Database, placeholders: Placeholders<Values>) => Compilable<ResultRow> | RawBuilder<ResultRow>,
  mode: StatementMode = 'immediate',
): (db: Database, values: Values) => Promise<ResultRow[]> {
  const placeholders = new Proxy({} as Placeholders<Values>, {
    get: (_target, name) => sql.val(new Placeholder(name)),
  });
  let compiledQuery: CompiledQuery<ResultRow> | undefined;

  return async (db, values) => {
    if (!compiledQuery) {
      compiledQuery = buildQuery(db, placeholders).compile(db);
      registerPreparedStatement(compiledQuery.sql, mode);
    }
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await db.executeQuery<ResultRow>({ ...compiledQuery, parameters })).rows;
  };
}

/**
 * Combines the calls made within one turn of the event loop, or within `delayMs`, into one call of `runBatch`, which
 * returns a result per input. Nothing is cached: the batch always starts after the call.
 */
export function defineBatchedOperation<Input, Result>(
  runBatch: (db: Database, inputs: readonly Input[]) => Promise<Result[]>,
  delayMs = 0,
): (db: Database, input: Input) => Promise<Result> {
  const loadersByDatabase = new WeakMap<Database, DataLoader<Input, Result>>();
  const batchScheduleFn = (startBatch: () => void): unknown =>
    delayMs > 0 ? setTimeout(startBatch, delayMs) : setImmediate(startBatch);
  return (db, input) => {
    let loader = loadersByDatabase.get(db);
    if (!loader) {
      loader = new DataLoader((inputs) => runBatch(db, inputs), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn,
      });
      loadersByDatabase.set(db, loader);
    }
    return loader.load(input);
  };
}

/** A batched lookup of one row by UUID. `buildQuery` compares `idColumn` with `anyId`. Callers share rows and must not change them. */
export function defineLookup<IdColumn extends string, ResultRow extends Record<IdColumn, string>>(
  idColumn: IdColumn,
  buildQuery: (db: Database, anyId: RawBuilder<string>) => Compilable<ResultRow>,
): (db: Database, id: string) => Promise<ResultRow | undefined> {
  // The subquery hides the number of ids from the planner, which would otherwise plan each execution again.
  const selectRows = defineStatement<{ ids: readonly string[] }, ResultRow>(
    (db, { ids }) => buildQuery(db, sql`ANY((SELECT ${ids}::uuid[])::uuid[])`),
    'lookup',
  );
  return defineBatchedOperation(async (db, ids) => {
    const rowsById = new Map<string, ResultRow>((await selectRows(db, { ids })).map((row) => [row[idColumn], row]));
    return ids.map((id) => rowsById.get(id));
  });
}

/**
 * A deferred insert or update whose set of columns varies. It compiles once per distinct set.
 * Array values are encoded for `jsonb` columns.
 */
export function defineWritePerColumnSet<Values extends object>(
  buildQuery: (db: Database, columns: Placeholders<Values>) => Compilable,
): (db: Database, values: Values) => Promise<unknown> {
  const statementsByColumns = new Map<string, (db: Database, values: Values) => Promise<unknown>>();
  return (db, values) => {
    const names = (Object.keys(values) as (keyof Values)[]).filter((name) => values[name] !== undefined);
    const key = names.join();
    const executeStatement =
      statementsByColumns.get(key) ??
      defineStatement<Values, unknown>((compilingDb, placeholders) => {
        const columns = Object.fromEntries(names.map((name) => [name, placeholders[name]]));
        return buildQuery(compilingDb, columns as Placeholders<Values>);
      }, 'deferred');
    statementsByColumns.set(key, executeStatement);
    const encodedArrays = names
      .filter((name) => Array.isArray(values[name]))
      .map((name) => [name, JSON.stringify(values[name])] as const);
    return executeStatement(db, { ...values, ...Object.fromEntries(encodedArrays) });
  };
}
