import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { calculateDistanceKm, interpolatePoint, type Point } from '@superapp/domain/geo.ts';

export function getNextStop(order: Order): Point {
  const stop = order.status === 'picked_up' ? order.dropoff : order.pickup;
  if (!stop) throw new Error(`orderId=${order.id} has no visible stop in status=${order.status}`);
  return stop;
}

/** Moves in a straight line, and stops at `destination`. */
export function moveToward(origin: Point, destination: Point, distanceKm: number): Point {
  const remainingKm = calculateDistanceKm(origin, destination);
  return interpolatePoint(origin, destination, remainingKm <= distanceKm ? 1 : distanceKm / remainingKm);
}
