import { DomainError } from '@superapp/domain/errors.ts';
import { isOrderActionAllowed } from '@superapp/domain/order-transitions.ts';
import type { Transaction } from '../../../context.ts';
import { matchAnyId } from '../../../db/database.ts';
import { expireOpenOffers } from '../../couriers/open-offers.ts';
import { releaseCourier } from '../../orders/courier-steps.ts';
import { endOrder } from '../../orders/end-order.ts';
import { listActiveOrders } from '../../orders/order-queries.ts';
import { isCodeLocked } from '../../orders/order-view.ts';
import { updateOrder } from '../../orders/transition-order.ts';
import type { AdminActions, AdminTransaction, AuditRecord } from '../admin-action.ts';
import { getMerchant, lockCourier } from './partner-queries.ts';

/** Suspension also deletes the sessions, so that a reinstatement does not revive a token. */
async function setUsersSuspended(
  { db, publishEvent }: Transaction,
  filter: { id: string } | { merchantId: string },
  suspended: boolean,
): Promise<void> {
  const users = await db
    .updateTable('users')
    .set({ suspended })
    .where(({ and }) => and(filter))
    .returning('id')
    .execute();
  const userIds = users.map(({ id }) => id);
  if (suspended) await db.deleteFrom('sessions').where('userId', '=', matchAnyId(userIds)).execute();
  for (const userId of userIds) publishEvent({ type: 'account', userId });
}

async function setMerchantSuspended(
  transaction: AdminTransaction,
  merchantId: string,
  isSuspended: boolean,
): Promise<AuditRecord> {
  const { country, name, status: previousStatus } = await getMerchant(transaction.db, merchantId);
  const status = isSuspended ? 'suspended' : 'active';
  if (status === previousStatus)
    throw new DomainError('already_processed', `merchantId=${merchantId} already has status=${status}`);
  await transaction.db.updateTable('merchants').set({ status }).where('id', '=', merchantId).execute();
  await setUsersSuspended(transaction, { merchantId }, isSuspended);
  return { action: isSuspended ? 'merchant_suspended' : 'merchant_reinstated', country, merchantId, label: name };
}

async function setCourierSuspended(
  transaction: AdminTransaction,
  courierId: string,
  isSuspended: boolean,
): Promise<AuditRecord> {
  const { country, suspended, deleted } = await lockCourier(transaction, courierId);
  if (deleted) throw new DomainError('recipient_deleted', `courierId=${courierId} is deleted`);
  if (suspended === isSuspended)
    throw new DomainError('already_processed', `courierId=${courierId} already has suspended=${suspended}`);
  await setUsersSuspended(transaction, { id: courierId }, isSuspended);
  return { action: isSuspended ? 'courier_suspended' : 'courier_reinstated', country, userId: courierId };
}

export const SUSPENSION_ACTIONS = {
  async 'POST /admin/merchants/{merchantId}/suspend'(transaction, { params: { merchantId }, body }) {
    const record = await setMerchantSuspended(transaction, merchantId, true);
    // A ready order needs nothing more from the merchant, so it continues.
    for (const order of await listActiveOrders(transaction.db, { merchantId })) {
      if (!order.readyAt)
        await endOrder(transaction, order, 'cancel', transaction.admin, { cancelReason: 'admin_cancelled' });
    }
    return { ...record, note: body.reason };
  },

  'POST /admin/merchants/{merchantId}/reinstate': (transaction, { params }) =>
    setMerchantSuspended(transaction, params.merchantId, false),

  async 'POST /admin/couriers/{courierId}/suspend'(transaction, { params: { courierId }, body }) {
    const record = await setCourierSuspended(transaction, courierId, true);
    await transaction.db
      .updateTable('courierStates')
      .set({ online: false })
      .where('courierId', '=', courierId)
      .execute();
    await expireOpenOffers(transaction.db, courierId);
    // After pickup the courier has the goods or the passenger, so a person decides what happens to the order.
    for (const order of await listActiveOrders(transaction.db, { courierId })) {
      if (isOrderActionAllowed(order, 'release_courier', 'admin'))
        await releaseCourier({ transaction, order, actor: transaction.admin });
      else await updateOrder(transaction, order, { attentionReason: 'courier_suspended' });
    }
    return { ...record, note: body.reason };
  },

  async 'POST /admin/couriers/{courierId}/reinstate'(transaction, { params: { courierId } }) {
    const record = await setCourierSuspended(transaction, courierId, false);
    for (const order of await listActiveOrders(transaction.db, { courierId }))
      await updateOrder(transaction, order, { attentionReason: isCodeLocked(order) ? 'code_locked' : null });
    return record;
  },
} satisfies Partial<AdminActions>;
