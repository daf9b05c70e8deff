import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { estimateEta } from '@superapp/domain/eta.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';

/** An order's status, refined by its "ready" and "arrived" timestamps. */
type OrderPhase =
  | 'paymentPending'
  | 'awaitingMerchant'
  | 'findingCourier'
  | 'preparing'
  | 'ready'
  | 'approaching'
  | 'atPickup'
  | 'inTransit'
  | 'atDropoff'
  | 'delivered'
  | 'cancelled'
  | 'rejected';

const PHASES_WITH_ETA: readonly OrderPhase[] = ['preparing', 'ready', 'approaching', 'atPickup', 'inTransit'];

export function getOrderPhase(order: Order): OrderPhase {
  const { hasMerchantStep, hasPickupLeg } = ORDER_TYPE_TRAITS[order.type];
  switch (order.status) {
    case 'payment_pending':
      return 'paymentPending';
    case 'placed':
      return hasMerchantStep ? 'awaitingMerchant' : 'findingCourier';
    case 'accepted':
      return order.readyAt ? 'ready' : 'preparing';
    case 'courier_assigned':
      return order.arrivedAtPickupAt && hasPickupLeg ? 'atPickup' : 'approaching';
    case 'picked_up':
      return order.arrivedAtDropoffAt ? 'atDropoff' : 'inTransit';
    default:
      return order.status;
  }
}

/** True if the customer meets the courier at the pickup and travels along. */
export function isPassengerOrder(order: Order): boolean {
  return ORDER_TYPE_TRAITS[order.type].codeStep === 'pickup';
}

/** The time of the arrival that the customer is waiting for. Undefined in phases that have no estimate. */
export function estimateArrivalMs(order: Order, nowMs: number, courierPosition: Point | undefined): number | undefined {
  const { status, pickup, dropoff, roadFactor } = order;
  const phase = getOrderPhase(order);
  if (!pickup || !dropoff || !PHASES_WITH_ETA.includes(phase)) return undefined;
  const readyAt = order.readyAt ?? order.estimatedReadyAt;
  const readyAtMs = readyAt ? Date.parse(readyAt) : nowMs;
  const eta = estimateEta({ nowMs, status, pickup, dropoff, roadFactor, readyAtMs, courierPosition });
  if (!isPassengerOrder(order) || phase === 'inTransit') return eta.deliveryAtMs;
  return phase === 'approaching' ? eta.pickupAtMs : undefined;
}
