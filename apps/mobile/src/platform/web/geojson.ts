import type { Point } from '@superapp/domain/geo.ts';
import type { Polygon, Position } from 'geojson';

export function convertToPosition({ lat, lng }: Point): Position {
  return [lng, lat];
}

export function convertToPolygon(vertices: readonly Point[]): Polygon {
  return { type: 'Polygon', coordinates: [[...vertices, ...vertices.slice(0, 1)].map(convertToPosition)] };
}
