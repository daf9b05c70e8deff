import type { Point } from '@superapp/domain/geo.ts';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Keeps framed markers and their captions clear of the map's edges and of the 76 px of floating controls at its top. */
export const CAMERA_PADDING = { top: 76 + 40, right: 80, bottom: 60, left: 80 };
export const CAMERA_ANIMATION_MS = 700;
/** A single framed point this close to the centre leaves the camera, and the zoom that the user chose, unchanged. */
export const CENTER_TOLERANCE_KM = 0.002;
const FRAMING_SUSPENSION_MS = 10_000;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** About 900 m. The camera zooms in no further than this span. */
const MIN_SPAN_DEGREES = 0.008;

/** `points` must not be empty. */
export function calculateBounds(points: readonly Point[]): Bounds {
  const calculateRange = (values: number[]): [number, number] => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
    return [min - margin, max + margin];
  };
  const [south, north] = calculateRange(points.map(({ lat }) => lat));
  const [west, east] = calculateRange(points.map(({ lng }) => lng));
  return { south, west, north, east };
}

interface GestureListeners {
  onGestureStart(): void;
  onGestureEnd(): void;
}

/**
 * Calls `frameCamera` when the values of `framedPoints` or the map's size change. `sizeKey` is null until the map is
 * ready. Framing waits for a gesture to end. Several points, which follow a moving vehicle, wait a further
 * `FRAMING_SUSPENSION_MS`, so that the user can look at what they panned to.
 */
export function useCameraFraming(
  framedPoints: readonly Point[],
  sizeKey: string | null,
  frameCamera: (isAnimated: boolean) => void,
): GestureListeners {
  const [gesturePhase, setGesturePhase] = useState<'none' | 'active' | 'recent'>('none');
  const appliedFrameKey = useRef<string | null>(null);
  const applyFrame = useEffectEvent(frameCamera);

  const hasSeveralPoints = framedPoints.length > 1;
  const frameKey = JSON.stringify([framedPoints.map(({ lat, lng }) => [lat, lng]), hasSeveralPoints && sizeKey]);
  const isSuspended = gesturePhase === 'active' || (gesturePhase === 'recent' && hasSeveralPoints);
  const canFrame = sizeKey !== null && framedPoints.length > 0 && !isSuspended;

  useEffect(() => {
    if (!canFrame || appliedFrameKey.current === frameKey) return;
    applyFrame(appliedFrameKey.current !== null);
    appliedFrameKey.current = frameKey;
  }, [canFrame, frameKey]);

  useEffect(() => {
    if (gesturePhase !== 'recent') return;
    const timer = setTimeout(() => setGesturePhase('none'), FRAMING_SUSPENSION_MS);
    return () => clearTimeout(timer);
  }, [gesturePhase]);

  return { onGestureStart: () => setGesturePhase('active'), onGestureEnd: () => setGesturePhase('recent') };
}
