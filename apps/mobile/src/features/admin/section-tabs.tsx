import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Divider, Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';

/** Keeps part of the preceding tab visible when the selected one is scrolled into view. */
const SCROLL_MARGIN = 96;

export interface SectionTab {
  label: string;
  badgeCount?: number;
}

interface SectionTabsProps {
  label: string;
  tabs: readonly SectionTab[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function SectionTabs({ label, tabs, selectedIndex, onSelect }: SectionTabsProps): ReactNode {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<number, number>>({});
  const selectedOffset = offsets[selectedIndex] ?? 0;
  const scrollToSelectedTab = useCallback(
    () => scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) }),
    [selectedOffset],
  );
  useEffect(() => void scrollToSelectedTab(), [scrollToSelectedTab]);
  return (
    <Stack style={{ paddingBottom: SCREEN_MARGIN }}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToSelectedTab}
      >
        <Row role="tablist" aria-label={label} gap={20} paddingX={SCREEN_MARGIN}>
          {tabs.map((tab, index) => (
            <Touchable
              key={tab.label}
              role="tab"
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              onLayout={({ nativeEvent: { layout } }) => setOffsets((previous) => ({ ...previous, [index]: layout.x }))}
              direction="row"
              justify="center"
              gap={6}
              style={{
                minHeight: TOUCH_TARGET_SIZE,
                minWidth: TOUCH_TARGET_SIZE,
                borderBottomWidth: 2,
                borderColor: index === selectedIndex ? colors.primary : colors.transparent,
              }}
            >
              <Text variant="label" color={index === selectedIndex ? 'primary' : 'mutedText'}>
                {tab.label}
              </Text>
              {tab.badgeCount ? <Badge tone="highlight" label={String(tab.badgeCount)} /> : null}
            </Touchable>
          ))}
        </Row>
      </ScrollView>
      <Stack paddingX={SCREEN_MARGIN}>
        <Divider />
      </Stack>
    </Stack>
  );
}
