import { DomainError } from '@superapp/domain/errors.ts';
import type { FastifySchemaCompiler } from 'fastify';
import type { TObject } from 'typebox';
import { Compile, type Validator } from 'typebox/compile';
import type { TLocalizedValidationError } from 'typebox/error';

const MAX_NESTING_DEPTH = 16;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function createValidationError(errors: TLocalizedValidationError[], httpPart: string): DomainError {
  const [error] = errors;
  const path = error?.instancePath.split('/').slice(1) ?? [];
  let problem = error?.message ?? 'is invalid';
  if (error?.keyword === 'required') {
    path.push(error.params.requiredProperties[0] ?? '');
    problem = 'is required';
  } else if (error?.keyword === 'additionalProperties' || error?.keyword === 'boolean') {
    if (error.keyword === 'additionalProperties') path.push(error.params.additionalProperties[0] ?? '');
    problem = 'is not a known field';
  } else if (error?.keyword === 'enum') {
    problem = `must be one of ${error.params.allowedValues.join(', ')}`;
  }
  const field = path.join('.').slice(0, 200) || httpPart;
  return new DomainError('invalid_input', `${field} ${problem}`, { field });
}

/** Converts only exact spellings of numbers and booleans. Anything else stays a string and fails validation. */
function convertQueryValues(schema: TObject, query: Record<string, unknown>): Record<string, unknown> {
  const convertedQuery: Record<string, unknown> = {};
  for (const [name, property] of Object.entries(schema.properties)) {
    const value = query[name];
    if (value === undefined) continue;
    const { type } = property as { type?: string };
    const isNumber = (type === 'number' || type === 'integer') && /^-?\d+(\.\d+)?(e-\d+)?$/.test(String(value));
    const isBoolean = type === 'boolean' && (value === 'true' || value === 'false');
    convertedQuery[name] = isNumber ? Number(value) : isBoolean ? value === 'true' : value;
  }
  return convertedQuery;
}

/** Validates without coercing bodies. An absent body counts as `{}`. Errors name the offending field. */
export const compileValidator: FastifySchemaCompiler<TObject> = ({ schema, httpPart = 'body' }) => {
  let validator: Validator | undefined;
  return (input: Record<string, unknown> | null) => {
    validator ??= Compile(schema);
    if (httpPart === 'body' && exceedsDepth(input, MAX_NESTING_DEPTH)) {
      return {
        error: new DomainError('invalid_input', `body is nested more than ${MAX_NESTING_DEPTH} levels deep`, {
          field: httpPart,
        }),
      };
    }
    const value = httpPart === 'querystring' ? convertQueryValues(schema, input ?? {}) : (input ?? {});
    return validator.Check(value) ? { value } : { error: createValidationError(validator.Errors(value), httpPart) };
  };
};
