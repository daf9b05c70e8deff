import { addMilliseconds, DAY_MS } from '@superapp/domain/timeouts.ts';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { DB } from '../../db/generated/schema.ts';
import { IS_IMAGE_UNATTACHED } from '../media/merchant-images.ts';

const BATCH_SIZE = 5000;

/** A row is deleted once `column` is more than `retentionMs` in the past and `condition` holds. */
const RETENTION_RULES: { table: keyof DB; column: string; retentionMs: number; condition?: RawBuilder<unknown> }[] = [
  { table: 'sessions', column: 'expiresAt', retentionMs: 0 },
  { table: 'deletedDestinations', column: 'expiresAt', retentionMs: 0 },
  { table: 'signInChallenges', column: 'expiresAt', retentionMs: DAY_MS },
  { table: 'signInSends', column: 'createdAt', retentionMs: DAY_MS },
  { table: 'idempotencyKeys', column: 'createdAt', retentionMs: 7 * DAY_MS },
  { table: 'images', column: 'createdAt', retentionMs: 7 * DAY_MS, condition: IS_IMAGE_UNATTACHED },
  { table: 'shareLinks', column: 'expiresAt', retentionMs: 0 },
  { table: 'pushTickets', column: 'createdAt', retentionMs: DAY_MS },
  { table: 'chatMessages', column: 'createdAt', retentionMs: 30 * DAY_MS },
  { table: 'photos', column: 'createdAt', retentionMs: 7 * DAY_MS, condition: sql`order_id IS NULL` },
  {
    table: 'paymentRequests',
    column: 'expiresAt',
    retentionMs: DAY_MS,
    condition: sql`NOT EXISTS (SELECT FROM payments WHERE payment_request_id = payment_requests.id)`,
  },
];

/** Deletes in short batches, so that it holds no lock for long. Several processes can run it at once. */
export async function deleteExpiredRows({ db, clock }: ServerContext): Promise<void> {
  for (const { table, column, retentionMs, condition = sql`true` } of RETENTION_RULES) {
    const batchDeletion = sql`
      DELETE FROM ${sql.table(table)} WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${sql.table(table)}
        WHERE ${sql.ref(column)} < ${addMilliseconds(clock.getNow(), -retentionMs)} AND ${condition}
        LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))`;
    let deletedCount;
    do deletedCount = Number((await batchDeletion.execute(db)).numAffectedRows);
    while (deletedCount === BATCH_SIZE);
  }
}
