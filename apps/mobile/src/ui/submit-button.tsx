import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from './button.tsx';
import { Notice } from './notice.tsx';
import type { AppForm } from './use-app-form.ts';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'isLoading'> {
  form: Pick<AppForm<FieldValues, unknown>, 'submit' | 'isSubmitting' | 'submitError'>;
}

/** A form's submit button, below the error that belongs to no field. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.submitError ? <Notice tone="danger" message={form.submitError} /> : null}
      <Button {...buttonProps} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
