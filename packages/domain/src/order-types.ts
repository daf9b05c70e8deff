import {
  PAYMENT_METHODS,
  type ErrandKind,
  type MerchantCategory,
  type OrderType,
  type PaymentMethod,
} from './enums.ts';

/** The traits of an order type that the app and the server both read. The server adds an `OrderTypePolicy`. */
export interface OrderTypeTraits {
  hasMerchantStep: boolean;
  /** If false, the pickup equals the drop-off and the pickup step marks the start of the trip. */
  hasPickupLeg: boolean;
  paymentMethods: readonly PaymentMethod[];
  /** The step at which the courier's phone asks for the customer's code. */
  codeStep: 'pickup' | 'deliver';
  allowsPhotoProof: boolean;
  /** `order`: subtotal and delivery fee. `delivery_fee`: the subtotal is the customer's own money. */
  discountScope: 'order' | 'delivery_fee' | 'none';
  /** If false, the subtotal is cash that the courier pays out for the customer, and not a sale. */
  isSubtotalSale: boolean;
  /** Whether the customer can create a link with which anyone follows the courier. */
  isShareable: boolean;
  /** If true, the order becomes `delivered` only after its payment has been captured. */
  requiresCaptureBeforeDelivery: boolean;
}

const MERCHANT_ORDER_TRAITS: OrderTypeTraits = {
  hasMerchantStep: true,
  hasPickupLeg: true,
  paymentMethods: PAYMENT_METHODS,
  codeStep: 'deliver',
  allowsPhotoProof: true,
  discountScope: 'order',
  isSubtotalSale: true,
  isShareable: true,
  requiresCaptureBeforeDelivery: false,
};

export const ORDER_TYPE_TRAITS: Record<OrderType, OrderTypeTraits> = {
  delivery: MERCHANT_ORDER_TRAITS,
  shop: MERCHANT_ORDER_TRAITS,
  ride: { ...MERCHANT_ORDER_TRAITS, hasMerchantStep: false, codeStep: 'pickup', allowsPhotoProof: false },
  errand: { ...MERCHANT_ORDER_TRAITS, hasMerchantStep: false, discountScope: 'delivery_fee', isSubtotalSale: false },
  cash: {
    hasMerchantStep: false,
    hasPickupLeg: false,
    paymentMethods: ['card'],
    codeStep: 'deliver',
    allowsPhotoProof: false,
    discountScope: 'none',
    isSubtotalSale: false,
    // A forwarded link would reveal where a courier who carries cash is.
    isShareable: false,
    requiresCaptureBeforeDelivery: true,
  },
};

/** True if the courier pays a third party in cash and records a receipt. */
export function isPurchaseErrand(errandKind: ErrandKind | null | undefined): boolean {
  return errandKind === 'buy' || errandKind === 'pay';
}

/** True if the customer meets the courier at the pickup and travels along. */
export function isPassengerOrder({ type }: { type: OrderType }): boolean {
  return ORDER_TYPE_TRAITS[type].codeStep === 'pickup';
}

export type CourierStep = 'arrive' | 'pickup' | 'receipt' | 'deliver' | 'fail';

/** True if the courier parts with cash right after the step, so that it cannot be queued offline. */
export function requiresConnection(
  order: { type: OrderType; errandKind: ErrandKind | null },
  step: CourierStep,
): boolean {
  if (step === 'pickup') return isPurchaseErrand(order.errandKind);
  return step === 'deliver' && ORDER_TYPE_TRAITS[order.type].requiresCaptureBeforeDelivery;
}

export function getCategoryOrderType(category: MerchantCategory | undefined): 'delivery' | 'shop' {
  return category === 'shop' ? 'shop' : 'delivery';
}
