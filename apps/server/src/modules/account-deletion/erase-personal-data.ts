import { addMilliseconds, DELETED_ACCOUNT_BLOCK_MS } from '@superapp/domain/timeouts.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { createKeyedHash } from '../auth/destinations.ts';

/** Tables whose rows belong to one user and contain no amounts. */
const USER_OWNED_TABLES = ['sessions', 'addresses', 'cards', 'roleRequests', 'idempotencyKeys'] as const;

/** Erases everything that identifies the user. Amounts, and a keyed hash of each destination for 30 days, remain. */
export async function erasePersonalData({ context, db, now }: Transaction, user: Row<'users'>): Promise<void> {
  const { id: userId } = user;
  const expiresAt = addMilliseconds(now, DELETED_ACCOUNT_BLOCK_MS);
  const destinations = [user.phone, user.email].filter((address) => address !== null);
  await db
    .insertInto('deletedDestinations')
    .values(
      destinations.map((address) => ({ destinationHash: createKeyedHash(context, 'destination', address), expiresAt })),
    )
    .onConflict((conflict) => conflict.column('destinationHash').doUpdateSet({ expiresAt }))
    .execute();

  const ownOrderIds = db.selectFrom('orders').select('orders.id').where('customerId', '=', userId);
  const ownPaymentIds = db.selectFrom('payments').select('payments.id').where('userId', '=', userId);
  for (const table of USER_OWNED_TABLES) await db.deleteFrom(table).where('userId', '=', userId).execute();
  for (const table of ['photos', 'chatMessages', 'shareLinks'] as const)
    await db.deleteFrom(table).where('orderId', 'in', ownOrderIds).execute();
  await db.deleteFrom('chatMessages').where('courierId', '=', userId).execute();
  await db.deleteFrom('photos').where('userId', '=', userId).where('orderId', 'is', null).execute();
  await db.deleteFrom('offers').where('courierId', '=', userId).execute();
  await db.deleteFrom('courierStates').where('courierId', '=', userId).execute();
  await db.updateTable('ratings').set({ comment: null }).where('fromUserId', '=', userId).execute();
  await db
    .updateTable('orders')
    .set({
      // A merchant's address is not personal data.
      pickup: sql`CASE WHEN merchant_id IS NOT NULL THEN pickup END`,
      dropoff: null,
      dropoffArea: '',
      route: null,
      note: null,
      description: null,
      cancelNote: null,
      photoId: null,
      receiptPhotoId: null,
      proofPhotoId: null,
      version: sql`version + 1`,
    })
    .where('customerId', '=', userId)
    .execute();
  await db.updateTable('payments').set({ card: null }).where('userId', '=', userId).execute();
  await db.updateTable('refunds').set({ reason: '' }).where('paymentId', 'in', ownPaymentIds).execute();
  await db.updateTable('auditEntries').set({ note: null }).where('userId', '=', userId).execute();
  await db.updateTable('auditEntries').set({ note: null }).where('orderId', 'in', ownOrderIds).execute();
  await db
    .updateTable('users')
    .set({
      deleted: true,
      name: '',
      phone: null,
      email: null,
      merchantId: null,
      role: user.role === 'courier' ? 'courier' : 'customer',
    })
    .where('id', '=', userId)
    .execute();
}
