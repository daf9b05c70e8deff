import { DomainError } from '@superapp/domain/errors.ts';
import { getActorCountry, getActorMerchantId } from '../../actor.ts';
import type { Actor } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import { defineLookup } from '../../db/statements.ts';

const findMerchant = defineLookup('id', (db, anyId) => db.selectFrom('merchants').selectAll().where('id', '=', anyId));

/** Throws unless `merchant` exists, is active and is in the actor's country. */
export function requireVisibleMerchant<Merchant extends Pick<Row<'merchants'>, 'country' | 'status'>>(
  merchant: Merchant | undefined,
  actor: Actor,
  merchantId: string,
): Merchant {
  if (merchant?.country === getActorCountry(actor).code && merchant.status === 'active') return merchant;
  throw new DomainError(
    'merchant_not_found',
    `merchantId=${merchantId} is not an active merchant in the caller's country`,
    { field: 'merchantId' },
  );
}

export async function getVisibleMerchant(db: Database, actor: Actor, merchantId: string): Promise<Row<'merchants'>> {
  return requireVisibleMerchant(await findMerchant(db, merchantId), actor, merchantId);
}

export function getOwnMerchant(db: Database, actor: Actor): Promise<Row<'merchants'>> {
  return db.selectFrom('merchants').selectAll().where('id', '=', getActorMerchantId(actor)).executeTakeFirstOrThrow();
}

/** A merchant's own staff earn no cashback there. */
export function getCashbackBps(merchant: Row<'merchants'>, actor: Actor): number {
  return actor.merchantId === merchant.id ? 0 : merchant.cashbackBps;
}
