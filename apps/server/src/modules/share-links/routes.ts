import type { SharedOrder } from '@superapp/domain/contract/contact.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { hasActiveCourier, isOrderActive, isOrderShareable } from '@superapp/domain/order-transitions.ts';
import { addMilliseconds, SHARE_LINK_GRACE_MS, SHARE_LINK_TTL_MS } from '@superapp/domain/timeouts.ts';
import { hash, randomBytes } from 'node:crypto';
import { runCommand } from '../../command.ts';
import type { Database } from '../../db/database.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { abbreviateName, formatTimestamp } from '../../view-fields.ts';
import { assertOrderRelation, getOrderAs } from '../orders/order-command.ts';
import { getOrderRecord } from '../orders/order-queries.ts';
import type { OrderRecord } from '../orders/order-view.ts';
import { lockOrder } from '../orders/transition-order.ts';

const TOKEN_BYTE_COUNT = 16;

/** A token is random, so its hash needs no key. */
function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

async function findCourierPosition(db: Database, order: OrderRecord): Promise<SharedOrder['position']> {
  if (!hasActiveCourier(order)) return null;
  const state = await db
    .selectFrom('courierStates')
    .selectAll()
    .where('courierId', '=', order.courierId)
    .executeTakeFirst();
  if (!state?.updatedAt || state.lat === null || state.lng === null) return null;
  return { lat: state.lat, lng: state.lng, updatedAt: state.updatedAt.toISOString() };
}

/** The response schema drops the text and note of each stop. */
function buildSharedOrder(order: OrderRecord, position: SharedOrder['position']): SharedOrder {
  const { type, status, country, roadFactor, courier, pickup, dropoff, route } = order;
  return {
    ...{ type, status, country, roadFactor, position },
    ...(isOrderActive(order) ? { pickup, dropoff, route } : { pickup: null, dropoff: null, route: null }),
    customerName: abbreviateName(order.customerName),
    merchantName: order.merchant?.name ?? null,
    courier: courier && { name: abbreviateName(courier.name), vehicle: courier.vehicle },
    estimatedReadyAt: formatTimestamp(order.estimatedReadyAt),
    readyAt: formatTimestamp(order.readyAt),
    arrivedAtPickupAt: formatTimestamp(order.arrivedAtPickupAt),
    arrivedAtDropoffAt: formatTimestamp(order.arrivedAtDropoffAt),
  };
}

export const SHARE_LINK_HANDLERS = {
  async 'POST /orders/{orderId}/share-links'(request) {
    const { orderId } = request.params;
    // Hexadecimal, because messaging apps leave a trailing hyphen or underscore out of a link.
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
    const expiresAt = addMilliseconds(request.context.clock.getNow(), SHARE_LINK_TTL_MS);
    await runCommand(request, orderId, async (transaction) => {
      const { db } = transaction;
      const order = await lockOrder(transaction, orderId);
      assertOrderRelation(order, request.actor, ['customer']);
      if (!isOrderShareable(order))
        throw new DomainError('invalid_transition', `type=${order.type} cannot be shared in status=${order.status}`);
      const links = await db.selectFrom('shareLinks').select('orderId').where('orderId', '=', orderId).execute();
      if (links.length >= LIMITS.shareLinksPerOrder)
        throw new DomainError('limit_reached', `An order can have ${LIMITS.shareLinksPerOrder} share links`);
      await db
        .insertInto('shareLinks')
        .values({ tokenHash: hashToken(token), orderId, expiresAt })
        .execute();
    });
    return { token, expiresAt: expiresAt.toISOString() };
  },
  async 'DELETE /orders/{orderId}/share-links'({ context: { db }, actor, params: { orderId } }) {
    await getOrderAs(db, actor, orderId, ['customer']);
    await db.deleteFrom('shareLinks').where('orderId', '=', orderId).execute();
    return {};
  },
  async 'GET /shared-order'({ context: { db, clock }, query }) {
    const now = clock.getNow();
    const { orderId } = await db
      .selectFrom('shareLinks')
      .innerJoin('orders', 'orders.id', 'orderId')
      .select('orderId')
      .where('tokenHash', '=', hashToken(query.token))
      .where('shareLinks.expiresAt', '>', now)
      .where((builder) => builder('endedAt', 'is', null).or('endedAt', '>', addMilliseconds(now, -SHARE_LINK_GRACE_MS)))
      .executeTakeFirstOrThrow(() => new DomainError('not_found', 'token is unknown, expired or revoked'));
    const order = await getOrderRecord(db, orderId);
    return buildSharedOrder(order, await findCourierPosition(db, order));
  },
} satisfies Partial<RouteHandlers>;
