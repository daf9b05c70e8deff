import { assertAmountInRange } from '@superapp/domain/amount-rules.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { calculateTotal } from '@superapp/domain/pricing.ts';
import { trimToNull } from '@superapp/domain/text.ts';
import { SECOND_MS, UNREACHABLE_WAIT_MS } from '@superapp/domain/timeouts.ts';
import type { Transaction } from '../../context.ts';
import { requireColumn } from '../../require-field.ts';
import { attachPhoto } from '../media/attach-photo.ts';
import { lockPayment } from '../payments/payment-records.ts';
import { settlePayment } from '../payments/settle-payment.ts';
import { endOrder } from './end-order.ts';
import type { OrderStep } from './order-command.ts';
import { isCodeLocked, requiresAgeCheck } from './order-view.ts';
import type { OrderRow } from './policies/order-type-policy.ts';
import { transitionOrder, updateOrder, type OrderActor } from './transition-order.ts';

function createCodeLockedError(order: OrderRow): DomainError {
  return new DomainError(
    'delivery_code_locked',
    `orderId=${order.id} is locked after ${LIMITS.codeAttempts} wrong codes`,
    { field: 'deliveryCode' },
  );
}

/** Checks the code, or the photo where the type allows one. A wrong code is returned, so that its attempt commits. */
async function checkProof(
  { transaction, order, actor }: OrderStep,
  proof: { deliveryCode?: string; photoId?: string },
): Promise<DomainError | undefined> {
  const { allowsPhotoProof } = ORDER_TYPE_TRAITS[order.type];
  if (isCodeLocked(order)) throw createCodeLockedError(order);
  if (proof.deliveryCode === undefined) {
    if (allowsPhotoProof && proof.photoId) return undefined;
    throw new DomainError(
      'proof_required',
      `type=${order.type} requires deliveryCode${allowsPhotoProof ? ' or photoId' : ''}`,
      { field: 'deliveryCode' },
    );
  }
  if (proof.deliveryCode === order.deliveryCode) return undefined;

  const codeFailureCount = order.codeFailureCount + 1;
  const remainingAttempts = LIMITS.codeAttempts - codeFailureCount;
  if (remainingAttempts === 0) {
    await updateOrder(
      transaction,
      order,
      { codeFailureCount, attentionReason: 'code_locked' },
      { type: 'code_locked', actor },
    );
    return createCodeLockedError(order);
  }
  await updateOrder(transaction, order, { codeFailureCount });
  return new DomainError('delivery_code_invalid', `deliveryCode does not match orderId=${order.id}`, {
    field: 'deliveryCode',
    remainingAttempts,
  });
}

export async function recordArrival({ transaction, order, actor }: OrderStep): Promise<void> {
  const column = order.status === 'picked_up' ? 'arrivedAtDropoffAt' : 'arrivedAtPickupAt';
  if (!order[column]) await transitionOrder(transaction, order, 'arrive', actor, { [column]: transaction.now });
}

export async function pickUpOrder(
  step: OrderStep,
  body: RouteBody<'POST /orders/{orderId}/pickup'>,
): Promise<DomainError | undefined> {
  const { transaction, order, actor } = step;
  const { codeStep, hasMerchantStep } = ORDER_TYPE_TRAITS[order.type];
  const proofError = codeStep === 'pickup' ? await checkProof(step, body) : undefined;
  if (proofError) return proofError;
  const readyAt = hasMerchantStep ? (order.readyAt ?? transaction.now) : null;
  await transitionOrder(transaction, order, 'pickup', actor, { pickedUpAt: transaction.now, readyAt });
  return undefined;
}

export async function recordReceipt(
  { transaction, order, actor }: OrderStep,
  { amount, photoId }: RouteBody<'POST /orders/{orderId}/receipt'>,
): Promise<void> {
  if (order.maxPurchase === null)
    throw new DomainError('invalid_transition', `orderId=${order.id} is not a buy or pay errand`);
  assertAmountInRange('amount', amount, { minimum: 0, maximum: order.maxPurchase }, order.currency);
  await attachPhoto(transaction, actor.userId, photoId, order.id);
  const total = calculateTotal({ ...order, subtotal: amount }, order.discount);
  await transitionOrder(transaction, order, 'record_receipt', actor, {
    receiptAmount: amount,
    receiptPhotoId: photoId,
    subtotal: amount,
    total,
  });
}

/** For a type that is captured before delivery, this only requests the capture; its result ends the order. */
export async function deliverOrder(
  step: OrderStep,
  body: RouteBody<'POST /orders/{orderId}/deliver'>,
): Promise<DomainError | undefined> {
  const { transaction, order, actor } = step;
  const { codeStep, requiresCaptureBeforeDelivery } = ORDER_TYPE_TRAITS[order.type];
  if (order.maxPurchase !== null && order.receiptAmount === null) {
    throw new DomainError('receipt_required', `orderId=${order.id} has no receipt`);
  }
  if (requiresAgeCheck(order) && !body.isAgeConfirmed) {
    throw new DomainError(
      'age_confirmation_required',
      `orderId=${order.id} has age-restricted items and requires isAgeConfirmed=true`,
      { field: 'isAgeConfirmed' },
    );
  }
  const proofError = codeStep === 'deliver' ? await checkProof(step, body) : undefined;
  if (proofError) return proofError;

  if (requiresCaptureBeforeDelivery) {
    await updateOrder(transaction, order, { codeVerifiedAt: transaction.now }, { type: 'code_verified', actor });
    await settlePayment(transaction, await lockPayment(transaction, order.paymentId), {
      settlementAmount: order.total,
      cashback: 0,
    });
  } else {
    if (body.photoId) await attachPhoto(transaction, actor.userId, body.photoId, order.id);
    await endOrder(transaction, order, 'deliver', actor, { proofPhotoId: body.photoId ?? null });
  }
  return undefined;
}

export function failDelivery(
  { transaction, order, actor }: OrderStep,
  { reason, note }: RouteBody<'POST /orders/{orderId}/fail'>,
): Promise<void> {
  const { now } = transaction;
  const remainingWaitMs = (order.arrivedAtDropoffAt ?? now).getTime() + UNREACHABLE_WAIT_MS - now.getTime();
  if (reason === 'unreachable' && remainingWaitMs > 0) {
    throw new DomainError(
      'wait_not_elapsed',
      `reason=unreachable requires ${remainingWaitMs} ms more at the drop-off`,
      {
        field: 'reason',
        retryAfterSeconds: Math.ceil(remainingWaitMs / SECOND_MS),
      },
    );
  }
  return endOrder(transaction, order, 'fail_delivery', actor, {
    cancelReason: reason,
    cancelNote: trimToNull(note),
    attentionReason: 'delivery_failed',
  });
}

/** Returns the order to dispatch, unpaid, and excludes its courier from further offers of it. */
export async function releaseCourier({
  transaction,
  order,
  actor,
}: {
  transaction: Transaction;
  order: OrderRow;
  actor: OrderActor;
}): Promise<void> {
  const { db, now } = transaction;
  await db
    .insertInto('offers')
    .values({
      orderId: order.id,
      courierId: requireColumn(order, 'courierId'),
      status: 'skipped',
      createdAt: now,
      expiresAt: now,
    })
    .onConflict((conflict) => conflict.columns(['orderId', 'courierId']).doUpdateSet({ status: 'skipped' }))
    .execute();
  await transitionOrder(transaction, order, 'release_courier', actor, {
    courierId: null,
    arrivedAtPickupAt: null,
  });
}
