import type { Order, OrderRequest, Quote } from '@superapp/domain/contract/order-schemas.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { trimToNull } from '@superapp/domain/text.ts';
import { addMilliseconds, PAYMENT_PENDING_TIMEOUT_MS } from '@superapp/domain/timeouts.ts';
import type { Insertable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { runCommand, type Command } from '../../command.ts';
import type { Actor, Transaction } from '../../context.ts';
import type { Orders } from '../../db/generated/schema.ts';
import { defineWritePerColumnSet } from '../../db/statements.ts';
import { generateAlphanumericCode, generateNumericCode } from '../../random-codes.ts';
import { normalizePlace } from '../addresses/places.ts';
import { findAreaName } from '../places/place-queries.ts';
import { attachPhoto } from '../media/attach-photo.ts';
import { createPayment, requestAuthorisation } from '../payments/authorise-payment.ts';
import { createDeclineError } from '../payments/payment-view.ts';
import { getOrderView } from './order-queries.ts';
import { confirmOrderPayment } from './payment-purposes.ts';
import { draftOrder, priceDraft, type OrderDraft } from './quote-order.ts';
import { lockOrder } from './transition-order.ts';

const ORDER_NUMBER_LENGTH = 4;

const insertOrder = defineWritePerColumnSet<Insertable<Orders>>((db, columns) =>
  db.insertInto('orders').values(columns),
);

function assertRequestMatchesQuote({ paymentMethod, expectedTotal, type }: OrderRequest, quote: Quote): void {
  const { currency, total, outstandingBalance } = quote;
  const isMethodAllowed = quote.paymentMethods.includes(paymentMethod);
  if (outstandingBalance > 0 && !(paymentMethod === 'cash' && isMethodAllowed)) {
    throw new DomainError(
      'outstanding_balance',
      `outstandingBalance=${outstandingBalance} must be paid first or collected with one cash order`,
      { field: 'paymentMethod', currency, amount: outstandingBalance },
    );
  }
  if (!isMethodAllowed) {
    throw new DomainError(
      'payment_method_not_allowed',
      `paymentMethod=${paymentMethod} is not available for type=${type}`,
      { field: 'paymentMethod' },
    );
  }
  if (expectedTotal !== total) {
    throw new DomainError('total_changed', `expectedTotal=${expectedTotal} does not match total=${total}`, {
      field: 'expectedTotal',
      currency,
      amount: total,
      quote,
    });
  }
}

/** An order keeps a copy of its prices, rates and addresses. */
async function buildOrder(
  transaction: Transaction,
  actor: Actor,
  id: string,
  draft: OrderDraft,
  request: OrderRequest,
  areaName: string | undefined,
): Promise<Insertable<Orders>> {
  const { now } = transaction;
  const { quote, promotion } = await priceDraft(transaction, actor, draft);
  assertRequestMatchesQuote(request, quote);
  const { zone } = draft;
  return {
    id,
    number: generateAlphanumericCode(ORDER_NUMBER_LENGTH),
    status: 'payment_pending',
    country: zone.country,
    zoneId: zone.id,
    customerId: actor.userId,
    preparationMinutes: 0,
    commissionBps: 0,
    cashbackBps: 0,
    ...draft.columns,
    ...draft.getZoneColumns?.(zone),
    items: quote.items,
    pickup: normalizePlace(draft.pickup),
    dropoff: normalizePlace(request.dropoff),
    dropoffArea: areaName ?? zone.name,
    distanceMeters: draft.route.distanceMeters,
    roadFactor: draft.route.roadFactor,
    route: draft.route.path,
    note: trimToNull(request.note),
    photoId: request.photoId ?? null,
    currency: quote.currency,
    ...draft.charges,
    discount: quote.discount,
    total: quote.total,
    outstandingToCollect: quote.outstandingBalance,
    courierShareBps: zone.courierShareBps,
    promotionId: promotion?.id ?? null,
    promotionTerms: promotion
      ? { kind: promotion.kind, value: promotion.value, maxDiscount: promotion.maxDiscount }
      : null,
    paymentMethod: request.paymentMethod,
    paymentId: randomUUID(),
    deliveryCode: generateNumericCode(LIMITS.deliveryCodeLength),
    deadlineAt: addMilliseconds(now, PAYMENT_PENDING_TIMEOUT_MS),
    createdAt: now,
    updatedAt: now,
  };
}

export async function placeOrder(command: Command, request: OrderRequest): Promise<Order> {
  const { context, actor } = command;
  // A refusal of the draft surfaces inside the command, so that a replay succeeds even if the merchant has since closed.
  const draftPromise = Promise.all([
    draftOrder(context, actor, request),
    actor.country ? findAreaName(context.db, { point: request.dropoff, country: actor.country }) : undefined,
  ]);
  await Promise.allSettled([draftPromise]);

  const newOrderId = randomUUID();
  const { resourceId: orderId, result: attempt } = await runCommand(command, newOrderId, async (transaction) => {
    const [draft, areaName] = await draftPromise;
    const order = await buildOrder(transaction, actor, newOrderId, draft, request, areaName);
    await insertOrder(transaction.db, order);
    if (order.photoId) await attachPhoto(transaction, actor.userId, order.photoId, order.id);
    const newAttempt = await createPayment(transaction, {
      id: order.paymentId,
      userId: actor.userId,
      purpose: 'order',
      method: order.paymentMethod,
      cardId: request.cardId,
      currency: order.currency,
      amount: order.total,
      orderId: order.id,
      merchantId: order.merchantId,
    });
    if (newAttempt.payment.status === 'authorised')
      await confirmOrderPayment(transaction, await lockOrder(transaction, order.id));
    return newAttempt;
  });
  if (attempt) await requestAuthorisation(context, attempt);

  const order = await getOrderView(context.db, actor, orderId);
  if (order.cancelReason === 'payment_declined') throw createDeclineError(order.paymentId, order.declineReason);
  return order;
}
