import { SECOND_MS } from '@superapp/domain/timeouts.ts';
import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useServerTimeMs } from '../../api/connection.ts';
import { formatCountdown } from '../../i18n/formatters.ts';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useColors } from '../../ui/theme.ts';
import { useCourierTexts } from './texts.ts';

const RING_SIZE = 64;
const STROKE_WIDTH = 5;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
const REDRAW_INTERVAL_MS = 250;
const URGENT_SECONDS = 10;

export function CountdownRing({ startsAt, endsAt }: { startsAt: string; endsAt: string }): ReactNode {
  const translate = useCourierTexts();
  const colors = useColors();
  const remainingMs = Math.max(0, Date.parse(endsAt) - useServerTimeMs(REDRAW_INTERVAL_MS));
  const remainingFraction = Math.min(1, remainingMs / (Date.parse(endsAt) - Date.parse(startsAt)));
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return (
    <Stack
      role="timer"
      accessible
      aria-label={translate('secondsLeft', { count: seconds })}
      align="center"
      justify="center"
      style={{ width: RING_SIZE, height: RING_SIZE }}
    >
      <Stack style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={seconds <= URGENT_SECONDS ? colors.danger : colors.primary}
            strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          />
        </Svg>
      </Stack>
      <Text variant="label" isNumeric allowFontScaling={false}>
        {seconds < 60 ? `${seconds} s` : formatCountdown(remainingMs)}
      </Text>
    </Stack>
  );
}
