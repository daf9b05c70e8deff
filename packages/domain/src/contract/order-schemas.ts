import Type, { type Static } from 'typebox';
import {
  ATTENTION_REASONS,
  CANCEL_REASONS,
  DECLINE_REASONS,
  ERRAND_KINDS,
  ORDER_EVENT_TYPES,
  ORDER_RELATIONS,
  ORDER_STATUSES,
  ORDER_TYPES,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  RIDE_CLASSES,
} from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { Vehicle } from './accounts.ts';
import { OptionId } from './catalogue.ts';
import {
  Amount,
  CountrySchema,
  createBlankableText,
  createEnum,
  createInput,
  createNullable,
  createText,
  CurrencySchema,
  Id,
  NullableAmount,
  NullableId,
  NullableString,
  NullableTimestamp,
  OptionalNote,
  Place,
  POINT_FIELDS,
  RatingSummary,
  Timestamp,
} from './primitives.ts';

const QUOTE_REQUEST_FIELDS = {
  type: createEnum(ORDER_TYPES),
  dropoff: Place,
  promoCode: Type.Optional(createBlankableText(LIMITS.promoCodeLength)),
  merchantId: Type.Optional(Id),
  items: Type.Optional(
    Type.Array(
      createInput({
        itemId: Id,
        qty: Type.Integer({ minimum: 1, maximum: LIMITS.lineQuantity }),
        options: Type.Optional(Type.Array(OptionId, { maxItems: LIMITS.itemOptions, description: 'Option ids' })),
      }),
      { minItems: 1, maxItems: LIMITS.orderLines },
    ),
  ),
  pickup: Type.Optional(Place),
  vehicleClass: Type.Optional(createEnum(RIDE_CLASSES)),
  errandKind: Type.Optional(createEnum(ERRAND_KINDS)),
  description: Type.Optional(createText(LIMITS.descriptionLength)),
  maxPurchase: Type.Optional(Amount),
  cashAmount: Type.Optional(Amount),
};

export const QuoteRequest = createInput(QUOTE_REQUEST_FIELDS);
export type QuoteRequest = Static<typeof QuoteRequest>;

export const OrderRequest = createInput({
  ...QUOTE_REQUEST_FIELDS,
  paymentMethod: createEnum(PAYMENT_METHODS),
  cardId: Type.Optional(Id),
  expectedTotal: Amount,
  note: OptionalNote,
  photoId: Type.Optional(Id),
});
export type OrderRequest = Static<typeof OrderRequest>;

export const OrderLine = Type.Object({
  itemId: Id,
  name: Type.String(),
  qty: Type.Integer(),
  unitPrice: Type.Integer({ description: 'Minor units, options included' }),
  ageRestricted: Type.Boolean(),
  options: Type.Array(Type.Object({ id: Type.String(), name: Type.String(), priceDelta: Amount })),
});
export type OrderLine = Static<typeof OrderLine>;

const PRICE_FIELDS = {
  currency: CurrencySchema,
  items: Type.Array(OrderLine),
  subtotal: Amount,
  deliveryFee: Amount,
  serviceFee: Amount,
  discount: Amount,
  total: Amount,
  distanceKm: Type.Number({ description: 'Road distance from pickup to drop-off' }),
};

export const Quote = Type.Object({
  ...PRICE_FIELDS,
  promoCode: NullableString,
  etaMinutes: Type.Integer(),
  pickupEtaMinutes: createNullable(Type.Integer(), 'Rides only: the nearest free car. Null if there is none.'),
  cashback: Type.Integer({ description: 'Earned if paid by card or wallet' }),
  outstandingBalance: Type.Integer({
    description: 'Collected with a cash order, if `paymentMethods` has cash; otherwise it must be paid first',
  }),
  paymentMethods: Type.Array(createEnum(PAYMENT_METHODS)),
});
export type Quote = Static<typeof Quote>;

export const CardSummary = Type.Object({ brand: Type.String(), last4: Type.String() });

