import type { Database, Row } from '../../db/database.ts';
import { listSections } from '../merchant-catalogue/sections.ts';
import type { ItemValues } from './columns.ts';

export interface CatalogueItem extends ItemValues {
  id: string;
  sectionId: string;
  section: string;
}

export interface Catalogue {
  sections: Row<'sections'>[];
  /** In display order. */
  items: CatalogueItem[];
}

export function listCatalogueItems(db: Database, merchantId: string): Promise<CatalogueItem[]> {
  return db
    .selectFrom('items')
    .innerJoin('sections', 'sections.id', 'items.sectionId')
    .select(['items.id', 'sectionId', 'sections.name as section', 'items.name', 'price', 'description'])
    .select(['inStock', 'ageRestricted', 'optionGroups', 'options'])
    .where('sections.merchantId', '=', merchantId)
    .orderBy('sections.sortIndex')
    .orderBy('items.sortIndex')
    .execute();
}

export async function loadCatalogue(db: Database, merchantId: string): Promise<Catalogue> {
  return { sections: await listSections(db, merchantId), items: await listCatalogueItems(db, merchantId) };
}
