import type { VehicleClass } from '@superapp/domain/enums.ts';
import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { addMilliseconds, POSITION_DISPATCH_MAX_AGE_MS } from '@superapp/domain/timeouts.ts';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Zone } from '../zones/zone-queries.ts';

export interface OnlineCourier {
  id: string;
  position: Point;
  vehicleClass: VehicleClass;
  /** The id of the courier's current job. */
  orderId: string | null;
}

/** True for a row of `courier_states` that is online and has a recent position. */
export function buildOnlineCondition(now: Date): RawBuilder<boolean> {
  return sql`(online AND courier_states.updated_at >= ${addMilliseconds(now, -POSITION_DISPATCH_MAX_AGE_MS)})`;
}

/** Returns the approved, online couriers whose recent position is in the zone. */
export async function listOnlineCouriers(db: Database, zone: Zone, now: Date): Promise<OnlineCourier[]> {
  const rows = await db
    .selectFrom('courierStates')
    .innerJoin('users', 'users.id', 'courierStates.courierId')
    .leftJoin('orders', (join) => join.onRef('orders.courierId', '=', 'users.id').on('endedAt', 'is', null))
    .select(['users.id', 'lat', 'lng', 'vehicle', 'orders.id as orderId'])
    .where(buildOnlineCondition(now))
    .where(({ and }) => and({ 'courierStates.country': zone.country, role: 'courier', suspended: false }))
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
  return rows.filter(zone.containsPoint).map(({ id, lat, lng, vehicle, orderId }) => ({
    id,
    position: { lat, lng },
    vehicleClass: vehicle.class,
    orderId,
  }));
}

export async function findNearestIdleCourier(
  db: Database,
  zone: Zone,
  vehicleClass: VehicleClass,
  point: Point,
  now: Date,
): Promise<Point | undefined> {
  return (await listOnlineCouriers(db, zone, now))
    .filter((courier) => courier.orderId === null && courier.vehicleClass === vehicleClass)
    .map(({ position }) => ({ position, distanceKm: calculateDistanceKm(position, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)[0]?.position;
}
