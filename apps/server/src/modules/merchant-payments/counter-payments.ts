import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { selectPaymentRecords, type PaymentRecord } from '../payments/payment-view.ts';

/** Captured pay-code payments. Without `merchantId`, those of every merchant. */
export function selectCounterPayments(db: Database, merchantId?: string): ReturnType<typeof selectPaymentRecords> {
  return selectPaymentRecords(db)
    .where(({ and }) => and({ merchantId, status: 'captured' }))
    .where('purpose', '=', sql.lit('merchant_payment' as const));
}

export function getCounterPayment(db: Database, paymentId: string, merchantId?: string): Promise<PaymentRecord> {
  return selectCounterPayments(db, merchantId)
    .where('id', '=', paymentId)
    .executeTakeFirstOrThrow(
      () =>
        new DomainError('not_found', `paymentId=${paymentId} is not a pay-code payment that is visible to the caller`),
    );
}
