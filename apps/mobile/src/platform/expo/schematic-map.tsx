import type { Point } from '@superapp/domain/geo.ts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type LayoutRectangle } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import type { MapMarker, MapViewProps } from '../map.ts';
import { calculateBounds, CAMERA_PADDING } from './map-camera.ts';
import { useMapTexts } from './map-texts.ts';
import { getMarkerZIndex, LabelledMarkerIcon, MARKER_SIZE } from './marker-icon.tsx';
import { useAnimatedPoint } from './use-animated-point.ts';

interface Projection {
  project(point: Point): [x: number, y: number];
  unproject(x: number, y: number): Point;
}

/** An equirectangular projection that fits `points` in the view. */
function createProjection(points: readonly Point[], { width, height }: LayoutRectangle): Projection {
  const { south, west, north, east } = calculateBounds(points);
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const longitudeRatio = Math.cos((center.lat * Math.PI) / 180);
  const scaleY = Math.min(
    Math.max(MARKER_SIZE, height - 2 * CAMERA_PADDING.top) / (north - south),
    Math.max(MARKER_SIZE, width - 2 * CAMERA_PADDING.left) / (east - west) / longitudeRatio,
  );
  const scaleX = scaleY * longitudeRatio;
  return {
    project: ({ lat, lng }) => [width / 2 + (lng - center.lng) * scaleX, height / 2 - (lat - center.lat) * scaleY],
    unproject: (x, y) => ({ lat: center.lat - (y - height / 2) / scaleY, lng: center.lng + (x - width / 2) / scaleX }),
  };
}

function SchematicMarker({ marker, projection }: { marker: MapMarker; projection: Projection }): ReactNode {
  const [x, y] = projection.project(useAnimatedPoint(marker));
  return (
    <View
      style={{
        position: 'absolute',
        left: x - MARKER_SIZE / 2,
        top: y - MARKER_SIZE / 2,
        zIndex: getMarkerZIndex(marker.kind),
      }}
    >
      <LabelledMarkerIcon marker={marker} />
    </View>
  );
}

/**
 * Markers and route to scale, for devices that cannot draw a map: Android without a Google Maps key, and browsers
 * without WebGL. A press substitutes for panning: it centres the pressed point.
 */
export function SchematicMap(props: MapViewProps): ReactNode {
  const { accessibilityLabel, framedPoints, markers = [], route = [], polygons = [], onCenterChange, onPress } = props;
  const colors = useColors();
  const translate = useMapTexts();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [pannedFrame, setPannedFrame] = useState<{ frameKey: string; center: Point } | null>(null);
  const frameKey = JSON.stringify(framedPoints);
  const visiblePoints = pannedFrame?.frameKey === frameKey ? [pannedFrame.center] : framedPoints;
  const projection = layout && visiblePoints.length > 0 ? createProjection(visiblePoints, layout) : null;

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    if (!projection) return;
    const point = projection.unproject(nativeEvent.locationX, nativeEvent.locationY);
    onPress?.(point);
    if (!onCenterChange) return;
    setPannedFrame({ frameKey, center: point });
    onCenterChange(point);
  }

  return (
    <View
      role="region"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', backgroundColor: colors.mapLand }]}
    >
      {projection && (
        <>
          <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={handlePress}>
            <Svg width="100%" height="100%" style={{ pointerEvents: 'none' }}>
              {polygons.map(({ id, vertices, isHighlighted }) => (
                <Polygon
                  key={id}
                  points={vertices.map(projection.project).join(' ')}
                  stroke={isHighlighted ? colors.primary : colors.outline}
                  fill={isHighlighted ? colors.primary : colors.outline}
                  fillOpacity={0.15}
                />
              ))}
              {route.length > 1 && (
                <Polyline
                  points={route.map(projection.project).join(' ')}
                  stroke={colors.primary}
                  strokeWidth={4}
                  fill="none"
                />
              )}
            </Svg>
          </View>
          {markers.map((marker) => (
            <SchematicMarker key={marker.id} marker={marker} projection={projection} />
          ))}
        </>
      )}
      <Text variant="caption" style={{ position: 'absolute', right: 16, bottom: 8 }}>
        {translate('basicMap')}
      </Text>
    </View>
  );
}
