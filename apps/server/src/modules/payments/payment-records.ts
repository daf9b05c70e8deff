import type { LedgerKind, PaymentStatus } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sql, type SqlBool } from 'kysely';
import type { PaymentRow, Transaction } from '../../context.ts';
import type { Database } from '../../db/database.ts';
import { defineLookup, defineStatement } from '../../db/statements.ts';
import type { LedgerEntry } from '../ledger/ledger-entry.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';

const PAYMENT_TRANSITIONS: Record<PaymentStatus, readonly PaymentStatus[]> = {
  pending: ['authorised', 'declined'],
  authorised: ['captured', 'capture_failed', 'voided'],
  declined: [],
  captured: [],
  capture_failed: [],
  voided: [],
};

/** The payment has succeeded or still can. Literals, so that the planner can use the partial unique indexes. */
export const IS_PAYMENT_EFFECTIVE = sql<SqlBool>`status IN ('pending', 'authorised', 'captured')`;

const MUTABLE_COLUMNS = [
  'status',
  'settlementAmount',
  'capturedAmount',
  'refundedAmount',
  'cashback',
  'cashbackReversed',
  'declineReason',
  'holdExpiresAt',
] as const;

const writePayment = defineStatement<PaymentRow, unknown>(
  (db, payment) =>
    db
      .updateTable('payments')
      .set(Object.fromEntries(MUTABLE_COLUMNS.map((column) => [column, payment[column]])))
      .where('id', '=', payment.id),
  'deferred',
);

/** The lateral subquery takes its lock while the row is produced, which is before the outer lock. */
const selectLockedPayment = defineStatement<{ paymentId: string }, PaymentRow>(
  (_db, { paymentId }) => sql`
    SELECT payments.* FROM payments,
      LATERAL (SELECT count(*) FROM (SELECT FROM orders WHERE id = payments.order_id FOR NO KEY UPDATE) AS locked) AS order_lock
    WHERE payments.id = ${paymentId} FOR NO KEY UPDATE OF payments`,
);

const findPaymentState = defineLookup('id', (db, anyId) =>
  db.selectFrom('payments').select(['id', 'status', 'settlementAmount', 'cashback']).where('id', '=', anyId),
);

function requirePayment<Payment>(payment: Payment | undefined, paymentId: string): Payment {
  if (!payment) throw new DomainError('not_found', `paymentId=${paymentId} does not exist`);
  return payment;
}

/** Reads, without a lock, what a job needs to decide whether to call the gateway. */
export async function getPaymentState(
  db: Database,
  paymentId: string,
): Promise<Pick<PaymentRow, 'status' | 'settlementAmount' | 'cashback'>> {
  return requirePayment(await findPaymentState(db, paymentId), paymentId);
}

/** Locks the payment's order first, if it has one. Every transaction locks in the sequence order, payment, wallet. */
export async function lockPayment({ db }: Transaction, paymentId: string): Promise<PaymentRow> {
  const [payment] = await selectLockedPayment(db, { paymentId });
  return requirePayment(payment, paymentId);
}

function publishPaymentEvent(transaction: Transaction, { id, purpose, userId, merchantId }: PaymentRow): void {
  // An order's payment is published as part of the order.
  if (purpose !== 'order') transaction.publishEvent({ type: 'payment', paymentId: id, userId, merchantId });
}

/** The only writer of an existing payment. `payment` must be locked. */
export async function updatePayment(
  transaction: Transaction,
  payment: PaymentRow,
  changes: Partial<Pick<PaymentRow, (typeof MUTABLE_COLUMNS)[number]>>,
): Promise<PaymentRow> {
  if (changes.status && !PAYMENT_TRANSITIONS[payment.status].includes(changes.status)) {
    throw new Error(`paymentId=${payment.id} cannot change from status=${payment.status} to status=${changes.status}`);
  }
  const updatedPayment = { ...payment, ...changes };
  await writePayment(transaction.db, updatedPayment);
  publishPaymentEvent(transaction, payment);
  return updatedPayment;
}

export function postPaymentEntries(
  transaction: Transaction,
  payment: PaymentRow,
  kind: LedgerKind,
  entries: LedgerEntry[],
  referenceId = payment.id,
): Promise<void> {
  const { id: paymentId, currency, orderId } = payment;
  return postLedgerTransaction(transaction, { kind, referenceId, currency, orderId, paymentId, entries });
}
