import type {
  AdminCourier,
  AdminMerchant,
  AdminMerchantDetail,
  PartnerListQuery,
} from '@superapp/domain/contract/admin-partners.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { getCountry, type CountryCode } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import type { ServerContext, Transaction } from '../../../context.ts';
import type { Database, Row } from '../../../db/database.ts';
import { fetchPageBySequence } from '../../../db/pagination.ts';
import { buildSearchCondition } from '../../../db/text-search.ts';
import { summarizeRating } from '../../../view-fields.ts';
import { buildOnlineCondition } from '../../couriers/online-couriers.ts';
import { selectAccountBalance, selectCourierCashBalance } from '../../ledger/balances.ts';
import { buildMerchantProfile } from '../../merchants/merchant-view.ts';
import { buildContactSearchCondition, selectContacts } from '../contacts.ts';

/** A deleted courier has no state, but can still have a balance. */
const COURIER_COUNTRY = sql<CountryCode>`coalesce(courier_states.country, users.country)`;

/** In a transaction, the row stays locked until the commit. */
export function getMerchant(db: Database, merchantId: string): Promise<Row<'merchants'>> {
  return db
    .selectFrom('merchants')
    .selectAll()
    .where('id', '=', merchantId)
    .$if(db.isTransaction, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `merchantId=${merchantId} does not exist`));
}

/** Waits for the courier's commands in progress and blocks new ones. */
export function lockCourier(
  { db }: Transaction,
  courierId: string,
): Promise<{ country: CountryCode; suspended: boolean; deleted: boolean }> {
  return db
    .selectFrom('users')
    .leftJoin('courierStates', 'courierId', 'users.id')
    .select([COURIER_COUNTRY.as('country'), 'suspended', 'deleted'])
    .where(({ and }) => and({ id: courierId, role: 'courier' }))
    .forNoKeyUpdate('users')
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `courierId=${courierId} is not a courier`));
}

function buildAdminMerchant(merchant: Row<'merchants'> & { balance: number }, now: Date): AdminMerchant {
  return { ...merchant, ...buildMerchantProfile(merchant, now), isSuspended: merchant.status === 'suspended' };
}

export function listAdminMerchants(
  { db, clock }: ServerContext,
  query: PartnerListQuery,
): Promise<Page<AdminMerchant>> {
  const { currency } = getCountry(query.country);
  const balance = selectAccountBalance('merchant', sql.ref('merchants.id'), currency);
  const merchants = db
    .selectFrom('merchants')
    .selectAll()
    .select(balance.as('balance'))
    .$if(query.isUnsettled === true, (builder) => builder.where(balance, '!=', 0))
    .where('country', '=', query.country)
    .where(buildSearchCondition('searchText', query.search));
  return fetchPageBySequence(merchants, 'sequence', query, (merchant) => buildAdminMerchant(merchant, clock.getNow()));
}

export async function getMerchantDetail(
  { db, clock }: ServerContext,
  merchantId: string,
): Promise<AdminMerchantDetail> {
  const merchant = await getMerchant(db, merchantId);
  const { balance, itemCount } = await db
    .selectFrom('items')
    .select(({ fn }) => [
      fn.countAll<number>().as('itemCount'),
      selectAccountBalance('merchant', merchantId, getCountry(merchant.country).currency).as('balance'),
    ])
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow();
  return {
    ...buildAdminMerchant({ ...merchant, balance }, clock.getNow()),
    itemCount,
    hasHours: merchant.hours.length > 0,
    staff: await selectContacts(db).where('merchantId', '=', merchantId).orderBy('sequence').execute(),
  };
}

export function listAdminCouriers({ db, clock }: ServerContext, query: PartnerListQuery): Promise<Page<AdminCourier>> {
  const { country } = query;
  const { currency } = getCountry(country);
  const balance = selectAccountBalance('courier', sql.ref('users.id'), currency);
  const cashBalance = selectCourierCashBalance(sql.ref('users.id'), currency);
  const couriers = db
    .selectFrom('users')
    .leftJoin('courierStates', 'courierId', 'users.id')
    .select(['id', 'sequence', 'name', 'phone', 'email', 'suspended as isSuspended'])
    .select([
      'vehicle',
      'ratingSum',
      'ratingCount',
      sql<boolean>`${buildOnlineCondition(clock.getNow())} IS TRUE`.as('isOnline'),
    ])
    .select([balance.as('balance'), cashBalance.as('cashBalance')])
    .$if(query.isUnsettled === true, (builder) => builder.where(sql<boolean>`(${balance}, ${cashBalance}) <> (0, 0)`))
    .where('role', '=', sql.lit('courier' as const))
    // The planner has no statistics for COURIER_COUNTRY, and would sort every courier instead of following the index.
    .where(sql<boolean>`(courier_states.country = ${country} OR (courier_id IS NULL AND users.country = ${country}))`)
    .where(buildContactSearchCondition(query.search, sql`vehicle ->> 'plate'`));
  return fetchPageBySequence(couriers, 'sequence', query, (courier) => ({
    ...courier,
    country,
    rating: summarizeRating(courier),
  }));
}
