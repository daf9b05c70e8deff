export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Point, to: Point): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm)));
}

/** Degrees clockwise from north, in [0, 360). A planar approximation for distances within a city. */
export function calculateHeading(from: Point, to: Point): number {
  const eastOffset = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(eastOffset, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** Returns the vertices of `path` from the end of the segment that a visit to `position` lengthens least. */
export function listRemainingVertices(path: readonly Point[], position: Point): Point[] {
  const detoursKm = path.map((end, index) => {
    const start = path[index - 1];
    if (!start) return Infinity;
    return calculateDistanceKm(start, position) + calculateDistanceKm(position, end) - calculateDistanceKm(start, end);
  });
  return path.slice(detoursKm.indexOf(Math.min(...detoursKm)));
}

export function offsetPoint(origin: Point, eastKm: number, northKm: number): Point {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / (KM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** The vertices of a regular polygon, without a repeated first point. */
export function createCircle(center: Point, radiusKm: number, vertexCount: number): Point[] {
  return Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return offsetPoint(center, radiusKm * Math.cos(angle), radiusKm * Math.sin(angle));
  });
}

/** Shoelace formula on a local planar projection. `vertices` does not repeat its first point. */
export function calculatePolygonAreaKm2(vertices: readonly Point[]): number {
  let doubledArea = 0;
  vertices.forEach((vertex, index) => {
    const nextVertex = vertices[(index + 1) % vertices.length] ?? vertex;
    doubledArea += vertex.lng * nextVertex.lat - nextVertex.lng * vertex.lat;
  });
  return (Math.abs(doubledArea) / 2) * KM_PER_DEGREE ** 2 * Math.cos((vertices[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
}

const URBAN_RESIDENTS_PER_KM2 = 3500;

/** The radius of a circular built-up area of typical density. */
export function estimateTownRadiusKm(population: number): number {
  return Math.sqrt(population / URBAN_RESIDENTS_PER_KM2 / Math.PI);
}