/** Optional properties are present only for the relations named in their description. */
export const Order = Type.Object({
  id: Id,
  number: Type.String({ description: 'Short number for the counter; not unique' }),
  version: Type.Integer({ description: 'Increases with every change' }),
  relations: Type.Array(createEnum(ORDER_RELATIONS), { description: "The caller's relations to the order" }),
  type: createEnum(ORDER_TYPES),
  status: createEnum(ORDER_STATUSES),
  country: CountrySchema,
  customerId: Id,
  customerName: Type.String(),
  merchantId: NullableId,
  merchant: createNullable(Type.Object({ name: Type.String(), imageUrl: NullableString })),
  courierId: NullableId,
  courier: createNullable(Type.Object({ name: Type.String(), vehicle: Vehicle, rating: RatingSummary })),
  pickup: createNullable(Place, 'Null if erased, or hidden from the caller'),
  dropoff: createNullable(Place, 'Null if erased, for the merchant, and for the courier after the order ends'),
  dropoffArea: Type.String({ description: 'Neighbourhood or town' }),
  route: createNullable(Type.Array(Type.Object(POINT_FIELDS)), 'Road geometry, if a routing provider supplied it'),
  roadFactor: Type.Number(),
  note: NullableString,
  vehicleClass: createNullable(createEnum(RIDE_CLASSES)),
  errandKind: createNullable(createEnum(ERRAND_KINDS)),
  description: NullableString,
  maxPurchase: NullableAmount,
  receiptAmount: NullableAmount,
  cashAmount: NullableAmount,
  ...PRICE_FIELDS,
  removedItems: Type.Array(OrderLine, { description: 'Lines that the merchant removed. They are not charged.' }),
  paymentMethod: createEnum(PAYMENT_METHODS),
  paymentId: Id,
  paymentStatus: createEnum(PAYMENT_STATUSES),
  requiresAgeCheck: Type.Boolean(),
  isCodeLocked: Type.Boolean(),
  photoUrl: NullableString,
  receiptPhotoUrl: NullableString,
  proofPhotoUrl: NullableString,
  cancelReason: createNullable(createEnum(CANCEL_REASONS)),
  cancelNote: createNullable(Type.String(), 'The reason that the merchant, courier or admin typed'),
  cancellationFee: Type.Integer({ description: 'The fee that was charged' }),
  deadlineAt: createNullable(Timestamp, 'When the current status times out'),
  preparationMinutes: Type.Integer(),
  estimatedReadyAt: NullableTimestamp,
  readyAt: NullableTimestamp,
  arrivedAtPickupAt: NullableTimestamp,
  arrivedAtDropoffAt: NullableTimestamp,
  codeVerifiedAt: createNullable(Timestamp, 'Cash requests: set while the capture result is awaited'),
  events: Type.Array(Type.Object({ type: createEnum(ORDER_EVENT_TYPES), createdAt: Timestamp })),
  createdAt: Timestamp,
  updatedAt: Timestamp,

  deliveryCode: Type.Optional(Type.String({ description: 'Customer' })),
  cashToCollect: Type.Optional(
    Type.Integer({ description: 'Customer, courier, admin. Includes an outstanding balance.' }),
  ),
  tip: Type.Optional(Type.Integer({ description: 'Customer, courier, admin' })),
  card: Type.Optional(createNullable(CardSummary, 'Customer, admin')),
  declineReason: Type.Optional(createNullable(createEnum(DECLINE_REASONS), 'Customer, admin')),
  cashback: Type.Optional(Type.Integer({ description: 'Customer, admin' })),
  refundedAmount: Type.Optional(Type.Integer({ description: 'Customer, admin' })),
  rating: Type.Optional(
    createNullable(Type.Object({ stars: Type.Integer(), comment: NullableString }), 'Customer, admin'),
  ),
  courierEarnings: Type.Optional(Type.Integer({ description: 'Courier, admin' })),
  attentionReason: Type.Optional(createNullable(createEnum(ATTENTION_REASONS), 'Admin')),
});
export type Order = Static<typeof Order>;
