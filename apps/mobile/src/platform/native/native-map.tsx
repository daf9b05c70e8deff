import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useIsDarkTheme } from '../../ui/theme.ts';
import {
  calculateBounds,
  CAMERA_ANIMATION_MS,
  CAMERA_PADDING,
  CENTER_TOLERANCE_KM,
  useCameraFraming,
} from '../expo/map-camera.ts';
import { getMarkerZIndex, MarkerIcon } from '../expo/marker-icon.tsx';
import { useAnimatedPoint } from '../expo/use-animated-point.ts';
import type { MapMarker, MapViewProps } from '../map.ts';

/** 15% opacity, as the suffix of a hexadecimal colour. */
const POLYGON_FILL_ALPHA = '26';

function convertToLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

function calculateRegion(points: readonly Point[]): Region {
  const { south, west, north, east } = calculateBounds(points);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { kind, label, onPress, onDragEnd } = marker;
  return (
    <Marker
      coordinate={convertToLatLng(useAnimatedPoint(marker))}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={getMarkerZIndex(kind)}
      accessibilityLabel={label}
      draggable={Boolean(onDragEnd)}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToPoint(nativeEvent.coordinate))}
    >
      <MarkerIcon kind={kind} />
    </Marker>
  );
}

export function NativeMap(props: MapViewProps): ReactNode {
  const { accessibilityLabel, framedPoints, markers = [], route = [], polygons = [], onCenterChange, onPress } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapView>(null);
  const center = useRef<Point | null>(null);
  const isGestureActive = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [sizeKey, setSizeKey] = useState<string | null>(null);

  const { onGestureStart, onGestureEnd } = useCameraFraming(framedPoints, isReady ? sizeKey : null, (isAnimated) => {
    const [firstPoint] = framedPoints;
    if (firstPoint && framedPoints.length === 1) {
      if (center.current && calculateDistanceKm(center.current, firstPoint) < CENTER_TOLERANCE_KM) return;
      mapRef.current?.animateToRegion(calculateRegion(framedPoints), isAnimated ? CAMERA_ANIMATION_MS : 0);
      return;
    }
    const { south, west, north, east } = calculateBounds(framedPoints);
    mapRef.current?.fitToCoordinates(
      [
        { latitude: south, longitude: west },
        { latitude: north, longitude: east },
      ],
      {
        edgePadding: { ...CAMERA_PADDING, top: CAMERA_PADDING.top + insets.top },
        animated: isAnimated,
      },
    );
  });

  function startGesture(): void {
    isGestureActive.current = true;
    onGestureStart();
  }

  function handleRegionChangeComplete(region: Region): void {
    center.current = convertToPoint(region);
    if (!isGestureActive.current) return;
    isGestureActive.current = false;
    onGestureEnd();
    onCenterChange?.(center.current);
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={framedPoints.length > 0 ? calculateRegion(framedPoints) : undefined}
      userInterfaceStyle={useIsDarkTheme() ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent: { layout } }) => setSizeKey(`${layout.width}x${layout.height}`)}
      // Only Google Maps reports `isGesture`. On Apple Maps, a moving touch identifies a gesture.
      onTouchMove={startGesture}
      onRegionChange={(_region, { isGesture }) => isGesture && startGesture()}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={({ nativeEvent }) => onPress?.(convertToPoint(nativeEvent.coordinate))}
    >
      {polygons.map(({ id, vertices, isHighlighted }) => {
        const color = isHighlighted ? colors.primary : colors.outline;
        return vertices.length < 3 ? null : (
          <Polygon
            key={id}
            coordinates={vertices.map(convertToLatLng)}
            strokeColor={color}
            strokeWidth={2}
            fillColor={color + POLYGON_FILL_ALPHA}
          />
        );
      })}
      {route.length > 1 && (
        <Polyline coordinates={route.map(convertToLatLng)} strokeColor={colors.primary} strokeWidth={4} />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
