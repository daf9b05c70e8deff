import type { FormSchema } from '../../ui/use-app-form.ts';

/**
 * Requires one text field, optionally of an exact `length`, and leaves its format to the server's Joi rule. This keeps
 * Joi out of the code that loads at start.
 */
export function createSingleFieldSchema<Output>(name: keyof Output & string, length?: number): FormSchema<Output> {
  return {
    validate(input) {
      const text = String(input[name]).trim();
      if (text && text.length === (length ?? text.length)) return { value: { [name]: text } as Output };
      const type = text ? 'string.length' : 'string.empty';
      return { value: input as Output, error: { details: [{ type, path: [name], context: { limit: length } }] } };
    },
  };
}
