import type { Page, PageQuery } from '@superapp/domain/contract/primitives.ts';
import { DomainError } from '@superapp/domain/errors.ts';
import { UUID_PATTERN } from '@superapp/domain/protocol.ts';
import type { SelectQueryBuilder, StringReference } from 'kysely';

export const DEFAULT_PAGE_SIZE = 50;

const CURSOR_PART_PATTERNS = {
  integer: /^\d{1,15}$/,
  float: /^\d{1,15}(\.\d{1,30})?(e-\d{1,2})?$/,
  uuid: new RegExp(`^${UUID_PATTERN}$`),
};
type CursorPartKind = keyof typeof CURSOR_PART_PATTERNS;
type CursorParts<Kinds extends readonly CursorPartKind[]> = {
  [Index in keyof Kinds]: Kinds[Index] extends 'uuid' ? string : number;
};

/** Decodes a keyset cursor whose parts have the given kinds. */
export function decodeCursor<const Kinds extends readonly CursorPartKind[]>(
  cursor: string | undefined,
  kinds: Kinds,
): CursorParts<Kinds> | undefined {
  if (!cursor) return undefined;
  const parts = Buffer.from(cursor, 'base64url').toString().split(',');
  return kinds.map((kind, index) => {
    const part = parts[index] ?? '';
    if (!CURSOR_PART_PATTERNS[kind].test(part))
      throw new DomainError('invalid_input', 'cursor is not a nextCursor of this route', { field: 'cursor' });
    return kind === 'uuid' ? part : Number(part);
  }) as CursorParts<Kinds>;
}

/** `rows` holds up to `limit + 1` rows. The extra row shows that another page exists. */
export function buildPage<SourceRow, Item>(
  rows: SourceRow[],
  limit: number,
  getCursorParts: (row: SourceRow) => (string | number)[],
  buildItem: (row: SourceRow) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(buildItem),
    nextCursor: lastRow ? Buffer.from(getCursorParts(lastRow).join()).toString('base64url') : null,
  };
}

export function buildSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** Pages `query` newest first by an identity column, which it must select as `sequence`. */
export async function fetchPageBySequence<
  Schema,
  Table extends keyof Schema,
  SourceRow extends { sequence: number },
  Item,
>(
  query: SelectQueryBuilder<Schema, Table, SourceRow>,
  sequenceColumn: StringReference<Schema, Table>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  buildItem: (row: SourceRow) => Item,
): Promise<Page<Item>> {
  const [lastSequence] = decodeCursor(cursor, ['integer']) ?? [];
  const remainingRows = lastSequence === undefined ? query : query.where(sequenceColumn, '<', lastSequence as never);
  const rows = await remainingRows
    .orderBy(sequenceColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return buildPage(rows as SourceRow[], limit, (row) => [row.sequence], buildItem);
}
