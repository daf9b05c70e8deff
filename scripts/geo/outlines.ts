import { offsetPoint, type Point } from '@superapp/domain/geo.ts';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { readFileSync } from 'node:fs';
import isPointInPolygon from 'point-in-polygon-hao';
import { feature, merge, mesh } from 'topojson-client';
import type { GeometryCollection, MultiPolygon as TopologyPolygons, Topology } from 'topojson-specification';

/** Natural Earth's coastlines are generalised, so a coastal town can lie this far outside its country's outline. */
const OUTLINE_TOLERANCE_KM = 3;
const TOLERANCE_OFFSETS_KM = [0, -OUTLINE_TOLERANCE_KM, OUTLINE_TOLERANCE_KM];

/** GeoJSON MultiPolygon coordinates. */
export type Outline = Position[][][];

const topology = JSON.parse(
  readFileSync(new URL(import.meta.resolve('world-atlas/countries-10m.json')), 'utf8'),
) as Topology<{ countries: GeometryCollection }>;
const { features } = feature(topology, topology.objects.countries);

/** `numericCode` is the country's ISO 3166-1 numeric code. */
export function getOutline(numericCode: string): Outline {
  const geometry = features.find(({ id }) => id === numericCode)?.geometry as Polygon | MultiPolygon | undefined;
  if (!geometry) throw new Error(`numericCode=${numericCode} is not in world-atlas`);
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function isWithinOutline(point: Point, outline: Outline): boolean {
  return TOLERANCE_OFFSETS_KM.some((eastKm) =>
    TOLERANCE_OFFSETS_KM.some((northKm) => {
      const { lat, lng } = offsetPoint(point, eastKm, northKm);
      return outline.some((polygon) => isPointInPolygon([lng, lat], polygon) !== false);
    }),
  );
}

/** The outer rings of the land that the countries cover together, and the borders between them. */
export function getRegionOutlines(numericCodes: string[]): Record<'coastlines' | 'borders', Position[][]> {
  const geometries = topology.objects.countries.geometries.filter(({ id }) => numericCodes.includes(String(id)));
  return {
    coastlines: merge(topology, geometries as TopologyPolygons[]).coordinates.flatMap((polygon) => polygon.slice(0, 1)),
    borders: mesh(topology, { type: 'GeometryCollection', geometries }, (first, second) => first !== second)
      .coordinates,
  };
}
