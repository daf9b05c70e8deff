import { getCurrencySymbol, type Currency } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { ChipGroup, type Choice } from './chips.tsx';
import { Field, TextField, type TextFieldProps } from './text-field.tsx';
import { Text } from './text.tsx';

export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

interface FormTextFieldProps<Input extends FieldValues, Output> extends FormFieldProps<Input, Output>, TextFieldProps {
  /** Rewrites the text as it is typed, such as grouping digits. */
  formatText?: (text: string) => string;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  formatText,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  function handleChangeText(typedText: string): void {
    const text = formatText?.(typedText) ?? typedText;
    onChange(text);
    onChangeText?.(text);
  }
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** Major units as text. Pair it with `createMoneyRule`. */
export function FormMoneyField<Input extends FieldValues, Output>({
  currency,
  ...fieldProps
}: FormTextFieldProps<Input, Output> & { currency: Currency }): ReactNode {
  return (
    <FormTextField
      inputMode="decimal"
      placeholder="0.00"
      leading={<Text variant="label">{getCurrencySymbol(currency)}</Text>}
      {...fieldProps}
    />
  );
}

export function FormChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  choices,
}: FormFieldProps<Input, Output> & { label: string; choices: readonly Choice<unknown>[] }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
