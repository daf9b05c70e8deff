import { useFocusEffect } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useDraft } from '../../state/drafts.ts';
import { Screen } from '../../ui/screen.tsx';
import { useConsoleCountry, useRefreshConsole } from './admin-queries.ts';
import { CountryButton } from './country-button.tsx';
import { SectionTabs, type SectionTab } from './section-tabs.tsx';

interface ConsoleScreenProps {
  /** The key under which the selected section is remembered. */
  name: string;
  title: string;
  sections: readonly (SectionTab & { component: ComponentType })[];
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
        <SectionTabs label={title} tabs={sections} selectedIndex={sectionIndex} onSelect={setSectionIndex} />
      )}
      {selectedSection && <selectedSection.component key={country.code} />}
    </Screen>
  );
}
