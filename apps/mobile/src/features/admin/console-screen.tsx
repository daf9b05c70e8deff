import { useFocusEffect } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useDraft } from '../../state/drafts.ts';
import { Badge } from '../../ui/badge.tsx';
import { ScrollRow } from '../../ui/scroll-area.tsx';
import { Divider, Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { useConsoleCountry, useRefreshConsole } from './admin-queries.ts';
import { CountryButton } from './country-button.tsx';

interface ConsoleSection {
  label: string;
  component: ComponentType;
  badgeCount?: number;
}

function SectionTab({
  section,
  isSelected,
  onPress,
}: {
  section: ConsoleSection;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const borderColor = useColors()[isSelected ? 'primary' : 'transparent'];
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      direction="row"
      justify="center"
      gap={6}
      style={{ minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, borderBottomWidth: 2, borderColor }}
    >
      <Text variant="label" color={isSelected ? 'primary' : 'mutedText'}>
        {section.label}
      </Text>
      {section.badgeCount ? <Badge tone="highlight" label={String(section.badgeCount)} /> : null}
    </Touchable>
  );
}

interface ConsoleScreenProps {
  /** The key under which the selected section is remembered. */
  name: string;
  title: string;
  sections: readonly ConsoleSection[];
}

/** The frame of a console tab: its title, the country, and a row of sections if it has several. */
export function ConsoleScreen({ name, title, sections }: ConsoleScreenProps): ReactNode {
  const [country] = useConsoleCountry();
  const [sectionIndex, setSectionIndex] = useDraft(`consoleSection.${name}`, 0);
  const selectedSection = sections[sectionIndex] ?? sections[0];
  useFocusEffect(useRefreshConsole());
  return (
    <Screen title={title} width="wide" isScrollable={false} headerActions={<CountryButton />}>
      {sections.length > 1 && (
        <>
          <ScrollRow>
            <Row role="tablist" aria-label={title} gap={20}>
              {sections.map((section, index) => (
                <SectionTab
                  key={section.label}
                  section={section}
                  isSelected={section === selectedSection}
                  onPress={() => setSectionIndex(index)}
                />
              ))}
            </Row>
          </ScrollRow>
          <Stack paddingX={SCREEN_MARGIN} style={{ paddingBottom: SCREEN_MARGIN }}>
            <Divider />
          </Stack>
        </>
      )}
      {selectedSection && <selectedSection.component key={country.code} />}
    </Screen>
  );
}
