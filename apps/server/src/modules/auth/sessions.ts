import { getCountry, type Country } from '@superapp/domain/countries.ts';
import type { UserRole } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { addMilliseconds, SESSION_TTL_MS } from '@superapp/domain/timeouts.ts';
import type { Actor, ServerContext, Transaction } from '../../context.ts';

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
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'country', 'merchantId'])
    .where('sessions.id', '=', claims.sessionId)
    .where('expiresAt', '>', clock.getNow())
    .where('suspended', '=', false)
    .executeTakeFirstOrThrow(
      () => new DomainError('unauthenticated', `sessionId=${claims.sessionId} is revoked or expired`),
    );
}

export async function revokeSession({ db, eventBus }: ServerContext, actor: Actor): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', actor.sessionId).execute();
  eventBus.publish({ type: 'account', userId: actor.userId });
}

export function getActorCountry(actor: Actor): Country {
  if (!actor.country)
    throw new DomainError('country_required', `userId=${actor.userId} has no country; set it with PATCH /me`);
  return getCountry(actor.country);
}
