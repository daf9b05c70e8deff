import { getCountry } from '@superapp/domain/countries.ts';
import type { VehicleClass } from '@superapp/domain/enums.ts';
import type { Transaction } from '../../context.ts';
import { matchAnyId } from '../../db/database.ts';
import { selectCourierCashBalance } from '../ledger/balances.ts';
import { ORDER_TYPE_POLICIES } from '../orders/policies/index.ts';
import type { OrderRow } from '../orders/policies/order-type-policy.ts';
import type { Zone } from '../zones/zone-queries.ts';

export async function loadCashBalances(
  { db }: Pick<Transaction, 'db'>,
  zone: Zone,
  courierIds: string[],
): Promise<Map<string, number>> {
  const { currency } = getCountry(zone.country);
  const rows = await db
    .selectFrom('users')
    .select(({ ref }) => ['id', selectCourierCashBalance(ref('users.id'), currency).as('cashBalance')])
    .where('id', '=', matchAnyId(courierIds))
    .execute();
  return new Map(rows.map(({ id, cashBalance }) => [id, cashBalance]));
}

/** A negative balance does not exclude a courier from jobs that need no cash. */
export function hasEnoughCash(cashBalance: number, requiredCash: number): boolean {
  return requiredCash <= Math.max(0, cashBalance);
}

export function isCourierEligible(
  { row, requiredCash }: { row: OrderRow; requiredCash: number },
  courier: { id: string; vehicleClass: VehicleClass; cashBalance: number },
): boolean {
  return (
    courier.id !== row.customerId &&
    hasEnoughCash(courier.cashBalance, requiredCash) &&
    ORDER_TYPE_POLICIES[row.type].isVehicleSuitable(row, courier.vehicleClass)
  );
}
