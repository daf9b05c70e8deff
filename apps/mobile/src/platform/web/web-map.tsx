import 'maplibre-gl/dist/maplibre-gl.css';
import './web-map.css';
import { calculateDistanceKm } from '@superapp/domain/geo.ts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { Map as MapLibreMap, PaddingOptions } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type TextStyle } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { FONT_FAMILIES, RADII, SCREEN_MARGIN, useColors, useIsDarkTheme, useIsWideLayout } from '../../ui/theme.ts';
import {
  calculateBounds,
  CAMERA_ANIMATION_MS,
  CAMERA_PADDING,
  CENTER_TOLERANCE_KM,
  useCameraFraming,
} from '../expo/map-camera.ts';
import { useMapTexts } from '../expo/map-texts.ts';
import type { MapViewProps } from '../map.ts';
import { useMapOverlay } from './use-map-overlay.ts';
import { useMapEvent, useMapLibre, useMapStyle } from './use-maplibre.ts';
import { WebMarker } from './web-marker.tsx';

const OPEN_FREE_MAP_STYLES_URL = 'https://tiles.openfreemap.org/styles';
const OFFLINE_DATA_CREDIT = '© GeoNames, CSC';
const CREDIT_STYLE: TextStyle = {
  position: 'absolute',
  right: SCREEN_MARGIN,
  bottom: 8,
  paddingHorizontal: 6,
  borderRadius: RADII.badge,
  fontSize: 10,
  pointerEvents: 'none',
};
const STREET_ZOOM = 15;
/** Wide enough to include the names of nearby places. */
const OFFLINE_STREET_ZOOM = 13;
/** The part of a small map's width or height that camera padding can take. */
const MAX_PADDING_FRACTION = 0.75;

export interface WebMapProps extends MapViewProps {
  /** Draws the bundled map without requesting tiles. */
  isOffline?: boolean;
}

function calculatePadding(map: MapLibreMap): PaddingOptions {
  const { clientWidth, clientHeight } = map.getCanvas();
  const { top, right, bottom, left } = CAMERA_PADDING;
  const scale = Math.min(
    1,
    MAX_PADDING_FRACTION * Math.min(clientHeight / (top + bottom), clientWidth / (left + right)),
  );
  return { top: top * scale, right: right * scale, bottom: bottom * scale, left: left * scale };
}

function useStyleUrl(): string {
  const styleName = useIsDarkTheme() ? 'dark' : 'liberty';
  return process.env.EXPO_PUBLIC_MAP_STYLE_URL || `${OPEN_FREE_MAP_STYLES_URL}/${styleName}`;
}

export function WebMap(props: WebMapProps): ReactNode {
  const { accessibilityLabel, framedPoints, markers = [], isOffline, onCenterChange, onPress } = props;
  const colors = useColors();
  const translate = useMapTexts();
  const isWideLayout = useIsWideLayout();
  const styleUrl = useStyleUrl();
  const containerRef = useRef<HTMLDivElement>(null);
  const isGestureActive = useRef(false);
  const [sizeKey, setSizeKey] = useState<string | null>(null);
  const [firstPoint] = framedPoints;

  const map = useMapLibre(containerRef, { center: firstPoint, zoom: isOffline ? OFFLINE_STREET_ZOOM : STREET_ZOOM });
  useMapOverlay(map, props);
  const hasOfflineStyle = useMapStyle(map, isOffline ? null : styleUrl);
  useEffect(() => map?.getCanvas().setAttribute('aria-label', accessibilityLabel), [map, accessibilityLabel]);

  const { onGestureStart, onGestureEnd } = useCameraFraming(framedPoints, map && sizeKey, (isAnimated) => {
    if (!map || !firstPoint) return;
    const duration = isAnimated ? CAMERA_ANIMATION_MS : 0;
    if (framedPoints.length > 1) {
      const { south, west, north, east } = calculateBounds(framedPoints);
      map.fitBounds([west, south, east, north], { padding: calculatePadding(map), linear: true, duration });
    } else if (calculateDistanceKm(map.getCenter(), firstPoint) >= CENTER_TOLERANCE_KM) {
      map.easeTo({ center: firstPoint, zoom: hasOfflineStyle ? OFFLINE_STREET_ZOOM : STREET_ZOOM, duration });
    }
  });

  function startGesture(): void {
    isGestureActive.current = true;
    onGestureStart();
  }
  // Only camera movements that the user causes have an `originalEvent`.
  useMapEvent(map, 'move', ({ originalEvent }) => originalEvent && startGesture());
  useMapEvent(map, 'zoom', ({ target }) => target.scrollZoom.isZooming() && startGesture());
  useMapEvent(map, 'moveend', ({ target }) => {
    if (!isGestureActive.current) return;
    isGestureActive.current = false;
    onGestureEnd();
    onCenterChange?.({ ...target.getCenter().wrap() });
  });
  useMapEvent(map, 'click', ({ lngLat, originalEvent, target }) => {
    if (originalEvent.target === target.getCanvas()) onPress?.({ ...lngLat.wrap() });
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The camera cannot frame points in a container without a size.
    const isVisible = layout.width > 0 && layout.height > 0;
    if (isVisible) map?.resize();
    setSizeKey(isVisible ? `${layout.width}x${layout.height}` : null);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapLand }]} onLayout={handleLayout}>
      <div
        ref={containerRef}
        style={{ flex: 1, zIndex: 0, color: colors.mutedText, fontFamily: FONT_FAMILIES.semibold }}
      />
      {map && markers.map((marker) => <WebMarker key={marker.id} map={map} marker={marker} />)}
      {isWideLayout && (
        <Stack gap={8} style={{ position: 'absolute', right: SCREEN_MARGIN, bottom: 40 }}>
          <IconButton variant="floating" icon={Plus} label={translate('zoomIn')} onPress={() => map?.zoomIn()} />
          <IconButton variant="floating" icon={Minus} label={translate('zoomOut')} onPress={() => map?.zoomOut()} />
        </Stack>
      )}
      {hasOfflineStyle && (
        <Text variant="caption" style={[CREDIT_STYLE, { backgroundColor: colors.raised }]}>
          {translate('basicMap')} · {OFFLINE_DATA_CREDIT}
        </Text>
      )}
    </View>
  );
}
