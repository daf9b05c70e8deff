import type { OrderActorRole, OrderEventType } from '@superapp/domain/enums.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import {
  getNextOrderStatus,
  isAwaitingCourier,
  isOrderActionAllowed,
  isOrderActive,
  type OrderAction,
} from '@superapp/domain/order-transitions.ts';
import {
  addMilliseconds,
  DISPATCH_LEAD_TIME_MS,
  DISPATCH_TIMEOUT_MS,
  MERCHANT_RESPONSE_TIMEOUT_MS,
} from '@superapp/domain/timeouts.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { defineStatement, defineWritePerColumnSet } from '../../db/statements.ts';
import { listNotificationKinds } from '../notifications/order-notifications.ts';
import type { OrderRow } from './policies/order-type-policy.ts';

export interface OrderActor {
  role: OrderActorRole;
  userId: string | null;
  /** The device's time of the action, if it reported one. */
  deviceTime?: Date;
}

export const SYSTEM_ACTOR: OrderActor = { role: 'system', userId: null };

export type OrderChanges = Partial<Omit<OrderRow, 'id' | 'sequence' | 'status' | 'version'>>;

/** The event of an action. Actions that are not listed record the new status. */
const EVENT_TYPE_BY_ACTION: Partial<Record<OrderAction, (order: OrderRow) => OrderEventType>> = {
  mark_ready: () => 'ready',
  remove_line: () => 'line_removed',
  release_courier: () => 'courier_released',
  arrive: (order) => (order.status === 'picked_up' ? 'arrived_at_dropoff' : 'arrived_at_pickup'),
  record_receipt: () => 'receipt_recorded',
  reissue_code: () => 'code_reissued',
};

const selectLockedOrder = defineStatement<{ orderId: string }, OrderRow>((db, { orderId }) =>
  db.selectFrom('orders').selectAll().where('id', '=', orderId).forNoKeyUpdate(),
);

type EventColumns = Pick<Row<'orderEvents'>, 'actorRole' | 'actorId' | 'deviceTime'> & { eventType: OrderEventType };

/**
 * Updates the order and records the event, if any, in the same statement. A caller that passes a stale row, and not the
 * one that the last write returned, violates the NOT NULL constraint of `version`.
 */
const updateOrderRow = defineWritePerColumnSet<Partial<OrderRow & EventColumns>>(
  (db, { id, eventType, actorRole, actorId, deviceTime, ...changes }) => {
    const update = db
      .updateTable('orders')
      .set({ ...changes, version: sql`CASE ${changes.version}::integer WHEN version + 1 THEN version + 1 END` })
      .where('id', '=', id);
    if (!eventType) return update;
    return db
      .with('updatedOrder', () => update.returning(['id', 'version', 'status', 'updatedAt']))
      .insertInto('orderEvents')
      .columns(['orderId', 'version', 'status', 'createdAt', 'type', 'actorRole', 'actorId', 'deviceTime'])
      .expression(sql`SELECT *, ${eventType}, ${actorRole}, ${actorId}, ${deviceTime} FROM updated_order`);
  },
);

export function createOrderNotFoundError(orderId: string): DomainError {
  return new DomainError('order_not_found', `orderId=${orderId} does not exist or is not visible to the caller`);
}

export async function lockOrder({ db }: Transaction, orderId: string): Promise<OrderRow> {
  const [order] = await selectLockedOrder(db, { orderId });
  if (!order) throw createOrderNotFoundError(orderId);
  return order;
}

export function assertActionAllowed(order: OrderRow, action: OrderAction, role: OrderActorRole): void {
  // While the capture of a cash request is undecided, only its result may move the order.
  const isAwaitingCapture = order.codeVerifiedAt !== null && isOrderActive(order) && role !== 'system';
  if (isAwaitingCapture || !isOrderActionAllowed(order, action, role)) {
    throw new DomainError(
      'invalid_transition',
      `role=${role} cannot ${action} orderId=${order.id} in status=${order.status}`,
    );
  }
}

