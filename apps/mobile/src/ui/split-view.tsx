import type { ReactNode } from 'react';
import { Row, Stack } from './layout.tsx';
import { ScrollArea } from './scroll-area.tsx';
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH } from './theme.ts';

/** An optional scrolling panel of fixed width, beside content that scrolls by itself. */
export function SplitView({ panel, children }: { panel: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Row flex={1} align="stretch">
      {panel ? (
        <ScrollArea
          style={{ flexGrow: 0, flexShrink: 0, width: SIDE_PANEL_WIDTH }}
          contentContainerStyle={{ padding: SCREEN_MARGIN, paddingTop: 4 }}
        >
          {panel}
        </ScrollArea>
      ) : null}
      <Stack flex={1}>{children}</Stack>
    </Row>
  );
}
