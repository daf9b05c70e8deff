import { calculateDistanceKm, interpolatePoint, type Point } from '@superapp/domain/geo.ts';
import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapMarker } from '../map.ts';
import { isVehicleMarker } from './marker-icon.tsx';

const MIN_DURATION_MS = 300;
/** A vehicle moves a few pixels per second, so the display's full frame rate would only drain the battery. */
const FRAME_INTERVAL_MS = 66;
/** A larger change is a corrected position, not travel. */
const MAX_TRAVEL_DISTANCE_KM = 2;

/**
 * Returns the point at which to draw the marker. A vehicle moves to each new point over the interval since the
 * previous one, so that regular updates look like continuous travel.
 */
export function useAnimatedPoint({ kind, point }: MapMarker): Point {
  const { lat, lng } = point;
  const isAnimated = isVehicleMarker(kind);
  const [animatedPoint, setAnimatedPoint] = useState(point);
  const getAnimatedPoint = useEffectEvent(() => animatedPoint);
  const lastUpdateTimeMs = useRef(0);

  useEffect(() => {
    const origin = getAnimatedPoint();
    const startTimeMs = Date.now();
    const intervalMs = Math.min(startTimeMs - lastUpdateTimeMs.current, ACTIVE_POSITION_INTERVAL_MS);
    lastUpdateTimeMs.current = startTimeMs;
    const distanceKm = calculateDistanceKm(origin, { lat, lng });
    if (!isAnimated || distanceKm === 0) return;

    const durationMs = Math.max(MIN_DURATION_MS, distanceKm > MAX_TRAVEL_DISTANCE_KM ? 0 : intervalMs);
    let timer = setTimeout(function drawFrame() {
      const fraction = Math.min(1, (Date.now() - startTimeMs) / durationMs);
      setAnimatedPoint(interpolatePoint(origin, { lat, lng }, fraction));
      // Frames are aligned to the clock, so that all markers move in one paint.
      if (fraction < 1) timer = setTimeout(drawFrame, FRAME_INTERVAL_MS - (Date.now() % FRAME_INTERVAL_MS));
    });
    return () => clearTimeout(timer);
  }, [isAnimated, lat, lng]);

  return isAnimated ? animatedPoint : point;
}
