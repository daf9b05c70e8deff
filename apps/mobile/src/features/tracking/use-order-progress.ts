import type { CourierState } from '@superapp/domain/contract/couriers.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { countMinutesUntil } from '@superapp/domain/eta.ts';
import { hasActiveCourier } from '@superapp/domain/order-transitions.ts';
import { isPassengerOrder } from '@superapp/domain/order-types.ts';
import { SECOND_MS } from '@superapp/domain/timeouts.ts';
import { useServerTimeMs } from '../../api/connection.ts';
import { getCourierPoint } from '../../api/courier-state.ts';
import { useLiveCourierState } from '../../api/orders.ts';
import { estimateArrivalMs, getOrderPhase } from './order-phase.ts';
import { useProgressTexts } from './progress-texts.ts';

const ETA_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

interface OrderProgress {
  phaseText: string;
  eta?: { text: string; arrivalMs: number };
}

/** The caller re-renders on every position of the order's courier. */
export function useOrderCourierState(order: Order): CourierState | undefined {
  return useLiveCourierState(hasActiveCourier(order) ? order.courierId : null);
}

/** The caller re-renders on every position of the order's courier. */
export function useOrderProgress(order: Order): OrderProgress {
  const translate = useProgressTexts();
  const nowMs = useServerTimeMs(ETA_REFRESH_INTERVAL_MS);
  const phase = getOrderPhase(order);
  const phaseText = translate(phase, { context: order.type });
  const arrivalMs = estimateArrivalMs(order, nowMs, getCourierPoint(useOrderCourierState(order)));
  if (arrivalMs === undefined) return { phaseText };
  const textKey = isPassengerOrder(order) && phase === 'inTransit' ? 'tripEndsIn' : 'arrivesIn';
  return { phaseText, eta: { text: translate(textKey, { minutes: countMinutesUntil(arrivalMs, nowMs) }), arrivalMs } };
}
