import Type, { type Static } from 'typebox';
import { REFUND_BEARERS, SETTLEMENT_AUDIT_ACTIONS } from '../enums.ts';
import {
  CountrySchema,
  createEnum,
  createNullable,
  createPage,
  Id,
  NullableAmount,
  NullableId,
  OptionalSearch,
  PAGE_QUERY_FIELDS,
  Timestamp,
} from './primitives.ts';
import { ADMIN, type RouteDefinitions } from './route.ts';

const AuditAction = createEnum([
  'merchant_approved',
  'merchant_rejected',
  'merchant_suspended',
  'merchant_reinstated',
  'merchant_updated',
  'staff_added',
  'staff_removed',
  'courier_approved',
  'courier_rejected',
  'courier_suspended',
  'courier_reinstated',
  'promotion_created',
  'promotion_updated',
  'promotion_ended',
  'zone_created',
  'zone_updated',
  'zone_deleted',
  'places_imported',
  'place_deleted',
  'order_released',
  'order_assigned',
  'order_cancelled',
  'code_reissued',
  'flag_resolved',
  'failed_delivery_charged',
  ...REFUND_BEARERS.map((bearer) => `refunded_by_${bearer}` as const),
  ...SETTLEMENT_AUDIT_ACTIONS,
]);
export type AuditAction = Static<typeof AuditAction>;

const AuditChange = Type.Object({
  field: createEnum([
    'commissionBps',
    'cashbackBps',
    'deliveryRadiusKm',
    'name',
    'area',
    'services',
    'tariffs',
    'cashLimits',
    'maxErrandPurchase',
    'roundingStep',
    'roadFactor',
    'courierShareBps',
    'code',
    'title',
    'kind',
    'value',
    'minSubtotal',
    'maxDiscount',
    'orderTypes',
    'startsOn',
    'endsOn',
    'maxUsesPerUser',
    'maxTotalUses',
    'isListed',
  ]),
  description: createNullable(Type.String(), 'Such as `15% → 12.5%`. Null for a value that has no short form.'),
});
export type AuditChange = Static<typeof AuditChange>;

const AuditEntry = Type.Object({
  id: Id,
  action: AuditAction,
  country: CountrySchema,
  adminName: Type.String({ description: 'Empty if the account was deleted' }),
  userId: NullableId,
  userName: createNullable(Type.String(), 'Empty if the account was deleted'),
  merchantId: NullableId,
  orderId: NullableId,
  recordId: createNullable(Id, 'The zone, promotion, place, counter payment or reversed settlement'),
  label: createNullable(Type.String(), 'The name, code or number of the record, at the time of the action'),
  amount: NullableAmount,
  rowCount: createNullable(Type.Integer(), 'The number of places that an import added or changed'),
  changes: Type.Array(AuditChange),
  isReversed: Type.Boolean({ description: 'True for a settlement that a later entry reverses' }),
  note: createNullable(Type.String(), 'The reason or reference that the admin typed'),
  createdAt: Timestamp,
});
export type AuditEntry = Static<typeof AuditEntry>;

/** Every admin write responds with its audit entry. */
export const ADMIN_ACTION = { roles: ADMIN, response: AuditEntry, isIdempotent: true } as const;

export const CountryQuery = Type.Object({ country: CountrySchema });
export const AdminListQuery = Type.Object({ country: CountrySchema, search: OptionalSearch, ...PAGE_QUERY_FIELDS });
export type AdminListQuery = Static<typeof AdminListQuery>;

export const AUDIT_ROUTES = {
  'GET /admin/audit-entries': {
    summary: 'List admin actions, newest first. `search` matches names, codes, order numbers and notes.',
    roles: ADMIN,
    query: Type.Object({ ...AdminListQuery.properties, isSettlement: Type.Optional(Type.Boolean()) }),
    response: createPage(AuditEntry),
  },
} as const satisfies RouteDefinitions;
