import type { ChatMessage } from '@superapp/domain/contract/contact.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { hasActiveCourier } from '@superapp/domain/order-transitions.ts';
import { randomUUID } from 'node:crypto';
import { runCommand } from '../../command.ts';
import type { Actor, Transaction } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers, RouteRequest } from '../../http/route-handlers.ts';
import { assertOrderRelation, getOrderAs } from '../orders/order-command.ts';
import { lockOrder } from '../orders/transition-order.ts';

const CHAT_RELATIONS = ['customer', 'courier'] as const;

function buildMessageView(message: Row<'chatMessages'>, actor: Actor): ChatMessage {
  const idempotencyKey = message.senderId === actor.userId ? message.idempotencyKey : null;
  return { ...message, idempotencyKey, createdAt: message.createdAt.toISOString() };
}

/** The order's lock serialises its messages, so that `sequence` follows the order of their commits. */
async function insertMessage(
  transaction: Transaction,
  id: string,
  {
    actor,
    idempotency,
    params: { orderId },
    body: { courierId, text },
  }: RouteRequest<'POST /orders/{orderId}/messages'>,
): Promise<void> {
  const { db, now } = transaction;
  const order = await lockOrder(transaction, orderId);
  assertOrderRelation(order, actor, CHAT_RELATIONS);
  if (!hasActiveCourier(order) || order.courierId !== courierId)
    throw new DomainError('chat_closed', `courierId=${courierId} is not working on orderId=${orderId}`);

  const sender = { orderId, courierId, senderId: actor.userId };
  const { messageCount } = await db
    .selectFrom('chatMessages')
    .select(({ fn }) => fn.countAll<number>().as('messageCount'))
    .where(({ and }) => and(sender))
    .executeTakeFirstOrThrow();
  if (messageCount >= LIMITS.messagesPerSender)
    throw new DomainError('limit_reached', `A user can send ${LIMITS.messagesPerSender} messages per conversation`);
  await db
    .insertInto('chatMessages')
    .values({ ...sender, id, text: text.trim(), idempotencyKey: idempotency?.key, createdAt: now })
    .execute();

  transaction.publishEvent({ type: 'messages', orderId, userIds: [order.customerId, courierId] });
  const kind = actor.userId === courierId ? 'message_from_courier' : 'message_from_customer';
  transaction.enqueueJob({ name: 'send_notification', data: { kind, orderId, courierId } });
}

export const CHAT_HANDLERS = {
  async 'GET /orders/{orderId}/messages'({ context: { db }, actor, params: { orderId } }) {
    const { courierId } = await getOrderAs(db, actor, orderId, CHAT_RELATIONS);
    const messages = await db
      .selectFrom('chatMessages')
      .selectAll()
      .where('orderId', '=', orderId)
      .where('courierId', '=', courierId)
      .orderBy('sequence')
      .execute();
    return buildSinglePage(messages.map((message) => buildMessageView(message, actor)));
  },
  async 'POST /orders/{orderId}/messages'(request) {
    const id = randomUUID();
    const { resourceId } = await runCommand(request, id, (transaction) => insertMessage(transaction, id, request));
    const message = await request.context.db
      .selectFrom('chatMessages')
      .selectAll()
      .where('id', '=', resourceId)
      .executeTakeFirstOrThrow(() => new DomainError('chat_closed', `messageId=${resourceId} has been erased`));
    return buildMessageView(message, request.actor);
  },
  async 'POST /orders/{orderId}/messages/mark-read'({ context: { db, eventBus }, actor, params: { orderId }, body }) {
    const { customerId, courierId } = await getOrderAs(db, actor, orderId, CHAT_RELATIONS);
    const { numUpdatedRows } = await db
      .updateTable('chatMessages')
      .set({ isRead: true })
      .where(({ and }) => and({ orderId, isRead: false }))
      .where('courierId', '=', courierId)
      .where('senderId', '!=', actor.userId)
      .where('sequence', '<=', db.selectFrom('chatMessages').select('sequence').where('id', '=', body.messageId))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) eventBus.publish({ type: 'messages', orderId, userIds: [customerId, courierId] });
    return {};
  },
} satisfies Partial<RouteHandlers>;
