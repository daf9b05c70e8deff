import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import { MAX_DISPATCH_HOLD_MS, OFFER_BROADCAST_DELAY_MS } from '@superapp/domain/timeouts.ts';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { OfferStatus } from '../../db/generated/schema.ts';
import {
  findNearestCouriers,
  type Assignment,
  type AssignmentProblem,
  type PlannedCourier,
  type PlannedOrder,
} from './assignment-problem.ts';
import { planPartitions } from './plan-assignments.ts';

/** A ready order never waits for a better match while a free courier is this close. */
const IMMEDIATE_OFFER_RADIUS_KM = 2;
const BROADCAST_RADIUS_KM = 3;
const MAX_BROADCAST_COURIERS = 20;
const ORDERS_PER_YIELD = 100;

export interface WaitingOrder extends PlannedOrder {
  dispatchStartedAtMs: number;
  /** Infinity until the first offer. */
  firstOfferedAtMs: number;
  offerStatusByCourierId: Map<string, OfferStatus>;
}

export interface DispatchPlan<Order> {
  /** The offers to open now. */
  offers: Assignment[];
  /** Orders that have no open offer although an online courier could take them. */
  heldOrders: Order[];
}

function getHoldLimitMs(order: WaitingOrder): number {
  return Math.max(order.dispatchStartedAtMs, order.readyAtMs) + MAX_DISPATCH_HOLD_MS;
}

function listOpenOfferCourierIds(order: WaitingOrder): string[] {
  return [...order.offerStatusByCourierId].filter(([, status]) => status === 'open').map(([courierId]) => courierId);
}

/**
 * One dispatch round without I/O. Minimum-cost matching decides first. Then three
 * guarantees apply: a broadcast after two minutes of unaccepted offers, an immediate offer for a ready order with a
 * free courier nearby, and an offer at any distance for an order held back for five minutes past its ready time.
 */
export async function planOffers<Order extends WaitingOrder, Courier extends PlannedCourier>(
  problem: AssignmentProblem<Order, Courier>,
): Promise<DispatchPlan<Order>> {
  const { nowMs, orders, couriers } = problem;
  const isIdle = (courier: Courier): boolean => courier.availableAtMs <= nowMs;
  const isOverdue = (order: Order): boolean => nowMs >= getHoldLimitMs(order);
  const isBroadcast = (order: Order): boolean => nowMs - order.firstOfferedAtMs >= OFFER_BROADCAST_DELAY_MS;
  const canReceiveOffer = (order: Order, courier: Courier): boolean => {
    const status = order.offerStatusByCourierId.get(courier.id);
    return (status === undefined || (status === 'expired' && isBroadcast(order))) && problem.isEligible(order, courier);
  };

  const reservedCourierIds = new Set(orders.filter((order) => !isBroadcast(order)).flatMap(listOpenOfferCourierIds));
  const unofferedOrders = new Map(
    orders.filter((order) => listOpenOfferCourierIds(order).length === 0).map((order) => [order.id, order]),
  );
  const offersByKey = new Map<string, Assignment>();
  function addOffer(offer: Assignment): void {
    offersByKey.set(`${offer.orderId} ${offer.courierId}`, offer);
    if (unofferedOrders.delete(offer.orderId)) reservedCourierIds.add(offer.courierId);
  }

  // Planning on a courier who becomes free after a guarantee takes over would only postpone a worse assignment.
  const isFreeInTime = (order: Order, courier: Courier): boolean =>
    isIdle(courier) ||
    courier.availableAtMs <= Math.min(getHoldLimitMs(order), order.firstOfferedAtMs + OFFER_BROADCAST_DELAY_MS);
  const partitions = planPartitions<Order, Courier>({
    ...problem,
    orders: [...unofferedOrders.values()],
    couriers: couriers.filter(({ id }) => !reservedCourierIds.has(id)),
    isEligible: (order, courier) => isFreeInTime(order, courier) && canReceiveOffer(order, courier),
  });
  for (const assignments of partitions) {
    assignments.forEach(addOffer);
    await yieldToEventLoop();
  }

  const idleCouriers = couriers.filter(isIdle);
  function offerToNearest(
    order: Order,
    count: number,
    radiusKm: number,
    { includesReserved }: { includesReserved: boolean },
  ): void {
    const isCandidate = (courier: Courier): boolean =>
      (includesReserved || !reservedCourierIds.has(courier.id)) && canReceiveOffer(order, courier);
    for (const { id, position } of findNearestCouriers(idleCouriers, order.pickup, count, isCandidate)) {
      if (calculateDistanceKm(position, order.pickup) <= radiusKm) addOffer({ orderId: order.id, courierId: id });
    }
  }

  const heldOrders: Order[] = [];
  for (const [index, order] of orders.entries()) {
    if (unofferedOrders.has(order.id) && (isOverdue(order) || order.readyAtMs <= nowMs)) {
      offerToNearest(order, 1, isOverdue(order) ? Infinity : IMMEDIATE_OFFER_RADIUS_KM, { includesReserved: false });
    }
    if (isBroadcast(order))
      offerToNearest(order, MAX_BROADCAST_COURIERS - listOpenOfferCourierIds(order).length, BROADCAST_RADIUS_KM, {
        includesReserved: true,
      });
    if (unofferedOrders.has(order.id) && couriers.some((courier) => canReceiveOffer(order, courier)))
      heldOrders.push(order);
    if (index % ORDERS_PER_YIELD === ORDERS_PER_YIELD - 1) await yieldToEventLoop();
  }
  return { offers: [...offersByKey.values()], heldOrders };
}
