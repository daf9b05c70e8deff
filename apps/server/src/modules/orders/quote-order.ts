import { assertAmountInRange } from '@superapp/domain/amount-rules.ts';
import type { Quote, QuoteRequest } from '@superapp/domain/contract/order-schemas.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { countMinutesUntil, estimateEta } from '@superapp/domain/eta.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { calculateTotal, type OrderCharges } from '@superapp/domain/pricing.ts';
import { calculateDiscount } from '@superapp/domain/promotions.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { getActorCountry } from '../../actor.ts';
import type { RouteEstimate } from '../../adapters/route-estimator.ts';
import type { Actor, ServerContext, Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { findNearestIdleCourier } from '../couriers/online-couriers.ts';
import { getApplicablePromotion } from '../promotions/promotion-queries.ts';
import { findZone, listZones, type Zone } from '../zones/zone-queries.ts';
import { calculateCashback } from './order-amounts.ts';
import { getDebt, isDebtor, NO_DEBT } from './outstanding-balance.ts';
import { ORDER_TYPE_POLICIES } from './policies/index.ts';
import type { OrderSpecification } from './policies/order-type-policy.ts';
import { listPaymentMethods } from './service-area.ts';

/** The part of a quote that does not depend on the customer's other orders. */
export interface OrderDraft extends OrderSpecification {
  request: QuoteRequest;
  zone: Zone;
  route: RouteEstimate;
  charges: OrderCharges;
  hasDebt: boolean;
}

function getCoveringZone(zones: Zone[], point: Point, field: string): Zone {
  const zone = findZone(zones, point);
  if (!zone)
    throw new DomainError('outside_service_area', `${field} is outside every zone of the caller's country`, { field });
  return zone;
}

/** It may call the routing provider, so it runs outside transactions. */
export async function draftOrder(
  { db, clock, routeEstimator }: ServerContext,
  actor: Actor,
  request: QuoteRequest,
): Promise<OrderDraft> {
  const { code: country, currency } = getActorCountry(actor);
  const [specification, zones, hasDebt] = await Promise.all([
    ORDER_TYPE_POLICIES[request.type].specifyOrder(db, actor, request, clock.getNow()),
    listZones(db, country),
    isDebtor(db, actor.userId),
  ]);
  const {
    pickup,
    columns: { type },
  } = specification;

  getCoveringZone(zones, request.dropoff, 'dropoff');
  const zone = getCoveringZone(zones, pickup, 'pickup');
  if (!zone.services.includes(type))
    throw new DomainError('service_disabled', `type=${type} is disabled in zoneId=${zone.id}`, { field: 'type' });

  const route = await routeEstimator.estimateRoute(pickup, request.dropoff, zone.roadFactor);
  const charges = specification.calculateCharges(zone, route.distanceMeters);
  assertAmountInRange('total', calculateTotal(charges, 0), { minimum: 0, maximum: LIMITS.amount }, currency);
  return { ...specification, request, zone, route, charges, hasDebt };
}

/** Applies the customer's allowances, promotion and outstanding balance. In a transaction, it also reserves them. */
export async function priceDraft(
  { context, db, now }: Pick<Transaction, 'context' | 'db' | 'now'>,
  actor: Actor,
  { request, pickup, columns, zone, route, charges, hasDebt, checkAllowance }: OrderDraft,
): Promise<{ quote: Quote; promotion?: Row<'promotions'> }> {
  const { type, items = [], preparationMinutes = 0, cashbackBps = 0, vehicleClass } = columns;
  const { currency } = getActorCountry(actor);
  await checkAllowance?.(db, zone, now);
  const promotion = request.promoCode?.trim()
    ? await getApplicablePromotion(db, actor, request.promoCode, { now, orderType: type, subtotal: charges.subtotal })
    : undefined;
  const discount = promotion ? calculateDiscount(promotion, type, charges) : 0;

  const nowMs = now.getTime();
  const courierPosition = vehicleClass ? await findNearestIdleCourier(db, zone, vehicleClass, pickup, now) : undefined;
  const readyAtMs = nowMs + preparationMinutes * MINUTE_MS;
  const eta = estimateEta({
    nowMs,
    pickup,
    dropoff: request.dropoff,
    roadFactor: route.roadFactor,
    readyAtMs,
    courierPosition,
  });

  const { outstandingBalance, isBeingCollected } = hasDebt ? await getDebt(db, actor.userId, currency) : NO_DEBT;
  const quote: Quote = {
    currency,
    items,
    ...charges,
    discount,
    total: calculateTotal(charges, discount),
    distanceKm: route.distanceMeters / 1000,
    promoCode: promotion?.code ?? null,
    etaMinutes: countMinutesUntil(eta.deliveryAtMs, nowMs),
    pickupEtaMinutes: courierPosition ? countMinutesUntil(eta.pickupAtMs, nowMs) : null,
    cashback: calculateCashback({ subtotal: charges.subtotal, discount, cashbackBps }),
    outstandingBalance,
    // A second cash order would either collect the debt twice, or evade it once the first one is cancelled.
    paymentMethods: listPaymentMethods(context, type).filter((method) => method !== 'cash' || !isBeingCollected),
  };
  return { quote, promotion };
}

export async function quoteOrder(context: ServerContext, actor: Actor, request: QuoteRequest): Promise<Quote> {
  const draft = await draftOrder(context, actor, request);
  return (await priceDraft({ context, db: context.db, now: context.clock.getNow() }, actor, draft)).quote;
}
