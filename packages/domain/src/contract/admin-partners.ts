import Type, { type Static } from 'typebox';
import { MERCHANT_CATEGORIES } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { RoleRequest, Vehicle } from './accounts.ts';
import { ADMIN_ACTION, AdminListQuery } from './audit.ts';
import {
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  createPage,
  createText,
  Id,
  NullableString,
  RatingSummary,
  SignedAmount,
} from './primitives.ts';
import { ADMIN, type RouteDefinitions } from './route.ts';

/** A deleted account has an empty name, and neither phone nor e-mail. */
export const Contact = Type.Object({ id: Id, name: Type.String(), phone: NullableString, email: NullableString });
export type Contact = Static<typeof Contact>;

const Application = Type.Object({ ...RoleRequest.properties, applicant: Contact });
export type Application = Static<typeof Application>;

const MerchantTerms = createInput({
  commissionBps: Type.Integer({ minimum: 0, maximum: LIMITS.commissionBps }),
  cashbackBps: Type.Integer({ minimum: 0, maximum: LIMITS.cashbackBps }),
  deliveryRadiusKm: Type.Number({ minimum: 0.1, maximum: LIMITS.deliveryRadiusKm }),
});
export type MerchantTerms = Static<typeof MerchantTerms>;

const PARTNER_FIELDS = {
  country: CountrySchema,
  isSuspended: Type.Boolean(),
  rating: RatingSummary,
  balance: SignedAmount,
};

const AdminMerchant = Type.Object({
  id: Id,
  name: Type.String(),
  category: createEnum(MERCHANT_CATEGORIES),
  addressText: Type.String(),
  payCode: Type.String(),
  isOpen: Type.Boolean(),
  ...MerchantTerms.properties,
  ...PARTNER_FIELDS,
});
export type AdminMerchant = Static<typeof AdminMerchant>;

const AdminMerchantDetail = Type.Object({
  ...AdminMerchant.properties,
  staff: Type.Array(Contact),
  hasHours: Type.Boolean(),
  itemCount: Type.Integer(),
});
export type AdminMerchantDetail = Static<typeof AdminMerchantDetail>;

const AdminCourier = Type.Object({
  ...Contact.properties,
  ...PARTNER_FIELDS,
  vehicle: createNullable(Vehicle, 'Null if the account was deleted'),
  isOnline: Type.Boolean(),
  cashBalance: SignedAmount,
});
export type AdminCourier = Static<typeof AdminCourier>;

const PartnerListQuery = Type.Object({
  ...AdminListQuery.properties,
  isUnsettled: Type.Optional(Type.Boolean({ description: 'If true, only partners with a non-zero balance' })),
});
export type PartnerListQuery = Static<typeof PartnerListQuery>;

export const ReasonInput = createInput({ reason: createText(LIMITS.noteLength) });

export const ADMIN_PARTNER_ROUTES = {
  'GET /admin/applications': {
    summary: 'List pending courier and merchant applications',
    roles: ADMIN,
    query: AdminListQuery,
    response: createPage(Application),
  },
  'POST /admin/applications/{applicationId}/approve': {
    ...ADMIN_ACTION,
    summary: "Create the merchant or courier, and change the applicant's role",
  },
  'POST /admin/applications/{applicationId}/reject': {
    ...ADMIN_ACTION,
    summary: 'Reject an application. The applicant sees `reason`.',
    body: ReasonInput,
  },
  'GET /admin/merchants': {
    summary: 'List merchants with their balances',
    roles: ADMIN,
    query: PartnerListQuery,
    response: createPage(AdminMerchant),
  },
  'GET /admin/merchants/{merchantId}': {
    summary: 'Get a merchant with its staff',
    roles: ADMIN,
    response: AdminMerchantDetail,
  },
  'PUT /admin/merchants/{merchantId}/terms': {
    ...ADMIN_ACTION,
    summary: 'Set commission, cashback and delivery radius for future orders',
    body: MerchantTerms,
  },
  'POST /admin/merchants/{merchantId}/suspend': {
    ...ADMIN_ACTION,
    summary: "Hide a merchant, end its staff's access and cancel its orders that are not ready",
    body: ReasonInput,
  },
  'POST /admin/merchants/{merchantId}/reinstate': { ...ADMIN_ACTION, summary: 'End the suspension of a merchant' },
  'POST /admin/merchants/{merchantId}/staff': {
    ...ADMIN_ACTION,
    summary: 'Add staff by `phone` or `email`, creating the account if it is new',
    body: createInput({
      phone: Type.Optional(createText(LIMITS.phoneLength)),
      email: Type.Optional(createText(LIMITS.emailLength)),
    }),
  },
  'DELETE /admin/merchants/{merchantId}/staff/{userId}': { ...ADMIN_ACTION, summary: 'Make a staff member a customer' },
  'GET /admin/couriers': {
    summary: 'List couriers with their balances. `search` matches name, phone and e-mail.',
    roles: ADMIN,
    query: PartnerListQuery,
    response: createPage(AdminCourier),
  },
  'POST /admin/couriers/{courierId}/suspend': {
    ...ADMIN_ACTION,
    summary: "End a courier's access. Their job returns to dispatch, or is flagged if it was picked up.",
    body: ReasonInput,
  },
  'POST /admin/couriers/{courierId}/reinstate': { ...ADMIN_ACTION, summary: 'End the suspension of a courier' },
} as const satisfies RouteDefinitions;
