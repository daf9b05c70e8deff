import { COUNTRY_CODES, type CountryCode } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { EMAIL_RULE } from '@superapp/domain/field-rules.ts';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createHmac } from 'node:crypto';
import type { ServerContext, Transaction } from '../../context.ts';

/** Where a sign-in code goes. `kind` is also the column of `users` that stores `address`. */
export interface Destination {
  kind: 'phone' | 'email';
  /** E.164, or a lowercase e-mail address. */
  address: string;
}

export interface DestinationInput {
  phone?: string;
  email?: string;
  /** The numbering plan of a phone number that has no calling code. */
  country?: CountryCode | null;
}

function normalizePhone(phone: string, defaultCountry: CountryCode | undefined): string {
  const phoneNumber = parsePhoneNumberFromString(phone, defaultCountry);
  if (!phoneNumber?.isValid() || phoneNumber.ext) {
    throw new DomainError('invalid_phone', `phone is not a valid number (country=${defaultCountry ?? 'none'})`, {
      field: 'phone',
    });
  }
  // DO and JM share +1 with other countries, so the allowlist uses the parsed country and not the calling code.
  if (!COUNTRY_CODES.some((code) => code === phoneNumber.country)) {
    throw new DomainError('country_not_supported', `phone belongs to unsupported country=${phoneNumber.country}`, {
      field: 'phone',
    });
  }
  return phoneNumber.number;
}

export function parseDestination({ phone, email, country }: DestinationInput): Destination {
  if ((phone === undefined) === (email === undefined)) {
    throw new DomainError('invalid_input', 'Exactly one of phone and email is required', { field: 'phone' });
  }
  if (phone !== undefined) return { kind: 'phone', address: normalizePhone(phone, country ?? undefined) };
  const result = EMAIL_RULE.validate(email);
  if (result.error) throw new DomainError('invalid_email', 'email is not a valid address', { field: 'email' });
  return { kind: 'email', address: result.value };
}

export function createKeyedHash(
  { config }: ServerContext,
  purpose: 'destination' | 'code' | 'ip',
  value: string,
): string {
  return createHmac('sha256', config.hashSecret).update(`${purpose}:${value}`).digest('base64url');
}

/** Returns when the block on a deleted account's destination ends, or undefined if it is not blocked. */
export async function findDeletionBlockEnd(
  { context, db, now }: Transaction,
  { address }: Destination,
): Promise<Date | undefined> {
  const deletion = await db
    .selectFrom('deletedDestinations')
    .select('expiresAt')
    .where('destinationHash', '=', createKeyedHash(context, 'destination', address))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return deletion?.expiresAt;
}
