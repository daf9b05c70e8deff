import type { OutstandingCharge } from '@superapp/domain/contract/payments.ts';
import type { LedgerKind, PaymentMethod } from '@superapp/domain/enums.ts';
import type { Database, Row } from '../../db/database.ts';

function getChargeReason(kind: LedgerKind, paymentMethod: PaymentMethod | null): OutstandingCharge['reason'] {
  if (kind === 'failed_delivery_charge') return 'failed_delivery';
  if (kind === 'refund') return 'reversed_cashback';
  return paymentMethod === 'cash' ? 'cancellation_fee' : 'refused_charge';
}

/** The charges that make up a wallet's outstanding balance, newest first. Repayments settle the oldest charge first. */
export async function listOutstandingCharges(
  db: Database,
  { userId, currency, outstandingBalance }: Row<'wallets'>,
): Promise<OutstandingCharge[]> {
  if (outstandingBalance === 0) return [];
  const debits = await db
    .selectFrom('ledgerEntries as entry')
    .leftJoin('orders', 'orders.id', 'entry.orderId')
    .leftJoin('payments', 'payments.id', 'entry.paymentId')
    .leftJoin('merchants', (join) =>
      join.on(({ eb, fn }) => eb('merchants.id', '=', fn.coalesce('orders.merchantId', 'payments.merchantId'))),
    )
    .select(['entry.kind', 'entry.amount', 'entry.orderId', 'entry.createdAt', 'payments.method'])
    .select(['orders.number as orderNumber', 'orders.type as orderType', 'merchants.name as merchantName'])
    .where('entry.ownerId', '=', userId)
    .where('entry.account', '=', 'outstanding')
    .where('entry.currency', '=', currency)
    .where('entry.amount', '<', 0)
    .orderBy('entry.sequence', 'desc')
    .$narrowType<{ kind: LedgerKind }>()
    .execute();

  const charges: OutstandingCharge[] = [];
  let remainingAmount = outstandingBalance;
  for (const { kind, method, ...debit } of debits) {
    if (remainingAmount === 0) break;
    const amount = Math.min(-debit.amount, remainingAmount);
    charges.push({ ...debit, reason: getChargeReason(kind, method), amount, createdAt: debit.createdAt.toISOString() });
    remainingAmount -= amount;
  }
  return charges;
}
