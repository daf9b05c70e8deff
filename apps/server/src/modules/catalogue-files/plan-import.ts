import type { Section } from '@superapp/domain/contract/catalogue.ts';
import type { ImportResult } from '@superapp/domain/contract/merchant-catalogue.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { normalizeCatalogueName } from '@superapp/domain/sections.ts';
import { randomUUID } from 'node:crypto';
import { cleanCellText, type Spreadsheet } from '../../spreadsheets/read-spreadsheet.ts';
import { yieldPeriodically } from '../../spreadsheets/yield-periodically.ts';
import { assertWithinLimit } from '../merchant-catalogue/catalogue-command.ts';
import { DEFAULT_ITEM_VALUES, formatItemRow, type CatalogueColumn, type ItemValues } from './columns.ts';
import type { Catalogue, CatalogueItem } from './load-catalogue.ts';
import { isTotalRow, parseItemRow } from './parse-item-row.ts';

const REPORTED_VALUE_LENGTH = 60;

export interface ImportPlan {
  result: ImportResult;
  newSections: Section[];
  /** New and changed items, in file order. */
  items: CatalogueItem[];
}

function getNameKey(...names: string[]): string {
  return names.map((name) => normalizeCatalogueName(cleanCellText(name))).join('\n');
}

/** Compares what a file can express, so that an export always counts as unchanged. */
function haveSameCells(first: ItemValues, second: ItemValues): boolean {
  const secondCells = formatItemRow('', second, 'en');
  return formatItemRow('', first, 'en').every(
    (cell, index) => cell === secondCells[index] || cleanCellText(cell) === secondCells[index],
  );
}

/** Matches rows to items by section and name. If several items share both, rows match them in order. */
export async function planImport(
  { rows, titles, ignoredTitles }: Spreadsheet<CatalogueColumn>,
  catalogue: Catalogue,
  currency: Currency,
): Promise<ImportPlan> {
  const sectionsByKey = new Map<string, Section>(
    catalogue.sections.map((section) => [getNameKey(section.name), section]),
  );
  const unmatchedItemsByKey = new Map<string, CatalogueItem[]>();
  for await (const item of yieldPeriodically(catalogue.items)) {
    const key = getNameKey(item.section, item.name);
    if (!unmatchedItemsByKey.get(key)?.push(item)) unmatchedItemsByKey.set(key, [item]);
  }
  const rowNumbersByKey = new Map<string, number>();
  const counts = { createdCount: 0, updatedCount: 0, unchangedCount: 0, errorCount: 0 };
  const result: ImportResult = {
    ...counts,
    errors: [],
    changes: [],
    ignoredColumns: ignoredTitles.slice(0, LIMITS.importReportRows),
  };
  const plan: ImportPlan = { result, newSections: [], items: [] };

  function findOrAddSection(name: string): Section {
    let section = sectionsByKey.get(getNameKey(name));
    if (!section) {
      section = { id: randomUUID(), name };
      sectionsByKey.set(getNameKey(name), section);
      plan.newSections.push(section);
    }
    return section;
  }

  for await (const spreadsheetRow of yieldPeriodically(rows)) {
    if (isTotalRow(spreadsheetRow)) continue;
    const { rowNumber: row, cells } = spreadsheetRow;
    const { section: sectionName = '', name = '' } = cells;
    const key = getNameKey(sectionName, name);
    const currentItem = unmatchedItemsByKey.get(key)?.shift();
    const { values, errors } = parseItemRow(spreadsheetRow, currentItem ?? DEFAULT_ITEM_VALUES, currency);
    const otherRow = rowNumbersByKey.get(key);
    if (otherRow && name && !currentItem) errors.push({ column: 'name', code: 'duplicate', otherRow });
    rowNumbersByKey.set(key, otherRow ?? row);

    for (const { column, ...error } of errors) {
      if (++result.errorCount > LIMITS.importReportRows) continue;
      const [title = '', value = ''] = column ? [titles[column], cells[column]] : [];
      result.errors.push({ ...error, row, column: title, value: value.slice(0, REPORTED_VALUE_LENGTH) });
    }
    if (errors.length > 0) continue;
    if (currentItem && haveSameCells(currentItem, values)) {
      result.unchangedCount += 1;
      continue;
    }

    const { id: sectionId, name: section } = findOrAddSection(sectionName);
    result[currentItem ? 'updatedCount' : 'createdCount'] += 1;
    plan.items.push({ ...values, id: currentItem?.id ?? randomUUID(), sectionId, section });
    if (result.changes.length < LIMITS.importReportRows)
      result.changes.push({ row, section, name, price: values.price, previousPrice: currentItem?.price ?? null });
  }

  assertWithinLimit('sections', catalogue.sections.length + plan.newSections.length, LIMITS.sectionsPerMerchant);
  assertWithinLimit('items', catalogue.items.length + result.createdCount, LIMITS.itemsPerMerchant);
  return plan;
}
