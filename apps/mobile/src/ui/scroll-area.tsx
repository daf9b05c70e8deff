import type { ReactNode } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { SCREEN_MARGIN, useIsWideLayout } from './theme.ts';

export const VERTICAL_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // A browser's keyboard can scroll content that has no control only if its container takes the focus.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;

/** Vertically scrolling content whose controls respond while the on-screen keyboard is open. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  return <ScrollView {...VERTICAL_SCROLL_PROPS} {...props} />;
}

/** A horizontally scrolling row with the screen margin at both ends. */
export function ScrollRow({ gap = 8, children }: { gap?: number; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      // A mouse cannot swipe, so the wide layout needs the scroll bar.
      showsHorizontalScrollIndicator={useIsWideLayout()}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap, paddingHorizontal: SCREEN_MARGIN }}
    >
      {children}
    </ScrollView>
  );
}
