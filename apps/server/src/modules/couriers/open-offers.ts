import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';

/** A literal, so that the planner can use the partial index on open offers. */
export const OPEN_STATUS = sql.lit('open' as const);

export async function expireOpenOffers(db: Database, courierId: string): Promise<void> {
  await db
    .updateTable('offers')
    .set({ status: 'expired' })
    .where('courierId', '=', courierId)
    .where('status', '=', OPEN_STATUS)
    .execute();
}
