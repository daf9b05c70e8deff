import type { RefundBearer } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { Transaction } from '../../../context.ts';
import { generateNumericCode } from '../../../random-codes.ts';
import type { AccountReference } from '../../ledger/ledger-entry.ts';
import { postLedgerTransaction } from '../../ledger/post-ledger-transaction.ts';
import { endOrder } from '../../orders/end-order.ts';
import type { OrderRow } from '../../orders/policies/order-type-policy.ts';
import { lockOrder, transitionOrder, updateOrder } from '../../orders/transition-order.ts';
import { lockPayment } from '../../payments/payment-records.ts';
import { refundPayer } from '../../payments/refund-payment.ts';
import { lockUserAgainstDeletion } from '../../users/user-queries.ts';
import type { AdminActions, AuditRecord } from '../admin-action.ts';
import { getFailedDeliveryCharge } from './order-detail.ts';
import { reassignOrder } from './reassignment.ts';

function createOrderRecord(action: AuditRecord['action'], { id, country, number }: OrderRow): AuditRecord {
  return { action, country, orderId: id, label: `#${number}` };
}

/** Also blocks the deletion of the order's customer until the transaction ends. */
async function lockOrderWithCustomer(
  transaction: Transaction,
  orderId: string,
): Promise<{ order: OrderRow; isCustomerDeleted: boolean }> {
  const customerId = transaction.db.selectFrom('orders').select('customerId').where('orders.id', '=', orderId);
  const { isDeleted } = await lockUserAgainstDeletion(transaction, customerId);
  return { order: await lockOrder(transaction, orderId), isCustomerDeleted: isDeleted };
}

function getFundingAccount(order: OrderRow, bearer: RefundBearer): AccountReference {
  if (bearer === 'platform') return { account: bearer };
  const ownerId = bearer === 'merchant' ? order.merchantId : order.courierId;
  if (!ownerId) throw new DomainError('invalid_input', `orderId=${order.id} has no ${bearer}`, { field: 'bearer' });
  return { account: bearer, ownerId };
}

function generateDifferentCode(previousCode: string): string {
  const code = generateNumericCode(LIMITS.deliveryCodeLength);
  return code === previousCode ? generateDifferentCode(previousCode) : code;
}

export const ADMIN_ORDER_ACTIONS = {
  async 'POST /admin/orders/{orderId}/reassign'(transaction, { params, body: { courierId } }) {
    const order = await reassignOrder(transaction, params.orderId, courierId);
    return { ...createOrderRecord(courierId ? 'order_assigned' : 'order_released', order), userId: courierId };
  },

  async 'POST /admin/orders/{orderId}/cancel'(transaction, { params, body: { reason } }) {
    const order = await lockOrder(transaction, params.orderId);
    await endOrder(transaction, order, 'cancel', transaction.admin, {
      cancelReason: 'admin_cancelled',
      cancelNote: reason.trim(),
      attentionReason: null,
    });
    return { ...createOrderRecord('order_cancelled', order), note: reason };
  },

  async 'POST /admin/orders/{orderId}/refunds'(transaction, { params, body }) {
    const { admin } = transaction;
    const { paymentId, amount, bearer } = body;
    const { order } = await lockOrderWithCustomer(transaction, params.orderId);
    const payment = await lockPayment(transaction, paymentId);
    if (payment.orderId !== order.id)
      throw new DomainError('not_found', `paymentId=${paymentId} is not a payment of orderId=${order.id}`, {
        field: 'paymentId',
      });
    const reason = await refundPayer(transaction, paymentId, {
      amount,
      reason: body.reason,
      createdBy: admin.userId,
      fundingAccount: getFundingAccount(order, bearer),
    });
    await updateOrder(transaction, order, {}, { type: 'refunded', actor: admin });
    return { ...createOrderRecord(`refunded_by_${bearer}`, order), amount, note: reason };
  },

  async 'POST /admin/orders/{orderId}/reissue-code'(transaction, { params }) {
    const order = await lockOrder(transaction, params.orderId);
    await transitionOrder(transaction, order, 'reissue_code', transaction.admin, {
      deliveryCode: generateDifferentCode(order.deliveryCode),
      codeFailureCount: 0,
      attentionReason: order.attentionReason === 'code_locked' ? null : order.attentionReason,
    });
    return createOrderRecord('code_reissued', order);
  },

  async 'POST /admin/orders/{orderId}/charge'(transaction, { params: { orderId } }) {
    const { order, isCustomerDeleted } = await lockOrderWithCustomer(transaction, orderId);
    const charge = await getFailedDeliveryCharge(transaction.db, order);
    if (!charge) throw new DomainError('invalid_transition', `orderId=${orderId} is not a chargeable failed delivery`);
    if (charge.isCharged) throw new DomainError('already_processed', `orderId=${orderId} is already charged`);
    if (isCustomerDeleted)
      throw new DomainError('recipient_deleted', `The customer of orderId=${orderId} is deleted and has no wallet`);
    const { amount } = charge;
    await postLedgerTransaction(transaction, {
      kind: 'failed_delivery_charge',
      referenceId: orderId,
      orderId,
      currency: order.currency,
      entries: [
        { account: 'outstanding', ownerId: order.customerId, amount: -amount },
        { account: 'platform', amount },
      ],
    });
    await updateOrder(transaction, order, { attentionReason: null });
    return { ...createOrderRecord('failed_delivery_charged', order), amount };
  },

  async 'POST /admin/orders/{orderId}/resolve'(transaction, { params }) {
    const order = await lockOrder(transaction, params.orderId);
    if (!order.attentionReason) throw new DomainError('already_processed', `orderId=${order.id} has no stored flag`);
    // The flag is the only sign that an active order is blocked. It is cleared by the action that unblocks the order.
    if (isOrderActive(order))
      throw new DomainError('invalid_transition', `orderId=${order.id} is active with status=${order.status}`);
    await updateOrder(transaction, order, { attentionReason: null });
    return createOrderRecord('flag_resolved', order);
  },
} satisfies Partial<AdminActions>;
