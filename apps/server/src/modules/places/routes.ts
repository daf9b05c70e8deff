import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { findNearestImportedPlace, searchImportedPlaces } from './place-queries.ts';

export const PLACE_HANDLERS = {
  'GET /places': async ({ context, query }) => buildSinglePage(await searchImportedPlaces(context.db, query)),
  'GET /places/nearest': async ({ context, query }) => ({
    place: await findNearestImportedPlace(context.db, { point: query, country: query.country }),
  }),
} satisfies Partial<RouteHandlers>;
