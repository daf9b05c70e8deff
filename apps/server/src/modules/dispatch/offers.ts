import type { Offer } from '@superapp/domain/contract/couriers.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { countMinutesUntil, estimateEta } from '@superapp/domain/eta.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { isAwaitingCourier } from '@superapp/domain/order-transitions.ts';
import type { NotNull } from 'kysely';
import { estimateRoadDistanceMeters } from '../../adapters/route-estimator.ts';
import { runCommand, type Command } from '../../command.ts';
import type { ServerContext } from '../../context.ts';
import { type Database, isUniqueViolation } from '../../db/database.ts';
import { requireColumn } from '../../require-field.ts';
import { expireOpenOffers, OPEN_STATUS } from '../couriers/open-offers.ts';
import { selectCourierCashBalance } from '../ledger/balances.ts';
import { calculateCashToCollect, calculateCourierEarnings } from '../orders/order-amounts.ts';
import { ORDER_TYPE_POLICIES } from '../orders/policies/index.ts';
import type { OrderRow } from '../orders/policies/order-type-policy.ts';
import { lockOrder, transitionOrder } from '../orders/transition-order.ts';
import { findAreaName } from '../places/place-queries.ts';
import { hasEnoughCash } from './courier-eligibility.ts';
import { buildPlannedOrder } from './load-dispatch-problem.ts';

/** About 550 m. An offer reveals a private address only to this precision. */
const APPROXIMATION_STEPS_PER_DEGREE = 200;

function approximatePoint({ lat, lng }: Point): Point {
  const roundCoordinate = (degrees: number): number =>
    Math.round(degrees * APPROXIMATION_STEPS_PER_DEGREE) / APPROXIMATION_STEPS_PER_DEGREE;
  return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
}

async function buildPickupStop(
  db: Database,
  order: OrderRow & { merchantName: string | null; zoneName: string },
): Promise<Offer['pickup']> {
  const point = requireColumn(order, 'pickup');
  if (order.merchantName !== null) return { lat: point.lat, lng: point.lng, text: order.merchantName };
  const areaName = await findAreaName(db, { point, country: order.country });
  return { ...approximatePoint(point), text: areaName ?? order.zoneName };
}

export async function listOffers({ db, clock }: ServerContext, courierId: string): Promise<Offer[]> {
  const now = clock.getNow();
  const rows = await db
    .selectFrom('offers')
    .innerJoin('orders', 'orders.id', 'offers.orderId')
    .innerJoin('zones', 'zones.id', 'orders.zoneId')
    .innerJoin('courierStates', 'courierStates.courierId', 'offers.courierId')
    .leftJoin('merchants', 'merchants.id', 'orders.merchantId')
    .selectAll('orders')
    .select([
      'offers.createdAt as offeredAt',
      'expiresAt',
      'courierStates.lat',
      'courierStates.lng',
      'merchants.name as merchantName',
      'zones.name as zoneName',
    ])
    .where('offers.courierId', '=', courierId)
    .where('offers.status', '=', OPEN_STATUS)
    .where('expiresAt', '>', now)
    .where('dispatchStartsAt', 'is not', null)
    .orderBy('orders.sequence')
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();

  const pickupStops = await Promise.all(rows.map((row) => buildPickupStop(db, row)));

  return rows.map(({ offeredAt, expiresAt, lat, lng, ...order }, index) => {
    const pickupStop = pickupStops[index] as Offer['pickup'];
    const { type, roadFactor } = order;
    const { dropoff, readyAtMs } = buildPlannedOrder(order);
    const courierPosition = { lat, lng };
    const nowMs = now.getTime();
    const eta = estimateEta({ nowMs, pickup: pickupStop, dropoff, roadFactor, readyAtMs, courierPosition });
    return {
      orderId: order.id,
      type,
      errandKind: order.errandKind,
      currency: order.currency,
      fee: calculateCourierEarnings(order),
      cashToCollect: calculateCashToCollect(order),
      cashRequired: ORDER_TYPE_POLICIES[type].getCourierCashOutlay(order),
      pickup: pickupStop,
      dropoff: { ...approximatePoint(dropoff), text: order.dropoffArea },
      // Exact distances from three reported positions would locate a private address.
      pickupDistanceKm: estimateRoadDistanceMeters(courierPosition, pickupStop, roadFactor) / 1000,
      tripDistanceKm: order.distanceMeters / 1000,
      durationMinutes: countMinutesUntil(eta.deliveryAtMs, nowMs),
      readyAt: new Date(readyAtMs).toISOString(),
      createdAt: offeredAt.toISOString(),
      expiresAt: expiresAt.toISOString(),
    };
  });
}

function createOfferUnavailableError(orderId: string): DomainError {
  return new DomainError('offer_unavailable', `The caller has no open offer for orderId=${orderId}`);
}

export async function acceptOffer(command: Command, orderId: string): Promise<void> {
  const courierId = command.actor.userId;
  try {
    await runCommand(command, orderId, async (transaction) => {
      const { db, now } = transaction;
      const order = await lockOrder(transaction, orderId);
      const { cashBalance } = await db
        .selectFrom('offers')
        .select(selectCourierCashBalance(courierId, order.currency).as('cashBalance'))
        .where(({ and }) => and({ orderId, courierId, status: 'open' }))
        .where('expiresAt', '>', now)
        .executeTakeFirstOrThrow(() => createOfferUnavailableError(orderId));
      if (
        !isAwaitingCourier(order) ||
        !hasEnoughCash(cashBalance, ORDER_TYPE_POLICIES[order.type].getCourierCashOutlay(order))
      ) {
        throw createOfferUnavailableError(orderId);
      }
      await transitionOrder(
        transaction,
        order,
        'assign_courier',
        { role: 'courier', userId: courierId },
        { courierId },
      );
      await expireOpenOffers(db, courierId);
    });
  } catch (error) {
    if (isUniqueViolation(error, 'orders_one_job_per_courier'))
      throw new DomainError('courier_busy', `courierId=${courierId} already has an active job`);
    throw error;
  }
}

export async function skipOffer({ db, eventBus }: ServerContext, courierId: string, orderId: string): Promise<void> {
  await db
    .updateTable('offers')
    .set({ status: 'skipped' })
    .where(({ and }) => and({ orderId, courierId }))
    .returning('orderId')
    .executeTakeFirstOrThrow(() => createOfferUnavailableError(orderId));
  eventBus.publish({ type: 'offers', userId: courierId });
}
