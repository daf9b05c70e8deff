import type { TObject, TSchema } from 'typebox';
import { USER_ROLES, type UserRole } from '../enums.ts';

export const SIGNED_IN = USER_ROLES;
export const COURIER = ['courier'] as const;
export const MERCHANT_STAFF = ['merchant_staff'] as const;
export const ADMIN = ['admin'] as const;

/**
 * One route. Its key in the contract is `METHOD /path`, and each `{name}` in the path is a UUID parameter.
 */
export interface RouteDefinition {
  summary: string;
  roles: readonly UserRole[] | 'public';
  query?: TObject;
  body?: TSchema;
  /** The body is passed to the handler unparsed, whatever its content type. */
  binaryBody?: { maxBytes: number };
  response: TSchema | 'binary';
  /** The route honours the `Idempotency-Key` header. */
  isIdempotent?: true;
}

export type RouteDefinitions = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteDefinition>;
