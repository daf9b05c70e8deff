import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { OrderStatus, OrderType } from '@superapp/domain/enums.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import { isPurchaseErrand, ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';

/** Selects a job's wording. */
type JobKind = OrderType | 'purchase';
type JobStep = 'arrive' | 'pickup' | 'receipt' | 'deliver';
type JobStops = Partial<Record<'pickup' | 'dropoff', Place | null>>;

export function getJobKind(order: Order): JobKind {
  return isPurchaseErrand(order.errandKind) ? 'purchase' : order.type;
}

export function isBeforePickup(order: Order): boolean {
  return isOrderActionAllowed(order, 'pickup', 'courier');
}

/** The courier's next step on an active job. */
export function getNextJobStep(order: Order): JobStep {
  const { hasPickupLeg, codeStep } = ORDER_TYPE_TRAITS[order.type];
  if (isBeforePickup(order)) return hasPickupLeg && !order.arrivedAtPickupAt ? 'arrive' : 'pickup';
  if (isPurchaseErrand(order.errandKind) && order.receiptAmount === null) return 'receipt';
  // A customer who gave the code at pickup is on board, so there is nobody to notify of the arrival.
  return codeStep === 'deliver' && !order.arrivedAtDropoffAt ? 'arrive' : 'deliver';
}

/** `status` is omitted for an offer. */
export function getRemainingStops(job: JobStops & { type: OrderType; status?: OrderStatus }): JobStops {
  const isPickupAhead = ORDER_TYPE_TRAITS[job.type].hasPickupLeg && job.status !== 'picked_up';
  return { pickup: isPickupAhead ? job.pickup : null, dropoff: job.dropoff };
}
