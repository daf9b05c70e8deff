import type { FlashListRef } from '@shopify/flash-list';
import type { Item, MerchantDetail } from '@superapp/domain/contract/catalogue.ts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { IconButton, type ButtonVariant } from '../../ui/button.tsx';
import { useColumnCount } from '../../ui/card-layout.tsx';
import { ChipList } from '../../ui/chip-list.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { BackButton } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, SIDE_PANEL_WIDTH, useIsWideLayout } from '../../ui/theme.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { ItemSkeletons, PRODUCT_TILE_WIDTH } from './item-cards.tsx';
import { buildMenuRows, MenuRowView, type MenuRow } from './menu-rows.tsx';
import { MerchantHeader } from './merchant-header.tsx';
import { useMerchantTexts } from './texts.ts';
import { useMenuItems } from './use-menu-items.ts';

const PINNED_BAR_HEIGHT = 108;
const MENU_LAYOUTS = {
  row: { minColumnWidth: 380, minColumnCount: 1 },
  tile: { minColumnWidth: PRODUCT_TILE_WIDTH, minColumnCount: 2 },
};

interface SectionChipsProps {
  sections: MerchantDetail['sections'];
  selectedId: string | undefined;
  onSelect: (sectionId: string | undefined) => void;
}

const SectionChips = memo(function SectionChips({ sections, selectedId, onSelect }: SectionChipsProps): ReactNode {
  const translate = useMerchantTexts();
  const choices = [
    { value: undefined, label: translate('all') },
    ...sections.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Stack paddingY={6} style={{ marginHorizontal: -SCREEN_MARGIN }}>
      <ChipList label={translate('sections')} choices={choices} value={selectedId} onChange={onSelect} />
    </Stack>
  );
});

interface MerchantMenuProps {
  merchant: MerchantDetail;
  onOpenItem: (item: Item) => void;
  onAddItem: (item: Item) => void;
}

/** The server filters by section and search text and the list is paged, so its cost is independent of the catalogue's size. */
export const MerchantMenu = memo(function MerchantMenu({
  merchant,
  onOpenItem,
  onAddItem,
}: MerchantMenuProps): ReactNode {
  const translate = useMerchantTexts();
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const [sectionId, setSectionId] = useState<string>();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const [pinOffset, setPinOffset] = useState(Infinity);
  const [isBarPinned, setIsBarPinned] = useState(false);
  const isSearching = searchText !== null;
  const search = useDebouncedValue(searchText?.trim()) || undefined;

  const layout = merchant.category === 'shop' ? 'tile' : 'row';
  const { minColumnWidth, minColumnCount } = MENU_LAYOUTS[layout];
  const columnCount = Math.max(
    minColumnCount,
    useColumnCount(minColumnWidth, useIsWideLayout() ? SIDE_PANEL_WIDTH : 0),
  );
  const items = useMenuItems(merchant.id, isSearching ? { search } : { sectionId });
  const rows = useMemo(() => items.data && buildMenuRows(items.data, columnCount), [items.data, columnCount]);

  function changeSearchText(text: string | null): void {
    setSearchText(text);
    setIsBarPinned(false);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const selectSection = useLatestCallback((id: string | undefined) => {
    setSectionId(id);
    if (isBarPinned) listRef.current?.scrollToOffset({ offset: pinOffset, animated: false });
  });

  const searchLabel = translate('searchWithin', { name: merchant.name });
  const renderSearchButton = (variant: ButtonVariant): ReactNode => (
    <IconButton icon={Search} variant={variant} label={searchLabel} onPress={() => changeSearchText('')} />
  );
  const sectionChips = <SectionChips sections={merchant.sections} selectedId={sectionId} onSelect={selectSection} />;
  const header = (
    <Stack
      gap={4}
      onLayout={({ nativeEvent }) => setPinOffset(Math.floor(nativeEvent.layout.height) - PINNED_BAR_HEIGHT)}
    >
      <MerchantHeader merchant={merchant} searchButton={renderSearchButton('floating')} />
      {sectionChips}
    </Stack>
  );

  return (
    <Stack flex={1}>
      {isSearching && (
        <Row gap={12} paddingX={SCREEN_MARGIN} paddingY={12}>
          <IconButton icon={ArrowLeft} label={translate('closeSearch')} onPress={() => changeSearchText(null)} />
          <Stack flex={1}>
            <SearchField label={searchLabel} value={searchText} onChangeText={changeSearchText} autoFocus />
          </Stack>
        </Row>
      )}
      <PagedList
        ref={listRef}
        query={items}
        data={rows}
        getItemType={(row) => typeof row}
        ListHeaderComponent={isSearching ? null : header}
        onScroll={({ nativeEvent }) => setIsBarPinned(pinOffset > 0 && nativeEvent.contentOffset.y >= pinOffset)}
        skeleton={<ItemSkeletons layout={layout} columnCount={columnCount} />}
        emptyState={
          <EmptyState illustration="search" title={translate('noItemsTitle')} message={translate('noItemsMessage')} />
        }
        renderItem={({ item: row }) => (
          <MenuRowView
            row={row}
            layout={layout}
            columnCount={columnCount}
            onOpen={onOpenItem}
            onAdd={merchant.isOpen ? onAddItem : undefined}
          />
        )}
      />
      {isBarPinned && !isSearching && (
        <Stack
          background="background"
          paddingX={SCREEN_MARGIN}
          style={{ position: 'absolute', width: '100%', paddingTop: 8 }}
        >
          <Row gap={12}>
            <BackButton />
            <Text variant="heading" numberOfLines={1} flex={1}>
              {merchant.name}
            </Text>
            {renderSearchButton('secondary')}
          </Row>
          {sectionChips}
        </Stack>
      )}
    </Stack>
  );
});
