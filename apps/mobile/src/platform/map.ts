import type { VehicleClass } from '@superapp/domain/enums.ts';
import type { Point } from '@superapp/domain/geo.ts';

export interface MapMarker {
  /** A marker whose id is unchanged moves smoothly to a new point. */
  id: string;
  kind: 'pickup' | 'dropoff' | 'motorcycle' | 'car' | 'vertex';
  point: Point;
  /** The accessible name. */
  label: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
}

interface MapPolygon {
  id: string;
  vertices: readonly Point[];
  isHighlighted: boolean;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /**
   * The camera fits these points, and fits them again when their values change. A single point is centred at
   * street level.
   */
  framedPoints: readonly Point[];
  markers?: readonly MapMarker[];
  route?: readonly Point[];
  polygons?: readonly MapPolygon[];
  /** Called when the user finishes panning or zooming, never for a change of `framedPoints`. */
  onCenterChange?: (center: Point) => void;
  onPress?: (point: Point) => void;
}

export function getVehicleMarkerKind(vehicleClass: VehicleClass | undefined): MapMarker['kind'] {
  return vehicleClass === 'motorcycle' ? 'motorcycle' : 'car';
}
