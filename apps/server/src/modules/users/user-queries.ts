import type { RoleRequest, User } from '@superapp/domain/contract/accounts.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import type { OperandExpression } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';

export function buildRoleRequestView(request: Row<'roleRequests'>): RoleRequest {
  const { id, role, status, vehicle, business, rejectionReason, createdAt } = request;
  return { id, role, status, vehicle, business, rejectionReason, createdAt: createdAt.toISOString() };
}

export async function getUserView(db: Database, userId: string): Promise<User> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'role', 'name', 'phone', 'email', 'country', 'language', 'merchantId', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const roleRequest = await db
    .selectFrom('roleRequests')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    roleRequest: roleRequest ? buildRoleRequestView(roleRequest) : null,
  };
}

/** Waits for the user's commands in progress and blocks new ones. Do not call it within that user's own command. */
export function lockUser({ db }: Transaction, userId: string): Promise<Row<'users'>> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deleted', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `userId=${userId} does not exist`));
}

/** Blocks the user's deletion until the transaction ends, unless it has already happened. */
export async function lockUserAgainstDeletion(
  { db }: Transaction,
  userIdQuery: OperandExpression<string>,
): Promise<{ isDeleted: boolean }> {
  const user = await db
    .selectFrom('users')
    .select('deleted')
    .where('id', '=', userIdQuery)
    .forShare()
    .executeTakeFirst();
  return { isDeleted: user?.deleted === true };
}
