import type { Section } from '@superapp/domain/contract/catalogue.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { MINIMUM_PURCHASE_AGE } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { memo, useCallback, useMemo, type ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { DataTable, type TableColumn } from '../../ui/data-table.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { SwitchIndicator } from '../../ui/list-row.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { WriteStatusBadge } from '../../ui/write-status-badge.tsx';
import { useSetInStock } from './catalogue-commands.ts';
import { useOwnItems, type ItemFilter } from './catalogue-queries.ts';
import type { OwnItem } from './pending-changes.ts';
import { useCatalogueTexts } from './texts.ts';

function ItemSummary({ item, currency }: { item: OwnItem; currency: Currency }): ReactNode {
  const translate = useCatalogueTexts();
  const isWideLayout = useIsWideLayout();
  const detail = joinDetails(
    !isWideLayout && formatMoney(item.price, currency),
    ...item.optionGroups.map(({ name }) => name),
    isWideLayout && item.description,
  );
  return (
    <Row flex={1} gap={12}>
      <CatalogueImage
        imageUrl={item.imageUrl}
        fallback="package"
        style={{ width: 48, height: 48, borderRadius: 12, opacity: item.inStock ? 1 : 0.5 }}
      />
      <Stack flex={1}>
        <Row wrap style={{ columnGap: 8 }}>
          <Text variant="label" numberOfLines={2} style={{ flexShrink: 1 }}>
            {item.name}
          </Text>
          {item.ageRestricted && <Badge tone="highlight" label={`${MINIMUM_PURCHASE_AGE}+`} />}
          <WriteStatusBadge status={item.writeStatus} />
        </Row>
        <Row gap={8}>
          {!item.inStock && (
            <Text variant="captionStrong" color="danger">
              {translate('soldOut')}
            </Text>
          )}
          {detail ? (
            <Text variant="caption" numberOfLines={1} flex={1}>
              {detail}
            </Text>
          ) : null}
        </Row>
      </Stack>
    </Row>
  );
}

function StockSwitch({ item }: { item: OwnItem }): ReactNode {
  const translate = useCatalogueTexts();
  const setInStock = useSetInStock();
  return (
    <Touchable
      role="switch"
      aria-checked={item.inStock}
      aria-label={translate('stockOf', { name: item.name })}
      onPress={() => setInStock(item, !item.inStock)}
      paddingY={10}
    >
      <SwitchIndicator isOn={item.inStock} />
    </Touchable>
  );
}

function NoItems({ sectionId, search }: ItemFilter): ReactNode {
  const translate = useCatalogueTexts();
  const navigation = useAppNavigation();
  if (search) return <EmptyState illustration="search" title={translate('noMatches', { search })} />;
  return (
    <Stack align="center">
      <EmptyState
        illustration="package"
        title={translate(sectionId ? 'emptySection' : 'emptyTitle')}
        message={translate('emptyMessage')}
        action={{ label: translate('newItem'), onPress: () => navigation.navigate('NewItem', { sectionId }) }}
      />
      <Stack style={{ marginTop: -24 }}>
        <Button
          variant="link"
          size="small"
          label={translate('importFile')}
          onPress={() => navigation.navigate('CatalogueImport')}
        />
      </Stack>
    </Stack>
  );
}

interface ItemTableProps extends ItemFilter {
  sections: readonly Section[];
  currency: Currency;
}

export const ItemTable = memo(function ItemTable({ sections, currency, ...filter }: ItemTableProps): ReactNode {
  const translate = useCatalogueTexts();
  const navigation = useAppNavigation();
  const columns = useMemo(
    (): TableColumn<OwnItem>[] => [
      { title: translate('item'), flex: 4, renderCell: (item) => <ItemSummary item={item} currency={currency} /> },
      {
        title: translate('section'),
        flex: 1.5,
        compactPosition: 'hidden',
        renderCell: (item) => sections.find(({ id }) => id === item.sectionId)?.name ?? '',
      },
      {
        title: translate('price'),
        flex: 1.5,
        isNumeric: true,
        compactPosition: 'hidden',
        renderCell: (item) => formatMoney(item.price, currency),
      },
    ],
    [translate, sections, currency],
  );
  const rowActions = useMemo(
    () => ({ width: 80, title: translate('inStock'), render: (item: OwnItem) => <StockSwitch item={item} /> }),
    [translate],
  );
  const openItem = useCallback((item: OwnItem) => navigation.navigate('EditItem', { itemId: item.id }), [navigation]);
  return (
    <DataTable
      query={useOwnItems(filter)}
      columns={columns}
      getRowKey={(item) => item.id}
      emptyState={<NoItems {...filter} />}
      filterKey={JSON.stringify(filter)}
      onRowPress={openItem}
      rowActions={rowActions}
    />
  );
});
