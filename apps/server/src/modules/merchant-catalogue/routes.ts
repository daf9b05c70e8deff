import { randomUUID } from 'node:crypto';
import { getActorMerchantId } from '../../actor.ts';
import { buildSinglePage } from '../../db/pagination.ts';
import type { RouteHandlers } from '../../http/route-handlers.ts';
import { listMerchantItems } from '../catalogue/list-items.ts';
import { storeMerchantImage } from '../media/merchant-images.ts';
import { getOwnMerchant } from '../merchants/merchant-queries.ts';
import { runCatalogueCommand } from './catalogue-command.ts';
import { createItem, deleteItem, getItemView, updateItem } from './items.ts';
import { createSection, deleteSection, getSection, listSectionsWithCounts, updateSection } from './sections.ts';

export const MERCHANT_CATALOGUE_HANDLERS = {
  'GET /merchant/sections': async ({ context, actor }) =>
    buildSinglePage(await listSectionsWithCounts(context.db, getActorMerchantId(actor))),
  async 'POST /merchant/sections'(request) {
    const { id = randomUUID(), name } = request.body;
    const { resourceId } = await runCatalogueCommand(request, id, (transaction) =>
      createSection(transaction, { id, name }),
    );
    return getSection(request.context.db, getActorMerchantId(request.actor), resourceId);
  },
  async 'PATCH /merchant/sections/{sectionId}'(request) {
    const { sectionId } = request.params;
    await runCatalogueCommand(request, sectionId, (transaction) => updateSection(transaction, sectionId, request.body));
    return getSection(request.context.db, getActorMerchantId(request.actor), sectionId);
  },
  async 'DELETE /merchant/sections/{sectionId}'(request) {
    const { sectionId } = request.params;
    await runCatalogueCommand(request, sectionId, (transaction) => deleteSection(transaction, sectionId));
    return {};
  },
  'GET /merchant/items': async ({ context: { db }, actor, query }) =>
    listMerchantItems(db, await getOwnMerchant(db, actor), query),
  'GET /merchant/items/{itemId}': ({ context, actor, params }) =>
    getItemView(context.db, getActorMerchantId(actor), params.itemId),
  async 'POST /merchant/items'(request) {
    const { id = randomUUID() } = request.body;
    const { resourceId } = await runCatalogueCommand(request, id, (transaction) =>
      createItem(transaction, id, request.body),
    );
    return getItemView(request.context.db, getActorMerchantId(request.actor), resourceId);
  },
  async 'PATCH /merchant/items/{itemId}'(request) {
    const { itemId } = request.params;
    await runCatalogueCommand(request, itemId, (transaction) => updateItem(transaction, itemId, request.body));
    return getItemView(request.context.db, getActorMerchantId(request.actor), itemId);
  },
  async 'DELETE /merchant/items/{itemId}'(request) {
    const { itemId } = request.params;
    await runCatalogueCommand(request, itemId, (transaction) => deleteItem(transaction, itemId));
    return {};
  },
  'POST /merchant/images': ({ context, actor, body }) => storeMerchantImage(context, getActorMerchantId(actor), body),
} satisfies Partial<RouteHandlers>;
