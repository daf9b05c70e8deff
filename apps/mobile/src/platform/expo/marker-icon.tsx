import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Illustration } from '../../ui/images.tsx';
import { Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import type { MapMarker } from '../map.ts';
import { CAMERA_PADDING } from './map-camera.ts';

/** Includes room for the shadow, which Android clips to the marker's bounds. */
export const MARKER_SIZE = TOUCH_TARGET_SIZE + 12;
const STOP_SIZE = 24;
const STOP_DOT_SIZE = 16;
/** The caption of a stop at the edge of the framed area stays inside the map. */
const STOP_CAPTION_WIDTH = 2 * CAMERA_PADDING.left - 12;
const CAPTION_STYLE: ViewStyle = {
  position: 'absolute',
  alignSelf: 'center',
  bottom: MARKER_SIZE - 8,
  width: STOP_CAPTION_WIDTH,
  pointerEvents: 'none',
};
const CENTERED = { align: 'center', justify: 'center' } as const;

export function isVehicleMarker(kind: MapMarker['kind']): boolean {
  return kind === 'motorcycle' || kind === 'car';
}

/** Centred on the marker's point. */
export function MarkerIcon({ kind }: Pick<MapMarker, 'kind'>): ReactNode {
  const isVehicle = isVehicleMarker(kind);
  const size = isVehicle ? TOUCH_TARGET_SIZE : STOP_SIZE;
  return (
    <Stack {...CENTERED} style={{ width: MARKER_SIZE, height: MARKER_SIZE }}>
      <Stack {...CENTERED} background="mapMarker" radius="pill" hasShadow style={{ width: size, height: size }}>
        {isVehicle ? (
          <Illustration name={kind === 'car' ? 'car' : 'scooter'} size={28} />
        ) : (
          <Stack
            background={kind === 'pickup' ? 'mapPickup' : 'mapDropoff'}
            radius="pill"
            style={{ width: STOP_DOT_SIZE, height: STOP_DOT_SIZE }}
          />
        )}
      </Stack>
    </Stack>
  );
}

function StopCaption({ label }: Pick<MapMarker, 'label'>): ReactNode {
  return (
    <Stack align="center" style={CAPTION_STYLE}>
      <Stack background="raised" radius="badge" paddingX={8} paddingY={3} hasShadow style={{ maxWidth: '100%' }}>
        <Text variant="captionStrong" align="center" numberOfLines={2}>
          {label}
        </Text>
      </Stack>
    </Stack>
  );
}

/** For maps whose markers are ordinary views, without a role, name or press handler of their own. */
export function LabelledMarkerIcon({ marker: { kind, label, onPress } }: { marker: MapMarker }): ReactNode {
  const icon = (
    <Stack aria-hidden>
      {(kind === 'pickup' || kind === 'dropoff') && <StopCaption label={label} />}
      <MarkerIcon kind={kind} />
    </Stack>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {icon}
    </Touchable>
  ) : (
    <Stack role="img" aria-label={label}>
      {icon}
    </Stack>
  );
}

/** Vehicles are drawn above stops. */
export function getMarkerZIndex(kind: MapMarker['kind']): number {
  return isVehicleMarker(kind) ? 2 : 1;
}
