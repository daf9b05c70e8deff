import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { FormFieldProps } from './form-fields.tsx';
import { Row, Stack } from './layout.tsx';
import { Field } from './text-field.tsx';
import { Text } from './text.tsx';
import { useColors, type ColorName } from './theme.ts';

interface FormCodeFieldProps<Input extends FieldValues, Output>
  extends FormFieldProps<Input, Output>, Pick<TextInputProps, 'autoComplete' | 'autoFocus'> {
  label: string;
  hint?: string;
  length: number;
  /** Called when the last digit is typed, pasted or autofilled. */
  onComplete?: () => void;
  onSubmitEditing: () => void;
}

/** One box per digit. A single transparent input covers the boxes, so that paste and autofill work. */
export function FormCodeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  length,
  onComplete,
  ...inputProps
}: FormCodeFieldProps<Input, Output>): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Digits typed after a complete code start a new code.
    const code = (value.length === length && digits.length > length ? digits.slice(length) : digits).slice(0, length);
    onChange(code);
    if (code.length === length && code !== value) onComplete?.();
  }

  function getBorderColor(index: number): ColorName {
    if (error && value.length === length) return 'danger';
    return isFocused && index === Math.min(value.length, length - 1) ? 'primary' : 'border';
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Stack>
        <Row aria-hidden gap={8}>
          {Array.from({ length }, (_, index) => (
            <Stack
              key={index}
              flex={1}
              justify="center"
              background="surface"
              border={getBorderColor(index)}
              radius="control"
              style={{ minHeight: 60, borderWidth: 2 }}
            >
              <Text variant="title" align="center" isNumeric maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </Stack>
          ))}
        </Row>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          caretHidden
          // iOS ignores touches on a view whose opacity is 0.01 or less.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, fontSize: 16, color: colors.transparent }]}
        />
      </Stack>
    </Field>
  );
}
