import { sql } from 'kysely';
import type { Database, Row } from '../../db/database.ts';
import { defineStatement } from '../../db/statements.ts';

export interface CourierStateChange {
  courierId: string;
  online?: boolean;
  position?: { lat: number; lng: number; heading: number; recordedAtMs: number };
}

export type CourierStateRecord = Pick<
  Row<'courierStates'>,
  'courierId' | 'online' | 'lat' | 'lng' | 'heading' | 'updatedAt' | 'vehicle'
> & {
  jobParties: { customerId: string; merchantId: string | null } | null;
};

export const JOB_PARTIES = sql<CourierStateRecord['jobParties']>`(
  SELECT json_build_object('customerId', customer_id, 'merchantId', merchant_id) FROM orders
  WHERE courier_id = courier_states.courier_id AND ended_at IS NULL)`;

/** A position older than the stored one is ignored. */
const updateStates = defineStatement<{ changesJson: string }, CourierStateRecord>(
  (_db, { changesJson }) => sql`
    WITH changes AS (
      SELECT "courierId" AS id, online, lat, lng, heading, to_timestamp("recordedAtMs" / 1000) AS recorded_at
      FROM json_to_recordset(${changesJson})
        AS change ("courierId" uuid, online boolean, lat float8, lng float8, heading float8, "recordedAtMs" float8))
    UPDATE courier_states SET
      online = coalesce(changes.online, courier_states.online),
      ${sql.join(
        ['lat', 'lng', 'heading'].map((column) =>
          sql.raw(
            `${column} = CASE WHEN recorded_at >= coalesce(updated_at, '-infinity') THEN changes.${column} ELSE courier_states.${column} END`,
          ),
        ),
      )},
      updated_at = greatest(updated_at, recorded_at)
    FROM changes WHERE courier_id = changes.id AND courier_id = ANY (ARRAY(SELECT id FROM changes))
    RETURNING courier_id, courier_states.online, courier_states.lat, courier_states.lng, courier_states.heading,
      updated_at, vehicle, ${JOB_PARTIES} AS job_parties`,
);

/** Applies a batch in one statement. Returns the resulting record per change, or undefined for an unknown courier. */
export async function writeCourierStates(
  db: Database,
  changes: readonly CourierStateChange[],
): Promise<(CourierStateRecord | undefined)[]> {
  const mergedChanges = new Map<string, CourierStateChange>();
  for (const { courierId, online, position } of changes) {
    const earlier = mergedChanges.get(courierId);
    const isNewest = position && position.recordedAtMs >= (earlier?.position?.recordedAtMs ?? -Infinity);
    mergedChanges.set(courierId, {
      courierId,
      online: online ?? earlier?.online,
      position: isNewest ? position : earlier?.position,
    });
  }
  const changesJson = JSON.stringify(
    Array.from(mergedChanges.values(), ({ courierId, online, position }) => ({ courierId, online, ...position })),
  );
  const recordsById = new Map((await updateStates(db, { changesJson })).map((record) => [record.courierId, record]));
  return changes.map(({ courierId }) => recordsById.get(courierId));
}
