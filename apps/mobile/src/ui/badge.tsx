import type { ReactNode } from 'react';
import { Stack } from './layout.tsx';
import { Text } from './text.tsx';
import { TONES, type Tone } from './theme.ts';

/** Takes its content's width inside a `Row`. */
export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { background, color } = TONES[tone];
  return (
    <Stack background={background} radius="badge" paddingX={8} paddingY={3} style={{ maxWidth: '100%' }}>
      <Text variant="captionStrong" color={color} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Stack>
  );
}
