import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import type { Actor, ServerContext, Transaction } from './context.ts';
import type { Row } from './db/database.ts';
import { defineStatement } from './db/statements.ts';
import { runTransaction } from './transaction.ts';

/** A write request of a signed-in user. Every route handler's argument is one. */
export interface Command {
  context: ServerContext;
  actor: Actor;
  idempotency?: { key: string; requestHash: string };
}

export interface CommandOutcome<Result> {
  /** On a replay, the id recorded by the first request. */
  resourceId: string;
  /** Undefined on a replay. */
  result?: Result;
}

/**
 * The share lock blocks deletion, suspension and a country change of the user until the transaction ends. A concurrent
 * request with the same key waits in the insert until the first one commits or rolls back.
 */
const lockUserAndInsertKey = defineStatement<
  Partial<Row<'idempotencyKeys'>>,
  Pick<Actor, 'country'> & { isNewKey: boolean }
>(
  (_db, { userId, key, requestHash, resourceId, createdAt }) => sql`
    WITH locked_user AS (SELECT id, country FROM users WHERE id = ${userId} AND NOT deleted AND NOT suspended FOR SHARE),
    inserted_key AS (
      INSERT INTO idempotency_keys (user_id, key, request_hash, resource_id, created_at)
      SELECT id, ${key}, ${requestHash}, ${resourceId}, ${createdAt} FROM locked_user WHERE ${key}::text IS NOT NULL
      ON CONFLICT DO NOTHING RETURNING key)
    SELECT country, EXISTS (SELECT FROM inserted_key) AS is_new_key FROM locked_user`,
);

/**
 * Runs `execute` in a transaction, at most once per user and idempotency key. The key commits with the effect and
 * stores only `resourceId`, the record that the command creates or changes; a refused request does not consume it.
 */
export function runCommand<Result>(
  { context, actor: { userId, country }, idempotency }: Command,
  resourceId: string,
  execute: (transaction: Transaction) => Promise<Result | DomainError>,
  { updatesUser = false } = {},
): Promise<CommandOutcome<Result>> {
  return runTransaction<CommandOutcome<Result>>(context, async (transaction) => {
    const { db, now } = transaction;
    // Two commands that each upgraded a share lock on the user would deadlock.
    if (updatesUser) await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const [user] = await lockUserAndInsertKey(db, { userId, ...idempotency, resourceId, createdAt: now });
    if (!user) throw new DomainError('unauthenticated', `userId=${userId} is deleted or suspended`);
    if (user.country !== country)
      throw new DomainError(
        'country_required',
        `country changed from ${country} to ${user.country} during the request`,
      );

    const primaryKey = { userId, key: idempotency?.key };
    if (idempotency && !user.isNewKey) {
      const storedKey = await db
        .selectFrom('idempotencyKeys')
        .selectAll()
        .where(({ and }) => and(primaryKey))
        .executeTakeFirstOrThrow();
      if (storedKey.requestHash === idempotency.requestHash) return { resourceId: storedKey.resourceId };
      throw new DomainError(
        'idempotency_key_reused',
        `Idempotency-Key=${idempotency.key} was used with a different request`,
      );
    }

    const result = await execute(transaction);
    if (!(result instanceof DomainError)) return { resourceId, result };
    if (idempotency)
      await db
        .deleteFrom('idempotencyKeys')
        .where(({ and }) => and(primaryKey))
        .execute();
    return result;
  });
}
