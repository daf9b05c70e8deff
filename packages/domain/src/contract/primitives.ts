import Type, {
  type Static,
  type TArray,
  type TObject,
  type TProperties,
  type TSchema,
  type TString,
  type TUnsafe,
} from 'typebox';
import { COUNTRY_CODES, CURRENCIES, LANGUAGES } from '../countries.ts';
import { LIMITS } from '../limits.ts';
import { UUID_PATTERN } from '../protocol.ts';

/** Excludes NUL and unpaired surrogates, which PostgreSQL cannot store. */
const STORABLE_CHARACTERS = '[^\\u0000\\p{Cs}]*$';

export function createEnum<const Value extends string>(values: readonly Value[]): TUnsafe<Value> {
  return Type.Unsafe<Value>({ type: 'string', enum: values });
}

/** Uses a type list instead of `anyOf`, which the response serializer would validate on every response. */
export function createNullable<Schema extends TSchema>(
  schema: Schema,
  description?: string,
): TUnsafe<Static<Schema> | null> {
  const { type, enum: values } = schema as { type?: string; enum?: readonly string[] };
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    type: [type, 'null'],
    ...(values && { enum: [...values, null] }),
    ...(description && { description }),
  });
}

/** Input text that contains at least one non-whitespace character. */
export function createText(maxLength: number): TString {
  return Type.String({ maxLength, pattern: `^(?=\\s*\\S)${STORABLE_CHARACTERS}` });
}

/** Input text that may be empty. */
export function createBlankableText(maxLength: number): TString {
  return Type.String({ maxLength, pattern: `^${STORABLE_CHARACTERS}` });
}

/** A request object. Unknown properties are refused, so that a misspelt field is never ignored. */
export function createInput<Properties extends TProperties>(properties: Properties): TObject<Properties> {
  return Type.Object(properties, { additionalProperties: false });
}

export function createPage<Item extends TSchema>(
  item: Item,
): TObject<{ items: TArray<Item>; nextCursor: TUnsafe<string | null> }> {
  return Type.Object({ items: Type.Array(item), nextCursor: createNullable(Type.String()) });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const Id = Type.String({ pattern: `^${UUID_PATTERN}$`, description: 'UUID' });
export const Timestamp = Type.String({ description: 'ISO 8601 timestamp' });
export const TimestampInput = Type.String({ format: 'date-time', pattern: '^[12]\\d{3}-.{6}\\d\\d:\\d\\d:[0-5]' });
export const LocalDate = Type.String({ format: 'date', pattern: '^2', description: "Date in the country's time zone" });
export const Amount = Type.Integer({ minimum: 0, maximum: LIMITS.amount, description: 'Minor units' });
export const PositiveAmount = Type.Integer({ minimum: 1, maximum: LIMITS.amount, description: 'Minor units' });
export const SignedAmount = Type.Integer({ description: 'Minor units' });
export const NullableId = createNullable(Id);
export const NullableString = createNullable(Type.String());
export const NullableTimestamp = createNullable(Timestamp);
export const NullableAmount = createNullable(Amount);
export const CountrySchema = createEnum(COUNTRY_CODES);
export const CurrencySchema = createEnum(CURRENCIES);
export const LanguageSchema = createEnum(LANGUAGES);
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });
export const OptionalNote = Type.Optional(createNullable(createBlankableText(LIMITS.noteLength)));
export const OptionalSearch = Type.Optional(createBlankableText(LIMITS.searchLength));
export const Empty = Type.Object({});

export const POINT_FIELDS = { lat: Latitude, lng: Longitude };
export const OPTIONAL_POINT_FIELDS = { lat: Type.Optional(Latitude), lng: Type.Optional(Longitude) };
export const PAGE_QUERY_FIELDS = {
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: LIMITS.pageSize })),
  cursor: Type.Optional(Type.String({ maxLength: 512 })),
};
export const PageQuery = Type.Object(PAGE_QUERY_FIELDS);
export type PageQuery = Static<typeof PageQuery>;

export const PLACE_FIELDS = { ...POINT_FIELDS, text: createText(LIMITS.addressLength), note: OptionalNote };
/** Ignores unknown properties, so that a saved address can be passed as it is. */
export const Place = Type.Object(PLACE_FIELDS);
export type Place = Static<typeof Place>;

export const RatingSummary = Type.Object({ average: createNullable(Type.Number()), count: Type.Integer() });
export type RatingSummary = Static<typeof RatingSummary>;
