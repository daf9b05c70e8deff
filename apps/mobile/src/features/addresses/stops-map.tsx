import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { Point } from '@superapp/domain/geo.ts';
import type { ReactNode } from 'react';
import type { MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { useCountry } from '../../state/session.ts';
import { useAddressTexts } from './texts.ts';

const STOP_NAMES = ['pickup', 'dropoff'] as const;
export type StopName = (typeof STOP_NAMES)[number];

interface StopsMapProps {
  stops: Record<StopName, Place | null>;
  /** Without it, the map only displays the stops. */
  onChange?: (stopName: StopName, point: Point) => void;
}

/** A tap sets the pickup if there is none, and otherwise the drop-off. Both markers can be dragged. */
export function StopsMap({ stops, onChange }: StopsMapProps): ReactNode {
  const translate = useAddressTexts();
  const { MapView } = useServices();
  const country = useCountry();
  const moveStop = (stopName: StopName, { lat, lng }: Point): void => onChange?.(stopName, { lat, lng });
  const markers = STOP_NAMES.flatMap((id): MapMarker[] => {
    const point = stops[id];
    return point
      ? [{ id, kind: id, point, label: translate(id), onDragEnd: onChange && ((target) => moveStop(id, target)) }]
      : [];
  });
  const points = markers.map(({ point }) => point);
  return (
    <MapView
      accessibilityLabel={translate('stopsMap')}
      framedPoints={points.length > 0 ? points : [country.capital]}
      markers={markers}
      route={points.length > 1 ? points : undefined}
      onPress={onChange && ((point) => moveStop(stops.pickup ? 'dropoff' : 'pickup', point))}
    />
  );
}
