import type { Promotion } from '@superapp/domain/contract/catalogue.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { convertBpsToPercent } from '@superapp/domain/money.ts';
import { findPromotionError, normalizePromoCode, type PromotionUse } from '@superapp/domain/promotions.ts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { getActorCountry } from '../../actor.ts';
import type { Actor } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import type { DB } from '../../db/generated/schema.ts';
import { acquireNamedLock } from '../../transaction.ts';

const MAX_LISTED_PROMOTIONS = 20;

type PromotionWithUses = Row<'promotions'> & Pick<PromotionUse, 'userUseCount' | 'totalUseCount'>;

/** A use is an order that is neither cancelled nor rejected. The total is counted only if it is limited. */
function selectPromotions(db: Database, actor: Actor): SelectQueryBuilder<DB, 'promotions', PromotionWithUses> {
  const uses = sql`SELECT count(*) FROM orders WHERE promotion_id = promotions.id AND cancel_reason IS NULL`;
  return db
    .selectFrom('promotions')
    .selectAll()
    .select([
      sql<number>`(${uses} AND customer_id = ${actor.userId})`.as('userUseCount'),
      sql<number>`CASE WHEN max_total_uses IS NULL THEN 0 ELSE (${uses}) END`.as('totalUseCount'),
    ])
    .where('country', '=', getActorCountry(actor).code);
}

function buildPromotionView(promotion: Row<'promotions'>): Promotion {
  return {
    ...promotion,
    currency: getCountry(promotion.country).currency,
    value: promotion.kind === 'percent' ? convertBpsToPercent(promotion.value) : promotion.value,
    startsAt: promotion.startsAt.toISOString(),
    endsAt: promotion.endsAt.toISOString(),
  };
}

export async function listUsablePromotions(db: Database, actor: Actor, now: Date): Promise<Promotion[]> {
  const promotions = await selectPromotions(db, actor)
    .where('isListed', '=', true)
    .where('startsAt', '<=', now)
    .where('endsAt', '>', now)
    .orderBy('sequence')
    .execute();
  return promotions
    .filter((promotion) =>
      promotion.orderTypes.some(
        (orderType) =>
          !findPromotionError(promotion, { ...promotion, now, orderType, subtotal: promotion.minSubtotal }),
      ),
    )
    .slice(0, MAX_LISTED_PROMOTIONS)
    .map(buildPromotionView);
}

/** Throws the reason if the code does not apply. In a transaction, it also reserves the use until the commit. */
export async function getApplicablePromotion(
  db: Database,
  actor: Actor,
  promoCode: string,
  use: Pick<PromotionUse, 'now' | 'orderType' | 'subtotal'>,
): Promise<Row<'promotions'>> {
  const code = normalizePromoCode(promoCode);
  const fetchPromotion = (): Promise<PromotionWithUses> =>
    selectPromotions(db, actor)
      .where('code', '=', code)
      // An admin who lowers a limit waits for this use, and then counts it.
      .$if(db.isTransaction, (query) => query.forKeyShare())
      .executeTakeFirstOrThrow(
        () => new DomainError('promotion_not_found', `promoCode=${code} does not exist`, { field: 'promoCode' }),
      );

  let promotion = await fetchPromotion();
  if (db.isTransaction) {
    await acquireNamedLock(
      { db },
      `promotion:${promotion.id}:${promotion.maxTotalUses === null ? actor.userId : 'all'}`,
    );
    promotion = await fetchPromotion();
  }
  const errorCode = findPromotionError(promotion, { ...promotion, ...use });
  if (!errorCode) return promotion;
  throw new DomainError(
    errorCode,
    `promoCode=${code} does not apply to type=${use.orderType} with subtotal=${use.subtotal}`,
    {
      field: 'promoCode',
      currency: getCountry(promotion.country).currency,
      minimum: promotion.minSubtotal,
    },
  );
}
