import type { EligibleCourier } from '@superapp/domain/contract/admin-orders.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import { isAwaitingCourier } from '@superapp/domain/order-transitions.ts';
import type { Transaction } from '../../../context.ts';
import { matchAnyId } from '../../../db/database.ts';
import { listOnlineCouriers } from '../../couriers/online-couriers.ts';
import { expireOpenOffers } from '../../couriers/open-offers.ts';
import { isCourierEligible, loadCashBalances } from '../../dispatch/courier-eligibility.ts';
import { releaseCourier } from '../../orders/courier-steps.ts';
import { ORDER_TYPE_POLICIES } from '../../orders/policies/index.ts';
import type { OrderRow } from '../../orders/policies/order-type-policy.ts';
import { assertActionAllowed, lockOrder, transitionOrder } from '../../orders/transition-order.ts';
import { getZone } from '../../zones/zone-queries.ts';
import type { AdminTransaction } from '../admin-action.ts';
import { selectContacts } from '../contacts.ts';
import { lockCourier } from '../partners/partner-queries.ts';

/** The free couriers to whom dispatch could offer the order, nearest first. It includes those who skipped it. */
export async function listEligibleCouriers(
  { db, now }: Pick<Transaction, 'db' | 'now'>,
  order: OrderRow,
): Promise<EligibleCourier[]> {
  const { pickup } = order;
  if (!pickup) return [];
  const zone = await getZone(db, order.zoneId);
  const couriers = (await listOnlineCouriers(db, zone, now)).filter(({ orderId }) => orderId === null);
  const requiredCash = ORDER_TYPE_POLICIES[order.type].getCourierCashOutlay(order);
  const cashBalances = await loadCashBalances({ db }, zone, requiredCash > 0 ? couriers.map(({ id }) => id) : []);
  const eligibleCouriers = couriers.filter((courier) =>
    isCourierEligible({ row: order, requiredCash }, { ...courier, cashBalance: cashBalances.get(courier.id) ?? 0 }),
  );
  const contacts = await selectContacts(db)
    .where('id', '=', matchAnyId(eligibleCouriers.map(({ id }) => id)))
    .execute();
  const namesById = new Map(contacts.map(({ id, name }) => [id, name]));
  return eligibleCouriers
    .map(({ id, vehicleClass, position }) => ({
      id,
      vehicleClass,
      name: namesById.get(id) ?? '',
      distanceKm: calculateDistanceKm(position, pickup),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

/** Takes the order from its courier, if it has one. Without `courierId`, it then awaits dispatch. */
export async function reassignOrder(
  transaction: AdminTransaction,
  orderId: string,
  courierId: string | undefined,
): Promise<OrderRow> {
  const { admin } = transaction;
  // The lock keeps the courier from accepting another job meanwhile.
  if (courierId) await lockCourier(transaction, courierId);
  let order = await lockOrder(transaction, orderId);
  if (!courierId || !isAwaitingCourier(order)) {
    assertActionAllowed(order, 'release_courier', 'admin');
    await releaseCourier({ transaction, order, actor: admin });
    order = await lockOrder(transaction, orderId);
  }
  if (!courierId) return order;

  if (!(await listEligibleCouriers(transaction, order)).some(({ id }) => id === courierId))
    throw new DomainError('courier_not_eligible', `courierId=${courierId} cannot take orderId=${orderId}`, {
      field: 'courierId',
    });
  await expireOpenOffers(transaction.db, courierId);
  transaction.publishEvent({ type: 'offers', userId: courierId });
  return transitionOrder(transaction, order, 'assign_courier', admin, { courierId });
}
