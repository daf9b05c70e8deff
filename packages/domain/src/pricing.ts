import type { OrderStatus } from './enums.ts';

export interface Tariff {
  base: number;
  perKm: number;
  serviceFee: number;
}

export const TARIFF_NAMES = ['delivery', 'shop', 'errand', 'cash', 'standard', 'luxury'] as const;
/** An order type, or for rides the vehicle class. */
export type TariffName = (typeof TARIFF_NAMES)[number];

export interface CashLimits {
  step: number;
  minimum: number;
  maximum: number;
  dailyMaximum: number;
}

export interface OrderCharges {
  subtotal: number;
  deliveryFee: number;
  serviceFee: number;
}

/** Returns base + perKm × distance, rounded half up to a multiple of `roundingStep` so that cash can pay it. */
export function calculateDistanceFee(
  tariff: Pick<Tariff, 'base' | 'perKm'>,
  distanceMeters: number,
  roundingStep: number,
): number {
  return Math.round((tariff.base * 1000 + tariff.perKm * distanceMeters) / (1000 * roundingStep)) * roundingStep;
}

export function calculateTotal(charges: OrderCharges, discount: number): number {
  return charges.subtotal + charges.deliveryFee + charges.serviceFee - discount;
}

/** The fee for the customer's own cancellation. It never exceeds the hold, which is the order's total. */
export function calculateCancellationFee(order: { status: OrderStatus; deliveryFee: number; total: number }): number {
  return order.status === 'courier_assigned' ? Math.min(order.deliveryFee, order.total) : 0;
}

export function calculateSubtotal(lines: readonly { qty: number; unitPrice: number }[]): number {
  return lines.reduce((subtotal, { qty, unitPrice }) => subtotal + qty * unitPrice, 0);
}
