import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { DeclineReason } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { PaymentRow } from '../../context.ts';
import type { Database, Row } from '../../db/database.ts';
import type { DB } from '../../db/generated/schema.ts';
import { abbreviateName } from '../../view-fields.ts';

const RECEIPT_NUMBER_LENGTH = 6;

/** Matches the expression of the index `counter_payments_by_number`. */
export function selectReceiptNumber(paymentIdColumn: string): RawBuilder<string> {
  return sql`upper(right(${sql.ref(paymentIdColumn)}::text, ${sql.lit(RECEIPT_NUMBER_LENGTH)}))`;
}

export type PaymentRecord = Row<'payments'> & { customerName: string | null; merchantName: string | null };

export function selectPaymentRecords(db: Database): SelectQueryBuilder<DB, 'payments', PaymentRecord> {
  return db
    .selectFrom('payments')
    .selectAll()
    .select(({ selectFrom }) => [
      selectFrom('users').select('name').whereRef('users.id', '=', 'payments.userId').as('customerName'),
      selectFrom('merchants').select('name').whereRef('merchants.id', '=', 'payments.merchantId').as('merchantName'),
    ]);
}

export function calculateNetCashback({
  status,
  cashback,
  cashbackReversed,
}: Pick<PaymentRow, 'status' | 'cashback' | 'cashbackReversed'>): number {
  return status === 'captured' ? cashback - cashbackReversed : 0;
}

export function buildPaymentView(record: PaymentRecord, audience: 'payer' | 'merchant'): Payment {
  return {
    id: record.id,
    number: record.id.slice(-RECEIPT_NUMBER_LENGTH).toUpperCase(),
    purpose: record.purpose,
    status: record.status,
    paymentMethod: record.method,
    card: audience === 'payer' ? record.card : null,
    declineReason: record.declineReason,
    currency: record.currency,
    amount: record.amount,
    capturedAmount: record.capturedAmount,
    refundedAmount: record.refundedAmount,
    cashback: calculateNetCashback(record),
    customerName: abbreviateName(record.customerName ?? ''),
    merchantId: record.merchantId,
    merchantName: record.merchantName,
    orderId: record.orderId,
    paymentRequestId: record.paymentRequestId,
    createdAt: record.createdAt.toISOString(),
  };
}

export async function getOwnPayment(db: Database, userId: string, paymentId: string): Promise<Payment> {
  const record = await selectPaymentRecords(db)
    .where(({ and }) => and({ id: paymentId, userId }))
    .executeTakeFirstOrThrow(
      () => new DomainError('not_found', `paymentId=${paymentId} is not one of the caller's payments`),
    );
  return buildPaymentView(record, 'payer');
}

export function createDeclineError(paymentId: string, declineReason: DeclineReason | null | undefined): DomainError {
  const reason = declineReason ?? 'card_declined';
  return new DomainError('payment_declined', `paymentId=${paymentId} was declined with reason=${reason}`, {
    field: 'cardId',
    reason,
  });
}
