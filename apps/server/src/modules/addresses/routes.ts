import type { Address } from '@superapp/domain/contract/accounts.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { randomUUID } from 'node:crypto';
import { runCommand } from '../../command.ts';
import type { Database } from '../../db/database.ts';
import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { acquireNamedLock } from '../../transaction.ts';
import { normalizePlace } from './places.ts';

function listAddresses(db: Database, userId: string): Promise<Address[]> {
  return db.selectFrom('addresses').selectAll().where('userId', '=', userId).orderBy('sequence', 'desc').execute();
}

function createNotFoundError(addressId: string): DomainError {
  return new DomainError('not_found', `addressId=${addressId} is not one of the caller's addresses`);
}

function getAddress(db: Database, addressId: string): Promise<Address> {
  return db
    .selectFrom('addresses')
    .selectAll()
    .where('id', '=', addressId)
    .executeTakeFirstOrThrow(() => createNotFoundError(addressId));
}

export const ADDRESS_HANDLERS = {
  'GET /addresses': async ({ context, actor }) => buildSinglePage(await listAddresses(context.db, actor.userId)),
  async 'POST /addresses'(request) {
    const {
      context,
      actor: { userId },
      body,
    } = request;
    const id = randomUUID();
    const { resourceId } = await runCommand(request, id, async (transaction) => {
      await acquireNamedLock(transaction, `addresses:${userId}`);
      if ((await listAddresses(transaction.db, userId)).length >= LIMITS.addressesPerUser) {
        throw new DomainError('limit_reached', `A user can save at most ${LIMITS.addressesPerUser} addresses`);
      }
      await transaction.db
        .insertInto('addresses')
        .values({ id, userId, label: body.label.trim(), ...normalizePlace(body) })
        .execute();
    });
    return getAddress(context.db, resourceId);
  },
  async 'PUT /addresses/{addressId}'(request) {
    const { context, actor, params, body } = request;
    await runCommand(request, params.addressId, ({ db }) =>
      db
        .updateTable('addresses')
        .set({ label: body.label.trim(), ...normalizePlace(body) })
        .where(({ and }) => and({ id: params.addressId, userId: actor.userId }))
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError(params.addressId)),
    );
    return getAddress(context.db, params.addressId);
  },
  async 'DELETE /addresses/{addressId}'(request) {
    const { addressId } = request.params;
    await runCommand(request, addressId, ({ db }) =>
      db
        .deleteFrom('addresses')
        .where(({ and }) => and({ id: addressId, userId: request.actor.userId }))
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError(addressId)),
    );
    return {};
  },
} satisfies Partial<RouteHandlers>;
