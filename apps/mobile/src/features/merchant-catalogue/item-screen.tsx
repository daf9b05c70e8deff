import type { Currency } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { showTab, useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Columns } from '../../ui/columns.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { DraftNotice } from '../../ui/draft-notice.tsx';
import { FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Card } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder, type QueryState } from '../../ui/states.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useShowErrorToast, useShowToast } from '../../ui/toast.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { FormSwitchField } from '../back-office/setting-fields.tsx';
import { applyChanges } from '../own-merchant/apply-changes.ts';
import { ImageField } from '../own-merchant/image-field.tsx';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { useCatalogueWrite, useSetInStock } from './catalogue-commands.ts';
import { useOwnItem } from './catalogue-queries.ts';
import { OptionGroupsField } from './option-groups-field.tsx';
import { BLANK_ITEM, type OwnItem } from './pending-changes.ts';
import { SectionField } from './section-field.tsx';
import { useCatalogueTexts } from './texts.ts';
import { useItemForm } from './use-item-form.ts';

function ItemEditor({ title, item, currency }: { title: string; item: OwnItem; currency: Currency }): ReactNode {
  const translate = useCatalogueTexts();
  const navigation = useAppNavigation();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const writeCatalogue = useCatalogueWrite();
  const setInStock = useSetInStock();
  const form = useItemForm(item, currency, () => {
    showToast(translate('itemSaved'));
    showTab(navigation, 'Catalogue');
  });
  const { control } = form;
  const { field: imageId } = useController({ control, name: 'imageId' });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('deleteTitle', { name: item.name }),
      message: translate('deleteItemMessage'),
      confirmLabel: translate('deleteItem'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    showTab(navigation, 'Catalogue');
    await writeCatalogue('DELETE /merchant/items/{itemId}', item, { params: { itemId: item.id } });
  }

  return (
    <Screen
      width="medium"
      title={title}
      footer={
        <>
          <DraftNotice draftKey={form.draftKey} onDiscard={() => form.reset(form.savedInput)} />
          <SubmitButton form={form} label={translate('saveItem')} />
        </>
      }
    >
      <Columns>
        <>
          <FormTextField control={control} name="name" label={translate('name')} />
          <FormMoneyField control={control} name="price" label={translate('price')} currency={currency} />
          <FormTextField control={control} name="description" label={translate('description')} multiline />
          <SectionField control={control} />
        </>
        <>
          <ImageField
            label={translate('photo')}
            imageUrl={applyChanges(item, { imageId: imageId.value }).imageUrl}
            onChange={imageId.onChange}
          />
          <Card gap={0} paddingY={4}>
            {item.id ? (
              <ChoiceRow
                role="switch"
                title={translate('inStock')}
                subtitle={translate('stockHint')}
                isSelected={item.inStock}
                onPress={() => setInStock(item, !item.inStock)}
              />
            ) : null}
            <FormSwitchField
              control={control}
              name="ageRestricted"
              label={translate('ageRestricted')}
              hint={translate('ageRestrictedHint')}
            />
          </Card>
          <OptionGroupsField control={control} currency={currency} />
        </>
      </Columns>
      {item.id ? (
        <Button
          variant="dangerLink"
          label={translate('deleteItem')}
          onPress={() => void confirmDeletion().catch(showErrorToast)}
        />
      ) : null}
    </Screen>
  );
}

function ItemLoader({
  title,
  item,
  itemQuery,
}: {
  title: string;
  item: OwnItem | undefined;
  itemQuery?: QueryState<OwnItem>;
}): ReactNode {
  const merchantQuery = useOwnMerchant();
  if (item && merchantQuery.data)
    return <ItemEditor title={title} item={item} currency={merchantQuery.data.currency} />;
  return (
    <Screen width="medium" title={title}>
      <QueryPlaceholder<unknown>
        query={item || !itemQuery ? merchantQuery : itemQuery}
        skeleton={
          <DashboardSkeleton
            columns={[
              [72, 72, 104],
              [72, 128],
            ]}
          />
        }
      />
    </Screen>
  );
}

export function NewItemScreen({ route }: ScreenProps<'NewItem'>): ReactNode {
  return (
    <ItemLoader
      title={useCatalogueTexts()('newItem')}
      item={{ ...BLANK_ITEM, sectionId: route.params?.sectionId ?? '' }}
    />
  );
}

export function EditItemScreen({ route }: ScreenProps<'EditItem'>): ReactNode {
  const itemQuery = useOwnItem(route.params.itemId);
  return <ItemLoader title={useCatalogueTexts()('editItem')} item={itemQuery.data} itemQuery={itemQuery} />;
}
