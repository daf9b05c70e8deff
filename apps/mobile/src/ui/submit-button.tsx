import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from './button.tsx';
import { Notice } from './notice.tsx';
import { useIsInDoublePressWindow } from './open-sheets.ts';
import type { AppForm } from './use-app-form.ts';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading' | 'ignoresPresses'> {
  form: Pick<AppForm<FieldValues, unknown>, 'submit' | 'isDirty' | 'isSubmitting' | 'submitError'>;
}

/**
 * A form's submit button, below the error that belongs to no field. A double press on the control that opened the form
 * does not submit its default values or its draft. An edit shows that the next press is deliberate.
 */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  const ignoresPresses = useIsInDoublePressWindow() && !form.isDirty;
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      <Button {...buttonProps} isLoading={form.isSubmitting} ignoresPresses={ignoresPresses} onPress={form.submit} />
    </>
  );
}
