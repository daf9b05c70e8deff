import { FlashList } from '@shopify/flash-list';
import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import { sumAmounts } from '@superapp/domain/money.ts';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { ChipList } from '../../ui/chip-list.tsx';
import { FilterBar } from '../../ui/data-table.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent, SkeletonRows } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { useOwnSections } from './catalogue-queries.ts';
import { ItemTable } from './item-table.tsx';
import { useCatalogueTexts } from './texts.ts';

const SECTION_PANEL_WIDTH = 240;
const NO_SECTIONS: OwnSection[] = [];

interface SectionFilterProps {
  /** The entry without an id stands for all sections. */
  entries: readonly (Omit<OwnSection, 'id'> & { id?: string })[];
  selectedId: string | undefined;
  onSelect: (sectionId: string | undefined) => void;
}

function SectionPanel({ entries, selectedId, onSelect }: SectionFilterProps): ReactNode {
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

export function CatalogueScreen(): ReactNode {
  const translate = useCatalogueTexts();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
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
        {isWideLayout && sections.length > 0 && (
          <SectionPanel entries={entries} selectedId={sectionId} onSelect={setRequestedSectionId} />
        )}
        <Stack flex={1}>
          <FilterBar search={{ label: translate('search'), value: searchText, onChangeText: setSearchText }} />
          {!isWideLayout && sections.length > 0 && (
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
