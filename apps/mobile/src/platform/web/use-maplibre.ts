import type { Point } from '@superapp/domain/geo.ts';
import { Map as MapLibreMap, ScaleControl, type MapEventType } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useColors } from '../../ui/theme.ts';
import { createOfflineStyle, drawGraticuleCell, GRATICULE_IMAGE_ID, GRATICULE_PIXEL_RATIO } from './offline-style.ts';

const STYLE_TIMEOUT_MS = 6000;
const MIN_ZOOM = 4;
const MAX_ZOOM = 18;

/** Creates a map in the container. Returns null until it exists. */
export function useMapLibre(
  containerRef: RefObject<HTMLDivElement | null>,
  initialCamera: { center: Point | undefined; zoom: number },
): MapLibreMap | null {
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const getInitialCamera = useEffectEvent(() => initialCamera);

  useEffect(() => {
    if (!containerRef.current) return;
    const { center = { lat: 0, lng: 0 }, zoom } = getInitialCamera();
    const createdMap = new MapLibreMap({
      container: containerRef.current,
      center,
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: {},
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.keyboard.disableRotation();
    createdMap.addControl(new ScaleControl({ maxWidth: 80 }));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [containerRef]);

  return map;
}

export function useMapEvent<Type extends keyof MapEventType>(
  map: MapLibreMap | null,
  eventType: Type,
  listener: (event: MapEventType[Type]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => map?.on(eventType, (event) => handleEvent(event)).unsubscribe, [map, eventType]);
}

/**
 * Loads the style at `styleUrl`. Uses the offline style if `styleUrl` is null, or if the style or a tile fails to
 * load. Returns whether the offline style is in use.
 */
export function useMapStyle(map: MapLibreMap | null, styleUrl: string | null): boolean {
  const colors = useColors();
  const [failedStyleUrl, setFailedStyleUrl] = useState<string | null>(null);
  const activeStyleUrl = styleUrl === failedStyleUrl ? null : styleUrl;

  useEffect(() => {
    if (!map) return;
    map.setStyle(activeStyleUrl ?? createOfflineStyle(colors), { diff: false });
    if (!activeStyleUrl) {
      return map.on('style.load', () =>
        map.addImage(GRATICULE_IMAGE_ID, drawGraticuleCell(colors), { pixelRatio: GRATICULE_PIXEL_RATIO }),
      ).unsubscribe;
    }
    const handleFailure = (): void => setFailedStyleUrl(activeStyleUrl);
    const timer = setTimeout(handleFailure, STYLE_TIMEOUT_MS);
    const subscriptions = [map.on('error', handleFailure), map.on('style.load', () => clearTimeout(timer))];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.unsubscribe());
    };
  }, [map, activeStyleUrl, colors]);

  return activeStyleUrl === null;
}
