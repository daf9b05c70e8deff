import type { Vehicle } from '@superapp/domain/contract/accounts.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { OrderRelation } from '@superapp/domain/enums.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { getImageUrl, getPhotoUrl } from '@superapp/domain/media-urls.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { Actor, PaymentRow } from '../../context.ts';
import { abbreviateName, formatTimestamp, summarizeRating } from '../../view-fields.ts';
import { calculateNetCashback } from '../payments/payment-view.ts';
import { calculateCashToCollect, calculateCourierEarnings } from './order-amounts.ts';
import type { OrderRow } from './policies/order-type-policy.ts';

/** An order with everything that any of its views needs. */
export interface OrderRecord extends OrderRow {
  customerName: string;
  merchant: { name: string; imageId: string | null } | null;
  courier: { name: string; vehicle: Vehicle; ratingSum: number; ratingCount: number } | null;
  payment: Pick<PaymentRow, 'status' | 'card' | 'declineReason' | 'cashback' | 'cashbackReversed' | 'refundedAmount'>;
  tip: number | null;
  rating: NonNullable<Order['rating']> | null;
  events: Order['events'] | null;
}

/** A merchant has no relation to an order whose payment was never confirmed. */
export function listOrderRelations(order: OrderRow, actor: Actor): OrderRelation[] {
  const relations: OrderRelation[] = [];
  if (order.customerId === actor.userId) relations.push('customer');
  if (order.merchantId && order.merchantId === actor.merchantId && order.placedAt) relations.push('merchant');
  if (order.courierId === actor.userId) relations.push('courier');
  if (actor.role === 'admin') relations.push('admin');
  return relations;
}

export function isCodeLocked(order: OrderRow): boolean {
  return order.codeFailureCount >= LIMITS.codeAttempts;
}

export function requiresAgeCheck(order: OrderRow): boolean {
  return order.items.some((line) => line.ageRestricted);
}

/** The field-level access rules of an order, for REST and WebSocket alike. Null if the actor has no relation to it. */
export function buildOrderView(record: OrderRecord, actor: Actor): Order | null {
  const relations = listOrderRelations(record, actor);
  if (relations.length === 0) return null;
  const { merchant, courier, payment } = record;
  const isAdmin = relations.includes('admin');
  const isCustomer = relations.includes('customer');
  const isCourier = relations.includes('courier');
  const seesDelivery = isCustomer || isCourier || isAdmin;
  const seesAddresses = isCustomer || isAdmin || (isCourier && isOrderActive(record));

  return {
    id: record.id,
    number: record.number,
    version: record.version,
    relations,
    type: record.type,
    status: record.status,
    country: record.country,
    customerId: record.customerId,
    customerName: isAdmin ? record.customerName : abbreviateName(record.customerName),
    merchantId: record.merchantId,
    merchant: merchant && { name: merchant.name, imageUrl: getImageUrl(merchant.imageId) },
    courierId: record.courierId,
    courier: courier && {
      name: isAdmin ? courier.name : abbreviateName(courier.name),
      vehicle: courier.vehicle,
      rating: summarizeRating(courier),
    },
    pickup: seesAddresses || merchant ? record.pickup : null,
    dropoff: seesAddresses ? record.dropoff : null,
    dropoffArea: record.dropoffArea,
    route: seesAddresses ? record.route : null,
    roadFactor: record.roadFactor,
    note: record.note,
    vehicleClass: record.vehicleClass,
    errandKind: record.errandKind,
    description: record.description,
    maxPurchase: record.maxPurchase,
    receiptAmount: record.receiptAmount,
    cashAmount: record.cashAmount,
    currency: record.currency,
    items: record.items,
    removedItems: record.removedItems ?? [],
    subtotal: record.subtotal,
    deliveryFee: record.deliveryFee,
    serviceFee: record.serviceFee,
    discount: record.discount,
    total: record.total,
    distanceKm: record.distanceMeters / 1000,
    paymentMethod: record.paymentMethod,
    paymentId: record.paymentId,
    paymentStatus: payment.status,
    requiresAgeCheck: requiresAgeCheck(record),
    isCodeLocked: isCodeLocked(record),
    photoUrl: seesDelivery ? getPhotoUrl(record.photoId) : null,
    receiptPhotoUrl: seesDelivery ? getPhotoUrl(record.receiptPhotoId) : null,
    proofPhotoUrl: seesDelivery ? getPhotoUrl(record.proofPhotoId) : null,
    cancelReason: record.cancelReason,
    cancelNote: record.cancelNote,
    cancellationFee: record.cancellationFee,
    deadlineAt: formatTimestamp(record.deadlineAt),
    preparationMinutes: record.preparationMinutes,
    estimatedReadyAt: formatTimestamp(record.estimatedReadyAt),
    readyAt: formatTimestamp(record.readyAt),
    arrivedAtPickupAt: formatTimestamp(record.arrivedAtPickupAt),
    arrivedAtDropoffAt: formatTimestamp(record.arrivedAtDropoffAt),
    codeVerifiedAt: formatTimestamp(record.codeVerifiedAt),
    events: (record.events ?? []).map(({ type, createdAt }) => ({
      type,
      createdAt: new Date(createdAt).toISOString(),
    })),
    createdAt: record.createdAt.toISOString(),
    updatedAt: record.updatedAt.toISOString(),
    ...(isCustomer && { deliveryCode: record.deliveryCode }),
    ...(seesDelivery && { cashToCollect: calculateCashToCollect(record), tip: record.tip ?? 0 }),
    ...((isCustomer || isAdmin) && {
      card: payment.card,
      declineReason: payment.declineReason,
      cashback: calculateNetCashback(payment),
      refundedAmount: payment.refundedAmount,
      rating: record.rating,
    }),
    ...((isCourier || isAdmin) && { courierEarnings: calculateCourierEarnings(record) }),
    ...(isAdmin && { attentionReason: record.attentionReason }),
  };
}
