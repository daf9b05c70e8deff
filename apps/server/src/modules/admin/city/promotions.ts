import type { AdminPromotion, PromotionInput } from '@superapp/domain/contract/admin-city.ts';
import type { AdminListQuery } from '@superapp/domain/contract/audit.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { getRangeBounds } from '@superapp/domain/date-range.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { getLocalDate } from '@superapp/domain/local-time.ts';
import { BASIS_POINTS_PER_UNIT, formatMoney, formatRate } from '@superapp/domain/money.ts';
import { normalizePromoCode } from '@superapp/domain/promotions.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../../../context.ts';
import { isUniqueViolation, type Database, type Row } from '../../../db/database.ts';
import { fetchPageBySequence } from '../../../db/pagination.ts';
import { buildSearchCondition } from '../../../db/text-search.ts';
import { listChanges, type AdminActions } from '../admin-action.ts';

type PromotionColumns = Omit<Row<'promotions'>, 'id' | 'sequence'>;
type Usage = Pick<AdminPromotion, 'useCount' | 'customerCount' | 'totalDiscount'> & { maxUserUseCount: number };

const USAGE = sql<Usage>`(
  SELECT json_build_object('useCount', coalesce(sum(use_count), 0), 'customerCount', count(*),
    'totalDiscount', coalesce(sum(discount), 0), 'maxUserUseCount', coalesce(max(use_count), 0))
  FROM (
    SELECT count(*) AS use_count, sum(discount) AS discount FROM orders
    WHERE promotion_id = promotions.id AND cancel_reason IS NULL GROUP BY customer_id
  ) AS uses)`.as('usage');

const VALUE_RANGES = { percent: [1, BASIS_POINTS_PER_UNIT], fixed: [1, LIMITS.amount], free_delivery: [0, 0] } as const;

function convertColumnsToInput({ country, startsAt, endsAt, ...terms }: PromotionColumns): PromotionInput {
  const lastValidMs = Math.max(startsAt.getTime(), endsAt.getTime() - 1);
  return { ...terms, startsOn: getLocalDate(startsAt, country), endsOn: getLocalDate(lastValidMs, country) };
}

function convertInputToColumns({ startsOn, endsOn, ...terms }: PromotionInput, country: CountryCode): PromotionColumns {
  const { kind, value, title } = terms;
  const [minimum, maximum] = VALUE_RANGES[kind];
  if (value < minimum || value > maximum)
    throw new DomainError('invalid_input', `value=${value} is outside [${minimum}, ${maximum}] for kind=${kind}`, {
      field: 'value',
    });
  if (endsOn < startsOn)
    throw new DomainError('end_before_start', `endsOn=${endsOn} is before startsOn=${startsOn}`, { field: 'endsOn' });
  return {
    ...terms,
    country,
    code: normalizePromoCode(terms.code),
    title: { es: title.es.trim(), en: title.en.trim() },
    ...getRangeBounds({ from: startsOn, to: endsOn }, country),
  };
}

function getPromotionStatus(promotion: Row<'promotions'>, { useCount }: Usage, now: Date): AdminPromotion['status'] {
  if (promotion.endsAt <= now) return 'ended';
  if (promotion.startsAt > now) return 'scheduled';
  return useCount >= (promotion.maxTotalUses ?? Infinity) ? 'exhausted' : 'active';
}

export function listAdminPromotions(
  { db, clock }: ServerContext,
  query: AdminListQuery,
): Promise<Page<AdminPromotion>> {
  const promotions = db
    .selectFrom('promotions')
    .selectAll()
    .select(USAGE)
    .where('country', '=', query.country)
    .where(
      buildSearchCondition(
        sql`normalize_search_text(concat_ws(' ', code, title ->> 'es', title ->> 'en'))`,
        query.search,
      ),
    );
  return fetchPageBySequence(promotions, 'sequence', query, ({ usage, ...promotion }) => ({
    ...promotion,
    ...convertColumnsToInput(promotion),
    ...usage,
    status: getPromotionStatus(promotion, usage, clock.getNow()),
  }));
}

/** Waits for the placements that use the promotion, and blocks new ones. */
function lockPromotion(db: Database, promotionId: string): Promise<Row<'promotions'>> {
  return db
    .selectFrom('promotions')
    .selectAll()
    .where('id', '=', promotionId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `promotionId=${promotionId} does not exist`));
}

async function assertLimitsCoverUses(db: Database, promotionId: string, input: PromotionInput): Promise<void> {
  const { usage } = await db
    .selectFrom('promotions')
    .select(USAGE)
    .where('id', '=', promotionId)
    .executeTakeFirstOrThrow();
  for (const [field, minimum] of [
    ['maxUsesPerUser', usage.maxUserUseCount],
    ['maxTotalUses', usage.useCount],
  ] as const) {
    if ((input[field] ?? Infinity) < minimum)
      throw new DomainError('limit_below_usage', `${field}=${input[field]} is below ${minimum} existing uses`, {
        field,
        minimum,
      });
  }
}

function rethrowCodeConflict(error: unknown): never {
  if (!isUniqueViolation(error, 'promotions_country_code_key')) throw error;
  throw new DomainError('promo_code_in_use', 'code belongs to another promotion of the country', { field: 'code' });
}

export const PROMOTION_ACTIONS = {
  async 'POST /admin/promotions'({ db }, { body }) {
    const { id, code } = await db
      .insertInto('promotions')
      .values(convertInputToColumns(body, body.country))
      .returning(['id', 'code'])
      .executeTakeFirstOrThrow()
      .catch(rethrowCodeConflict);
    return { action: 'promotion_created', country: body.country, recordId: id, label: code };
  },

  async 'PUT /admin/promotions/{promotionId}'({ db }, { params: { promotionId }, body }) {
    const promotion = await lockPromotion(db, promotionId);
    const { country } = promotion;
    const previousInput = convertColumnsToInput(promotion);
    const columns = convertInputToColumns(body, country);
    // A promotion that was ended during its last day stays ended.
    if (body.endsOn === previousInput.endsOn) columns.endsAt = promotion.endsAt;
    await assertLimitsCoverUses(db, promotionId, body);
    await db.updateTable('promotions').set(columns).where('id', '=', promotionId).execute().catch(rethrowCodeConflict);

    const formatAmount = (amount: number): string => formatMoney(amount, getCountry(country).currency);
    const changes = listChanges(previousInput, convertColumnsToInput(columns), {
      code: String,
      value: (value, { kind }) => (kind === 'percent' ? formatRate(value) : formatAmount(value)),
      minSubtotal: formatAmount,
      maxDiscount: formatAmount,
      startsOn: String,
      endsOn: String,
      maxUsesPerUser: String,
      maxTotalUses: String,
    });
    return { action: 'promotion_updated', country, recordId: promotionId, label: columns.code, changes };
  },

  async 'POST /admin/promotions/{promotionId}/end'({ db, now }, { params: { promotionId } }) {
    const { country, code, startsAt, endsAt } = await lockPromotion(db, promotionId);
    if (endsAt <= now) throw new DomainError('already_processed', `promotionId=${promotionId} has ended`);
    await db
      .updateTable('promotions')
      .set({ startsAt: startsAt < now ? startsAt : now, endsAt: now })
      .where('id', '=', promotionId)
      .execute();
    return { action: 'promotion_ended', country, recordId: promotionId, label: code };
  },
} satisfies Partial<AdminActions>;
