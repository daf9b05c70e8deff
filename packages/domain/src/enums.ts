export const USER_ROLES = ['customer', 'courier', 'merchant_staff', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const MERCHANT_CATEGORIES = ['restaurant', 'supermarket', 'convenience', 'pharmacy', 'shop', 'other'] as const;
export type MerchantCategory = (typeof MERCHANT_CATEGORIES)[number];

export const SHOP_CATEGORIES = [
  'clothing',
  'accessories',
  'electronics',
  'appliances',
  'cosmetics',
  'home',
  'office',
] as const;
export type ShopCategory = (typeof SHOP_CATEGORIES)[number];

export const MERCHANT_STATUSES = ['pending', 'active', 'suspended'] as const;

export const RIDE_CLASSES = ['standard', 'luxury'] as const;
export type RideClass = (typeof RIDE_CLASSES)[number];

export const VEHICLE_CLASSES = ['motorcycle', ...RIDE_CLASSES] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export const ORDER_TYPES = ['delivery', 'shop', 'ride', 'errand', 'cash'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];

export const ERRAND_KINDS = ['send', 'receive', 'pay', 'buy'] as const;
export type ErrandKind = (typeof ERRAND_KINDS)[number];

export const ACTIVE_ORDER_STATUSES = [
  'payment_pending',
  'placed',
  'accepted',
  'courier_assigned',
  'picked_up',
] as const;
/** The statuses in which the order is its courier's current job. */
export const COURIER_JOB_STATUSES = ['courier_assigned', 'picked_up'] as const;
export const ORDER_STATUSES = [...ACTIVE_ORDER_STATUSES, 'delivered', 'cancelled', 'rejected'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** A user's relation to one order. It is independent of `UserRole`: a courier is the customer of their own lunch. */
export const ORDER_RELATIONS = ['customer', 'merchant', 'courier', 'admin'] as const;
export type OrderRelation = (typeof ORDER_RELATIONS)[number];
export type OrderActorRole = OrderRelation | 'system';

export const DELIVERY_FAILURE_REASONS = ['unreachable', 'refused', 'under_age', 'incident'] as const;
export type DeliveryFailureReason = (typeof DELIVERY_FAILURE_REASONS)[number];

export const CANCEL_REASONS = [
  'customer_cancelled',
  'admin_cancelled',
  'account_deleted',
  'merchant_rejected',
  'merchant_timeout',
  'no_courier',
  'payment_declined',
  'payment_timeout',
  'capture_declined',
  ...DELIVERY_FAILURE_REASONS,
] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const ORDER_EVENT_TYPES = [
  ...ORDER_STATUSES,
  'ready',
  'arrived_at_pickup',
  'arrived_at_dropoff',
  'courier_released',
  'receipt_recorded',
  'code_verified',
  'code_locked',
  'code_reissued',
  'line_removed',
  'refunded',
] as const;
export type OrderEventType = (typeof ORDER_EVENT_TYPES)[number];

/** Why an order is flagged for operations. */
export const ATTENTION_REASONS = [
  'no_courier',
  'merchant_timeout',
  'code_locked',
  'capture_failed',
  'delivery_failed',
  'courier_suspended',
  'cancelled_when_ready',
  // Derived from the order's offers, and never stored.
  'no_eligible_courier',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

/** Why a row of a catalogue file is refused. */
export const IMPORT_ERROR_CODES = [
  'required',
  'too_long',
  'price_invalid',
  'price_ambiguous',
  'price_foreign_currency',
  'price_too_high',
  'boolean_invalid',
  'options_invalid',
  'duplicate',
  'extra_cells',
] as const;

export const PAYMENT_METHODS = ['cash', 'card', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['pending', 'authorised', 'declined', 'captured', 'capture_failed', 'voided'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const PAYMENT_PURPOSES = ['order', 'topup', 'merchant_payment', 'tip', 'outstanding_balance'] as const;
export type PaymentPurpose = (typeof PAYMENT_PURPOSES)[number];

export const DECLINE_REASONS = [
  'card_declined',
  'insufficient_funds',
  'card_expired',
  'invalid_card',
  'hold_expired',
  'not_processed',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const WALLET_TRANSACTION_TYPES = ['topup', 'payment', 'cashback', 'refund'] as const;
export type WalletTransactionType = (typeof WALLET_TRANSACTION_TYPES)[number];

export const PLACE_KINDS = ['city', 'town', 'village', 'neighbourhood', 'landmark'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PROMOTION_ORDER_TYPES = ['delivery', 'shop', 'ride', 'errand'] as const;

export const PROMOTION_KINDS = ['percent', 'fixed', 'free_delivery'] as const;
export type PromotionKind = (typeof PROMOTION_KINDS)[number];

export const COUNTER_REFUND_BEARERS = ['platform', 'merchant'] as const;
export const REFUND_BEARERS = [...COUNTER_REFUND_BEARERS, 'courier'] as const;
export type RefundBearer = (typeof REFUND_BEARERS)[number];

/** Money that moves between the platform and a merchant or courier outside the app. */
export const SETTLEMENT_KINDS = ['payout', 'debt_collection', 'float_issue', 'cash_remittance'] as const;
export type SettlementKind = (typeof SETTLEMENT_KINDS)[number];

/** The audit actions that record or reverse a settlement. */
export const SETTLEMENT_AUDIT_ACTIONS = SETTLEMENT_KINDS.flatMap((kind) => [kind, `${kind}_reversed`] as const);

export type LedgerKind =
  | 'hold'
  | 'release'
  | 'capture'
  | 'capture_failure'
  | 'order_settlement'
  | 'outstanding_collection'
  | 'refund'
  | 'refund_result'
  | 'account_closure'
  | 'failed_delivery_charge'
  | 'settlement_reversal'
  | SettlementKind;

/** Android notification channels. The app creates each one; Android drops a message for any other. */
export const NOTIFICATION_CHANNELS = ['orders', 'requests', 'messages'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];
