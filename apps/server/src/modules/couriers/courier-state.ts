import type { CourierState } from '@superapp/domain/contract/couriers.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Actor, ServerContext } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import { getOptionalPoint } from '../merchants/list-merchants.ts';

/** A position stamped further ahead than this is discarded. One within it is treated as current. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** A courier's state with the parties of their active order, who may see it. */
export interface TrackedCourier {
  state: CourierState;
  customerId: string | null;
  merchantId: string | null;
}

type JobParties = Omit<TrackedCourier, 'state'>;

const JOB_PARTIES = sql<JobParties | null>`(
  SELECT json_build_object('customerId', customer_id, 'merchantId', merchant_id) FROM orders
  WHERE courier_id = courier_states.courier_id AND ended_at IS NULL)`.as('jobParties');

function buildTrackedCourier(row: Row<'courierStates'> & { jobParties: JobParties | null }): TrackedCourier {
  const { courierId, online, lat, lng, heading, updatedAt, vehicle, jobParties } = row;
  return {
    state: { courierId, online, lat, lng, heading, updatedAt: updatedAt?.toISOString() ?? null, vehicle },
    customerId: jobParties?.customerId ?? null,
    merchantId: jobParties?.merchantId ?? null,
  };
}

export function canTrackCourier(actor: Actor, { state, customerId, merchantId }: TrackedCourier): boolean {
  return (
    actor.role === 'admin' ||
    actor.userId === state.courierId ||
    actor.userId === customerId ||
    (merchantId !== null && actor.merchantId === merchantId)
  );
}

export async function getCourierState(db: Database, actor: Actor, courierId: string): Promise<CourierState> {
  const row = await db
    .selectFrom('courierStates')
    .selectAll()
    .select(JOB_PARTIES)
    .where('courierId', '=', courierId)
    .executeTakeFirst();
  const courier = row && buildTrackedCourier(row);
  if (!courier || !canTrackCourier(actor, courier))
    throw new DomainError('forbidden', `The caller has no active order with courierId=${courierId}`);
  return courier.state;
}

export async function updateCourierState(
  { db, clock, eventBus }: ServerContext,
  actor: Actor,
  update: RouteBody<'PUT /courier/state'>,
): Promise<CourierState> {
  const nowMs = clock.getNow().getTime();
  const position = getOptionalPoint(update);
  const reportedAtMs = update.recordedAt ? Date.parse(update.recordedAt) : nowMs;
  const recordedAt = new Date(Math.min(reportedAtMs, nowMs));
  const keepNewest = <Value>(column: string, value: Value): RawBuilder<Value> =>
    sql`CASE WHEN updated_at > ${recordedAt} THEN ${sql.ref(column)} ELSE ${value} END`;
  const positionChanges = position &&
    reportedAtMs <= nowMs + MAX_CLOCK_SKEW_MS && {
      lat: keepNewest('lat', position.lat),
      lng: keepNewest('lng', position.lng),
      heading: keepNewest('heading', update.heading ?? 0),
      updatedAt: keepNewest('updatedAt', recordedAt),
    };

  const row = await db
    .updateTable('courierStates')
    .set({ online: update.online, ...positionChanges })
    .where('courierId', '=', actor.userId)
    .returningAll()
    .returning(JOB_PARTIES)
    .executeTakeFirstOrThrow(() => new DomainError('forbidden', `userId=${actor.userId} is not an approved courier`));
  const courier = buildTrackedCourier(row);
  eventBus.publish({ type: 'courier_state', ...courier });

  if (!update.online) {
    await db
      .updateTable('offers')
      .set({ status: 'expired' })
      .where(({ and }) => and({ courierId: actor.userId, status: 'open' }))
      .execute();
    eventBus.publish({ type: 'offers', userId: actor.userId });
  }
  return courier.state;
}
