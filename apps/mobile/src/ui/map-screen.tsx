import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeferredContent } from './deferred-content.tsx';
import { KeyboardAvoidingFrame } from './keyboard-avoiding-frame.tsx';
import { Row, Stack } from './layout.tsx';
import { PinnedFooter } from './pinned-footer.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { ScreenHeader, ScreenToastOutlet, useBottomInset, useScreenTitle } from './screen.tsx';
import { CONTENT_WIDTHS, RADII, SCREEN_MARGIN, SIDE_PANEL_WIDTH, useColors, useIsWideLayout } from './theme.ts';
import { PASS_THROUGH_STYLE } from './pass-through-style.ts';

const BOTTOM_PANEL_STYLE: ViewStyle = {
  maxHeight: '62%',
  borderTopLeftRadius: RADII.sheet,
  borderTopRightRadius: RADII.sheet,
};

const FULL_PANEL_STYLE: ViewStyle = { flex: 1, width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' };

interface MapScreenProps {
  /** The browser tab's title, and the header's while there is no map. */
  title: string;
  map: ReactNode;
  /** For a long form: on a phone, the panel fills the screen below a header. */
  isMapOptional?: boolean;
  /** Floating controls in a row at the top of the map. */
  mapControls?: ReactNode;
  /** Pinned at the bottom of the panel. */
  footer?: ReactNode;
  /** The panel's scrolling content. */
  children: ReactNode;
}

/** A map with a panel below it, or beside it in the wide layout. */
export function MapScreen({ title, map, isMapOptional, mapControls, footer, children }: MapScreenProps): ReactNode {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useScreenTitle(title);
  const hasMap = isWideLayout || !isMapOptional;
  const phonePanelStyle = hasMap ? BOTTOM_PANEL_STYLE : { ...FULL_PANEL_STYLE, paddingTop: top };

  return (
    <KeyboardAvoidingFrame
      role="main"
      style={{
        flex: 1,
        flexDirection: isWideLayout ? 'row' : 'column',
        backgroundColor: hasMap ? colors.mapLand : colors.background,
      }}
    >
      {hasMap && (
        <Stack flex={1}>
          <DeferredContent>{map}</DeferredContent>
          <Row
            justify="space-between"
            gap={8}
            style={[
              PASS_THROUGH_STYLE,
              { position: 'absolute', top: top + SCREEN_MARGIN, left: SCREEN_MARGIN, right: SCREEN_MARGIN },
            ]}
          >
            {mapControls}
          </Row>
        </Stack>
      )}
      <Stack
        background="background"
        hasShadow={hasMap}
        style={[
          isWideLayout ? { width: SIDE_PANEL_WIDTH, paddingTop: top } : phonePanelStyle,
          { paddingBottom: bottomInset },
        ]}
      >
        {!hasMap && <ScreenHeader title={title} />}
        <ScrollArea contentContainerStyle={{ gap: 14, padding: SCREEN_MARGIN, paddingTop: hasMap ? 20 : 4 }}>
          {isMapOptional ? <DeferredContent>{children}</DeferredContent> : children}
        </ScrollArea>
        <ScreenToastOutlet />
        {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      </Stack>
    </KeyboardAvoidingFrame>
  );
}
