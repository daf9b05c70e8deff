import { assertAmountInRange, getTipRange } from '@superapp/domain/amount-rules.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { calculateCancellationFee } from '@superapp/domain/pricing.ts';
import { trimToNull } from '@superapp/domain/text.ts';
import { sql, type SqlBool } from 'kysely';
import { chargeImmediately, type Funding } from '../payments/charge-immediately.ts';
import { IS_PAYMENT_EFFECTIVE } from '../payments/payment-records.ts';
import { endOrder } from './end-order.ts';
import { lockOrderForAction, type OrderCommand, type OrderStep } from './order-command.ts';
import { updateOrder } from './transition-order.ts';

export function cancelOrder(
  { transaction, order, actor }: OrderStep,
  { expectedCancellationFee }: RouteBody<'POST /orders/{orderId}/cancel'>,
): Promise<void> {
  const cancellationFee = calculateCancellationFee(order);
  if (cancellationFee !== expectedCancellationFee) {
    throw new DomainError(
      'cancellation_fee_changed',
      `expectedCancellationFee=${expectedCancellationFee} does not match cancellationFee=${cancellationFee}`,
      {
        field: 'expectedCancellationFee',
        currency: order.currency,
        amount: cancellationFee,
      },
    );
  }
  return endOrder(transaction, order, 'cancel', actor, { cancelReason: 'customer_cancelled', cancellationFee });
}

/** One rating counts toward both the merchant and the courier. */
export async function rateOrder(
  { transaction, order }: OrderStep,
  { stars, comment }: RouteBody<'POST /orders/{orderId}/rating'>,
): Promise<void> {
  const { db, now } = transaction;
  await db
    .insertInto('ratings')
    .values({
      orderId: order.id,
      fromUserId: order.customerId,
      stars,
      comment: trimToNull(comment),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('orderId')
    .executeTakeFirstOrThrow(() => new DomainError('already_rated', `orderId=${order.id} already has a rating`));

  const increments = { ratingSum: sql<number>`rating_sum + ${stars}`, ratingCount: sql<number>`rating_count + 1` };
  await db.updateTable('courierStates').set(increments).where('courierId', '=', order.courierId).execute();
  if (order.merchantId) await db.updateTable('merchants').set(increments).where('id', '=', order.merchantId).execute();
  await updateOrder(transaction, order, {});
}

export function tipCourier(command: OrderCommand<Funding>): Promise<Payment> {
  const {
    actor,
    params: { orderId },
    body,
  } = command;
  return chargeImmediately(command, body, async (transaction) => {
    const { currency } = await lockOrderForAction(transaction, actor, orderId, 'customer', 'tip');
    assertAmountInRange('amount', body.amount, getTipRange(currency), currency);
    const earlierTip = await transaction.db
      .selectFrom('payments')
      .select('id')
      .where('orderId', '=', orderId)
      .where(sql<SqlBool>`purpose = 'tip' AND ${IS_PAYMENT_EFFECTIVE}`)
      .executeTakeFirst();
    if (earlierTip) throw new DomainError('already_tipped', `orderId=${orderId} already has a tip`);
    return { purpose: 'tip', currency, orderId };
  });
}
