import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { joinDetails } from '../i18n/formatters.ts';
import { defineTexts } from '../i18n/i18n.ts';
import { IconButton } from './button.tsx';
import { Card, Row, Stack } from './layout.tsx';
import { Heading, Text } from './text.tsx';
import { FONT_FAMILIES, useColors } from './theme.ts';

const useChartTexts = defineTexts('barChart', {
  en: { previous: 'Previous bar: {{title}}', next: 'Next bar: {{title}}' },
  es: { previous: 'Barra anterior: {{title}}', next: 'Barra siguiente: {{title}}' },
});

const MIN_CHART_HEIGHT = 200;
const PLOT_TOP = 8;
const AXIS_HEIGHT = 24;
const MAX_BAR_WIDTH = 44;
const MAX_GRID_INTERVALS = 4;
const MIN_LABEL_SPACING = 64;
const LABEL_CHARACTER_WIDTH = 6.5;

export interface Bar {
  /** Short, such as `Jan 8`. */
  label: string;
  /** A non-negative integer. */
  value: number;
  /** Shown beside the value of the selected bar. */
  detail?: string;
}

interface BarChartProps {
  title: string;
  bars: readonly Bar[];
  formatValue: (value: number) => string;
}

/** Multiples of 1, 2 or 5 times a power of ten, from 0 to at least `maxValue`. */
function listGridValues(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_GRID_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => index * step);
}

/** A card with one series. A touch or the arrow buttons select a bar, whose exact value is shown and announced. */
export function BarChart({ title, bars, formatValue }: BarChartProps): ReactNode {
  const translate = useChartTexts();
  const colors = useColors();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const selectedIndex = Math.max(0, Math.min(requestedIndex, bars.length - 1));
  const selectedBar = bars[selectedIndex];

  const gridValues = listGridValues(Math.max(0, ...bars.map(({ value }) => value)));
  const gridLabels = gridValues.map((value) => formatValue(value).replace(/\.00$/, ''));
  const plotLeft = Math.max(...gridLabels.map(({ length }) => length)) * LABEL_CHARACTER_WIDTH + 12;
  const plotBottom = height - AXIS_HEIGHT;
  const slotWidth = (width - plotLeft) / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / slotWidth);
  const labelProps = { fill: colors.mutedText, fontSize: 11, fontFamily: FONT_FAMILIES.regular };
  const getY = (value: number): number => plotBottom - (value / (gridValues.at(-1) || 1)) * (plotBottom - PLOT_TOP);
  const selectTouchedBar = ({ nativeEvent }: GestureResponderEvent): void =>
    setRequestedIndex(Math.floor((nativeEvent.locationX - plotLeft) / slotWidth));

  return (
    <Card style={{ flexGrow: 1 }}>
      <Row gap={4}>
        <Stack flex={1}>
          <Heading>{title}</Heading>
          <Text aria-live="polite" variant="caption" isNumeric>
            {selectedBar && joinDetails(selectedBar.label, formatValue(selectedBar.value), selectedBar.detail)}
          </Text>
        </Stack>
        <IconButton
          icon={ChevronLeft}
          label={translate('previous', { title })}
          isDisabled={selectedIndex === 0}
          onPress={() => setRequestedIndex(selectedIndex - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label={translate('next', { title })}
          isDisabled={selectedIndex >= bars.length - 1}
          onPress={() => setRequestedIndex(selectedIndex + 1)}
        />
      </Row>
      <Stack
        role="img"
        accessible
        aria-label={title}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
        style={{ minHeight: MIN_CHART_HEIGHT, flexGrow: 1 }}
      >
        {width > plotLeft && (
          <Svg width={width} height={height} style={{ position: 'absolute', pointerEvents: 'none' }}>
            {gridValues.map((value, index) => (
              <Fragment key={value}>
                <Line x1={plotLeft} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.border} />
                <SvgText {...labelProps} x={plotLeft - 8} y={getY(value) + 4} textAnchor="end">
                  {gridLabels[index]}
                </SvgText>
              </Fragment>
            ))}
            {bars.map(({ label, value }, index) => {
              const centerX = plotLeft + (index + 0.5) * slotWidth;
              const hasLabel =
                index % labelInterval === 0 && centerX + (label.length * LABEL_CHARACTER_WIDTH) / 2 <= width;
              return (
                <Fragment key={index}>
                  <Rect
                    x={centerX - barWidth / 2}
                    y={getY(value)}
                    width={barWidth}
                    height={plotBottom - getY(value)}
                    rx={Math.min(4, barWidth / 2)}
                    fill={colors.primary}
                    opacity={index === selectedIndex ? 1 : 0.65}
                  />
                  {hasLabel && (
                    <SvgText {...labelProps} x={centerX} y={height - 6} textAnchor="middle">
                      {label}
                    </SvgText>
                  )}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </Stack>
    </Card>
  );
}
