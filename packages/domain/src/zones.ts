import type { ZoneInput } from './contract/admin-city.ts';
import type { CountryCode } from './countries.ts';
import { ORDER_TYPES } from './enums.ts';
import { calculatePolygonAreaKm2, listRemainingVertices, type Point } from './geo.ts';
import { LIMITS } from './limits.ts';
import { MINOR_UNITS_PER_MAJOR } from './money.ts';
import type { Tariff } from './pricing.ts';
import { MARKET_ESTIMATES } from './regional-settings.ts';

const MIN_AREA_KM2 = 0.0001;

/** Returns minor units of the country's currency, rounded to a multiple of `step`. For suggested values only. */
export function estimateLocalAmount(usd: number, country: CountryCode, step: number): number {
  return Math.round((usd * MARKET_ESTIMATES[country].unitsPerUsd * MINOR_UNITS_PER_MAJOR) / step) * step;
}

/** The values with which the form of a new zone starts. */
export function getDefaultZoneSettings(country: CountryCode): Omit<ZoneInput, 'name' | 'area'> {
  const { roundingStep, cashStep, roadFactor, tariffMultiplier = 1 } = MARKET_ESTIMATES[country];
  const convertFee = (usd: number): number => estimateLocalAmount(usd * tariffMultiplier, country, roundingStep);
  const convertTariff = (usd: Tariff): Tariff => ({
    base: convertFee(usd.base),
    perKm: convertFee(usd.perKm),
    serviceFee: convertFee(usd.serviceFee),
  });
  const maxCashAmount = estimateLocalAmount(190, country, 10 * cashStep);
  return {
    services: [...ORDER_TYPES],
    tariffs: {
      delivery: convertTariff({ base: 1, perKm: 0.3, serviceFee: 0.25 }),
      shop: convertTariff({ base: 1.5, perKm: 0.3, serviceFee: 0.4 }),
      errand: convertTariff({ base: 1.9, perKm: 0.4, serviceFee: 0.4 }),
      cash: convertTariff({ base: 1.5, perKm: 0, serviceFee: 1 }),
      standard: convertTariff({ base: 1.75, perKm: 0.55, serviceFee: 0.25 }),
      luxury: convertTariff({ base: 3.5, perKm: 1.1, serviceFee: 0.5 }),
    },
    cashLimits: { step: cashStep, minimum: 2 * cashStep, maximum: maxCashAmount, dailyMaximum: 2 * maxCashAmount },
    maxErrandPurchase: maxCashAmount / 2,
    roundingStep,
    roadFactor,
    courierShareBps: 8000,
  };
}

type Segment = readonly [Point, Point];

function getOrientation([start, end]: Segment, point: Point): number {
  return Math.sign((end.lng - start.lng) * (point.lat - start.lat) - (end.lat - start.lat) * (point.lng - start.lng));
}

function separatesEndpoints(line: Segment, [start, end]: Segment): boolean {
  return getOrientation(line, start) !== getOrientation(line, end);
}

/** True if the polygon encloses an area, and no edge crosses or touches an edge that is not adjacent to it. */
export function isSimplePolygon(vertices: readonly Point[]): boolean {
  const edges = vertices.map((vertex, index): Segment => [vertex, vertices[(index + 1) % vertices.length] ?? vertex]);
  const hasIntersection = edges.some((edge, index) =>
    edges
      .slice(index + 2, index === 0 ? -1 : undefined)
      .some((otherEdge) => separatesEndpoints(edge, otherEdge) && separatesEndpoints(otherEdge, edge)),
  );
  return !hasIntersection && calculatePolygonAreaKm2(vertices) >= MIN_AREA_KM2;
}

/** Inserts `point` into the edge that it lengthens least. A polygon with the maximum vertex count stays unchanged. */
export function insertVertex(vertices: Point[], point: Point): Point[] {
  if (vertices.length >= LIMITS.zoneVertices) return vertices;
  const closedRing = [...vertices, ...vertices.slice(0, 1)];
  const insertionIndex = closedRing.length - listRemainingVertices(closedRing, point).length;
  return [...vertices.slice(0, insertionIndex), point, ...vertices.slice(insertionIndex)];
}
