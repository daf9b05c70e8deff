import type { Item } from '@superapp/domain/contract/catalogue.ts';
import type { RouteBody } from '@superapp/domain/contract/index.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { findOptionSetProblem, type ItemOptionSet } from '@superapp/domain/item-options.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import type { RawBuilder } from 'kysely';
import { encodeJson, type Database } from '../../db/database.ts';
import { buildItemView } from '../catalogue/list-items.ts';
import { lockMerchantImage } from '../media/merchant-images.ts';
import {
  assertWithinLimit,
  createIdInUseError,
  createNotInCatalogueError,
  type CatalogueTransaction,
} from './catalogue-command.ts';
import { getSection } from './sections.ts';

type ItemChanges = RouteBody<'PATCH /merchant/items/{itemId}'>;
type ItemColumns = Omit<ItemChanges, keyof ItemOptionSet> & { [Name in keyof ItemOptionSet]: RawBuilder<Item[Name]> };

export async function getItemView(db: Database, merchantId: string, itemId: string): Promise<Item> {
  const item = await db
    .selectFrom('items')
    .innerJoin('sections', 'sections.id', 'items.sectionId')
    .innerJoin('merchants', 'merchants.id', 'items.merchantId')
    .selectAll('items')
    .select(['sections.name as section', 'country'])
    .where(({ and }) => and({ 'items.id': itemId, 'items.merchantId': merchantId }))
    .executeTakeFirstOrThrow(() => createNotInCatalogueError('itemId', itemId));
  return buildItemView(item, getCountry(item.country).currency);
}

/** Checks the references and options of `changes`, and converts them to column values. */
async function buildItemColumns(
  transaction: CatalogueTransaction,
  changes: ItemChanges,
  currentOptionSet: Pick<Item, keyof ItemOptionSet>,
): Promise<ItemColumns> {
  const { db, merchantId } = transaction;
  const { optionGroups, options } = { ...currentOptionSet, ...changes };
  const problem = (changes.optionGroups ?? changes.options) && findOptionSetProblem({ optionGroups, options });
  if (problem) throw new DomainError('invalid_input', problem, { field: 'optionGroups' });
  if (changes.sectionId) await getSection(db, merchantId, changes.sectionId);
  await lockMerchantImage(transaction, merchantId, changes.imageId);
  return {
    ...changes,
    name: changes.name?.trim(),
    description: changes.description?.trim(),
    optionGroups: encodeJson(optionGroups),
    options: encodeJson(options),
  };
}

export async function createItem(
  transaction: CatalogueTransaction,
  id: string,
  fields: RouteBody<'POST /merchant/items'>,
): Promise<void> {
  const { db, merchantId } = transaction;
  const { sectionId, name, price } = fields;
  const { itemCount } = await db
    .selectFrom('items')
    .select(({ fn }) => fn.countAll<number>().as('itemCount'))
    .where('merchantId', '=', merchantId)
    .executeTakeFirstOrThrow();
  assertWithinLimit('items', itemCount + 1, LIMITS.itemsPerMerchant);
  const columns = await buildItemColumns(transaction, fields, { optionGroups: [], options: [] });
  await db
    .insertInto('items')
    .values({ ...columns, id, merchantId, sectionId, name: name.trim(), price })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => createIdInUseError(id));
}

export async function updateItem(transaction: CatalogueTransaction, id: string, changes: ItemChanges): Promise<void> {
  const { db, merchantId } = transaction;
  const columns = await buildItemColumns(transaction, changes, await getItemView(db, merchantId, id));
  await db.updateTable('items').set(columns).where('id', '=', id).execute();
}

export async function deleteItem({ db, merchantId }: CatalogueTransaction, id: string): Promise<void> {
  await db
    .deleteFrom('items')
    .where(({ and }) => and({ id, merchantId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotInCatalogueError('itemId', id));
}
