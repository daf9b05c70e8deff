import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FormTextField, type FormFieldProps } from '../../ui/form-fields.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';

export function FormDecimalField<Input extends FieldValues, Output>({
  unit,
  ...fieldProps
}: FormFieldProps<Input, Output> & { label: string; hint?: string; unit: string }): ReactNode {
  return (
    <FormTextField
      {...fieldProps}
      inputMode="decimal"
      trailing={
        <Text color="mutedText" style={{ paddingRight: 12 }}>
          {unit}
        </Text>
      }
    />
  );
}

export function FormSwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Input, Output> & { label: string; hint: string }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ChoiceRow
      role="switch"
      title={label}
      subtitle={hint}
      isSelected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}
