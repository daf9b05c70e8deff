import Type, { type Static } from 'typebox';
import { LIMITS } from '../limits.ts';
import { Vehicle } from './accounts.ts';
import { Order } from './order-schemas.ts';
import {
  createInput,
  createNullable,
  createPage,
  createText,
  Empty,
  Id,
  NullableString,
  POINT_FIELDS,
  Timestamp,
} from './primitives.ts';
import { SIGNED_IN, type RouteDefinitions } from './route.ts';

export const ChatMessage = Type.Object({
  id: Id,
  senderId: Id,
  text: Type.String(),
  isRead: Type.Boolean({ description: 'Whether the recipient has read it' }),
  idempotencyKey: createNullable(Type.String(), 'The key with which the caller sent it. Null for a received message.'),
  createdAt: Timestamp,
});
export type ChatMessage = Static<typeof ChatMessage>;

const SharedPoint = createNullable(Type.Object(POINT_FIELDS), 'Null once the order has ended');

/** All that the holder of a share link can see. */
export const SharedOrder = Type.Object({
  ...Type.Pick(Order, [
    'type',
    'status',
    'country',
    'customerName',
    'route',
    'roadFactor',
    'estimatedReadyAt',
    'readyAt',
    'arrivedAtPickupAt',
    'arrivedAtDropoffAt',
  ]).properties,
  merchantName: NullableString,
  courier: createNullable(Type.Object({ name: Type.String(), vehicle: Vehicle })),
  pickup: SharedPoint,
  dropoff: SharedPoint,
  position: createNullable(Type.Object({ ...POINT_FIELDS, updatedAt: Timestamp }), "The courier's, during the job"),
});
export type SharedOrder = Static<typeof SharedOrder>;

/** The payload of a push notification. It holds identifiers only: the app fetches the record. */
export interface NotificationData {
  audience: 'customer' | 'merchant' | 'courier';
  subject: 'order' | 'offer' | 'chat';
  orderId: string;
}

export const CONTACT_ROUTES = {
  'GET /orders/{orderId}/messages': {
    summary: "List the conversation between the order's customer and its current courier, oldest first",
    roles: SIGNED_IN,
    response: createPage(ChatMessage),
  },
  'POST /orders/{orderId}/messages': {
    summary: 'Send a message, as the customer or the courier. It is refused unless `courierId` is on the job.',
    roles: SIGNED_IN,
    body: createInput({ courierId: Id, text: createText(LIMITS.descriptionLength) }),
    response: ChatMessage,
    isIdempotent: true,
  },
  'POST /orders/{orderId}/messages/mark-read': {
    summary: 'Mark the received messages up to `messageId` as read',
    roles: SIGNED_IN,
    body: createInput({ messageId: Id }),
    response: Empty,
  },
  'POST /orders/{orderId}/share-links': {
    summary: 'Create a token that lets anyone follow an active order, as its customer',
    roles: SIGNED_IN,
    response: Type.Object({ token: Type.String(), expiresAt: Timestamp }),
  },
  'DELETE /orders/{orderId}/share-links': {
    summary: "Revoke all of an order's share links, as its customer",
    roles: SIGNED_IN,
    response: Empty,
  },
  'GET /shared-order': {
    summary: "Get an order's progress with the token of a share link",
    roles: 'public',
    query: Type.Object({ token: createText(LIMITS.searchLength) }),
    response: SharedOrder,
  },
  'PUT /me/push-token': {
    summary: "Receive push notifications on the device with this Expo push token, until the caller's session ends",
    roles: SIGNED_IN,
    body: createInput({ pushToken: Type.String({ pattern: '^Expo(nent)?PushToken\\[[!-~]{1,200}\\]$' }) }),
    response: Empty,
  },
} as const satisfies RouteDefinitions;
