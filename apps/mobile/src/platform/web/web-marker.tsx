import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { getMarkerZIndex, LabelledMarkerIcon } from '../expo/marker-icon.tsx';
import { useAnimatedPoint } from '../expo/use-animated-point.ts';
import type { MapMarker } from '../map.ts';

function createMapLibreMarker({ kind, point }: MapMarker): Marker {
  const element = document.createElement('div');
  element.style.zIndex = String(getMarkerZIndex(kind));
  return new Marker({ element, subpixelPositioning: true }).setLngLat(point);
}

export function WebMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactNode {
  const [mapLibreMarker] = useState(() => createMapLibreMarker(marker));
  const { lat, lng } = useAnimatedPoint(marker);
  const isDraggable = Boolean(marker.onDragEnd);
  const handleDragEnd = useEffectEvent(() => marker.onDragEnd?.({ ...mapLibreMarker.getLngLat().wrap() }));

  useEffect(() => {
    mapLibreMarker.addTo(map);
    // MapLibre labels every marker as a button named "Map marker". The icon inside has the real role and name.
    for (const attributeName of ['role', 'aria-label']) mapLibreMarker.getElement().removeAttribute(attributeName);
    const subscription = mapLibreMarker.on('dragend', () => handleDragEnd());
    return () => {
      subscription.unsubscribe();
      mapLibreMarker.remove();
    };
  }, [map, mapLibreMarker]);
  useEffect(() => void mapLibreMarker.setLngLat({ lat, lng }), [mapLibreMarker, lat, lng]);
  useEffect(() => void mapLibreMarker.setDraggable(isDraggable), [mapLibreMarker, isDraggable]);

  return createPortal(<LabelledMarkerIcon marker={marker} />, mapLibreMarker.getElement());
}
