import type { Static, TSchema } from 'typebox';
import { ACCOUNT_ROUTES } from './accounts.ts';
import { ADMIN_CITY_ROUTES } from './admin-city.ts';
import { ADMIN_MONEY_ROUTES } from './admin-money.ts';
import { ADMIN_ORDER_ROUTES } from './admin-orders.ts';
import { ADMIN_PARTNER_ROUTES } from './admin-partners.ts';
import { AUDIT_ROUTES } from './audit.ts';
import { CATALOGUE_ROUTES } from './catalogue.ts';
import { CONTACT_ROUTES } from './contact.ts';
import { COURIER_ROUTES } from './couriers.ts';
import { MERCHANT_CATALOGUE_ROUTES } from './merchant-catalogue.ts';
import { MERCHANT_COUNTER_ROUTES } from './merchant-counter.ts';
import { MERCHANT_SALES_ROUTES } from './merchant-sales.ts';
import { ORDER_ROUTES } from './orders.ts';
import { PAYMENT_ROUTES } from './payments.ts';
import { PLACE_ROUTES } from './places.ts';
import { SYSTEM_ROUTES } from './system.ts';

/** Every route of the REST API. The app imports only types from `contract/`, so TypeBox stays out of its bundle. */
export const CONTRACT = {
  ...ACCOUNT_ROUTES,
  ...CATALOGUE_ROUTES,
  ...ORDER_ROUTES,
  ...COURIER_ROUTES,
  ...CONTACT_ROUTES,
  ...PAYMENT_ROUTES,
  ...MERCHANT_COUNTER_ROUTES,
  ...MERCHANT_CATALOGUE_ROUTES,
  ...MERCHANT_SALES_ROUTES,
  ...SYSTEM_ROUTES,
  ...PLACE_ROUTES,
  ...ADMIN_PARTNER_ROUTES,
  ...ADMIN_CITY_ROUTES,
  ...ADMIN_ORDER_ROUTES,
  ...ADMIN_MONEY_ROUTES,
  ...AUDIT_ROUTES,
};

export type Contract = typeof CONTRACT;
export type RouteKey = keyof Contract;

type PathParameterName<Key extends string> = Key extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PathParameterName<Rest>
  : never;

type RoutePart<Key extends RouteKey, Part extends string> =
  Contract[Key] extends Record<Part, infer Schema extends TSchema> ? Static<Schema> : undefined;

export type RouteParams<Key extends RouteKey> = Record<PathParameterName<Key>, string>;
export type RouteQuery<Key extends RouteKey> = RoutePart<Key, 'query'>;
export type RouteBody<Key extends RouteKey> = RoutePart<Key, 'body'>;
export type RouteResponse<Key extends RouteKey> = RoutePart<Key, 'response'>;

/** The property is omitted if the route lacks that part, and optional if the part has no required field. */
type InputPart<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Partial<Value> extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

/** What a client supplies to call a route. */
export type RouteInput<Key extends RouteKey> = InputPart<'params', RouteParams<Key>> &
  InputPart<'query', RouteQuery<Key>> &
  (Contract[Key] extends { binaryBody: object } ? { body: Uint8Array } : InputPart<'body', RouteBody<Key>>);

/** A rest-parameter tuple that makes the input optional when the route requires none. */
export type RouteArguments<Key extends RouteKey, Extra = unknown> =
  Partial<RouteInput<Key>> extends RouteInput<Key>
    ? [input?: RouteInput<Key> & Extra]
    : [input: RouteInput<Key> & Extra];
