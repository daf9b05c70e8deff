import type { AdminListQuery } from '@superapp/domain/contract/audit.ts';
import type { ImportedPlace } from '@superapp/domain/contract/places.ts';
import type { Page } from '@superapp/domain/contract/primitives.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import { encodeJson, type Database } from '../../../db/database.ts';
import { fetchPageBySequence } from '../../../db/pagination.ts';
import { buildSearchCondition } from '../../../db/text-search.ts';
import { acquireNamedLock } from '../../../transaction.ts';
import type { AdminActions } from '../admin-action.ts';

export function listImportedPlaces(db: Database, query: AdminListQuery): Promise<Page<ImportedPlace>> {
  const places = db
    .selectFrom('places')
    .selectAll()
    .where('country', '=', query.country)
    .where(buildSearchCondition('searchText', query.search));
  return fetchPageBySequence(places, 'sequence', query, (place) => place);
}

export const PLACE_ACTIONS = {
  async 'POST /admin/places/import'({ db }, { query: { country }, body }) {
    // The text decoder loads on first use, like the spreadsheet parsers.
    const { readPlaceFile } = await import('../../places/read-place-file.ts');
    const places = await readPlaceFile(body, country);
    await acquireNamedLock({ db }, 'place_import');
    const { numAffectedRows } = await sql`
      INSERT INTO places (country, text, kind, lat, lng, population)
      SELECT country, text, kind, lat, lng, population FROM jsonb_populate_recordset(NULL::places, ${encodeJson(places)})
      ON CONFLICT (lat, lng, country, text) DO UPDATE SET kind = excluded.kind, population = excluded.population
        WHERE (places.kind, places.population) <> (excluded.kind, excluded.population)`.execute(db);
    // Prepared lookups that were planned for a smaller table are planned again.
    if (numAffectedRows) await sql`ANALYZE places`.execute(db);
    return { action: 'places_imported', country, rowCount: Number(numAffectedRows) };
  },

  async 'DELETE /admin/places/{placeId}'({ db }, { params: { placeId } }) {
    const { country, text } = await db
      .deleteFrom('places')
      .where('id', '=', placeId)
      .returning(['country', 'text'])
      .executeTakeFirstOrThrow(() => new DomainError('not_found', `placeId=${placeId} does not exist`));
    return { action: 'place_deleted', country, recordId: placeId, label: text };
  },
} satisfies Partial<AdminActions>;
