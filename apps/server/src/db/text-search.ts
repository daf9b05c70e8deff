import { sql, type RawBuilder, type SqlBool } from 'kysely';

const MAX_SEARCH_TERMS = 6;

/**
 * True if `column`, which holds `normalize_search_text` output, contains every word of `searchText`, ignoring case
 * and accents. LIKE wildcards in the words are matched literally.
 */
export function buildSearchCondition(
  column: string | RawBuilder<unknown>,
  searchText: string | undefined,
): RawBuilder<SqlBool> {
  const terms = searchText?.match(/\S+/g)?.slice(0, MAX_SEARCH_TERMS);
  if (!terms) return sql`true`;
  const target = typeof column === 'string' ? sql.ref(column) : column;
  const conditions = terms.map(
    (term) =>
      sql`${target} LIKE '%' || regexp_replace(normalize_search_text(${term}), '[%_\\\\]', '\\\\\\&', 'g') || '%'`,
  );
  return sql`(${sql.join(conditions, sql` AND `)})`;
}
