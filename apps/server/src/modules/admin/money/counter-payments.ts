import type { AdminListQuery } from '@superapp/domain/contract/audit.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchAnyId, type Database } from '../../../db/database.ts';
import { fetchPageBySequence } from '../../../db/pagination.ts';
import { buildSearchCondition } from '../../../db/text-search.ts';
import { normalizeTypedCode } from '../../../random-codes.ts';
import { requireColumn } from '../../../require-field.ts';
import { getCounterPayment, selectCounterPayments } from '../../merchant-payments/counter-payments.ts';
import { buildPaymentView, selectReceiptNumber } from '../../payments/payment-view.ts';
import { refundPayer } from '../../payments/refund-payment.ts';
import type { AdminActions } from '../admin-action.ts';
import { findUserIdsByContact } from '../contacts.ts';
import { getMerchant } from '../partners/partner-queries.ts';

async function buildPaymentSearchCondition(db: Database, search: string): Promise<RawBuilder<SqlBool>> {
  return sql`(${selectReceiptNumber('id')} = ${normalizeTypedCode(search)}
    OR user_id = ${matchAnyId(await findUserIdsByContact(db, search))}
    OR merchant_id = ANY(ARRAY(SELECT id FROM merchants WHERE ${buildSearchCondition('searchText', search)})))`;
}

export async function listCounterPayments(db: Database, query: AdminListQuery): Promise<Page<Payment>> {
  const search = query.search?.trim();
  const payments = selectCounterPayments(db)
    .where('currency', '=', getCountry(query.country).currency)
    .where('merchantId', 'in', db.selectFrom('merchants').select('merchants.id').where('country', '=', query.country))
    .where(search ? await buildPaymentSearchCondition(db, search) : sql<SqlBool>`true`);
  return fetchPageBySequence(payments, 'sequence', query, (record) => ({
    ...buildPaymentView(record, 'payer'),
    customerName: record.customerName ?? '',
  }));
}

export const COUNTER_PAYMENT_ACTIONS = {
  async 'POST /admin/counter-payments/{paymentId}/refunds'(transaction, { params: { paymentId }, body }) {
    const { amount, reason, bearer } = body;
    const payment = await getCounterPayment(transaction.db, paymentId);
    const { id: merchantId, country, name } = await getMerchant(transaction.db, requireColumn(payment, 'merchantId'));
    const note = await refundPayer(transaction, paymentId, {
      amount,
      reason,
      createdBy: transaction.admin.userId,
      fundingAccount: bearer === 'merchant' ? { account: bearer, ownerId: merchantId } : { account: bearer },
    });
    const label = `${name} #${buildPaymentView(payment, 'merchant').number}`;
    return {
      action: `refunded_by_${bearer}`,
      country,
      merchantId,
      userId: payment.userId,
      recordId: paymentId,
      label,
      amount,
      note,
    };
  },
} satisfies Partial<AdminActions>;
