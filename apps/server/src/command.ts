import { DomainError } from '@superapp/domain/errors.ts';
import type { Actor, ServerContext, Transaction } from './context.ts';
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

/** Blocks deletion, suspension and a country change of the actor until the transaction ends. */
async function shareLockActor({ db }: Transaction, actor: Actor): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['deleted', 'suspended', 'country'])
    .where('id', '=', actor.userId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (user.deleted || user.suspended)
    throw new DomainError('unauthenticated', `userId=${actor.userId} is deleted or suspended`);
  if (user.country !== actor.country) {
    throw new DomainError(
      'country_required',
      `country changed from ${actor.country} to ${user.country} during the request`,
    );
  }
}

/**
 * Runs `execute` in a transaction, at most once per user and idempotency key. The key commits with the effect and
 * stores only `resourceId`, the record that the command creates or changes; a refused request does not consume it.
 */
export function runCommand<Result>(
  { context, actor, idempotency }: Command,
  resourceId: string,
  execute: (transaction: Transaction) => Promise<Result | DomainError>,
): Promise<CommandOutcome<Result>> {
  return runTransaction<CommandOutcome<Result>>(context, async (transaction) => {
    const { db, now } = transaction;
    await shareLockActor(transaction, actor);
    const primaryKey = idempotency && { userId: actor.userId, key: idempotency.key };

    if (primaryKey) {
      // A concurrent request with the same key waits here until the first one commits or rolls back.
      const { numInsertedOrUpdatedRows } = await db
        .insertInto('idempotencyKeys')
        .values({ ...primaryKey, requestHash: idempotency.requestHash, resourceId, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
      if (!numInsertedOrUpdatedRows) {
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
    }

    const result = await execute(transaction);
    if (!(result instanceof DomainError)) return { resourceId, result };
    if (primaryKey)
      await db
        .deleteFrom('idempotencyKeys')
        .where(({ and }) => and(primaryKey))
        .execute();
    return result;
  });
}
