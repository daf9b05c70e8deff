import type { CountryCode } from '@superapp/domain/countries.ts';

/** `courier` rides a motorcycle, and `driver` drives a standard car. */
export const DEMO_ROLES = ['customer', 'merchant', 'courier', 'driver', 'admin'] as const;
export type DemoRole = (typeof DEMO_ROLES)[number];

/** One admin serves every country. */
export function getDemoEmail(role: DemoRole, country: CountryCode): string {
  return role === 'admin' ? 'admin@example.com' : `${role}.${country.toLowerCase()}@example.com`;
}
