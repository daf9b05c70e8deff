import type { QuoteRequest } from '@superapp/domain/contract/order-schemas.ts';
import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { VehicleClass } from '@superapp/domain/enums.ts';
import { calculateDistanceFee, type OrderCharges, type TariffName } from '@superapp/domain/pricing.ts';
import type { Actor } from '../../../context.ts';
import type { Database, Row } from '../../../db/database.ts';
import type { Zone } from '../../zones/zone-queries.ts';

export type OrderRow = Row<'orders'>;

type TypeSpecificColumn =
  | 'merchantId'
  | 'items'
  | 'preparationMinutes'
  | 'commissionBps'
  | 'cashbackBps'
  | 'vehicleClass'
  | 'errandKind'
  | 'description'
  | 'maxPurchase'
  | 'cashAmount';

/** A validated request, reduced to what the shared pipeline needs. */
export interface OrderSpecification {
  /** It selects the zone. */
  pickup: Place;
  columns: Pick<OrderRow, 'type'> & Partial<Pick<OrderRow, TypeSpecificColumn>>;
  /** The zone settings of which an order of this type keeps a copy. */
  getZoneColumns?(zone: Zone): Partial<Pick<OrderRow, 'dailyCashLimit'>>;
  /** Throws if the request is outside the zone's limits. */
  calculateCharges(zone: Zone, distanceMeters: number): OrderCharges;
  /** Throws if the customer has used up an allowance. In a transaction, it reserves the allowance until the commit. */
  checkAllowance?(db: Database, zone: Zone, now: Date): Promise<void>;
}

/** Everything on the server that differs between order types. */
export interface OrderTypePolicy {
  specifyOrder(
    db: Database,
    actor: Actor,
    request: QuoteRequest,
    now: Date,
  ): OrderSpecification | Promise<OrderSpecification>;
  /** The amount to which the courier's share applies. */
  getCourierShareBase(order: OrderRow): number;
  /** The cash that the courier pays out. While the order is active, this is the most that it can become. */
  getCourierCashOutlay(order: OrderRow): number;
  isVehicleSuitable(order: Pick<OrderRow, 'vehicleClass'>, vehicleClass: VehicleClass): boolean;
}

/** The defaults for types that carry goods or cash. */
export const GOODS_POLICY_DEFAULTS: Omit<OrderTypePolicy, 'specifyOrder'> = {
  getCourierShareBase: (order) => order.deliveryFee,
  getCourierCashOutlay: () => 0,
  isVehicleSuitable: (_order, vehicleClass) => vehicleClass !== 'luxury',
};

export function calculateTariffCharges(
  zone: Zone,
  tariffName: TariffName,
  distanceMeters: number,
  subtotal: number,
): OrderCharges {
  const tariff = zone.tariffs[tariffName];
  return {
    subtotal,
    deliveryFee: calculateDistanceFee(tariff, distanceMeters, zone.roundingStep),
    serviceFee: tariff.serviceFee,
  };
}
