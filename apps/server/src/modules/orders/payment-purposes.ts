import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { PaymentPurposePolicy, Transaction } from '../../context.ts';
import { requireColumn } from '../../require-field.ts';
import { endOrder } from './end-order.ts';
import type { OrderRow } from './policies/order-type-policy.ts';
import { lockOrder, SYSTEM_ACTOR, transitionOrder, updateOrder } from './transition-order.ts';

export async function confirmOrderPayment(transaction: Transaction, order: OrderRow): Promise<void> {
  await transitionOrder(transaction, order, 'confirm_payment', SYSTEM_ACTOR, { placedAt: transaction.now });
}

export const ORDER_PAYMENT_POLICY: PaymentPurposePolicy = {
  createCreditEntries: (_transaction, payment) => [
    { account: 'clearing', ownerId: payment.id, amount: payment.capturedAmount },
  ],

  async handleGatewayResult(transaction, payment) {
    const order = await lockOrder(transaction, requireColumn(payment, 'orderId'));
    if (!isOrderActive(order)) {
      const hasCaptureFailed = payment.status === 'capture_failed';
      if (hasCaptureFailed)
        transaction.context.logger.error(
          `The capture of orderId=${order.id} was declined with reason=${payment.declineReason}`,
        );
      await updateOrder(transaction, order, hasCaptureFailed ? { attentionReason: 'capture_failed' } : {});
    } else if (payment.status === 'authorised') {
      await confirmOrderPayment(transaction, order);
    } else if (payment.status === 'captured') {
      await endOrder(transaction, order, 'deliver', SYSTEM_ACTOR);
    } else {
      await endOrder(transaction, order, 'cancel', SYSTEM_ACTOR, {
        cancelReason: payment.status === 'declined' ? 'payment_declined' : 'capture_declined',
      });
    }
  },
};

export const TIP_POLICY: PaymentPurposePolicy = {
  async createCreditEntries(transaction, payment) {
    // The order's view includes the tip, so its subscribers need a new version.
    const order = await updateOrder(transaction, await lockOrder(transaction, requireColumn(payment, 'orderId')), {});
    return [{ account: 'courier', ownerId: requireColumn(order, 'courierId'), amount: payment.capturedAmount }];
  },
};
