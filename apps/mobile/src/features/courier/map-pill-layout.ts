import { COURIER_TOUCH_TARGET_SIZE } from '../../ui/theme.ts';

/** A control or label that floats above the map. */
export const MAP_PILL_LAYOUT = {
  direction: 'row',
  gap: 10,
  paddingX: 16,
  background: 'raised',
  radius: 'pill',
  hasShadow: true,
  style: { minHeight: COURIER_TOUCH_TARGET_SIZE, flexShrink: 1 },
} as const;
