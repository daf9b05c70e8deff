import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { Point } from '@superapp/domain/geo.ts';
import type { ReactNode } from 'react';
import type { MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { useCountry } from '../../state/session.ts';
import { useRideTexts } from './texts.ts';

const STOP_NAMES = ['pickup', 'dropoff'] as const;
export type StopName = (typeof STOP_NAMES)[number];

interface RideMapProps {
  stops: Record<StopName, Place | null>;
  onChange: (stopName: StopName, point: Point) => void;
}

/** A tap sets the pickup if there is none, and otherwise the drop-off. Both markers can be dragged. */
export function RideMap({ stops, onChange }: RideMapProps): ReactNode {
  const translate = useRideTexts();
  const { MapView } = useServices();
  const country = useCountry();
  const moveStop = (stopName: StopName, { lat, lng }: Point): void => onChange(stopName, { lat, lng });
  const markers = STOP_NAMES.flatMap((id): MapMarker[] => {
    const point = stops[id];
    return point ? [{ id, kind: id, point, label: translate(id), onDragEnd: (target) => moveStop(id, target) }] : [];
  });
  const points = markers.map(({ point }) => point);
  return (
    <MapView
      accessibilityLabel={translate('map')}
      framedPoints={points.length > 0 ? points : [country.capital]}
      markers={markers}
      route={points.length > 1 ? points : undefined}
      onPress={(point) => moveStop(stops.pickup ? 'dropoff' : 'pickup', point)}
    />
  );
}
