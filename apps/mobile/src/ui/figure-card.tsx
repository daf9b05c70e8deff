import type { ReactNode } from 'react';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { useIsWideLayout } from './theme.ts';

/** A headline number with its label. Several share a `Row` that wraps. */
export function FigureCard({
  label,
  value,
  minWidth = 140,
  isEmphasized,
}: {
  label: string;
  value: string;
  minWidth?: number;
  isEmphasized?: boolean;
}): ReactNode {
  const color = isEmphasized ? 'primary' : undefined;
  return (
    <Stack
      role="group"
      accessible
      aria-label={`${label}: ${value}`}
      background={isEmphasized ? 'primaryTint' : 'surface'}
      radius="card"
      padding={12}
      justify="space-between"
      style={{ flexGrow: 1, flexBasis: minWidth }}
    >
      <Text variant="caption" color={color}>
        {label}
      </Text>
      <Text variant={useIsWideLayout() ? 'title' : 'heading'} color={color} isNumeric>
        {value}
      </Text>
    </Stack>
  );
}
