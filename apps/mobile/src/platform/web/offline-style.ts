import { COUNTRY_CODES } from '@superapp/domain/countries.ts';
import outlines from '@superapp/domain/generated/outlines.json';
import { createCircle, estimateTownRadiusKm, type Point } from '@superapp/domain/geo.ts';
import type { Feature, FeatureCollection } from 'geojson';
import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { FONT_FAMILIES, type Colors } from '../../ui/theme.ts';
import { getGazetteer } from '../lazy-gazetteer.ts';
import { convertToPolygon, convertToPosition } from './geojson.ts';

export const GRATICULE_IMAGE_ID = 'graticule';
export const GRATICULE_PIXEL_RATIO = 2;
const GRATICULE_CELL_PX = 64 * GRATICULE_PIXEL_RATIO;
const GRATICULE_SUBDIVISIONS = 4;
/** Radii of the translucent discs that shade a town, as fractions of its estimated radius. */
const SHADING_RADIUS_FRACTIONS = [0.25, 0.4, 0.55, 0.7];
const SHADING_VERTEX_COUNT = 72;
const MIN_SHADED_POPULATION = 15_000;
const WORLD_RING = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];
const POPULATION: ExpressionSpecification = ['get', 'population'];

const ENTRIES = COUNTRY_CODES.flatMap(getGazetteer().getGazetteerEntries);

const PLACE_FEATURES: FeatureCollection = {
  type: 'FeatureCollection',
  features: ENTRIES.map(({ name, population, place }) => ({
    type: 'Feature',
    properties: { name, population },
    geometry: { type: 'Point', coordinates: convertToPosition(place) },
  })),
};

function createDisc(center: Point, radiusKm: number): Feature {
  return {
    type: 'Feature',
    properties: {},
    geometry: convertToPolygon(createCircle(center, radiusKm, SHADING_VERTEX_COUNT)),
  };
}

const TOWN_SHADING: FeatureCollection = {
  type: 'FeatureCollection',
  features: ENTRIES.filter(({ population }) => population >= MIN_SHADED_POPULATION).flatMap(({ place, population }) =>
    SHADING_RADIUS_FRACTIONS.map((fraction) => createDisc(place, fraction * estimateTownRadiusKm(population))),
  ),
};

/** One cell of a lattice of crosses and dots. It makes panning visible, and cannot be mistaken for streets. */
export function drawGraticuleCell(colors: Colors): ImageData {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: GRATICULE_CELL_PX,
    height: GRATICULE_CELL_PX,
  });
  const context = canvas.getContext('2d');
  if (!context) return new ImageData(1, 1);
  const spacing = GRATICULE_CELL_PX / GRATICULE_SUBDIVISIONS;
  const offset = spacing / 2;
  context.fillStyle = colors.outline;
  for (let x = offset; x < GRATICULE_CELL_PX; x += spacing)
    for (let y = offset; y < GRATICULE_CELL_PX; y += spacing) context.fillRect(x - 1, y - 1, 2, 2);
  context.fillRect(offset - 6, offset - 1, 12, 2);
  context.fillRect(offset - 1, offset - 6, 2, 12);
  return context.getImageData(0, 0, GRATICULE_CELL_PX, GRATICULE_CELL_PX);
}

function createLabelLayers(colors: Colors): LayerSpecification[] {
  // MapLibre gives later layers priority where labels collide.
  const tiers = [
    { minPopulation: 0, maxPopulation: 15_000, minzoom: 10, size: 12, color: colors.mutedText },
    { minPopulation: 15_000, maxPopulation: 200_000, minzoom: 7, size: 13, color: colors.mutedText },
    { minPopulation: 200_000, maxPopulation: Number.MAX_SAFE_INTEGER, minzoom: 0, size: 16, color: colors.text },
  ];
  return tiers.map(({ minPopulation, maxPopulation, minzoom, size, color }) => ({
    id: `labels-${minPopulation}`,
    type: 'symbol',
    source: 'places',
    minzoom,
    filter: ['all', ['>=', POPULATION, minPopulation], ['<', POPULATION, maxPopulation]],
    layout: {
      'text-field': ['get', 'name'],
      // Without a `glyphs` URL, MapLibre draws text with the page's fonts.
      'text-font': [FONT_FAMILIES.regular],
      'text-size': size,
      'text-anchor': 'top',
      'text-offset': ['interpolate', ['linear'], ['zoom'], 9, ['literal', [0, -0.5]], 12, ['literal', [0, 1]]],
      'text-padding': 10,
      'symbol-sort-key': ['-', POPULATION],
    },
    paint: { 'text-color': color, 'text-halo-color': colors.mapLand, 'text-halo-width': 1.5 },
  }));
}

/** Land, water, borders and place names from the bundled data. It makes no request. */
export function createOfflineStyle(colors: Colors): StyleSpecification {
  return {
    version: 8,
    sources: {
      borders: { type: 'geojson', data: { type: 'MultiLineString', coordinates: outlines.borders } },
      sea: { type: 'geojson', data: { type: 'Polygon', coordinates: [WORLD_RING, ...outlines.coastlines] } },
      towns: { type: 'geojson', data: TOWN_SHADING },
      places: { type: 'geojson', data: PLACE_FEATURES },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.mapCountryside } },
      {
        id: 'towns',
        type: 'fill',
        source: 'towns',
        minzoom: 7,
        paint: { 'fill-color': colors.mapLand, 'fill-opacity': 0.4 },
      },
      {
        id: 'graticule',
        type: 'background',
        minzoom: 10,
        paint: { 'background-pattern': GRATICULE_IMAGE_ID, 'background-opacity': 0.4 },
      },
      { id: 'sea', type: 'fill', source: 'sea', paint: { 'fill-color': colors.mapWater } },
      {
        id: 'borders',
        type: 'line',
        source: 'borders',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.outline, 'line-dasharray': [3, 2] },
      },
      ...createLabelLayers(colors),
    ],
  };
}
