import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';

export interface RouteEstimate {
  distanceMeters: number;
}

export interface RouteEstimator {
  /** Never rejects. `roadFactor` is the zone's ratio of road distance to straight-line distance. */
  estimateRoute(from: Point, to: Point, roadFactor: number): Promise<RouteEstimate>;
}

export function estimateRoadDistanceMeters(from: Point, to: Point, roadFactor: number): number {
  return Math.round(calculateDistanceKm(from, to) * roadFactor * 1000);
}

export const STRAIGHT_LINE_ROUTE_ESTIMATOR: RouteEstimator = {
  estimateRoute: (from, to, roadFactor) =>
    Promise.resolve({ distanceMeters: estimateRoadDistanceMeters(from, to, roadFactor) }),
};
