import type { Merchant } from '@superapp/domain/contract/catalogue.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { countMinutesUntil, estimateEta } from '@superapp/domain/eta.ts';
import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { getImageUrl } from '@superapp/domain/media-urls.ts';
import { BASIS_POINTS_PER_UNIT } from '@superapp/domain/money.ts';
import { getOpeningState } from '@superapp/domain/opening-hours.ts';
import { getCategoryOrderType } from '@superapp/domain/order-types.ts';
import { calculateDistanceFee } from '@superapp/domain/pricing.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { estimateRoadDistanceMeters } from '../../adapters/route-estimator.ts';
import type { Row } from '../../db/database.ts';
import { summarizeRating } from '../../view-fields.ts';
import { findZone, type Zone } from '../zones/zone-queries.ts';

type DeliveryEstimate = Pick<Merchant, 'distanceKm' | 'isInRange' | 'deliveryFee' | 'etaMinutes'>;

/** The route's response schema removes the columns that the caller may not see. */
export function buildMerchantProfile(merchant: Row<'merchants'>, now: Date): Omit<Merchant, keyof DeliveryEstimate> {
  const { isOpen, changesAt } = getOpeningState(merchant.hours, merchant.country, now);
  const changeTime = changesAt?.toISOString() ?? null;
  return {
    ...merchant,
    currency: getCountry(merchant.country).currency,
    imageUrl: getImageUrl(merchant.imageId),
    cashbackRate: merchant.cashbackBps / BASIS_POINTS_PER_UNIT,
    rating: summarizeRating(merchant),
    isOpen: isOpen && !merchant.paused,
    opensAt: isOpen ? null : changeTime,
    closesAt: isOpen ? changeTime : null,
  };
}

export function estimateDelivery(
  merchant: Row<'merchants'>,
  dropoff: Point | undefined,
  zones: readonly Zone[],
  now: Date,
): DeliveryEstimate {
  if (!dropoff) return { distanceKm: null, isInRange: null, deliveryFee: null, etaMinutes: null };
  const exactDistanceKm = calculateDistanceKm(merchant, dropoff);
  const distanceKm = Math.round(exactDistanceKm * 100) / 100;
  const orderType = getCategoryOrderType(merchant.category);
  const zone =
    exactDistanceKm <= merchant.deliveryRadiusKm && findZone(zones, dropoff) ? findZone(zones, merchant) : undefined;
  if (!zone?.services.includes(orderType)) return { distanceKm, isInRange: false, deliveryFee: null, etaMinutes: null };

  const { roadFactor } = zone;
  const nowMs = now.getTime();
  const readyAtMs = nowMs + merchant.preparationMinutes * MINUTE_MS;
  return {
    distanceKm,
    isInRange: true,
    deliveryFee: calculateDistanceFee(
      zone.tariffs[orderType],
      estimateRoadDistanceMeters(merchant, dropoff, roadFactor),
      zone.roundingStep,
    ),
    etaMinutes: countMinutesUntil(
      estimateEta({ nowMs, pickup: merchant, dropoff, roadFactor, readyAtMs }).deliveryAtMs,
      nowMs,
    ),
  };
}
