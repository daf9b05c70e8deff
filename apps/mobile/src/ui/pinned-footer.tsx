import type { ReactNode } from 'react';
import { Divider, Stack } from './layout.tsx';
import { CONTENT_WIDTHS, SCREEN_MARGIN } from './theme.ts';

/** Holds the primary action below scrolling content. Its divider shows where that content is cut off. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Divider />
      <Stack
        gap={8}
        paddingX={SCREEN_MARGIN}
        paddingY={12}
        style={{ width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' }}
      >
        {children}
      </Stack>
    </>
  );
}