async function writeOrder(
  transaction: Transaction,
  order: OrderRow,
  changes: Partial<OrderRow>,
  event?: { type: OrderEventType; actor: OrderActor },
): Promise<OrderRow> {
  const { db, now } = transaction;
  const allChanges = { ...changes, version: order.version + 1, updatedAt: now };
  const updatedOrder = { ...order, ...allChanges };
  await updateOrderRow(db, {
    id: order.id,
    ...allChanges,
    ...(event && {
      eventType: event.type,
      actorRole: event.actor.role,
      actorId: event.actor.userId,
      deviceTime: event.actor.deviceTime ?? null,
    }),
  });

  const { id: orderId, customerId, merchantId } = updatedOrder;
  if (event) {
    for (const kind of listNotificationKinds(updatedOrder, event.type, event.actor.role)) {
      transaction.enqueueJob({
        name: 'send_notification',
        data: { kind, orderId, courierId: order.courierId ?? undefined },
      });
    }
  }
  transaction.publishEvent({
    type: 'order',
    orderId,
    customerId,
    merchantId,
    courierId: updatedOrder.courierId ?? order.courierId,
  });
  return updatedOrder;
}

/** Changes a locked order without changing its status, and publishes the new version. `changes` has no undefined values. */
export function updateOrder(
  transaction: Transaction,
  order: OrderRow,
  changes: OrderChanges,
  event?: { type: OrderEventType; actor: OrderActor },
): Promise<OrderRow> {
  return writeOrder(transaction, order, changes, event);
}

/** The timers that run in the order's status. `order` has the values after the transition. */
function calculateTimers(order: OrderRow, now: Date): Pick<OrderRow, 'deadlineAt' | 'dispatchStartsAt' | 'endedAt'> {
  if (isAwaitingCourier(order)) {
    const readyAt = order.readyAt ?? order.estimatedReadyAt ?? now;
    const dispatchStartsAt = new Date(Math.max(now.getTime(), readyAt.getTime() - DISPATCH_LEAD_TIME_MS));
    return { dispatchStartsAt, deadlineAt: addMilliseconds(dispatchStartsAt, DISPATCH_TIMEOUT_MS), endedAt: null };
  }
  return {
    dispatchStartsAt: null,
    deadlineAt: order.status === 'placed' ? addMilliseconds(now, MERCHANT_RESPONSE_TIMEOUT_MS) : null,
    endedAt: isOrderActive(order) ? null : now,
  };
}

/** Skipped offers are kept until the order ends, so that a released job is not offered to those couriers again. */
async function withdrawOffers({ db, publishEvent }: Transaction, order: OrderRow): Promise<void> {
  const offers = await db
    .deleteFrom('offers')
    .where('orderId', '=', order.id)
    .$if(isOrderActive(order), (query) => query.where('status', '!=', 'skipped'))
    .returning(['courierId', 'status'])
    .execute();
  for (const { courierId, status } of offers) {
    if (status === 'open') publishEvent({ type: 'offers', userId: courierId });
  }
}

/** The only writer of `orders.status`. It checks the transition table and commits the event and its jobs with the change. */
export async function transitionOrder(
  transaction: Transaction,
  order: OrderRow,
  action: OrderAction,
  actor: OrderActor,
  changes: OrderChanges = {},
): Promise<OrderRow> {
  assertActionAllowed(order, action, actor.role);
  const status = getNextOrderStatus(order, action);
  const isStatusChange = status !== order.status;
  // Marking an order ready starts a dispatch that was scheduled for later.
  const isDispatchScheduled = order.dispatchStartsAt !== null && order.dispatchStartsAt > transaction.now;
  const timers =
    isStatusChange || isDispatchScheduled ? calculateTimers({ ...order, ...changes, status }, transaction.now) : {};
  const type = EVENT_TYPE_BY_ACTION[action]?.(order) ?? status;
  const updatedOrder = await writeOrder(transaction, order, { ...changes, ...timers, status }, { type, actor });
  if (isStatusChange && (isAwaitingCourier(order) || !isOrderActive(updatedOrder)))
    await withdrawOffers(transaction, updatedOrder);
  return updatedOrder;
}
