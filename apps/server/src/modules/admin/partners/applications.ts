import type { Business } from '@superapp/domain/contract/accounts.ts';
import type { Application } from '@superapp/domain/contract/admin-partners.ts';
import type { AdminListQuery } from '@superapp/domain/contract/audit.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import type { CountryCode } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { MERCHANT_CODE_LENGTH } from '@superapp/domain/pay-code.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../../context.ts';
import { encodeJson, type Database, type Row } from '../../../db/database.ts';
import { fetchPageBySequence } from '../../../db/pagination.ts';
import { generateAlphanumericCode } from '../../../random-codes.ts';
import { requireColumn } from '../../../require-field.ts';
import { buildRoleRequestView, lockUser } from '../../users/user-queries.ts';
import type { AdminActions } from '../admin-action.ts';
import { buildContactSearchCondition } from '../contacts.ts';

export function listApplications(db: Database, query: AdminListQuery): Promise<Page<Application>> {
  const applications = db
    .selectFrom('roleRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('roleRequests')
    .select(['name', 'phone', 'email'])
    .where(({ and }) => and({ status: 'pending', 'roleRequests.country': query.country }))
    .where(buildContactSearchCondition(query.search, sql`coalesce(business ->> 'name', vehicle ->> 'plate')`));
  return fetchPageBySequence(applications, 'roleRequests.sequence', query, ({ name, phone, email, ...request }) => ({
    ...buildRoleRequestView(request),
    applicant: { id: request.userId, name, phone, email },
  }));
}

/** Records the decision on a pending application, and returns it with its locked applicant. */
async function decideApplication(
  transaction: Transaction,
  applicationId: string,
  decision: Pick<Row<'roleRequests'>, 'status' | 'rejectionReason'>,
): Promise<Row<'roleRequests'> & { applicant: Row<'users'> }> {
  const { db } = transaction;
  const { userId } = await db
    .selectFrom('roleRequests')
    .select('userId')
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow(() => new DomainError('not_found', `applicationId=${applicationId} does not exist`));
  const applicant = await lockUser(transaction, userId);
  const application = await db
    .updateTable('roleRequests')
    .set(decision)
    .where(({ and }) => and({ id: applicationId, status: 'pending' }))
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new DomainError('already_processed', `applicationId=${applicationId} is not pending`),
    );
  transaction.publishEvent({ type: 'account', userId });
  return { ...application, applicant };
}

/** Returns the new merchant's id. It has no opening hours, so it is closed until its staff set them. */
async function insertMerchant(db: Database, country: CountryCode, business: Business): Promise<string> {
  const { address, ...profile } = business;
  const merchant = await db
    .insertInto('merchants')
    .values({
      ...profile,
      country,
      lat: address.lat,
      lng: address.lng,
      addressText: address.note ? `${address.text} (${address.note})` : address.text,
      hours: encodeJson([]),
      status: 'active',
      payCode: generateAlphanumericCode(MERCHANT_CODE_LENGTH),
    })
    .onConflict((conflict) => conflict.column('payCode').doNothing())
    .returning('id')
    .executeTakeFirst();
  return merchant?.id ?? insertMerchant(db, country, business);
}

export const APPLICATION_ACTIONS = {
  async 'POST /admin/applications/{applicationId}/approve'(transaction, { params }) {
    const { db } = transaction;
    const application = await decideApplication(transaction, params.applicationId, {
      status: 'approved',
      rejectionReason: null,
    });
    const { userId, country, role, business, applicant } = application;
    if (applicant.role !== 'customer')
      throw new DomainError('staff_not_eligible', `userId=${userId} already has role=${applicant.role}`);

    const merchantId = business && (await insertMerchant(db, country, business));
    await db.updateTable('users').set({ role, merchantId }).where('id', '=', userId).execute();
    if (business) return { action: 'merchant_approved', country, userId, merchantId, label: business.name };

    await db
      .insertInto('courierStates')
      .values({ courierId: userId, country, vehicle: requireColumn(application, 'vehicle') })
      .execute();
    return { action: 'courier_approved', country, userId };
  },

  async 'POST /admin/applications/{applicationId}/reject'(transaction, { params, body }) {
    const rejectionReason = body.reason.trim();
    const { userId, country, role } = await decideApplication(transaction, params.applicationId, {
      status: 'rejected',
      rejectionReason,
    });
    return {
      action: role === 'courier' ? 'courier_rejected' : 'merchant_rejected',
      country,
      userId,
      note: rejectionReason,
    };
  },
} satisfies Partial<AdminActions>;
