import { PRICE_RANGE } from '@superapp/domain/amount-rules.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { createMoneyRule, createTextRule } from '@superapp/domain/field-rules.ts';
import type { ItemOption, OptionGroup } from '@superapp/domain/item-options.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import Joi from 'joi';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useServices } from '../../platform/services.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useCatalogueTexts } from './texts.ts';

export interface GroupWithOptions extends OptionGroup {
  options: ItemOption[];
}

/** Forms are flat, so each option has the fields `name_<key>` and `price_<key>`. Keys are never reused. */
type GroupValues = { name: string } & Record<`name_${string}`, string> & Record<`price_${string}`, number | undefined>;

interface OptionGroupSheetProps {
  group: GroupWithOptions;
  currency: Currency;
  maxOptionCount: number;
  onSave: (group: GroupWithOptions) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function useDescribeSelectionRule(): (group: Pick<OptionGroup, 'minSelections' | 'maxSelections'>) => string {
  const translate = useCatalogueTexts();
  return ({ minSelections: minimum, maxSelections: maximum }) =>
    translate(minimum === 0 ? 'optionalRule' : minimum === maximum ? 'exactRule' : 'rangeRule', { minimum, maximum });
}

export function OptionGroupSheet({
  group,
  currency,
  maxOptionCount,
  onSave,
  onRemove,
  onClose,
}: OptionGroupSheetProps): ReactNode {
  const translate = useCatalogueTexts();
  const translateCommon = useCommonTexts();
  const { createUuid } = useServices();
  const [rows, setRows] = useState(group.options.map(({ id }, index) => ({ id, key: String(index) })));
  const [requestedMinimum, setRequestedMinimum] = useState(group.minSelections);
  const [requestedMaximum, setRequestedMaximum] = useState(group.maxSelections);
  const minSelections = Math.min(requestedMinimum, rows.length);
  const maxSelections = Math.max(minSelections, Math.min(requestedMaximum, rows.length));

  const form = useAppForm<Record<string, string>, GroupValues>({
    schema: Joi.object<GroupValues>()
      .pattern(/^name/, createTextRule(LIMITS.nameLength))
      .pattern(/^price/, createMoneyRule(currency, PRICE_RANGE).empty('').optional()),
    defaultValues: Object.fromEntries([
      ['name', group.name],
      ...group.options.flatMap(({ name, priceDelta }, index) => [
        [`name_${index}`, name],
        [`price_${index}`, priceDelta > 0 ? formatDecimalAmount(priceDelta) : ''],
      ]),
    ]),
    onSubmit(values) {
      const options = rows.map(({ id, key }) => ({
        id,
        groupId: group.id,
        name: values[`name_${key}`] ?? '',
        priceDelta: values[`price_${key}`] ?? 0,
      }));
      onSave({ id: group.id, name: values.name, minSelections, maxSelections, options });
    },
  });

  function addOption(): void {
    const key = createUuid();
    for (const fieldName of [`name_${key}`, `price_${key}`]) form.setValue(fieldName, '');
    setRows([...rows, { id: key, key }]);
  }

  function removeOption(key: string): void {
    form.unregister([`name_${key}`, `price_${key}`]);
    setRows(rows.filter((row) => row.key !== key));
  }

  return (
    <Sheet
      title={translate('optionGroup')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} label={translateCommon('done')} />
          {onRemove && <Button variant="dangerLink" size="small" label={translate('removeGroup')} onPress={onRemove} />}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={translate('groupName')}
        placeholder={translate('groupNameExample')}
      />
      {rows.map(({ key }, index) => (
        <Row key={key} gap={8} align="flex-start">
          <FormTextField
            control={form.control}
            name={`name_${key}`}
            label={translate('optionName', { number: index + 1 })}
            flex={4}
          />
          <FormMoneyField
            control={form.control}
            name={`price_${key}`}
            label={translate('optionPrice', { number: index + 1 })}
            currency={currency}
            flex={3}
          />
          <Stack style={{ paddingTop: 27 }}>
            <IconButton
              icon={Trash}
              variant="plain"
              label={translate('removeOption', { number: index + 1 })}
              isDisabled={rows.length === 1}
              onPress={() => removeOption(key)}
            />
          </Stack>
        </Row>
      ))}
      {rows.length < maxOptionCount && (
        <Button variant="tinted" size="small" icon={Plus} label={translate('addOption')} onPress={addOption} />
      )}
      <Stack>
        <ListRow
          title={translate('minSelections')}
          trailing={
            <Stepper
              label={translate('minSelections')}
              value={minSelections}
              minimum={0}
              maximum={rows.length}
              onChange={setRequestedMinimum}
            />
          }
        />
        <ListRow
          title={translate('maxSelections')}
          trailing={
            <Stepper
              label={translate('maxSelections')}
              value={maxSelections}
              minimum={Math.max(1, minSelections)}
              maximum={rows.length}
              onChange={setRequestedMaximum}
            />
          }
        />
        <Notice message={useDescribeSelectionRule()({ minSelections, maxSelections })} />
      </Stack>
    </Sheet>
  );
}
