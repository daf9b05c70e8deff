import Type, { type Static } from 'typebox';
import { PLACE_KINDS } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import { ADMIN_ACTION, AdminListQuery, CountryQuery } from './audit.ts';
import { CountrySchema, createEnum, createNullable, createPage, createText, Id, POINT_FIELDS } from './primitives.ts';
import { ADMIN, SIGNED_IN, type RouteDefinitions } from './route.ts';

const ImportedPlace = Type.Object({ id: Id, text: Type.String(), kind: createEnum(PLACE_KINDS), ...POINT_FIELDS });
export type ImportedPlace = Static<typeof ImportedPlace>;

export const PLACE_ROUTES = {
  'GET /places': {
    summary: 'Search the imported places, preferring those near a point',
    roles: SIGNED_IN,
    query: Type.Object({ country: CountrySchema, search: createText(LIMITS.searchLength), ...POINT_FIELDS }),
    response: createPage(ImportedPlace),
  },
  'GET /places/nearest': {
    summary: 'Get the imported place that names a point',
    roles: SIGNED_IN,
    query: Type.Object({ country: CountrySchema, ...POINT_FIELDS }),
    response: Type.Object({ place: createNullable(ImportedPlace, 'Null if none is nearer than a bundled place') }),
  },
  'GET /admin/places': {
    summary: 'List imported places',
    roles: ADMIN,
    query: AdminListQuery,
    response: createPage(ImportedPlace),
  },
  'POST /admin/places/import': {
    summary: 'Import a JSON, CSV or xlsx file of places, all or nothing. `country` applies to rows that have none.',
    roles: ADMIN,
    query: CountryQuery,
    binaryBody: { maxBytes: LIMITS.spreadsheetBytes },
    response: ADMIN_ACTION.response,
  },
  'DELETE /admin/places/{placeId}': { ...ADMIN_ACTION, summary: 'Delete an imported place' },
} as const satisfies RouteDefinitions;
