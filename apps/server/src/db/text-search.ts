import { sql, type RawBuilder, type SqlBool } from 'kysely';

const MAX_SEARCH_TERMS = 6;

/**
 * True if `column`, which holds `normalize_search_text` output, contains every word of `searchText`, ignoring case
 * and accents. LIKE wildcards in the words are matched literally. A subquery that runs once per merchant or section
 * must turn `usesIndex` off, or the planner may scan the whole trigram index on each run.
 */
export function buildSearchCondition(
  column: string | RawBuilder<unknown>,
  searchText: string | undefined,
  { usesIndex = true } = {},
): RawBuilder<SqlBool> {
  const terms = searchText?.match(/\S+/g)?.slice(0, MAX_SEARCH_TERMS);
  if (!terms) return sql`true`;
  const expression = typeof column === 'string' ? sql.ref(column) : column;
  const operand = usesIndex ? expression : sql`(${expression} || '')`;
  const conditions = terms.map(
    (term) =>
      sql`${operand} LIKE '%' || regexp_replace(normalize_search_text(${term}), '[%_\\\\]', '\\\\\\&', 'g') || '%'`,
  );
  return sql`(${sql.join(conditions, sql` AND `)})`;
}
