import { sql } from 'kysely';

/** Returns `table: text` for every table, in any schema, with a row that contains one of `texts`. */
export async function searchAllTables(db, texts) {
  const matches = [];
  for (const { schema, name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      SELECT DISTINCT needle FROM ${sql.id(schema, name)} AS table_row, unnest(${texts}::text[]) AS needle
      WHERE strpos(lower(table_row::text), lower(needle)) > 0`.execute(db);
    matches.push(...rows.map(({ needle }) => `${name}: ${needle}`));
  }
  return matches;
}
