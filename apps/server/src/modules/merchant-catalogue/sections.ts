import type { Section } from '@superapp/domain/contract/catalogue.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { isSectionNameTaken, moveSection } from '@superapp/domain/sections.ts';
import { sql } from 'kysely';
import type { Database, Row } from '../../db/database.ts';
import {
  assertWithinLimit,
  createIdInUseError,
  createNotInCatalogueError,
  type CatalogueTransaction,
} from './catalogue-command.ts';

export function listSections(db: Database, merchantId: string): Promise<Row<'sections'>[]> {
  return db.selectFrom('sections').selectAll().where('merchantId', '=', merchantId).orderBy('sortIndex').execute();
}

export function listSectionsWithCounts(db: Database, merchantId: string): Promise<OwnSection[]> {
  return db
    .selectFrom('sections')
    .select(['id', 'name', sql<number>`(SELECT count(*) FROM items WHERE section_id = sections.id)`.as('itemCount')])
    .where('merchantId', '=', merchantId)
    .orderBy('sortIndex')
    .execute();
}

export function getSection(db: Database, merchantId: string, id: string): Promise<Section> {
  return db
    .selectFrom('sections')
    .select(['id', 'name'])
    .where(({ and }) => and({ id, merchantId }))
    .executeTakeFirstOrThrow(() => createNotInCatalogueError('sectionId', id));
}

function assertNameAvailable(sections: readonly Section[], section: Section): void {
  if (isSectionNameTaken(sections, section))
    throw new DomainError('section_name_in_use', `Another section has name=${section.name}`, { field: 'name' });
}

/** Inserts `newSections` after `sections`, which are all of the merchant's sections. */
export async function appendSections(
  { db, merchantId }: CatalogueTransaction,
  sections: readonly Row<'sections'>[],
  newSections: readonly Section[],
): Promise<void> {
  const [firstSection] = newSections;
  if (!firstSection) return;
  const firstIndex = (sections.at(-1)?.sortIndex ?? -1) + 1;
  await db
    .insertInto('sections')
    .values(
      newSections.map(({ id, name }, index) => ({ id, name: name.trim(), merchantId, sortIndex: firstIndex + index })),
    )
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdInUseError(firstSection.id));
}

export async function createSection(transaction: CatalogueTransaction, section: Section): Promise<void> {
  const sections = await listSections(transaction.db, transaction.merchantId);
  assertNameAvailable(sections, section);
  assertWithinLimit('sections', sections.length + 1, LIMITS.sectionsPerMerchant);
  await appendSections(transaction, sections, [section]);
}

export async function updateSection(
  { db, merchantId }: CatalogueTransaction,
  id: string,
  { name, index }: RouteBody<'PATCH /merchant/sections/{sectionId}'>,
): Promise<void> {
  const sections = await listSections(db, merchantId);
  if (!sections.some((section) => section.id === id)) throw createNotInCatalogueError('sectionId', id);
  if (name !== undefined) {
    assertNameAvailable(sections, { id, name });
    await db.updateTable('sections').set({ name: name.trim() }).where('id', '=', id).execute();
  }
  if (index !== undefined) {
    const orderedIds = moveSection(sections, id, index).map((section) => section.id);
    await db
      .updateTable('sections')
      .set({ sortIndex: sql`array_position(${orderedIds}::uuid[], id) - 1` })
      .where('merchantId', '=', merchantId)
      .execute();
  }
}

export async function deleteSection({ db, merchantId }: CatalogueTransaction, id: string): Promise<void> {
  await getSection(db, merchantId, id);
  await db.deleteFrom('sections').where('id', '=', id).execute();
}
