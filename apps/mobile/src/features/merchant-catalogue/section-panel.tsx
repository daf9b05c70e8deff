import { FlashList } from '@shopify/flash-list';
import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import type { ReactNode } from 'react';
import { Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useCatalogueTexts } from './texts.ts';

const SECTION_PANEL_WIDTH = 240;

interface SectionPanelProps {
  /** The entry without an id stands for all sections. */
  entries: readonly (Omit<OwnSection, 'id'> & { id?: string })[];
  selectedId: string | undefined;
  onSelect: (sectionId: string | undefined) => void;
}

export function SectionPanel({ entries, selectedId, onSelect }: SectionPanelProps): ReactNode {
  return (
    <Stack
      role="radiogroup"
      aria-label={useCatalogueTexts()('section')}
      style={{ width: SECTION_PANEL_WIDTH, paddingLeft: SCREEN_MARGIN }}
    >
      <FlashList
        data={entries}
        keyExtractor={({ id = '' }) => id}
        renderItem={({ item: { id, name, itemCount } }) => (
          <Touchable
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            direction="row"
            gap={8}
            padding={12}
            radius="control"
            background={id === selectedId ? 'surface' : undefined}
          >
            <Text variant={id === selectedId ? 'label' : 'body'} flex={1}>
              {name}
            </Text>
            <Text variant="caption" isNumeric>
              {itemCount}
            </Text>
          </Touchable>
        )}
      />
    </Stack>
  );
}
