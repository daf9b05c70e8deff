import type { ReactNode } from 'react';
import { Columns } from '../../ui/columns.tsx';
import { Row, Stack, type BoxProps } from '../../ui/layout.tsx';
import { Skeleton, SkeletonGroup } from '../../ui/states.tsx';

interface DashboardSkeletonProps extends Pick<BoxProps, 'paddingX'> {
  /** The number of cards in the `FigureRow` above the columns. */
  figureCount?: number;
  /** The heights of each column's cards. */
  columns: readonly (readonly number[])[];
  weights?: readonly number[];
}

/** The placeholder of figures and `Columns` of cards. */
export function DashboardSkeleton({ figureCount = 0, columns, weights, paddingX }: DashboardSkeletonProps): ReactNode {
  return (
    <SkeletonGroup gap={16} paddingX={paddingX} style={{ flexShrink: 1, overflow: 'hidden' }}>
      {figureCount > 0 && (
        <Row wrap gap={12}>
          {Array.from({ length: figureCount }, (_, index) => (
            <Stack key={index} style={{ flexGrow: 1, flexBasis: 140 }}>
              <Skeleton height={72} />
            </Stack>
          ))}
        </Row>
      )}
      <Columns weights={weights}>
        {columns.map((heights) => heights.map((height, index) => <Skeleton key={index} height={height} />))}
      </Columns>
    </SkeletonGroup>
  );
}
