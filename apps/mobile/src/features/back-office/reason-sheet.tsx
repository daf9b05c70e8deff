import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipGroup } from '../../ui/chips.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useBackOfficeTexts } from './texts.ts';

const REASON_SCHEMA = Joi.object<{ reason: string }>({ reason: createTextRule(LIMITS.noteLength) });

interface ReasonSheetProps {
  title: string;
  /** The consequences of the action, and who sees the reason. */
  message: string;
  confirmLabel: string;
  draftKey: string;
  /** Chips that fill in the reason. */
  commonReasons?: readonly string[];
  onSubmit: (body: { reason: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a destructive action and asks for its reason. It closes after a success. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  draftKey,
  commonReasons,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const translate = useBackOfficeTexts();
  const form = useAppForm({
    schema: REASON_SCHEMA,
    defaultValues: { reason: '' },
    draftKey,
    onSubmit: (body) => onSubmit(body).then(onClose),
  });
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  return (
    <Sheet title={title} onClose={onClose} footer={<SubmitButton form={form} variant="danger" label={confirmLabel} />}>
      <Text color="mutedText">{message}</Text>
      {commonReasons && (
        <ChipGroup
          label={translate('commonReasons')}
          choices={commonReasons.map((reason) => ({ value: reason, label: reason }))}
          value={typedReason}
          onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
        />
      )}
      <FormTextField control={form.control} name="reason" label={translate('reason')} multiline />
    </Sheet>
  );
}
