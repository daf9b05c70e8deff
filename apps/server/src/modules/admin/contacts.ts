import type { Contact } from '@superapp/domain/contract/admin-partners.ts';
import { COUNTRY_CODES } from '@superapp/domain/countries.ts';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/generated/schema.ts';
import { buildSearchCondition } from '../../db/text-search.ts';

export function selectContacts(db: Database): SelectQueryBuilder<DB, 'users', Contact> {
  return db.selectFrom('users').select(['id', 'name', 'phone', 'email']);
}

export function selectUserName(userIdColumn: string): RawBuilder<string | null> {
  return sql`(SELECT name FROM users WHERE users.id = ${sql.ref(userIdColumn)})`;
}

/** Matches the name, e-mail or phone of `users`, or `otherText`. The punctuation of a phone number is ignored. */
export function buildContactSearchCondition(
  search: string | undefined,
  otherText: RawBuilder<unknown>,
): RawBuilder<SqlBool> {
  const searchText = search && /^[+\d\s().-]+$/.test(search) ? search.replace(/\D/g, '') : search;
  return buildSearchCondition(
    sql`normalize_search_text(concat_ws(' ', users.name, users.phone, users.email, ${otherText}))`,
    searchText,
  );
}

/** A phone number without a calling code is read in the numbering plan of each country. */
export async function findUserIdsByContact(db: Database, search: string): Promise<string[]> {
  const phones = COUNTRY_CODES.map((country) => parsePhoneNumberFromString(search, country)?.number ?? '');
  const users = await db
    .selectFrom('users')
    .select('id')
    .where(({ or, eb }) => or([eb('phone', 'in', phones), eb('email', '=', search.toLowerCase())]))
    .execute();
  return users.map(({ id }) => id);
}
