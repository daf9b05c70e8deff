import { PRICE_RANGE } from '@superapp/domain/amount-rules.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { createMoneyRule, createOptionalTextRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { listGroupOptions } from '@superapp/domain/item-options.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import Joi from 'joi';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useServices } from '../../platform/services.ts';
import { useAppForm, type AppForm } from '../../ui/use-app-form.ts';
import { useCatalogueWrite } from './catalogue-commands.ts';
import type { GroupWithOptions } from './option-group-sheet.tsx';
import type { OwnItem } from './pending-changes.ts';

interface ItemInput extends Pick<OwnItem, 'sectionId' | 'name' | 'description' | 'ageRestricted'> {
  price: string;
  /** Undefined while the image is unchanged. */
  imageId?: string | null;
  groups: GroupWithOptions[];
}

type ItemOutput = Omit<ItemInput, 'price'> & { price: number };
export type ItemControl = Control<ItemInput, unknown, ItemOutput>;

function convertToInput(item: OwnItem): ItemInput {
  const { sectionId, name, description, ageRestricted } = item;
  const groups = item.optionGroups.map((group) => ({ ...group, options: listGroupOptions(item, group) }));
  return { sectionId, name, description, ageRestricted, groups, price: item.id ? formatDecimalAmount(item.price) : '' };
}

/** An item without an id is new. Only changed fields are sent, so that concurrent edits of other fields are kept. */
export function useItemForm(
  item: OwnItem,
  currency: Currency,
  onSaved: () => void,
): AppForm<ItemInput, ItemOutput> & { draftKey: string; savedInput: ItemInput } {
  const { createUuid } = useServices();
  const writeCatalogue = useCatalogueWrite();
  const [initialItem] = useState(item);
  const draftKey = `item.${item.id}`;
  const savedInput = convertToInput(initialItem);
  const form = useAppForm<ItemInput, ItemOutput>({
    schema: Joi.object<ItemOutput>({
      sectionId: Joi.string().required(),
      name: createTextRule(LIMITS.nameLength),
      description: createOptionalTextRule(LIMITS.descriptionLength).default(''),
      price: createMoneyRule(currency, PRICE_RANGE),
    }).unknown(),
    defaultValues: savedInput,
    draftKey,
    async onSubmit({ groups, ...values }) {
      const fields = {
        ...values,
        optionGroups: groups.map(({ options, ...group }) => group),
        options: groups.flatMap(({ options }) => options),
      };
      const record = { id: item.id || createUuid(), name: values.name };
      const changedEntries = Object.entries(fields).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialItem[name as keyof OwnItem]),
      );
      await (item.id
        ? writeCatalogue('PATCH /merchant/items/{itemId}', record, {
            params: { itemId: item.id },
            body: Object.fromEntries(changedEntries),
          })
        : writeCatalogue('POST /merchant/items', record, { body: { ...fields, id: record.id } }));
      onSaved();
    },
  });
  return { ...form, draftKey, savedInput };
}
