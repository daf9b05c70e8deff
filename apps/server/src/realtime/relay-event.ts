import type { UserChannelData } from '@superapp/domain/contract/realtime.ts';
import type { ServerEvent } from '../adapters/event-bus.ts';
import type { ServerContext } from '../context.ts';
import { canTrackCourier } from '../modules/couriers/courier-state.ts';
import { listOffers } from '../modules/dispatch/offers.ts';
import { getOrderRecord } from '../modules/orders/order-queries.ts';
import { buildOrderView } from '../modules/orders/order-view.ts';
import { buildPaymentView, selectPaymentRecords } from '../modules/payments/payment-view.ts';
import type { Subscriber, SubscriberIndex } from './subscriber-index.ts';

type EventOfType<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;

/** The sockets of the given users, and of the merchant's staff, that subscribe to their own user channel. */
function listUserChannelSubscribers(
  index: SubscriberIndex,
  userIds: (string | null)[],
  merchantId: string | null = null,
): Subscriber[] {
  const candidates = new Set([
    ...userIds.flatMap((userId) => [...index.get(`sessions/${userId}`)]),
    ...index.get(`staff/${merchantId}`),
  ]);
  return [...candidates].filter((subscriber) => index.get(`users/${subscriber.actor.userId}`).has(subscriber));
}

function sendUserData(subscriber: Subscriber, data: UserChannelData): void {
  subscriber.sendMessage({ type: 'event', channel: `users/${subscriber.actor.userId}`, data });
}

async function relayOrder(
  { db }: ServerContext,
  index: SubscriberIndex,
  { orderId, customerId, merchantId, courierId }: EventOfType<'order'>,
): Promise<void> {
  const channel = `orders/${orderId}`;
  const userSubscribers = listUserChannelSubscribers(index, [customerId, courierId], merchantId);
  if (userSubscribers.length === 0 && index.get(channel).size === 0) return;
  const record = await getOrderRecord(db, orderId);

  for (const subscriber of index.get(channel)) {
    const order = buildOrderView(record, subscriber.actor);
    if (order) subscriber.sendMessage({ type: 'event', channel, data: order });
    else subscriber.revokeChannel(channel, 'order_not_found');
  }
  for (const subscriber of userSubscribers) {
    const order = buildOrderView(record, subscriber.actor);
    if (order) sendUserData(subscriber, { kind: 'order', order });
    else if (subscriber.actor.userId === courierId) sendUserData(subscriber, { kind: 'order_unassigned', orderId });
  }
}

async function relayPayment(
  { db }: ServerContext,
  index: SubscriberIndex,
  { paymentId, userId, merchantId }: EventOfType<'payment'>,
): Promise<void> {
  const subscribers = listUserChannelSubscribers(index, [userId], merchantId);
  if (subscribers.length === 0) return;
  const record = await selectPaymentRecords(db).where('id', '=', paymentId).executeTakeFirstOrThrow();
  for (const subscriber of subscribers) {
    const isPayer = subscriber.actor.userId === userId;
    if (isPayer || record.status === 'captured')
      sendUserData(subscriber, { kind: 'payment', payment: buildPaymentView(record, isPayer ? 'payer' : 'merchant') });
  }
}

function relayCourierState(index: SubscriberIndex, event: EventOfType<'courier_state'>): void {
  const channel = `courierStates/${event.state.courierId}`;
  for (const subscriber of index.get(channel)) {
    if (canTrackCourier(subscriber.actor, event)) subscriber.sendMessage({ type: 'event', channel, data: event.state });
    else subscriber.revokeChannel(channel, 'forbidden');
  }
}

/** Sends an event's record to this process's sockets that may see it. A record is read only if it has a subscriber. */
export async function relayEvent(
  context: ServerContext,
  index: SubscriberIndex,
  event: Exclude<ServerEvent, { type: 'events_lost' }>,
): Promise<void> {
  switch (event.type) {
    case 'order':
      return relayOrder(context, index, event);
    case 'payment':
      return relayPayment(context, index, event);
    case 'courier_state':
      return relayCourierState(index, event);
    case 'account':
      return index.get(`sessions/${event.userId}`).forEach((subscriber) => subscriber.revalidateSession());
    case 'wallet':
      return listUserChannelSubscribers(index, [event.userId]).forEach((subscriber) =>
        sendUserData(subscriber, { kind: 'wallet' }),
      );
    case 'messages':
      return listUserChannelSubscribers(index, event.userIds).forEach((subscriber) =>
        sendUserData(subscriber, { kind: 'messages', orderId: event.orderId }),
      );
    case 'merchant':
      return listUserChannelSubscribers(index, [], event.merchantId).forEach((subscriber) =>
        sendUserData(subscriber, { kind: 'merchant' }),
      );
    case 'offers': {
      const subscribers = listUserChannelSubscribers(index, [event.userId]);
      const offers = subscribers.length > 0 ? await listOffers(context, event.userId) : [];
      return subscribers.forEach((subscriber) => sendUserData(subscriber, { kind: 'offers', offers }));
    }
  }
}
