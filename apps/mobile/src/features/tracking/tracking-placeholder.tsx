import type { ReactNode } from 'react';
import { MapScreen } from '../../ui/map-screen.tsx';
import { QueryPlaceholder, Skeleton, SkeletonRows, type QueryState } from '../../ui/states.tsx';

interface TrackingPlaceholderProps {
  title: string;
  query: QueryState<unknown>;
  mapControls: ReactNode;
}

/** The skeleton and error states of a screen that tracks an order. */
export function TrackingPlaceholder({ query, ...screenProps }: TrackingPlaceholderProps): ReactNode {
  const skeleton = (
    <>
      <Skeleton width="60%" height={30} />
      <Skeleton width="75%" height={12} />
      <Skeleton height={6} />
      <SkeletonRows rowCount={1} />
      <Skeleton height={68} />
      <SkeletonRows rowCount={1} />
    </>
  );
  return (
    <MapScreen {...screenProps} map={null}>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </MapScreen>
  );
}
