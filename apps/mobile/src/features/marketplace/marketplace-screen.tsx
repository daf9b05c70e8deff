import { SHOP_CATEGORIES } from '@superapp/domain/enums.ts';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectedPointAtom } from '../../state/selected-address.ts';
import { Carousel, GridRow, splitIntoRows, useColumnCount } from '../../ui/card-layout.tsx';
import { Stack } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading } from '../../ui/text.tsx';
import { AddressPrompt } from '../addresses/address-selector.tsx';
import { ServiceAreaNotice } from '../addresses/service-area-notice.tsx';
import { CategoryPicker } from '../merchants/category-picker.tsx';
import { DiscoveryLayout } from '../merchants/discovery-layout.tsx';
import { ItemSkeletons, PRODUCT_TILE_WIDTH, ProductTile } from '../merchants/item-cards.tsx';
import { MERCHANT_CARD_WIDTH, MerchantCard } from '../merchants/merchant-card.tsx';
import { NoMerchants } from '../merchants/no-merchants.tsx';
import { useDiscoveryFilters } from '../merchants/use-discovery-filters.ts';
import { useMarketplaceTexts } from './texts.ts';

export function MarketplaceScreen({ route }: ScreenProps<'Marketplace'>): ReactNode {
  const translate = useMarketplaceTexts();
  const translateCommon = useCommonTexts();
  const columnCount = Math.max(2, useColumnCount(PRODUCT_TILE_WIDTH));
  const filters = useDiscoveryFilters(route.params, SHOP_CATEGORIES);
  const { category: shopCategory, search } = filters;
  const query = { ...useAtomValue(selectedPointAtom), category: 'shop', shopCategory, search } as const;
  const shops = useApiQuery('GET /merchants', { query }, { keepsPreviousData: true }).data?.items ?? [];
  const products = usePagedQuery('GET /items', { query }, { keepsPreviousData: true });

  const header = (
    <Stack gap={14} paddingY={10}>
      <CategoryPicker
        choices={SHOP_CATEGORIES.map((value) => ({
          value,
          label: translateCommon(`shopCategory.${value}`),
          illustration: value,
        }))}
        value={shopCategory}
        onChange={filters.setCategory}
      />
      <AddressPrompt />
      <ServiceAreaNotice orderType="shop" />
      {shops.length > 0 && (
        <>
          <Heading>{translate('shops')}</Heading>
          <Carousel>
            {shops.map((shop) => (
              <MerchantCard key={shop.id} merchant={shop} width={MERCHANT_CARD_WIDTH} />
            ))}
          </Carousel>
          <Heading>{translate('products')}</Heading>
        </>
      )}
    </Stack>
  );
  const noProducts = (
    <EmptyState
      illustration="search"
      title={translate('emptyTitle')}
      message={translate('emptyMessage')}
      action={{ label: translate('clearFilters'), onPress: filters.clear }}
    />
  );

  return (
    <DiscoveryLayout
      title={translate('title')}
      searchField={{ label: translate('search'), value: filters.searchText, onChangeText: filters.setSearchText }}
    >
      <PagedList
        query={products}
        data={products.data && splitIntoRows(products.data, columnCount)}
        ListHeaderComponent={header}
        skeleton={<ItemSkeletons layout="tile" columnCount={columnCount} />}
        emptyState={shopCategory || search ? noProducts : <NoMerchants />}
        renderItem={({ item: row }) => (
          <GridRow columnCount={columnCount}>
            {row.map((item, columnIndex) => (
              <ProductTile key={columnIndex} item={item} />
            ))}
          </GridRow>
        )}
      />
    </DiscoveryLayout>
  );
}
