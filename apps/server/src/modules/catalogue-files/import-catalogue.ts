import type { ImportResult } from '@superapp/domain/contract/merchant-catalogue.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { sql } from 'kysely';
import type { RouteRequest } from '../../http/route-handlers.ts';
import { readSpreadsheet } from '../../spreadsheets/read-spreadsheet.ts';
import { runCatalogueCommand, type CatalogueTransaction } from '../merchant-catalogue/catalogue-command.ts';
import { appendSections } from '../merchant-catalogue/sections.ts';
import { getOwnMerchant } from '../merchants/merchant-queries.ts';
import { CATALOGUE_COLUMNS } from './columns.ts';
import { loadCatalogue, type CatalogueItem } from './load-catalogue.ts';
import { planImport } from './plan-import.ts';

/** One statement for any number of items. New items receive their sort index in array order. */
async function upsertItems({ db, merchantId }: CatalogueTransaction, items: readonly CatalogueItem[]): Promise<void> {
  if (items.length === 0) return;
  await sql`
    INSERT INTO items (merchant_id, id, section_id, name, description, price, in_stock, age_restricted, option_groups, options)
    SELECT ${merchantId}::uuid, item.* FROM json_to_recordset(${JSON.stringify(items)}::json) AS item (
      id uuid, "sectionId" uuid, name text, description text, price bigint,
      "inStock" boolean, "ageRestricted" boolean, "optionGroups" jsonb, options jsonb)
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, description = excluded.description, price = excluded.price, in_stock = excluded.in_stock,
      age_restricted = excluded.age_restricted, option_groups = excluded.option_groups, options = excluded.options
  `.execute(db);
}

function assertNoRowErrors({ errorCount, errors }: ImportResult): void {
  const [firstError] = errors;
  if (!firstError) return;
  const { row, column, code, value } = firstError;
  throw new DomainError(
    'import_rows_invalid',
    `Nothing was imported: errorCount=${errorCount}; the first is ${code} at row=${row}, column=${column}, value=${value}`,
    { field: 'body', errors },
  );
}

export async function importCatalogue(request: RouteRequest<'POST /merchant/items/import'>): Promise<ImportResult> {
  const { context, actor, query, body } = request;
  const merchant = await getOwnMerchant(context.db, actor);
  const { currency } = getCountry(merchant.country);
  const spreadsheet = await readSpreadsheet(body, CATALOGUE_COLUMNS);
  if (query.dryRun)
    return (await planImport(spreadsheet, await loadCatalogue(context.db, merchant.id), currency)).result;

  const { result } = await runCatalogueCommand(request, merchant.id, async (transaction) => {
    const catalogue = await loadCatalogue(transaction.db, merchant.id);
    const plan = await planImport(spreadsheet, catalogue, currency);
    assertNoRowErrors(plan.result);
    await appendSections(transaction, catalogue.sections, plan.newSections);
    await upsertItems(transaction, plan.items);
    return plan.result;
  });
  // The route takes no idempotency key, so the command is never a replay.
  return result as ImportResult;
}
