import Type, { type Static } from 'typebox';
import { IMPORT_ERROR_CODES } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { Item, ItemOptions, OptionGroups, Section } from './catalogue.ts';
import {
  Amount,
  createBlankableText,
  createEnum,
  createInput,
  createNullable,
  createPage,
  createText,
  Empty,
  Id,
  LanguageSchema,
  NullableId,
  OptionalSearch,
  PAGE_QUERY_FIELDS,
} from './primitives.ts';
import { MERCHANT_STAFF, type RouteDefinitions } from './route.ts';

const STAFF_COMMAND = { roles: MERCHANT_STAFF, isIdempotent: true } as const;
const Name = createText(LIMITS.nameLength);
const CSV_DOWNLOAD = {
  roles: MERCHANT_STAFF,
  query: Type.Object({ language: Type.Optional(LanguageSchema) }),
  response: 'binary',
} as const;

const OwnSection = Type.Object({ ...Section.properties, itemCount: Type.Integer() });
export type OwnSection = Static<typeof OwnSection>;

const OPTIONAL_ITEM_FIELDS = {
  description: Type.Optional(createBlankableText(LIMITS.descriptionLength)),
  inStock: Type.Optional(Type.Boolean()),
  ageRestricted: Type.Optional(Type.Boolean()),
  imageId: Type.Optional(NullableId),
  optionGroups: Type.Optional(OptionGroups),
  options: Type.Optional(ItemOptions),
};

const ImportError = Type.Object({
  row: Type.Integer({ description: 'As a spreadsheet application numbers it' }),
  column: Type.String({ description: "The column's title in the file. Empty if the error concerns the whole row." }),
  code: createEnum(IMPORT_ERROR_CODES),
  value: Type.String({ description: "The beginning of the cell's text" }),
  limit: Type.Optional(Type.Integer()),
  otherRow: Type.Optional(Type.Integer({ description: 'The earlier row of a `duplicate`' })),
});
export type ImportError = Static<typeof ImportError>;

const ImportResult = Type.Object({
  createdCount: Type.Integer(),
  updatedCount: Type.Integer(),
  unchangedCount: Type.Integer(),
  errorCount: Type.Integer(),
  errors: Type.Array(ImportError, { description: `The first ${LIMITS.importReportRows}` }),
  changes: Type.Array(
    Type.Object({
      row: Type.Integer(),
      section: Type.String(),
      name: Type.String(),
      price: Amount,
      previousPrice: createNullable(Amount, 'Null for a new item'),
    }),
    { description: `The first ${LIMITS.importReportRows} new or changed items` },
  ),
  ignoredColumns: Type.Array(Type.String()),
});
export type ImportResult = Static<typeof ImportResult>;

export const MERCHANT_CATALOGUE_ROUTES = {
  'GET /merchant/sections': {
    summary: 'List all sections, including empty ones',
    roles: MERCHANT_STAFF,
    response: createPage(OwnSection),
  },
  'POST /merchant/sections': {
    summary: 'Append a section. The caller may choose its `id`.',
    body: createInput({ id: Type.Optional(Id), name: Name }),
    response: Section,
    ...STAFF_COMMAND,
  },
  'PATCH /merchant/sections/{sectionId}': {
    summary: 'Rename a section, or move it to a zero-based `index`',
    body: createInput({
      name: Type.Optional(Name),
      index: Type.Optional(Type.Integer({ minimum: 0, maximum: LIMITS.sectionsPerMerchant })),
    }),
    response: Section,
    ...STAFF_COMMAND,
  },
  'DELETE /merchant/sections/{sectionId}': {
    summary: 'Delete a section and its items',
    response: Empty,
    ...STAFF_COMMAND,
  },
  'GET /merchant/items': {
    summary: 'List or search items in section order',
    roles: MERCHANT_STAFF,
    query: Type.Object({ sectionId: Type.Optional(Id), search: OptionalSearch, ...PAGE_QUERY_FIELDS }),
    response: createPage(Item),
  },
  'GET /merchant/items/{itemId}': { summary: 'Get an item', roles: MERCHANT_STAFF, response: Item },
  'POST /merchant/items': {
    summary: 'Append an item to a section. The caller may choose its `id`.',
    body: createInput({ id: Type.Optional(Id), sectionId: Id, name: Name, price: Amount, ...OPTIONAL_ITEM_FIELDS }),
    response: Item,
    ...STAFF_COMMAND,
  },
  'PATCH /merchant/items/{itemId}': {
    summary: 'Change the given fields of an item',
    body: createInput({
      sectionId: Type.Optional(Id),
      name: Type.Optional(Name),
      price: Type.Optional(Amount),
      ...OPTIONAL_ITEM_FIELDS,
    }),
    response: Item,
    ...STAFF_COMMAND,
  },
  'DELETE /merchant/items/{itemId}': {
    summary: 'Delete an item. Orders keep their copy.',
    response: Empty,
    ...STAFF_COMMAND,
  },
  'POST /merchant/images': {
    summary: 'Upload a public JPEG, PNG or WebP image, for use as the `imageId` of an item or of the merchant',
    roles: MERCHANT_STAFF,
    binaryBody: { maxBytes: LIMITS.photoBytes },
    response: Type.Object({ id: Id }),
  },
  'POST /merchant/items/import': {
    summary:
      'Create and update items from a CSV or xlsx file, all or nothing. `dryRun` writes nothing and lists row errors in the result; otherwise they are in `details.errors` of a 422.',
    roles: MERCHANT_STAFF,
    query: Type.Object({ dryRun: Type.Optional(Type.Boolean()) }),
    binaryBody: { maxBytes: LIMITS.spreadsheetBytes },
    response: ImportResult,
  },
  'GET /merchant/items/export': { summary: 'Download the catalogue as an importable CSV file', ...CSV_DOWNLOAD },
  'GET /merchant/items/template': { summary: 'Download an example of an importable CSV file', ...CSV_DOWNLOAD },
} as const satisfies RouteDefinitions;
