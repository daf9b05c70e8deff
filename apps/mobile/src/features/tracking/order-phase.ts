import type { SharedOrder } from '@superapp/domain/contract/contact.ts';
import { estimateEta } from '@superapp/domain/eta.ts';
import type { Point } from '@superapp/domain/geo.ts';
import { isPassengerOrder, ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';

/** What the customer's view of an order and a share link's view have in common. */
export type TrackedOrder = Omit<SharedOrder, 'merchantName' | 'position'>;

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

export function getOrderPhase(order: TrackedOrder): OrderPhase {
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

/** The time of the arrival that the customer is waiting for. Undefined in phases that have no estimate. */
export function estimateArrivalMs(
  order: TrackedOrder,
  nowMs: number,
  courierPosition: Point | undefined,
): number | undefined {
  const { status, pickup, dropoff, roadFactor } = order;
  const phase = getOrderPhase(order);
  if (!pickup || !dropoff || !PHASES_WITH_ETA.includes(phase)) return undefined;
  const readyAt = order.readyAt ?? order.estimatedReadyAt;
  const readyAtMs = readyAt ? Date.parse(readyAt) : nowMs;
  const eta = estimateEta({ nowMs, status, pickup, dropoff, roadFactor, readyAtMs, courierPosition });
  if (!isPassengerOrder(order) || phase === 'inTransit') return eta.deliveryAtMs;
  return phase === 'approaching' ? eta.pickupAtMs : undefined;
}
