import type { Feature, FeatureCollection } from 'geojson';
import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';
import { useColors, type Colors } from '../../ui/theme.ts';
import type { MapViewProps } from '../map.ts';
import { convertToPolygon, convertToPosition } from './geojson.ts';

const SOURCE_ID = 'overlay';

function createOverlayData({ route = [], polygons = [] }: MapViewProps, colors: Colors): FeatureCollection {
  const features = polygons.map(({ vertices, isHighlighted }): Feature => ({
    type: 'Feature',
    properties: { color: isHighlighted ? colors.primary : colors.outline, width: 2 },
    geometry: convertToPolygon(vertices),
  }));
  if (route.length > 1) {
    features.push({
      type: 'Feature',
      properties: { color: colors.primary, width: 4.5 },
      geometry: { type: 'LineString', coordinates: route.map(convertToPosition) },
    });
  }
  return { type: 'FeatureCollection', features };
}

function createOverlayLayers(colors: Colors): LayerSpecification[] {
  const lineLayer = { type: 'line', source: SOURCE_ID, layout: { 'line-cap': 'round', 'line-join': 'round' } } as const;
  return [
    {
      id: 'overlay-fill',
      type: 'fill',
      source: SOURCE_ID,
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.15 },
    },
    {
      ...lineLayer,
      id: 'overlay-casing',
      paint: { 'line-color': colors.background, 'line-width': ['*', 2, ['get', 'width']] },
    },
    { ...lineLayer, id: 'overlay-line', paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] } },
  ];
}

/** Draws `route` and `polygons`. A style change removes all layers, so they are added after each one. */
export function useMapOverlay(map: MapLibreMap | null, props: MapViewProps): void {
  const colors = useColors();
  const data = createOverlayData(props, colors);
  const dataKey = JSON.stringify(data);
  const addOverlay = useEffectEvent(() => {
    map?.addSource(SOURCE_ID, { type: 'geojson', data });
    for (const layer of createOverlayLayers(colors)) map?.addLayer(layer);
  });
  const updateOverlay = useEffectEvent(() => {
    // `getSource` throws while the map has no style: before the first `setStyle`, and after a lost WebGL context.
    if (map?.getStyle()) map.getSource<GeoJSONSource>(SOURCE_ID)?.setData(data);
  });

  useEffect(() => map?.on('style.load', () => addOverlay()).unsubscribe, [map]);
  useEffect(() => updateOverlay(), [dataKey]);
}
