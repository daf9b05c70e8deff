import type { AdminPromotion } from '@superapp/domain/contract/admin-city.ts';
import { LANGUAGES } from '@superapp/domain/countries.ts';
import { PROMOTION_KINDS, PROMOTION_ORDER_TYPES } from '@superapp/domain/enums.ts';
import { getLocalDate } from '@superapp/domain/local-time.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useServerTimeMs } from '../../api/connection.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Columns } from '../../ui/columns.tsx';
import { CalendarSheet } from '../../ui/calendar-sheet.tsx';
import { useFormatRange } from '../../i18n/date-formatters.ts';
import { DraftNotice } from '../../ui/draft-notice.tsx';
import { FormChoiceField, FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Field } from '../../ui/text-field.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAdminAction, useConsoleCountry } from '../admin/admin-queries.ts';
import { useFieldTexts } from '../admin/field-texts.ts';
import { FormDecimalField, FormSwitchField } from '../back-office/setting-fields.tsx';
import { EndPromotionButton } from './end-promotion-button.tsx';
import {
  convertFieldsToPromotion,
  convertPromotionToFields,
  createDefaultPromotion,
  createPromotionSchema,
  type PromotionControl,
} from './promotion-form.ts';
import { usePromotionTexts } from './promotion-texts.ts';
import { toggleOrderType } from './toggle-order-type.ts';

function AvailabilityFields({ control }: { control: PromotionControl }): ReactNode {
  const translate = usePromotionTexts();
  const translateCommon = useCommonTexts();
  const translateField = useFieldTexts();
  const formatRange = useFormatRange('withYear');
  const { field: orderTypes, fieldState } = useController({ control, name: 'orderTypes' });
  const { field: period } = useController({ control, name: 'period' });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <>
      <Field label={translateField('orderTypes')} error={fieldState.error?.message}>
        <Row wrap style={{ columnGap: 8 }}>
          {PROMOTION_ORDER_TYPES.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              label={translateCommon(`orderType.${type}`)}
              isSelected={orderTypes.value.includes(type)}
              onPress={() => orderTypes.onChange(toggleOrderType(orderTypes.value, type))}
            />
          ))}
        </Row>
      </Field>
      <Field label={translate('period')}>
        <Button
          variant="secondary"
          icon={CalendarDays}
          label={formatRange(period.value)}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Field>
      <Row gap={8} align="flex-start">
        <FormTextField
          control={control}
          name="maxUsesPerUser"
          flex={1}
          inputMode="numeric"
          label={translateField('maxUsesPerUser')}
        />
        <FormTextField
          control={control}
          name="maxTotalUses"
          flex={1}
          inputMode="numeric"
          label={translateField('maxTotalUses')}
          placeholder={translate('unlimited')}
        />
      </Row>
      <FormSwitchField
        control={control}
        name="isListed"
        label={translateField('isListed')}
        hint={translate('listedHint')}
      />
      {isCalendarOpen && (
        <CalendarSheet
          value={period.value}
          onClose={() => setIsCalendarOpen(false)}
          onChange={(range) => {
            setIsCalendarOpen(false);
            period.onChange(range);
          }}
        />
      )}
    </>
  );
}

export function PromotionSheet({
  promotion,
  onClose,
}: {
  promotion: AdminPromotion | undefined;
  onClose: () => void;
}): ReactNode {
  const translate = usePromotionTexts();
  const translateField = useFieldTexts();
  const [{ code: country, currency }] = useConsoleCountry();
  const today = getLocalDate(useServerTimeMs(MINUTE_MS), country);
  const createPromotion = useAdminAction('POST /admin/promotions', { onSuccess: onClose });
  const updatePromotion = useAdminAction('PUT /admin/promotions/{promotionId}', { onSuccess: onClose });
  const draftKey = `promotion.${promotion?.id ?? country}`;
  const savedFields = convertPromotionToFields(promotion ?? createDefaultPromotion(today));
  const form = useAppForm({
    schema: createPromotionSchema(currency),
    defaultValues: savedFields,
    draftKey,
    onSubmit: (fields) =>
      promotion
        ? updatePromotion.mutateAsync({ params: { promotionId: promotion.id }, body: convertFieldsToPromotion(fields) })
        : createPromotion.mutateAsync({ body: { ...convertFieldsToPromotion(fields), country } }),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  return (
    <Sheet
      title={promotion?.code ?? translate('newPromotion')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translate('save')} />}
    >
      <DraftNotice draftKey={draftKey} onDiscard={() => form.reset(savedFields)} />
      <FormTextField
        control={control}
        name="code"
        label={translateField('code')}
        hint={translate('codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Columns>
        {LANGUAGES.map((language) => (
          <FormTextField key={language} control={control} name={language} label={translate(`title.${language}`)} />
        ))}
      </Columns>
      <FormChoiceField
        control={control}
        name="kind"
        label={translateField('kind')}
        choices={PROMOTION_KINDS.map((value) => ({ value, label: translate(`kind.${value}`) }))}
      />
      {kind === 'percent' && (
        <FormDecimalField control={control} name="percent" label={translateField('value')} unit="%" />
      )}
      {kind === 'fixed' && (
        <FormMoneyField control={control} name="fixed" currency={currency} label={translateField('value')} />
      )}
      <Row gap={8} align="flex-start">
        <FormMoneyField
          control={control}
          name="minSubtotal"
          flex={1}
          currency={currency}
          label={translateField('minSubtotal')}
        />
        <FormMoneyField
          control={control}
          name="maxDiscount"
          flex={1}
          currency={currency}
          label={translateField('maxDiscount')}
          placeholder={translate('unlimited')}
        />
      </Row>
      <AvailabilityFields control={control} />
      {promotion && promotion.status !== 'ended' && <EndPromotionButton promotion={promotion} onEnded={onClose} />}
    </Sheet>
  );
}
