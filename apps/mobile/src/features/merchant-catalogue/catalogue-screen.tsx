import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { ChipList } from '../../ui/chip-list.tsx';
import { FilterBar } from '../../ui/filter-bar.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent, SkeletonRows } from '../../ui/states.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { useOwnSections } from './catalogue-queries.ts';
import { ItemTable } from './item-table.tsx';
import { SectionPanel } from './section-panel.tsx';
import { useCatalogueTexts } from './texts.ts';

/** In a narrower window the panel would leave too little width for the table's columns. */
const SECTION_PANEL_MIN_WINDOW_WIDTH = 1200;
const NO_SECTIONS: OwnSection[] = [];

export function CatalogueScreen(): ReactNode {
  const translate = useCatalogueTexts();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const hasSectionPanel = useWindowDimensions().width >= SECTION_PANEL_MIN_WINDOW_WIDTH;
  const merchantQuery = useOwnMerchant();
  const sectionsQuery = useOwnSections();
  const sections = sectionsQuery.data ?? NO_SECTIONS;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const [requestedSectionId, setRequestedSectionId] = useState<string>();
  const sectionId = sections.find(({ id }) => id === requestedSectionId)?.id;
  const itemCount = sumAmounts(sections.map((section) => section.itemCount));
  const entries = [{ id: undefined, name: translate('allItems'), itemCount }, ...sections];
  const HeaderButton = isWideLayout ? Button : IconButton;

  return (
    <Screen
      width="wide"
      isScrollable={false}
      title={translate('catalogue')}
      subtitle={sectionsQuery.data && translate('itemCount', { count: itemCount })}
      headerActions={
        <Row gap={8}>
          <HeaderButton
            variant="secondary"
            size="small"
            icon={ListOrdered}
            label={translate('sections')}
            onPress={() => navigation.navigate('Sections')}
          />
          <HeaderButton
            variant="secondary"
            size="small"
            icon={Upload}
            label={translate('import')}
            onPress={() => navigation.navigate('CatalogueImport')}
          />
          <HeaderButton
            variant="primary"
            size="small"
            icon={Plus}
            label={translate('newItem')}
            onPress={() => navigation.navigate('NewItem', { sectionId })}
          />
        </Row>
      }
    >
      <Row flex={1} align="stretch">
        {hasSectionPanel && sections.length > 0 && (
          <SectionPanel entries={entries} selectedId={sectionId} onSelect={setRequestedSectionId} />
        )}
        <Stack flex={1}>
          <FilterBar search={{ label: translate('search'), value: searchText, onChangeText: setSearchText }} />
          {!hasSectionPanel && sections.length > 0 && (
            <ChipList
              label={translate('section')}
              choices={entries.map(({ id, name }) => ({ value: id, label: name }))}
              value={sectionId}
              onChange={setRequestedSectionId}
            />
          )}
          <QueryContent
            query={merchantQuery}
            skeleton={
              <Stack paddingX={SCREEN_MARGIN}>
                <SkeletonRows />
              </Stack>
            }
          >
            {({ currency }) => (
              <ItemTable sections={sections} currency={currency} sectionId={sectionId} search={search} />
            )}
          </QueryContent>
        </Stack>
      </Row>
    </Screen>
  );
}
