import type { ReactNode } from 'react';
import { Row, Stack } from './layout.tsx';
import { SearchField } from './text-field.tsx';
import { SCREEN_MARGIN } from './theme.ts';

interface FilterBarProps {
  /** Debounce `value` with `useDebouncedValue` before it enters a query. */
  search?: { label: string; value: string; onChangeText: (text: string) => void };
  /** Chips and buttons. They wrap below the search field on a phone. */
  children?: ReactNode;
}

export function FilterBar({ search, children }: FilterBarProps): ReactNode {
  return (
    <Row wrap gap={8} paddingX={SCREEN_MARGIN} style={{ paddingBottom: 12 }}>
      {search && (
        <Stack style={{ flexGrow: 1, flexBasis: 260 }}>
          <SearchField {...search} />
        </Stack>
      )}
      {children}
    </Row>
  );
}
