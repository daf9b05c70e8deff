import { sumAmounts } from '@superapp/domain/money.ts';
import type { Transaction } from '../../context.ts';
import { createRepaymentEntries } from '../ledger/balances.ts';
import type { LedgerEntry } from '../ledger/ledger-entry.ts';
import { lockPayment, postPaymentEntries } from '../payments/payment-records.ts';
import { settlePayment } from '../payments/settle-payment.ts';
import { calculateCashback, calculateCourierEarnings, calculateMerchantEarnings } from './order-amounts.ts';
import { ORDER_TYPE_POLICIES } from './policies/index.ts';
import type { OrderRow } from './policies/order-type-policy.ts';
import { transitionOrder, type OrderActor, type OrderChanges } from './transition-order.ts';

/** Pays merchant and courier out of the payment's clearing account. The platform keeps or covers the difference. */
function createSettlementEntries(order: OrderRow, customerCharge: number): LedgerEntry[] {
  const { merchantId, courierId } = order;
  const entries: LedgerEntry[] = [{ account: 'clearing', ownerId: order.paymentId, amount: -customerCharge }];
  if (merchantId) entries.push({ account: 'merchant', ownerId: merchantId, amount: calculateMerchantEarnings(order) });
  if (courierId) {
    entries.push(
      { account: 'courier', ownerId: courierId, amount: calculateCourierEarnings(order) },
      {
        account: 'courier_cash',
        ownerId: courierId,
        amount: ORDER_TYPE_POLICIES[order.type].getCourierCashOutlay(order),
      },
    );
  }
  return [...entries, { account: 'platform', amount: -sumAmounts(entries.map((entry) => entry.amount)) }];
}

/** Moves a locked order to a terminal status and settles its money. Every way in which an order ends goes through here. */
export async function endOrder(
  transaction: Transaction,
  activeOrder: OrderRow,
  action: 'deliver' | 'cancel' | 'reject' | 'fail_delivery',
  actor: OrderActor,
  changes: OrderChanges = {},
): Promise<void> {
  // The platform pays the merchant for a ready order, so a merchant and a customer could collude. Operations reviews each case.
  const requiresReview = actor.role === 'customer' && activeOrder.readyAt !== null;
  const order = await transitionOrder(transaction, activeOrder, action, actor, {
    ...changes,
    ...(requiresReview && { attentionReason: 'cancelled_when_ready' }),
  });
  const isDelivered = order.status === 'delivered';
  const settlementAmount = isDelivered ? order.total : order.cancellationFee;
  const cashCollectorId = isDelivered ? order.courierId : null;

  const payment = await lockPayment(transaction, order.paymentId);
  await postPaymentEntries(transaction, payment, 'order_settlement', createSettlementEntries(order, settlementAmount));
  // A cash request is settled before it ends.
  if (payment.settlementAmount === null) {
    const cashback = isDelivered && order.paymentMethod !== 'cash' ? calculateCashback(order) : 0;
    await settlePayment(transaction, payment, { settlementAmount, cashback }, cashCollectorId);
  }
  if (cashCollectorId && order.outstandingToCollect > 0) {
    await postPaymentEntries(transaction, payment, 'outstanding_collection', [
      { account: 'courier_cash', ownerId: cashCollectorId, amount: -order.outstandingToCollect },
      ...(await createRepaymentEntries(transaction, order.customerId, order.currency, order.outstandingToCollect)),
    ]);
  }
}
