import type { User } from '@superapp/domain/contract/accounts.ts';
import type { Language } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import type { ServerContext } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import { runTransaction } from '../../transaction.ts';
import type { Destination } from '../auth/destinations.ts';
import { createSession } from '../auth/sessions.ts';
import { consumeSignInCode } from '../auth/sign-in-challenges.ts';
import { getUserView } from './user-queries.ts';

/** Returns the locked user that owns `destination`, creating a customer if there is none. */
export function upsertUser(db: Database, { kind, address }: Destination, language?: Language): Promise<Row<'users'>> {
  return db
    .insertInto('users')
    .values({ [kind]: address, language })
    .onConflict((conflict) => conflict.column(kind).doUpdateSet({ deleted: false }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function signIn(
  context: ServerContext,
  destination: Destination,
  code: string,
  language?: Language,
): Promise<{ token: string; user: User }> {
  return runTransaction(context, async (transaction) => {
    const codeError = await consumeSignInCode(transaction, destination, code);
    if (codeError) return codeError;
    const user = await upsertUser(transaction.db, destination, language);
    if (user.suspended) return new DomainError('account_suspended', `userId=${user.id} is suspended`);
    return {
      token: await createSession(transaction, user.id, user.role),
      user: await getUserView(transaction.db, user.id),
    };
  });
}
