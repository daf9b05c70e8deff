import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';

export interface RouteEstimate {
  distanceMeters: number;
  /** This trip's ratio of road distance to straight-line distance. */
  roadFactor: number;
  /** The road geometry, if it is known. */
  path: Point[] | null;
}

export interface RouteEstimator {
  /** Never rejects. */
  estimateRoute(from: Point, to: Point, zoneRoadFactor: number): Promise<RouteEstimate>;
}

export function estimateRoadDistanceMeters(from: Point, to: Point, roadFactor: number): number {
  return Math.round(calculateDistanceKm(from, to) * roadFactor * 1000);
}

export const STRAIGHT_LINE_ROUTE_ESTIMATOR: RouteEstimator = {
  estimateRoute: async (from, to, roadFactor) => ({
    distanceMeters: estimateRoadDistanceMeters(from, to, roadFactor),
    roadFactor,
    path: null,
  }),
};
