import { MERCHANT_CATEGORIES } from '@superapp/domain/enums.ts';
import { getCategoryOrderType } from '@superapp/domain/order-types.ts';
import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { selectedPointAtom } from '../../state/selected-address.ts';
import { CardSkeletons, Carousel, GridRow, splitIntoRows, useColumnCount } from '../../ui/card-layout.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Heading } from '../../ui/text.tsx';
import { AddressPrompt } from '../addresses/address-selector.tsx';
import { ServiceAreaNotice } from '../addresses/service-area-notice.tsx';
import { CategoryPicker } from './category-picker.tsx';
import { DiscoveryLayout } from './discovery-layout.tsx';
import { ProductTile } from './item-cards.tsx';
import { MerchantCard } from './merchant-card.tsx';
import { getCategoryIllustration } from './merchant-categories.ts';
import { NoMerchants } from './no-merchants.tsx';
import { useMerchantTexts } from './texts.ts';
import { useDiscoveryFilters } from './use-discovery-filters.ts';

const MIN_CARD_WIDTH = 290;
const MATCHING_PRODUCT_COUNT = 12;
const MATCHING_PRODUCT_WIDTH = 132;

export function MerchantListScreen({ route }: ScreenProps<'Merchants'>): ReactNode {
  const translate = useMerchantTexts();
  const translateCommon = useCommonTexts();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const filters = useDiscoveryFilters(route.params, MERCHANT_CATEGORIES);
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const { category, search } = filters;
  const query = { ...useAtomValue(selectedPointAtom), category, search };
  const merchants = usePagedQuery(
    'GET /merchants',
    { query: { ...query, isOpen: isOpenOnly || undefined } },
    { keepsPreviousData: true },
  );
  const productInput = search ? { query: { ...query, limit: MATCHING_PRODUCT_COUNT } } : null;
  const products = useApiQuery('GET /items', productInput, { keepsPreviousData: true }).data?.items ?? [];

  function clearFilters(): void {
    filters.clear();
    setIsOpenOnly(false);
  }

  const header = (
    <Stack gap={14} paddingY={8}>
      <CategoryPicker
        choices={MERCHANT_CATEGORIES.map((value) => ({
          value,
          label: translateCommon(`category.${value}`),
          illustration: getCategoryIllustration(value),
        }))}
        value={category}
        onChange={filters.setCategory}
      />
      <AddressPrompt />
      <ServiceAreaNotice orderType={getCategoryOrderType(category)} />
      {products.length > 0 && (
        <>
          <Heading>{translate('products')}</Heading>
          <Carousel>
            {products.map((item) => (
              <Stack key={item.id} style={{ width: MATCHING_PRODUCT_WIDTH }}>
                <ProductTile item={item} />
              </Stack>
            ))}
          </Carousel>
        </>
      )}
      <Row justify="space-between" wrap>
        <Heading>{translate('merchants')}</Heading>
        <Chip
          role="checkbox"
          icon={Clock}
          label={translate('openNow')}
          isSelected={isOpenOnly}
          onPress={() => setIsOpenOnly(!isOpenOnly)}
        />
      </Row>
    </Stack>
  );

  return (
    <DiscoveryLayout
      title={translate('listTitle')}
      searchField={{
        label: translate('search'),
        value: filters.searchText,
        onChangeText: filters.setSearchText,
        autoFocus: route.params?.search === '',
      }}
    >
      <PagedList
        query={merchants}
        data={merchants.data && splitIntoRows(merchants.data, columnCount)}
        ListHeaderComponent={header}
        skeleton={<CardSkeletons columnCount={columnCount} />}
        emptyState={<NoMerchants onClearFilters={category || search || isOpenOnly ? clearFilters : undefined} />}
        renderItem={({ item: row }) => (
          <GridRow columnCount={columnCount}>
            {row.map((merchant, columnIndex) => (
              <MerchantCard key={columnIndex} merchant={merchant} />
            ))}
          </GridRow>
        )}
      />
    </DiscoveryLayout>
  );
}
