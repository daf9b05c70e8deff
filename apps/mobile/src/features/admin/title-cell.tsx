import type { ReactNode } from 'react';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

export function TitleCell({ title, detail }: { title: string; detail?: string | null }): ReactNode {
  return (
    <Stack flex={1}>
      <Text variant="label">{title}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Stack>
  );
}
