import type { ReactNode } from 'react';
import { Stack } from './layout.tsx';
import { useIsWideLayout } from './theme.ts';

/** Puts its children side by side in the wide layout, and one below the other on a phone. */
export function Columns({ weights = [], children }: { weights?: readonly number[]; children: ReactNode[] }): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <Stack direction={isWideLayout ? 'row' : 'column'} align="stretch" gap={16}>
      {children.map((column, index) => (
        <Stack key={index} flex={isWideLayout ? (weights[index] ?? 1) : undefined} gap={16}>
          {column}
        </Stack>
      ))}
    </Stack>
  );
}
