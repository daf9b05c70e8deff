import type { Business } from '@superapp/domain/contract/accounts.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { getActorCountry } from '../../actor.ts';
import { runCommand, type Command } from '../../command.ts';
import { requireField } from '../../require-field.ts';
import { normalizePlace } from '../addresses/places.ts';

function normalizeBusiness(business: Business): Business {
  return {
    name: business.name.trim(),
    category: business.category,
    shopCategory: business.category === 'shop' ? requireField(business, 'shopCategory') : undefined,
    address: normalizePlace(business.address),
  };
}

export async function requestRole(command: Command, request: RouteBody<'POST /me/role-request'>): Promise<void> {
  const { actor } = command;
  const details =
    request.role === 'courier'
      ? { vehicle: requireField(request, 'vehicle') }
      : { business: normalizeBusiness(requireField(request, 'business')) };

  await runCommand(command, actor.userId, async ({ db, now, publishEvent }) => {
    if (actor.role !== 'customer')
      throw new DomainError('role_request_not_allowed', `userId=${actor.userId} already has role=${actor.role}`);
    await db
      .insertInto('roleRequests')
      .values({
        userId: actor.userId,
        country: getActorCountry(actor).code,
        role: request.role,
        ...details,
        createdAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new DomainError('role_request_not_allowed', `userId=${actor.userId} already has a pending request`),
      );
    publishEvent({ type: 'account', userId: actor.userId });
  });
}
