import { DomainError } from '@superapp/domain/errors.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { runTransaction } from '../../transaction.ts';

export const PUSH_TOKEN_HANDLERS = {
  /** A token moves to the device's newest session, so a shared phone stops receiving its previous user's orders. */
  'PUT /me/push-token': ({ context, actor: { sessionId }, body: { pushToken } }) =>
    runTransaction(context, async ({ db }) => {
      await db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sessionId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => new DomainError('unauthenticated', `sessionId=${sessionId} is revoked`));
      await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
      await db
        .insertInto('pushTokens')
        .values({ pushToken, sessionId })
        .onConflict((conflict) => conflict.column('pushToken').doUpdateSet({ sessionId }))
        .execute();
      return {};
    }),
} satisfies Partial<RouteHandlers>;
