import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import type { RouteQuery } from '@superapp/domain/contract/index.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { getActorCountry } from '../../actor.ts';
import type { Actor, ServerContext } from '../../context.ts';
import { buildPage, decodeCursor, DEFAULT_PAGE_SIZE } from '../../db/pagination.ts';
import { getOptionalPoint } from '../../require-field.ts';
import { listZones } from '../zones/zone-queries.ts';
import { listNearbyMerchants, type NearbyMerchant, type NearbyMerchantFilter } from './nearby-merchants.ts';
import { buildMerchantProfile, estimateDelivery } from './merchant-view.ts';

/** The largest delivery radius, plus the error of the planar approximation. */
const NEARBY_DISTANCE_KM = 52;
const WHOLE_COUNTRY_DISTANCE_KM = 1000;

/** Without a point, the filter covers the whole country and orders by distance from its capital. */
export function buildNearbyFilter(actor: Actor, query: RouteQuery<'GET /items'>): NearbyMerchantFilter {
  const { code, capital } = getActorCountry(actor);
  const point = getOptionalPoint(query);
  return {
    country: code,
    origin: point ?? capital,
    maxDistanceKm: point ? NEARBY_DISTANCE_KM : WHOLE_COUNTRY_DISTANCE_KM,
    category: query.category,
    shopCategory: query.shopCategory,
    search: query.search,
  };
}

export async function listMerchants(
  { db, clock }: ServerContext,
  actor: Actor,
  query: RouteQuery<'GET /merchants'>,
): Promise<Page<Merchant>> {
  const { limit = DEFAULT_PAGE_SIZE, isOpen } = query;
  const now = clock.getNow();
  const filter = buildNearbyFilter(actor, query);
  const dropoff = getOptionalPoint(query);

  // Opening hours are evaluated here and not in SQL, so filling a page can take several batches of growing size.
  const merchants: NearbyMerchant[] = [];
  let after = decodeCursor(query.cursor, ['float', 'uuid']);
  for (let batchSize = limit + 1; merchants.length <= limit; batchSize *= 4) {
    const batch = await listNearbyMerchants(db, filter, batchSize, after);
    merchants.push(
      ...batch
        .filter((merchant) => isOpen === undefined || buildMerchantProfile(merchant, now).isOpen === isOpen)
        .slice(0, limit + 1),
    );
    const lastMerchant = batch[batchSize - 1];
    if (!lastMerchant) break;
    after = [lastMerchant.planarDistance, lastMerchant.id];
  }

  const zones = dropoff ? await listZones(db, filter.country) : [];
  return buildPage(
    merchants,
    limit,
    (merchant) => [merchant.planarDistance, merchant.id],
    (merchant) => ({ ...buildMerchantProfile(merchant, now), ...estimateDelivery(merchant, dropoff, zones, now) }),
  );
}
