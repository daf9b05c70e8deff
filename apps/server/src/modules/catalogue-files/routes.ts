import { getCountry, type Language } from '@superapp/domain/countries.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import { REFERENCE_AMOUNTS } from '@superapp/domain/regional-settings.ts';
import { getActorMerchantId } from '../../actor.ts';
import type { RawResponse, RouteHandlers } from '../../http/route-handlers.ts';
import { createCsvResponse } from '../../spreadsheets/write-csv.ts';
import { getOwnMerchant } from '../merchants/merchant-queries.ts';
import { CATALOGUE_COLUMNS, formatItemRow } from './columns.ts';
import { importCatalogue } from './import-catalogue.ts';
import { listCatalogueItems } from './load-catalogue.ts';

function createCatalogueFile(fileName: string, language: Language, rows: string[][]): Promise<RawResponse> {
  return createCsvResponse(fileName, [Object.values(CATALOGUE_COLUMNS).map((column) => column[language]), ...rows]);
}

function listExampleRows(language: Language, referenceAmount: number): string[][] {
  const low = formatDecimalAmount(referenceAmount);
  const high = formatDecimalAmount(5 * referenceAmount);
  return {
    en: [
      [
        'Mains',
        'Fried chicken',
        high,
        'With plantain',
        'yes',
        'no',
        `Size [1-1]: Regular; Large +${low} | Extras [0-2]: Cheese +${low}; Avocado +${low}`,
      ],
      ['Drinks', 'Beer', low, '', 'yes', 'yes', ''],
    ],
    es: [
      [
        'Platos',
        'Pollo frito',
        high,
        'Con tajadas',
        'sí',
        'no',
        `Tamaño [1-1]: Normal; Grande +${low} | Extras [0-2]: Queso +${low}; Aguacate +${low}`,
      ],
      ['Bebidas', 'Cerveza', low, '', 'sí', 'sí', ''],
    ],
  }[language];
}

export const CATALOGUE_FILE_HANDLERS = {
  'POST /merchant/items/import': importCatalogue,
  async 'GET /merchant/items/export'({ context, actor, query: { language = 'es' } }) {
    const items = await listCatalogueItems(context.db, getActorMerchantId(actor));
    const rows = items.map((item) => formatItemRow(item.section, item, language));
    return createCatalogueFile('catalogue.csv', language, rows);
  },
  async 'GET /merchant/items/template'({ context, actor, query: { language = 'es' } }) {
    const { currency } = getCountry((await getOwnMerchant(context.db, actor)).country);
    return createCatalogueFile('template.csv', language, listExampleRows(language, REFERENCE_AMOUNTS[currency]));
  },
} satisfies Partial<RouteHandlers>;
