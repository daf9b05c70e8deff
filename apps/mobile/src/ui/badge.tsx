import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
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

/** Overlaps a corner of its parent. Renders nothing for 0. */
export function CountBadge({
  count,
  position,
}: {
  count: number;
  position: Pick<ViewStyle, 'top' | 'left' | 'right'>;
}): ReactNode {
  if (count === 0) return null;
  return (
    <Stack
      background="primary"
      radius="pill"
      paddingX={4}
      style={{ position: 'absolute', minWidth: 18, pointerEvents: 'none', ...position }}
    >
      <Text
        variant="captionStrong"
        color="onPrimary"
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: 11 }}
      >
        {count}
      </Text>
    </Stack>
  );
}
