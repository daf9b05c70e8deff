import { DomainError } from '@superapp/domain/errors.ts';
import type { Point } from '@superapp/domain/geo.ts';

/** Returns a request field that the contract marks optional but that this case needs. */
export function requireField<Input, Field extends keyof Input & string>(
  input: Input,
  field: Field,
): NonNullable<Input[Field]> {
  const value = input[field];
  if (value === undefined || value === null) throw new DomainError('invalid_input', `${field} is required`, { field });
  return value;
}

/** Returns a nullable column that the row's state guarantees. A null is a defect, not invalid input. */
export function requireColumn<SourceRow extends { id: string }, Column extends keyof SourceRow & string>(
  row: SourceRow,
  column: Column,
): NonNullable<SourceRow[Column]> {
  const value = row[column];
  if (value === undefined || value === null) throw new Error(`Column ${column} of row id=${row.id} is null`);
  return value;
}

export function getOptionalPoint(query: Partial<Point>): Point | undefined {
  if (query.lat === undefined && query.lng === undefined) return undefined;
  return { lat: requireField(query, 'lat'), lng: requireField(query, 'lng') };
}
