import { DomainError } from '@superapp/domain/errors.ts';
import { formatRate } from '@superapp/domain/money.ts';
import { findDeletionBlockEnd, parseDestination } from '../../auth/destinations.ts';
import { upsertUser } from '../../users/sign-in.ts';
import { listChanges, type AdminActions } from '../admin-action.ts';
import { getMerchant } from './partner-queries.ts';

export const MERCHANT_ACTIONS = {
  async 'PUT /admin/merchants/{merchantId}/terms'({ db, publishEvent }, { params: { merchantId }, body }) {
    const merchant = await getMerchant(db, merchantId);
    await db.updateTable('merchants').set(body).where('id', '=', merchantId).execute();
    publishEvent({ type: 'merchant', merchantId });
    const changes = listChanges(merchant, body, {
      commissionBps: formatRate,
      cashbackBps: formatRate,
      deliveryRadiusKm: (radiusKm) => `${radiusKm} km`,
    });
    return { action: 'merchant_updated', country: merchant.country, merchantId, label: merchant.name, changes };
  },

  async 'POST /admin/merchants/{merchantId}/staff'(transaction, { params: { merchantId }, body }) {
    const { db } = transaction;
    const { country, name, status } = await getMerchant(db, merchantId);
    const destination = parseDestination({ ...body, country });
    if (status !== 'active')
      throw new DomainError('merchant_not_found', `merchantId=${merchantId} has status=${status}`);
    if (await findDeletionBlockEnd(transaction, destination))
      throw new DomainError('recipient_deleted', `${destination.kind} belongs to a deleted account`, {
        field: destination.kind,
      });
    const { id: userId, ...user } = await upsertUser(db, destination);
    if (user.role !== 'customer' || (user.country ?? country) !== country) {
      throw new DomainError(
        'staff_not_eligible',
        `userId=${userId} has role=${user.role} and country=${user.country}`,
        {
          field: destination.kind,
        },
      );
    }
    await db
      .updateTable('users')
      .set({ role: 'merchant_staff', merchantId, country })
      .where('id', '=', userId)
      .execute();
    await db
      .deleteFrom('roleRequests')
      .where(({ and }) => and({ userId, status: 'pending' }))
      .execute();
    transaction.publishEvent({ type: 'account', userId });
    return { action: 'staff_added', country, merchantId, userId, label: name };
  },

  async 'DELETE /admin/merchants/{merchantId}/staff/{userId}'(
    { db, publishEvent },
    { params: { merchantId, userId } },
  ) {
    const { country, name } = await getMerchant(db, merchantId);
    await db
      .updateTable('users')
      .set({ role: 'customer', merchantId: null, suspended: false })
      .where(({ and }) => and({ id: userId, merchantId }))
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new DomainError('not_found', `userId=${userId} is not staff of merchantId=${merchantId}`),
      );
    publishEvent({ type: 'account', userId });
    return { action: 'staff_removed', country, merchantId, userId, label: name };
  },
} satisfies Partial<AdminActions>;
