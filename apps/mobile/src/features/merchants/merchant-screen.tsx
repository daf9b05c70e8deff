import type { Item, MerchantDetail } from '@superapp/domain/contract/catalogue.ts';
import { isOptionSelectionValid } from '@superapp/domain/item-options.ts';
import { getCategoryOrderType } from '@superapp/domain/order-types.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useApiQuery } from '../../api/queries.ts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes.ts';
import { cartAtom, type CartLine } from '../../state/cart.ts';
import { selectedPointAtom } from '../../state/selected-address.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { LoadingState, QueryPlaceholder } from '../../ui/states.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { CartButton } from '../cart/cart-button.tsx';
import { createCartLine } from '../cart/cart-line.ts';
import { CartPanel } from '../cart/cart-panel.tsx';
import { ItemSheet } from '../cart/item-sheet.tsx';
import { useFillCart } from '../cart/use-fill-cart.ts';
import { ItemSkeletons } from './item-cards.tsx';
import { MerchantHeaderSkeleton } from './merchant-header.tsx';
import { MerchantMenu } from './merchant-menu.tsx';
import { useMerchantTexts } from './texts.ts';
import { useMenuItems } from './use-menu-items.ts';
import { useMerchantLabels } from './use-merchant-labels.ts';

function MerchantContent({ merchant, linkedItemId }: { merchant: MerchantDetail; linkedItemId?: string }): ReactNode {
  const translate = useMerchantTexts();
  const navigation = useAppNavigation();
  const fillCart = useFillCart();
  const { opening } = useMerchantLabels(merchant);
  const [pressedItem, setPressedItem] = useState<Item>();
  const { id: merchantId, name: merchantName, currency, category } = merchant;
  const linkedItemInput = linkedItemId ? { params: { merchantId }, query: { ids: linkedItemId } } : null;
  const linkedItem = useApiQuery('GET /merchants/{merchantId}/items', linkedItemInput).data?.items[0];
  const openItem = pressedItem ?? linkedItem;
  const stockReason = openItem?.inStock ? undefined : translate('outOfStock');

  function addLine(line: CartLine): void {
    void fillCart({ merchantId, merchantName, currency, orderType: getCategoryOrderType(category) }, (lines) => [
      ...lines,
      line,
    ]);
  }

  const addItem = useLatestCallback((item: Item) => {
    if (isOptionSelectionValid(item, [])) addLine(createCartLine(item, [], 1));
    else setPressedItem(item);
  });

  function closeItem(): void {
    setPressedItem(undefined);
    if (linkedItemId) navigation.setParams({ itemId: undefined });
  }

  return (
    <>
      <MerchantMenu merchant={merchant} onOpenItem={setPressedItem} onAddItem={addItem} />
      {openItem && (
        <ItemSheet
          key={openItem.id}
          item={openItem}
          unavailableReason={merchant.isOpen ? stockReason : opening}
          onSubmit={addLine}
          onClose={closeItem}
        />
      )}
    </>
  );
}

/** Requests the first page of items in parallel with the merchant. */
function MerchantSkeleton({ merchantId }: { merchantId: string }): ReactNode {
  useMenuItems(merchantId);
  const columnCount = useIsWideLayout() ? 2 : 1;
  return (
    <Stack flex={1} gap={16} paddingX={SCREEN_MARGIN} style={{ overflow: 'hidden' }}>
      <MerchantHeaderSkeleton />
      <ItemSkeletons layout="row" columnCount={columnCount} />
    </Stack>
  );
}

export function MerchantScreen({ route }: ScreenProps<'Merchant'>): ReactNode {
  const { merchantId, itemId } = route.params;
  const translate = useMerchantTexts();
  const isWideLayout = useIsWideLayout();
  const cart = useAtomValue(cartAtom);
  const query = useApiQuery(
    'GET /merchants/{merchantId}',
    { params: { merchantId }, query: useAtomValue(selectedPointAtom) },
    { keepsPreviousData: true, refetchInterval: MINUTE_MS },
  );
  const merchant = query.data?.id === merchantId ? query.data : undefined;
  const hasFailed = !merchant && (query.errorUpdateCount > 0 || query.isPaused);

  return (
    <Screen
      title={merchant?.name ?? translate('merchant')}
      header={hasFailed ? undefined : null}
      width="wide"
      isScrollable={false}
      footer={cart?.merchantId === merchantId && !isWideLayout && <CartButton cart={cart} />}
    >
      {hasFailed ? (
        <QueryPlaceholder query={query} skeleton={<LoadingState />} />
      ) : (
        <Row flex={1} align="stretch">
          {merchant ? (
            <MerchantContent merchant={merchant} linkedItemId={itemId} />
          ) : (
            <MerchantSkeleton merchantId={merchantId} />
          )}
          <CartPanel />
        </Row>
      )}
    </Screen>
  );
}
