import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  primary: '#006B54',
  onPrimary: '#FFFFFF',
  primaryTint: '#DFF3EB',
  text: '#14201D',
  mutedText: '#56645F',
  background: '#FFFFFF',
  surface: '#F2F5F3',
  /** Cards, sheets and floating controls above a surface or a map. */
  raised: '#FFFFFF',
  border: '#E1E7E4',
  /** Outlines of unselected controls. */
  outline: '#7D8B86',
  highlight: '#5C4300',
  highlightTint: '#FFE9A8',
  danger: '#B3261E',
  dangerTint: '#FBE0DC',
  star: '#C98500',
  scrim: 'rgba(10, 18, 16, 0.5)',
  shadow: 'rgba(20, 32, 29, 0.16)',
  mapLand: '#ECEFE9',
  mapWater: '#BCDDF0',
  mapCountryside: '#D5E8CC',
  /** Markers keep their colours in both themes. */
  mapMarker: '#FFFFFF',
  mapPickup: '#14201D',
  mapDropoff: '#006B54',
  /** QR codes keep dark modules on white in both themes, because scanners expect it. */
  codeForeground: '#000000',
  codeBackground: '#FFFFFF',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#5FD6B0',
  onPrimary: '#00281E',
  primaryTint: '#12382E',
  text: '#E8EFEC',
  mutedText: '#A2B1AB',
  background: '#0E1513',
  surface: '#1A2421',
  raised: '#141C1A',
  border: '#2B3834',
  outline: '#788882',
  highlight: '#FFE08A',
  highlightTint: '#433300',
  danger: '#FFB4AB',
  dangerTint: '#4F1A16',
  star: '#FFC94D',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  mapLand: '#1E2825',
  mapWater: '#10293A',
  mapCountryside: '#16291E',
};

/** Pairs of a text colour and the tint that it stands on. */
export const TONES = {
  neutral: { color: 'mutedText', background: 'surface' },
  primary: { color: 'primary', background: 'primaryTint' },
  highlight: { color: 'highlight', background: 'highlightTint' },
  danger: { color: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { color: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const RADII = { badge: 8, control: 14, card: 16, sheet: 24, pill: 999 } as const;
export const SCREEN_MARGIN = 16;
export const TOUCH_TARGET_SIZE = 44;
export const COURIER_TOUCH_TARGET_SIZE = 56;
export const CONTENT_WIDTHS = { narrow: 560, medium: 820, wide: 1240 } as const;
export const SIDE_PANEL_WIDTH = 400;
export const WIDE_LAYOUT_MIN_WIDTH = 900;

export const ColorsContext = createContext(LIGHT_COLORS);
export const IsWideLayoutContext = createContext(false);
export const TouchTargetSizeContext = createContext(TOUCH_TARGET_SIZE);

export function getColors(isDark: boolean): Colors {
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useIsDarkTheme(): boolean {
  return useColors() === DARK_COLORS;
}

/** The minimum size of a control for the displayed role. */
export function useTouchTargetSize(): number {
  return use(TouchTargetSizeContext);
}

export function useIsWideLayout(): boolean {
  return use(IsWideLayoutContext);
}
