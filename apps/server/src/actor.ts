import { getCountry, type Country } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import type { Actor } from './context.ts';

export function getActorCountry(actor: Actor): Country {
  if (!actor.country)
    throw new DomainError('country_required', `userId=${actor.userId} has no country; set it with PATCH /me`);
  return getCountry(actor.country);
}

export function getActorMerchantId({ userId, merchantId }: Actor): string {
  if (!merchantId) throw new DomainError('forbidden', `userId=${userId} is not staff of a merchant`);
  return merchantId;
}
