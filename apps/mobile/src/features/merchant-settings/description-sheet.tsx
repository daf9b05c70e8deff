import { createOptionalTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useUpdateMerchant } from '../own-merchant/own-merchant.ts';
import { useSettingsTexts } from './texts.ts';

const DESCRIPTION_SCHEMA = Joi.object<{ description: string }>({
  description: createOptionalTextRule(LIMITS.descriptionLength).default(''),
});

export function DescriptionSheet({ description, onClose }: { description: string; onClose: () => void }): ReactNode {
  const translate = useSettingsTexts();
  const translateCommon = useCommonTexts();
  const updateMerchant = useUpdateMerchant(translate('description'), onClose);
  const form = useAppForm({
    schema: DESCRIPTION_SCHEMA,
    defaultValues: { description },
    draftKey: 'merchantDescription',
    onSubmit: (body) => updateMerchant.mutateAsync({ body }),
  });
  return (
    <Sheet
      title={translate('description')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translateCommon('save')} />}
    >
      <FormTextField
        control={form.control}
        name="description"
        label={translate('descriptionHint')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
