import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollRow } from './scroll-area.tsx';
import { Row, Stack } from './layout.tsx';
import { Skeleton, SkeletonGroup } from './states.tsx';
import { CONTENT_WIDTHS, SCREEN_MARGIN, useIsWideLayout } from './theme.ts';

/** The number of columns of at least `minColumnWidth` that fit a wide screen beside `reservedWidth`. */
export function useColumnCount(minColumnWidth: number, reservedWidth = 0): number {
  const availableWidth = Math.min(useWindowDimensions().width, CONTENT_WIDTHS.wide) - reservedWidth;
  return Math.max(1, Math.floor(availableWidth / minColumnWidth));
}

export function splitIntoRows<Cell>(cells: readonly Cell[], columnCount: number): Cell[][] {
  return Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) =>
    cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Gives each child one of `columnCount` equal columns. */
export function GridRow({
  columnCount,
  gap = 16,
  children,
}: {
  columnCount: number;
  gap?: number;
  children: ReactNode[];
}): ReactNode {
  return (
    <Row gap={gap} align="stretch">
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <Stack key={columnIndex} flex={1} style={{ minWidth: 0, paddingBottom: gap }}>
          {children[columnIndex]}
        </Stack>
      ))}
    </Row>
  );
}

export function CardSkeletons({ columnCount, rowCount = 3 }: { columnCount: number; rowCount?: number }): ReactNode {
  const cards = Array.from({ length: columnCount }, (_, columnIndex) => (
    <Stack key={columnIndex} gap={8}>
      <Skeleton height={110} />
      <Skeleton width="65%" height={16} />
      <Skeleton width="40%" height={12} />
    </Stack>
  ));
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <GridRow key={rowIndex} columnCount={columnCount}>
          {cards}
        </GridRow>
      ))}
    </SkeletonGroup>
  );
}

/** A horizontally scrolling row that extends through its parent's screen margin. */
export function Carousel({ gap = 12, children }: { gap?: number; children: ReactNode }): ReactNode {
  return (
    <Stack style={{ marginHorizontal: -SCREEN_MARGIN }}>
      <ScrollRow gap={gap}>{children}</ScrollRow>
    </Stack>
  );
}

/** A carousel of cards that are `cardWidth` wide on phones, and a grid in the wide layout. */
export function CardCollection({
  cardWidth,
  columnCount,
  children,
}: {
  cardWidth: number;
  columnCount: number;
  children: ReactNode[];
}): ReactNode {
  if (useIsWideLayout()) {
    return (
      <Stack style={{ marginBottom: -12 }}>
        {splitIntoRows(children, columnCount).map((row, rowIndex) => (
          <GridRow key={rowIndex} columnCount={columnCount}>
            {row}
          </GridRow>
        ))}
      </Stack>
    );
  }
  return (
    <Carousel>
      {children.map((card, index) => (
        <Stack key={index} style={{ width: cardWidth }}>
          {card}
        </Stack>
      ))}
    </Carousel>
  );
}
