import Type, { type Static } from 'typebox';
import {
  ATTENTION_REASONS,
  ORDER_EVENT_TYPES,
  ORDER_RELATIONS,
  ORDER_STATUSES,
  ORDER_TYPES,
  REFUND_BEARERS,
  VEHICLE_CLASSES,
} from '../enums.ts';
import { Contact, ReasonInput } from './admin-partners.ts';
import { ADMIN_ACTION, AdminListQuery, CountryQuery } from './audit.ts';
import { REFUND_FIELDS } from './merchant-counter.ts';
import { Order } from './order-schemas.ts';
import { Payment } from './payments.ts';
import {
  Amount,
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  createPage,
  Id,
  NullableId,
  NullableString,
  NullableTimestamp,
  POINT_FIELDS,
  Timestamp,
} from './primitives.ts';
import { ADMIN, type RouteDefinitions } from './route.ts';

const OrderSummary = Type.Object({
  id: Id,
  number: Type.String(),
  type: createEnum(ORDER_TYPES),
  status: createEnum(ORDER_STATUSES),
  country: CountrySchema,
  total: Amount,
  customerName: Type.String(),
  merchantName: NullableString,
  courierName: NullableString,
  dropoffArea: Type.String(),
  attentionReason: createNullable(createEnum(ATTENTION_REASONS)),
  readyAt: NullableTimestamp,
  createdAt: Timestamp,
});
export type OrderSummary = Static<typeof OrderSummary>;

const COURIER_FIELDS = { id: Id, name: Type.String(), vehicleClass: createEnum(VEHICLE_CLASSES) };

const LiveMap = Type.Object({
  orders: Type.Array(Type.Object({ id: Id, number: Type.String(), isPickedUp: Type.Boolean(), ...POINT_FIELDS }), {
    description: 'The newest active orders, each at its next stop',
  }),
  couriers: Type.Array(Type.Object({ ...COURIER_FIELDS, ...POINT_FIELDS, orderId: NullableId })),
  activeOrderCount: Type.Integer(),
  onlineCourierCount: Type.Integer(),
  freeCourierCount: Type.Integer(),
});
export type LiveMap = Static<typeof LiveMap>;

const OrderDetail = Type.Object({
  order: Order,
  customer: Contact,
  courier: createNullable(Contact),
  timeline: Type.Array(
    Type.Object({
      type: createEnum(ORDER_EVENT_TYPES),
      actorRole: createEnum([...ORDER_RELATIONS, 'system']),
      actorName: NullableString,
      createdAt: Timestamp,
    }),
  ),
  payments: Type.Array(Payment, { description: "The order's payment, then its tip" }),
  refunds: Type.Array(
    Type.Object({
      id: Id,
      paymentId: Id,
      amount: Amount,
      reason: Type.String(),
      status: createEnum(['pending', 'refunded_to_card', 'refunded_to_wallet']),
      createdAt: Timestamp,
    }),
  ),
  failedDeliveryCharge: createNullable(
    Type.Object({ amount: Amount, isCharged: Type.Boolean() }),
    'Null unless the delivery failed',
  ),
});
export type OrderDetail = Static<typeof OrderDetail>;

const EligibleCourier = Type.Object({ ...COURIER_FIELDS, distanceKm: Type.Number() });
export type EligibleCourier = Static<typeof EligibleCourier>;

const Workload = Type.Object({
  country: CountrySchema,
  flaggedOrderCount: Type.Integer(),
  applicationCount: Type.Integer(),
});
export type Workload = Static<typeof Workload>;

export const ADMIN_ORDER_ROUTES = {
  'GET /admin/workload': {
    summary: 'Count the flagged orders and pending applications of each country',
    roles: ADMIN,
    response: createPage(Workload),
  },
  'GET /admin/live-map': {
    summary: 'Get the positions of active orders and online couriers',
    roles: ADMIN,
    query: CountryQuery,
    response: LiveMap,
  },
  'GET /admin/orders': {
    summary:
      "List orders. `search` is an order number, or a customer's or courier's phone or e-mail, in any state and country.",
    roles: ADMIN,
    query: Type.Object({ ...AdminListQuery.properties, state: createEnum(['flagged', 'active', 'past']) }),
    response: createPage(OrderSummary),
  },
  'GET /admin/orders/{orderId}': {
    summary: 'Get an order with its contacts, timeline, payments and refunds',
    roles: ADMIN,
    response: OrderDetail,
  },
  'GET /admin/orders/{orderId}/eligible-couriers': {
    summary: 'List the nearest free couriers who can take an order',
    roles: ADMIN,
    response: createPage(EligibleCourier),
  },
  'POST /admin/orders/{orderId}/reassign': {
    ...ADMIN_ACTION,
    summary: 'Before pickup, assign an order to `courierId`, or without it return the order to dispatch',
    body: createInput({ courierId: Type.Optional(Id) }),
  },
  'POST /admin/orders/{orderId}/cancel': {
    ...ADMIN_ACTION,
    summary: 'Cancel an order without a fee',
    body: ReasonInput,
  },
  'POST /admin/orders/{orderId}/refunds': {
    ...ADMIN_ACTION,
    summary: "Refund part or all of the order's payment or tip. A cash payment is refunded to the wallet.",
    body: createInput({
      paymentId: Id,
      ...REFUND_FIELDS,
      bearer: createEnum(REFUND_BEARERS),
    }),
  },
  'POST /admin/orders/{orderId}/reissue-code': {
    ...ADMIN_ACTION,
    summary: 'Give the customer a new delivery code, and unlock delivery',
  },
  'POST /admin/orders/{orderId}/charge': {
    ...ADMIN_ACTION,
    summary: "Charge a failed delivery to the customer's outstanding balance, once",
  },
  'POST /admin/orders/{orderId}/resolve': { ...ADMIN_ACTION, summary: "Remove an order's flag" },
} as const satisfies RouteDefinitions;
