import type { Item } from '@superapp/domain/contract/catalogue.ts';
import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import { moveSection } from '@superapp/domain/sections.ts';
import type { QueuedWrite } from '../../api/queued-write.ts';
import { applyChanges } from '../own-merchant/apply-changes.ts';

/** The optimistic update of the section list for a queued `write`. */
export function applySectionWrite(sections: OwnSection[], write: QueuedWrite): OwnSection[] {
  switch (write.routeKey) {
    case 'POST /merchant/sections': {
      const { id = write.id, name } = write.input.body;
      return sections.some((section) => section.id === id) ? sections : [...sections, { id, name, itemCount: 0 }];
    }
    case 'PATCH /merchant/sections/{sectionId}': {
      const { sectionId } = write.input.params;
      const { name, index } = write.input.body ?? {};
      const renamedSections = sections.map((section) =>
        section.id === sectionId && name ? { ...section, name } : section,
      );
      return index === undefined ? renamedSections : moveSection(renamedSections, sectionId, index);
    }
    case 'DELETE /merchant/sections/{sectionId}':
      return sections.filter(({ id }) => id !== write.input.params.sectionId);
    default:
      return sections;
  }
}

export interface OwnItem extends Omit<Item, 'merchantId' | 'section' | 'currency'> {
  writeStatus?: QueuedWrite['status'];
}

export const BLANK_ITEM: OwnItem = {
  id: '',
  sectionId: '',
  name: '',
  description: '',
  price: 0,
  inStock: true,
  ageRestricted: false,
  imageUrl: null,
  optionGroups: [],
  options: [],
};

/** The optimistic update of an item list for a queued `write`. */
export function applyItemWrite(items: OwnItem[], write: QueuedWrite): OwnItem[] {
  const writeStatus = write.status;
  switch (write.routeKey) {
    case 'POST /merchant/items': {
      const newItem = applyChanges({ ...BLANK_ITEM, writeStatus }, write.input.body);
      return items.some(({ id }) => id === newItem.id) ? items : [newItem, ...items];
    }
    case 'PATCH /merchant/items/{itemId}':
      return items.map((item) =>
        item.id === write.input.params.itemId ? applyChanges({ ...item, writeStatus }, write.input.body) : item,
      );
    case 'DELETE /merchant/items/{itemId}':
      return items.filter(({ id }) => id !== write.input.params.itemId);
    case 'DELETE /merchant/sections/{sectionId}':
      return items.filter(({ sectionId }) => sectionId !== write.input.params.sectionId);
    default:
      return items;
  }
}
