import type { UserRole } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { addMilliseconds, SESSION_TTL_MS } from '@superapp/domain/timeouts.ts';
import type { Actor, ServerContext, Transaction } from '../../context.ts';
import { defineLookup } from '../../db/statements.ts';

const findSession = defineLookup('sessionId', (db, anyId) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'expiresAt', 'userId', 'role', 'country', 'merchantId', 'suspended'])
    .where('sessions.id', '=', anyId),
);

/** Returns the new session's token. */
export async function createSession(
  { context, db, now }: Transaction,
  userId: string,
  role: UserRole,
): Promise<string> {
  const session = await db
    .insertInto('sessions')
    .values({ userId, expiresAt: addMilliseconds(now, SESSION_TTL_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return context.sessionTokenCodec.signToken({ userId, sessionId: session.id, role });
}

/** Reads the session, role and suspension from the database, so that a revocation takes effect at once. */
export async function authenticateToken(
  { db, clock, sessionTokenCodec }: ServerContext,
  token: string | undefined,
): Promise<Actor> {
  const claims = sessionTokenCodec.verifyToken(token);
  if (!claims) throw new DomainError('unauthenticated', 'The bearer token is missing, invalid or expired');
  const session = await findSession(db, claims.sessionId);
  if (!session || session.suspended || session.expiresAt <= clock.getNow()) {
    throw new DomainError('unauthenticated', `sessionId=${claims.sessionId} is revoked or expired`);
  }
  return session;
}

export async function revokeSession({ db, eventBus }: ServerContext, actor: Actor): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', actor.sessionId).execute();
  eventBus.publish({ type: 'account', userId: actor.userId });
}
