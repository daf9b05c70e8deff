import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { munkres } from 'munkres';
import {
  findNearestCouriers,
  type Assignment,
  type AssignmentProblem,
  type PlannedCourier,
  type PlannedOrder,
} from './assignment-problem.ts';

const APPROACH_WEIGHT = 0.2;
const TRIP_WEIGHT = 0.3;
/** Leaving an order unmatched costs as much as a pickup this long from now. */
const UNMATCHED_PICKUP_MS = 45 * MINUTE_MS;
/** A match is offered only if the courier would wait at most this long at the pickup. */
const MAX_EARLY_ARRIVAL_MS = 5 * MINUTE_MS;

/** Up to these sizes, a round is one exact matching. Larger rounds are partitioned and pruned. */
const MAX_MATRIX_ROWS = 300;
const MAX_MATRIX_COLUMNS = 1200;

/** Splits the orders at the median pickup, on alternating axes, until each part fits one matrix. */
function partitionOrders<Order extends PlannedOrder>(
  orders: readonly Order[],
  axis: 'lat' | 'lng',
): (readonly Order[])[] {
  if (orders.length <= MAX_MATRIX_ROWS) return [orders];
  const sortedOrders = orders.toSorted((first, second) => first.pickup[axis] - second.pickup[axis]);
  const firstHalf = sortedOrders.splice(0, orders.length >> 1);
  return [firstHalf, sortedOrders].flatMap((half) => partitionOrders(half, axis === 'lat' ? 'lng' : 'lat'));
}

/** Each order adds its nearest eligible couriers that no earlier order added, so clustered orders still have enough. */
function selectCandidates<Order extends PlannedOrder, Courier extends PlannedCourier>({
  nowMs,
  orders,
  couriers,
  isEligible,
}: AssignmentProblem<Order, Courier>): readonly Courier[] {
  if (couriers.length <= MAX_MATRIX_COLUMNS) return couriers;
  const countPerGroup = Math.min(8, Math.floor(MAX_MATRIX_COLUMNS / orders.length / 2));
  const candidates = new Set<Courier>();
  for (const isIdle of [true, false]) {
    const group = couriers.filter((courier) => courier.availableAtMs <= nowMs === isIdle);
    for (const order of orders) {
      const isCandidate = (courier: Courier): boolean => !candidates.has(courier) && isEligible(order, courier);
      for (const courier of findNearestCouriers(group, order.pickup, countPerGroup, isCandidate))
        candidates.add(courier);
    }
  }
  return [...candidates];
}

/** Plans one partition per iteration, so that a caller can yield to the event loop between them. */
export function* planPartitions<Order extends PlannedOrder, Courier extends PlannedCourier>(
  problem: AssignmentProblem<Order, Courier>,
): Generator<Assignment[]> {
  let { couriers } = problem;
  for (const orders of partitionOrders(problem.orders, 'lng')) {
    const assignments = planAssignments({ ...problem, orders, couriers });
    const assignedIds = new Set(assignments.map(({ courierId }) => courierId));
    couriers = couriers.filter(({ id }) => !assignedIds.has(id));
    yield assignments;
  }
}

/**
 * Matches all orders to all couriers at minimum total cost and returns the matches to offer now. The others, whose
 * courier is busy or would arrive too early, are recomputed in the next round.
 */
export function planAssignments<Order extends PlannedOrder, Courier extends PlannedCourier>(
  problem: AssignmentProblem<Order, Courier>,
): Assignment[] {
  const { nowMs, orders, estimateTravelMs, isEligible } = problem;
  if (orders.length === 0 || problem.couriers.every((courier) => courier.availableAtMs > nowMs)) return [];
  if (orders.length > MAX_MATRIX_ROWS) return [...planPartitions(problem)].flat();
  const couriers = selectCandidates(problem);

  // A cell holds the pair's cost minus the cost of leaving the order unmatched, so 0 means "do not match".
  const relativeCosts = orders.map((order) => {
    const unmatchedCost = Math.max(0, nowMs + UNMATCHED_PICKUP_MS - order.readyAtMs);
    const tripCost = TRIP_WEIGHT * estimateTravelMs(order.pickup, order.dropoff);
    return couriers.map((courier) => {
      if (!isEligible(order, courier)) return 0;
      const approachMs = estimateTravelMs(courier.position, order.pickup);
      const pickupDelayMs = Math.max(0, Math.max(nowMs, courier.availableAtMs) + approachMs - order.readyAtMs);
      return Math.min(0, Math.floor(pickupDelayMs + APPROACH_WEIGHT * approachMs + tripCost - unmatchedCost));
    });
  });

  return munkres(relativeCosts).flatMap(([orderIndex, courierIndex]) => {
    const order = orders[orderIndex];
    const courier = couriers[courierIndex];
    if (!order || !courier || !relativeCosts[orderIndex]?.[courierIndex] || courier.availableAtMs > nowMs) return [];
    const arrivalMs = nowMs + estimateTravelMs(courier.position, order.pickup);
    return order.readyAtMs - arrivalMs <= MAX_EARLY_ARRIVAL_MS ? [{ orderId: order.id, courierId: courier.id }] : [];
  });
}
