import Type, { type Static, type TObject } from 'typebox';
import { ERRAND_KINDS, ORDER_TYPES } from '../enums.ts';
import { Vehicle } from './accounts.ts';
import { Order } from './order-schemas.ts';
import {
  Amount,
  createEnum,
  createInput,
  createNullable,
  createPage,
  CurrencySchema,
  Empty,
  Id,
  Latitude,
  LocalDate,
  Longitude,
  OPTIONAL_POINT_FIELDS,
  POINT_FIELDS,
  RatingSummary,
  SignedAmount,
  Timestamp,
  TimestampInput,
} from './primitives.ts';
import { COURIER, SIGNED_IN, type RouteDefinitions } from './route.ts';

export const CourierState = Type.Object({
  courierId: Id,
  online: Type.Boolean(),
  lat: createNullable(Latitude),
  lng: createNullable(Longitude),
  heading: Type.Number(),
  updatedAt: createNullable(Timestamp, 'When the position was recorded'),
  vehicle: Vehicle,
});
export type CourierState = Static<typeof CourierState>;

export const POSITION_FIELDS = {
  ...OPTIONAL_POINT_FIELDS,
  heading: Type.Optional(Type.Number({ minimum: 0, maximum: 360 })),
  recordedAt: Type.Optional(TimestampInput),
};
export type PositionReport = Static<TObject<typeof POSITION_FIELDS>>;

const OfferStop = Type.Object(
  { ...POINT_FIELDS, text: Type.String() },
  { description: 'A merchant, or an approximate point with its neighbourhood' },
);

export const Offer = Type.Object({
  orderId: Id,
  type: createEnum(ORDER_TYPES),
  errandKind: createNullable(createEnum(ERRAND_KINDS)),
  currency: CurrencySchema,
  fee: Type.Integer({ description: "The courier's earnings" }),
  cashToCollect: Amount,
  cashRequired: Type.Integer({ description: 'Cash that the courier spends or hands over' }),
  pickup: OfferStop,
  dropoff: OfferStop,
  pickupDistanceKm: Type.Number(),
  tripDistanceKm: Type.Number(),
  durationMinutes: Type.Integer(),
  readyAt: Timestamp,
  createdAt: Timestamp,
  expiresAt: Timestamp,
});
export type Offer = Static<typeof Offer>;

export const Earnings = Type.Object({
  currency: CurrencySchema,
  unpaidBalance: SignedAmount,
  cashBalance: SignedAmount,
  rating: RatingSummary,
  days: Type.Array(
    Type.Object({
      date: LocalDate,
      jobCount: Type.Integer(),
      fees: SignedAmount,
      tips: SignedAmount,
      total: SignedAmount,
    }),
    { description: 'Days with earnings among the last 30, newest first' },
  ),
});
export type Earnings = Static<typeof Earnings>;

export const COURIER_ROUTES = {
  'GET /couriers/{courierId}/state': {
    summary: "Get a courier's state, as that courier, a party of their active order or an admin",
    roles: SIGNED_IN,
    response: CourierState,
  },
  'PUT /courier/state': {
    summary: 'Go online or offline and report a position. An out-of-order or future-dated position is ignored.',
    roles: COURIER,
    body: createInput({
      online: Type.Optional(Type.Boolean({ description: 'Unchanged if omitted' })),
      ...POSITION_FIELDS,
    }),
    response: CourierState,
  },
  'GET /courier/offers': { summary: 'List open job offers', roles: COURIER, response: createPage(Offer) },
  'POST /courier/offers/{orderId}/accept': {
    summary: 'Accept an offer',
    roles: COURIER,
    response: Order,
    isIdempotent: true,
  },
  'POST /courier/offers/{orderId}/skip': { summary: 'Skip an offer', roles: COURIER, response: Empty },
  'GET /courier/earnings': { summary: 'Get balances and daily earnings', roles: COURIER, response: Earnings },
} as const satisfies RouteDefinitions;
