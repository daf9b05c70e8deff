import type { Language } from '@superapp/domain/countries.ts';
import type { OrderActorRole, OrderEventType, OrderType } from '@superapp/domain/enums.ts';
import { sql } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Row } from '../../db/database.ts';
import { defineStatement } from '../../db/statements.ts';
import { NOTIFICATION_TEMPLATES, type NotificationKind, type NotificationTemplate } from './notification-texts.ts';
import { recordPushResults } from './push-results.ts';

type KindsByEvent = Partial<Record<OrderEventType, NotificationKind[]>>;

const DEFAULT_KINDS: KindsByEvent = {
  placed: ['new_order'],
  accepted: ['order_accepted'],
  ready: ['job_ready'],
  courier_assigned: ['courier_assigned'],
  courier_released: ['job_ended'],
  picked_up: ['order_picked_up'],
  arrived_at_dropoff: ['courier_arrived'],
  delivered: ['order_delivered'],
  rejected: ['order_cancelled'],
  cancelled: ['order_cancelled', 'merchant_order_cancelled', 'job_ended'],
  line_removed: ['line_removed'],
  code_reissued: ['code_reissued'],
  refunded: ['order_refunded'],
};

const KIND_OVERRIDES: Partial<Record<OrderType, KindsByEvent>> = {
  ride: {
    courier_assigned: ['driver_assigned'],
    arrived_at_pickup: ['driver_arrived'],
    picked_up: [],
    arrived_at_dropoff: [],
    delivered: ['trip_ended'],
    cancelled: ['trip_cancelled', 'job_ended'],
  },
};

/** The notifications of an order event. Nobody is notified of their own action. */
export function listNotificationKinds(
  order: Row<'orders'>,
  eventType: OrderEventType,
  actorRole: OrderActorRole,
): NotificationKind[] {
  const isInvolved = {
    customer: order.cancelReason !== 'payment_declined',
    merchant: order.merchantId !== null && order.placedAt !== null && order.pickedUpAt === null,
    courier: order.courierId !== null || eventType === 'courier_released',
  };
  return (KIND_OVERRIDES[order.type]?.[eventType] ?? DEFAULT_KINDS[eventType] ?? []).filter((kind) => {
    const { audience } = NOTIFICATION_TEMPLATES[kind];
    return isInvolved[audience] && audience !== actorRole;
  });
}

const selectRecipients = defineStatement<
  { orderId: string; audience: NotificationTemplate['audience']; courierId?: string; now: Date },
  { userId: string; language: Language; number: string; pushTokens: string[] }
>(
  (_db, { orderId, audience, courierId, now }) => sql`
    SELECT users.id AS user_id, language, number, ARRAY(
      SELECT push_token FROM sessions JOIN push_tokens ON session_id = sessions.id
      WHERE user_id = users.id AND expires_at > ${now}) AS push_tokens
    FROM orders JOIN users ON users.id = ANY(CASE (SELECT ${audience}::text)
      WHEN 'merchant' THEN ARRAY(SELECT id FROM users WHERE merchant_id = orders.merchant_id)
      WHEN 'customer' THEN ARRAY[customer_id]
      ELSE ARRAY[coalesce(${courierId}, courier_id)] END)
    WHERE orders.id = ${orderId} AND NOT deleted AND NOT suspended`,
  'lookup',
);

/** Job: sends one notification to each recipient, in that recipient's language. */
export async function sendOrderNotification(
  context: ServerContext,
  { kind, orderId, courierId }: { kind: NotificationKind; orderId: string; courierId?: string },
): Promise<void> {
  const { db, clock, notifier } = context;
  if (!notifier) return;
  const template: NotificationTemplate = NOTIFICATION_TEMPLATES[kind];
  const { audience, subject = 'order', ttlSeconds } = template;
  const recipients = await selectRecipients(db, { orderId, audience, courierId, now: clock.getNow() });
  if (recipients.length === 0) return;

  const results = await notifier.sendNotifications(
    recipients.map(({ userId, language, number, pushTokens }) => {
      const [title = '', body = ''] = template[language].map((text) => text.replace('{number}', number));
      return { userId, pushTokens, title, body, data: { audience, subject, orderId }, ttlSeconds };
    }),
  );
  await recordPushResults(context, results);
}
