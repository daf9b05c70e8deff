import type { CourierState, PositionReport } from '@superapp/domain/contract/couriers.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import type { Actor, ServerContext } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { defineBatchedOperation, defineLookup } from '../../db/statements.ts';
import { getOptionalPoint } from '../../require-field.ts';
import { expireOpenOffers } from './open-offers.ts';
import {
  JOB_PARTIES,
  writeCourierStates,
  type CourierStateChange,
  type CourierStateRecord,
} from './write-courier-states.ts';

/** A position stamped further ahead than this is discarded. One within it is treated as current. */
const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const POSITION_BATCH_DELAY_MS = 80;

/** A courier's state with the parties of their active order, who may see it. */
interface TrackedCourier {
  state: CourierState;
  customerId: string | null;
  merchantId: string | null;
}

const findStateRecord = defineLookup('courierId', (db, anyId) =>
  db.selectFrom('courierStates').selectAll().select(JOB_PARTIES.as('jobParties')).where('courierId', '=', anyId),
);
const writeStateNow = defineBatchedOperation(writeCourierStates);
const writeStateInNextBatch = defineBatchedOperation(writeCourierStates, POSITION_BATCH_DELAY_MS);

function buildTrackedCourier({
  courierId,
  online,
  lat,
  lng,
  heading,
  updatedAt,
  vehicle,
  jobParties,
}: CourierStateRecord): TrackedCourier {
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
  const record = await findStateRecord(db, courierId);
  const courier = record && buildTrackedCourier(record);
  if (!courier || !canTrackCourier(actor, courier))
    throw new DomainError('forbidden', `The caller has no active order with courierId=${courierId}`);
  return courier.state;
}

function parsePosition(report: PositionReport, nowMs: number): CourierStateChange['position'] {
  const point = getOptionalPoint(report);
  const reportedAtMs = report.recordedAt ? Date.parse(report.recordedAt) : nowMs;
  if (!point || reportedAtMs > nowMs + MAX_CLOCK_SKEW_MS) return undefined;
  return { lat: point.lat, lng: point.lng, heading: report.heading ?? 0, recordedAtMs: Math.min(reportedAtMs, nowMs) };
}

/** A report without `online` comes from the socket. No client awaits its result, so it joins a larger batch. */
export async function updateCourierState(
  { db, clock, eventBus }: ServerContext,
  { userId }: Pick<Actor, 'userId'>,
  report: PositionReport & { online?: boolean },
): Promise<CourierState> {
  const { online } = report;
  const writeState = online === undefined ? writeStateInNextBatch : writeStateNow;
  const record = await writeState(db, {
    courierId: userId,
    online,
    position: parsePosition(report, clock.getNow().getTime()),
  });
  if (!record) throw new DomainError('forbidden', `userId=${userId} is not an approved courier`);
  const courier = buildTrackedCourier(record);
  eventBus.publish({ type: 'courier_state', ...courier });

  if (online === false) {
    await expireOpenOffers(db, userId);
    eventBus.publish({ type: 'offers', userId });
  }
  return courier.state;
}
