import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { SECOND_MS, SIGN_IN_FAILURE_WINDOW_MS } from '@superapp/domain/timeouts.ts';
import type { ServerContext, Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { createKeyedHash, findDeletionBlockEnd, type Destination } from './destinations.ts';

export function hashSignInCode(context: ServerContext, destination: Destination, code: string): string {
  return createKeyedHash(context, 'code', `${destination.address}:${code}`);
}

/** Returns the challenge with its unexpired failure count. Throws while that count is at the limit. */
export async function lockChallenge(
  { db, now }: Transaction,
  destinationHash: string,
): Promise<Row<'signInChallenges'> | undefined> {
  const challenge = await db
    .selectFrom('signInChallenges')
    .selectAll()
    .where('destinationHash', '=', destinationHash)
    .forUpdate()
    .executeTakeFirst();
  if (!challenge?.lastFailureAt) return challenge;
  const remainingMs = challenge.lastFailureAt.getTime() + SIGN_IN_FAILURE_WINDOW_MS - now.getTime();
  if (remainingMs <= 0) return { ...challenge, failureCount: 0 };
  if (challenge.failureCount < LIMITS.codeAttempts) return challenge;
  throw new DomainError('sign_in_locked', `failureCount=${challenge.failureCount} has reached the limit`, {
    field: 'code',
    retryAfterSeconds: Math.ceil(remainingMs / SECOND_MS),
  });
}

/** Marks the code as used. The caller must return a resulting error from its transaction, so that the failure commits. */
export async function consumeSignInCode(
  transaction: Transaction,
  destination: Destination,
  code: string,
): Promise<DomainError | undefined> {
  const { context, db, now } = transaction;
  const destinationHash = createKeyedHash(context, 'destination', destination.address);
  const challenge = await lockChallenge(transaction, destinationHash);
  if (!challenge?.codeHash || challenge.expiresAt <= now) {
    return new DomainError('sign_in_code_expired', 'code has expired, was already used or was never sent', {
      field: 'code',
    });
  }

  const challengeUpdate = db.updateTable('signInChallenges').where('destinationHash', '=', destinationHash);
  if (challenge.codeHash !== hashSignInCode(context, destination, code)) {
    const failureCount = challenge.failureCount + 1;
    await challengeUpdate.set({ failureCount, lastFailureAt: now }).execute();
    return new DomainError('sign_in_code_invalid', 'code does not match', {
      field: 'code',
      remainingAttempts: LIMITS.codeAttempts - failureCount,
    });
  }
  await challengeUpdate.set({ codeHash: null, failureCount: 0, lastFailureAt: null }).execute();

  const blockEnd = await findDeletionBlockEnd(transaction, destination);
  return (
    blockEnd &&
    new DomainError(
      'account_deleted',
      `This ${destination.kind} belongs to a deleted account until ${blockEnd.toISOString()}`,
    )
  );
}
