import type { FlashListRef } from '@shopify/flash-list';
import { Fragment, memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { PagedQueryResult } from '../api/queries.ts';
import { Divider, Row, Stack, Touchable } from './layout.tsx';
import { PagedList } from './paged-list.tsx';
import { Skeleton, SkeletonGroup } from './states.tsx';
import { Text } from './text.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from './theme.ts';

export interface TableColumn<Item> {
  title: string;
  /** A string gets the table's text style. */
  renderCell: (item: Item) => ReactNode;
  /** The column's share of the width. Defaults to 1. */
  flex?: number;
  /** Right-aligned, with tabular figures. */
  isNumeric?: boolean;
  /** The cell's position in a compact row. By default it is a line below the first column. */
  compactPosition?: 'trailing' | 'hidden';
}

interface CellsProps<Item> {
  columns: readonly TableColumn<Item>[];
  item: Item;
}

function Cell<Item>({ columns, column, item }: CellsProps<Item> & { column: TableColumn<Item> }): ReactNode {
  const isWideLayout = useIsWideLayout();
  const content = column.renderCell(item);
  if (content === null || content === '') return null;
  if (typeof content !== 'string') return <Row justify={column.isNumeric ? 'flex-end' : undefined}>{content}</Row>;
  const isDetailLine = !isWideLayout && column.compactPosition !== 'trailing';
  return (
    <Text
      variant={column === columns[0] ? 'label' : isDetailLine ? 'caption' : 'body'}
      align={column.isNumeric && !isDetailLine ? 'right' : undefined}
      isNumeric={column.isNumeric}
      numberOfLines={3}
    >
      {isDetailLine && column.isNumeric ? `${column.title}: ${content}` : content}
    </Text>
  );
}

function Cells<Item>({ columns, item }: CellsProps<Item>): ReactNode {
  const renderCell = (column: TableColumn<Item>): ReactNode => (
    <Cell key={column.title} columns={columns} column={column} item={item} />
  );
  if (useIsWideLayout()) {
    return columns.map((column) => (
      <Stack key={column.title} flex={column.flex ?? 1}>
        {renderCell(column)}
      </Stack>
    ));
  }
  return (
    <>
      <Stack flex={1} gap={2}>
        {columns.filter((column) => !column.compactPosition).map(renderCell)}
      </Stack>
      <Stack gap={4} align="flex-end" style={{ maxWidth: '45%' }}>
        {columns.filter((column) => column.compactPosition === 'trailing').map(renderCell)}
      </Stack>
    </>
  );
}

interface DataTableProps<Item> {
  query: PagedQueryResult<Item>;
  columns: readonly TableColumn<Item>[];
  getRowKey: (item: Item) => string;
  emptyState: ReactElement;
  /** The table returns to its first row when this changes. */
  filterKey?: string;
  onRowPress?: (item: Item) => void;
  /** Controls at the end of each row, outside its pressable area. */
  rowActions?: { width: number; title?: string; render: (item: Item) => ReactNode };
}

type TableRowProps<Item> = CellsProps<Item> & Pick<DataTableProps<Item>, 'onRowPress' | 'rowActions'>;

const CELLS_LAYOUT = { direction: 'row', flex: 1, gap: 16, paddingY: 10, style: { minHeight: 56 } } as const;

/** Renders again only if its item changes, provided that the table's other props are memoized. */
const TableRow = memo(function TableRow<Item>({
  item,
  columns,
  onRowPress,
  rowActions,
}: TableRowProps<Item>): ReactNode {
  const isWideLayout = useIsWideLayout();
  const cells = <Cells columns={columns} item={item} />;
  return (
    <>
      <Row gap={16} paddingX={isWideLayout ? 12 : 0}>
        {onRowPress ? (
          <Touchable {...CELLS_LAYOUT} onPress={() => onRowPress(item)}>
            {cells}
          </Touchable>
        ) : (
          <Row {...CELLS_LAYOUT}>{cells}</Row>
        )}
        {rowActions && (
          <Row gap={8} justify="flex-end" style={isWideLayout && { width: rowActions.width }}>
            {rowActions.render(item)}
          </Row>
        )}
      </Row>
      <Divider />
    </>
  );
}) as <Item>(props: TableRowProps<Item>) => ReactNode;

const SKELETON_ROW_COUNT = 6;
const COMPACT_SKELETON_COLUMNS = [{ flex: 3 }, { flex: 1, isNumeric: true }];

function TableSkeleton({
  columns,
  actionsWidth,
}: {
  columns: readonly Pick<TableColumn<unknown>, 'flex' | 'isNumeric'>[];
  actionsWidth: number | undefined;
}): ReactNode {
  const isWideLayout = useIsWideLayout();
  const cells = (isWideLayout ? columns : COMPACT_SKELETON_COLUMNS).map(({ flex = 1, isNumeric }, index) => (
    <Stack key={index} flex={flex} align={isNumeric ? 'flex-end' : undefined}>
      <Skeleton width="65%" height={16} />
    </Stack>
  ));
  return (
    <SkeletonGroup>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Fragment key={index}>
          <Row gap={16} paddingX={isWideLayout ? 12 : 0} paddingY={20}>
            {cells}
            {isWideLayout && actionsWidth !== undefined && <Stack style={{ width: actionsWidth }} />}
          </Row>
          <Divider />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}

/** A paged, virtualized table: columns in the wide layout, compact rows on a phone. Its screen must not scroll. */
export function DataTable<Item>({
  query,
  columns,
  getRowKey,
  emptyState,
  filterKey,
  onRowPress,
  rowActions,
}: DataTableProps<Item>): ReactNode {
  const isWideLayout = useIsWideLayout();
  const renderRow = ({ item }: { item: Item }): ReactElement => (
    <TableRow item={item} columns={columns} onRowPress={onRowPress} rowActions={rowActions} />
  );
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);
  const hasRows = query.data ? query.data.length > 0 : query.errorUpdateCount === 0 && !query.isPaused;
  return (
    <Stack flex={1}>
      {isWideLayout && hasRows && (
        <Row background="surface" radius="badge" gap={16} padding={12} style={{ marginHorizontal: SCREEN_MARGIN }}>
          {columns.map(({ title, flex = 1, isNumeric }) => (
            <Text
              key={title}
              variant="captionStrong"
              color="mutedText"
              flex={flex}
              align={isNumeric ? 'right' : undefined}
            >
              {title}
            </Text>
          ))}
          {rowActions && (
            <Text variant="captionStrong" color="mutedText" align="right" style={{ width: rowActions.width }}>
              {rowActions.title}
            </Text>
          )}
        </Row>
      )}
      <PagedList
        ref={listRef}
        query={query}
        data={query.data}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        skeleton={<TableSkeleton columns={columns} actionsWidth={rowActions?.width} />}
        emptyState={emptyState}
      />
    </Stack>
  );
}
