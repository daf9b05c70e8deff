import Type, { type Static } from 'typebox';
import { MERCHANT_CATEGORIES, SHOP_CATEGORIES, USER_ROLES, VEHICLE_CLASSES } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import {
  Amount,
  CountrySchema,
  createEnum,
  createInput,
  createNullable,
  createPage,
  createText,
  CurrencySchema,
  Empty,
  Id,
  LanguageSchema,
  NullableId,
  NullableString,
  Place,
  PLACE_FIELDS,
  POINT_FIELDS,
  Timestamp,
} from './primitives.ts';
import { SIGNED_IN, type RouteDefinitions } from './route.ts';

export const Vehicle = createInput({
  class: createEnum(VEHICLE_CLASSES),
  model: createText(LIMITS.labelLength),
  plate: createText(LIMITS.plateLength),
});
export type Vehicle = Static<typeof Vehicle>;

export const Business = createInput({
  name: createText(LIMITS.nameLength),
  category: createEnum(MERCHANT_CATEGORIES),
  shopCategory: Type.Optional(createEnum(SHOP_CATEGORIES)),
  address: Place,
});
export type Business = Static<typeof Business>;

const RequestedRole = createEnum(['courier', 'merchant_staff']);

export const RoleRequest = Type.Object({
  id: Id,
  role: RequestedRole,
  status: createEnum(['pending', 'approved', 'rejected']),
  vehicle: createNullable(Vehicle),
  business: createNullable(Business),
  rejectionReason: NullableString,
  createdAt: Timestamp,
});
export type RoleRequest = Static<typeof RoleRequest>;

export const User = Type.Object({
  id: Id,
  role: createEnum(USER_ROLES),
  name: Type.String({ description: 'Empty until the user enters it' }),
  phone: NullableString,
  email: NullableString,
  country: createNullable(CountrySchema, 'Null until the user chooses it'),
  language: LanguageSchema,
  merchantId: NullableId,
  roleRequest: createNullable(RoleRequest, 'The most recent role request'),
  createdAt: Timestamp,
});
export type User = Static<typeof User>;

export const Address = Type.Object({
  id: Id,
  userId: Id,
  label: Type.String(),
  ...POINT_FIELDS,
  text: Type.String(),
  note: NullableString,
});
export type Address = Static<typeof Address>;

const AddressInput = createInput({ label: createText(LIMITS.labelLength), ...PLACE_FIELDS });

export const DeletionPreview = Type.Object({
  blockedBy: createNullable(createEnum(['active_order_exists', 'courier_holds_cash', 'payment_in_progress'])),
  cancelledOrderCount: Type.Integer(),
  wallets: Type.Array(
    Type.Object({ currency: CurrencySchema, outstandingDeducted: Amount, refundedToCards: Amount, forfeited: Amount }),
  ),
});
export type DeletionPreview = Static<typeof DeletionPreview>;

const Phone = createText(LIMITS.phoneLength);
const SignInCode = Type.String({ pattern: `^\\d{${LIMITS.signInCodeLength}}$` });
const DESTINATION_FIELDS = {
  phone: Type.Optional(Phone),
  email: Type.Optional(createText(LIMITS.emailLength)),
  country: Type.Optional(CountrySchema),
  language: Type.Optional(LanguageSchema),
};

export const ACCOUNT_ROUTES = {
  'POST /auth/code': {
    summary: 'Send a one-time code to `phone` or `email`. A phone number without a calling code needs `country`.',
    roles: 'public',
    body: createInput(DESTINATION_FIELDS),
    response: Type.Object({ destination: Type.String(), resendAfterSeconds: Type.Integer() }),
  },
  'POST /auth/verify': {
    summary: 'Exchange a one-time code for a session token, creating the account if it is new',
    roles: 'public',
    body: createInput({ ...DESTINATION_FIELDS, code: SignInCode }),
    response: Type.Object({ token: Type.String(), user: User }),
  },
  'POST /auth/sign-out': { summary: 'Revoke the current session', roles: SIGNED_IN, response: Empty },
  'GET /me': { summary: 'Get the signed-in user', roles: SIGNED_IN, response: User },
  'PATCH /me': {
    summary: 'Update name, country or language',
    roles: SIGNED_IN,
    body: createInput({
      name: Type.Optional(createText(LIMITS.nameLength)),
      country: Type.Optional(CountrySchema),
      language: Type.Optional(LanguageSchema),
    }),
    response: User,
    isIdempotent: true,
  },
  'PUT /me/phone': {
    summary: 'Change the phone number, with a code that `POST /auth/code` sent to the new number',
    roles: SIGNED_IN,
    body: createInput({ phone: Phone, country: Type.Optional(CountrySchema), code: SignInCode }),
    response: User,
  },
  'POST /me/role-request': {
    summary: 'Apply as a courier (with `vehicle`) or as a merchant (with `business`)',
    roles: SIGNED_IN,
    body: createInput({ role: RequestedRole, vehicle: Type.Optional(Vehicle), business: Type.Optional(Business) }),
    response: User,
    isIdempotent: true,
  },
  'GET /me/deletion-preview': {
    summary: 'Get the effects of deleting the account',
    roles: SIGNED_IN,
    response: DeletionPreview,
  },
  'DELETE /me': { summary: 'Delete the account and erase its personal data', roles: SIGNED_IN, response: Empty },
  'GET /addresses': { summary: 'List saved addresses, newest first', roles: SIGNED_IN, response: createPage(Address) },
  'POST /addresses': {
    summary: 'Save an address',
    roles: SIGNED_IN,
    body: AddressInput,
    response: Address,
    isIdempotent: true,
  },
  'PUT /addresses/{addressId}': {
    summary: 'Replace an address',
    roles: SIGNED_IN,
    body: AddressInput,
    response: Address,
    isIdempotent: true,
  },
  'DELETE /addresses/{addressId}': {
    summary: 'Delete an address',
    roles: SIGNED_IN,
    response: Empty,
    isIdempotent: true,
  },
} as const satisfies RouteDefinitions;
