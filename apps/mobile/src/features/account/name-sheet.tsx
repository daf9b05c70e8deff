import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useUser } from '../../state/session.ts';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAccountTexts } from './texts.ts';
import { useQueuedProfileUpdate } from './use-update-profile.ts';

const NAME_SCHEMA = Joi.object<{ name: string }>({ name: createTextRule(LIMITS.nameLength) });

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const translate = useAccountTexts();
  const translateCommon = useCommonTexts();
  const updateProfile = useQueuedProfileUpdate('name');
  const form = useAppForm({
    schema: NAME_SCHEMA,
    defaultValues: { name: useUser().name },
    draftKey: 'profileName',
    onSubmit: (body) => updateProfile.mutateAsync({ body }).then(onClose),
  });
  return (
    <Sheet
      title={translate('changeName')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translateCommon('save')} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        autoFocus
        label={translate('name')}
        hint={translate('nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
