import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Chip, type ChipGroupProps } from './chips.tsx';
import { Stack } from './layout.tsx';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, useIsWideLayout } from './theme.ts';

const CHIP_MARGIN = 4;

/** A single choice among any number of chips, in one virtualized row. */
export function ChipList<Value>({ label, choices, value, onChange }: ChipGroupProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label}>
      <FlashList
        horizontal
        // A mouse cannot swipe, so the wide layout needs the scroll bar.
        showsHorizontalScrollIndicator={useIsWideLayout()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN - CHIP_MARGIN }}
        style={{ flexBasis: 'auto', minHeight: TOUCH_TARGET_SIZE }}
        data={choices}
        renderItem={({ item: choice }) => (
          <Stack paddingX={CHIP_MARGIN}>
            <Chip label={choice.label} isSelected={choice.value === value} onPress={() => onChange(choice.value)} />
          </Stack>
        )}
      />
    </Stack>
  );
}
