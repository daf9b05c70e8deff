import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from './layout.tsx';
import { PinnedFooter } from './pinned-footer.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { useBottomInset, useScreenTitle } from './screen.tsx';
import { RADII, SCREEN_MARGIN, SIDE_PANEL_WIDTH, useColors, useIsWideLayout } from './theme.ts';
import { PASS_THROUGH_STYLE } from './pass-through-style.ts';

const BOTTOM_PANEL_STYLE: ViewStyle = {
  maxHeight: '62%',
  borderTopLeftRadius: RADII.sheet,
  borderTopRightRadius: RADII.sheet,
};

interface MapScreenProps {
  /** The browser tab's title. */
  title: string;
  map: ReactNode;
  /** Floating controls in a row at the top of the map. */
  mapControls?: ReactNode;
  /** Pinned at the bottom of the panel. */
  footer?: ReactNode;
  /** The panel's scrolling content. */
  children: ReactNode;
}

/** A map with a panel below it, or beside it in the wide layout. */
export function MapScreen({ title, map, mapControls, footer, children }: MapScreenProps): ReactNode {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  useScreenTitle(title);

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, flexDirection: isWideLayout ? 'row' : 'column', backgroundColor: colors.mapLand }}
    >
      <Stack flex={1}>
        {map}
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
      <Stack
        background="background"
        hasShadow
        style={[
          isWideLayout ? { width: SIDE_PANEL_WIDTH, paddingTop: top } : BOTTOM_PANEL_STYLE,
          { paddingBottom: bottomInset },
        ]}
      >
        <ScrollArea contentContainerStyle={{ gap: 14, padding: SCREEN_MARGIN, paddingTop: 20 }}>{children}</ScrollArea>
        {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      </Stack>
    </KeyboardAvoidingView>
  );
}
