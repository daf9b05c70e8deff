import { formatMoney } from '@superapp/domain/money.ts';
import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import Wallet from 'lucide-react-native/icons/wallet';
import { memo, type ReactNode } from 'react';
import { useActiveOrders } from '../../api/orders.ts';
import { showTab, useAppNavigation } from '../../navigation/routes.ts';
import { cartAtom } from '../../state/cart.ts';
import { Icon } from '../../ui/icon.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN, useIsWideLayout } from '../../ui/theme.ts';
import { RoleRequestNotice } from '../account/role-request-notice.tsx';
import { AddressPrompt, AddressSelector } from '../addresses/address-selector.tsx';
import { ServiceAreaNotice } from '../addresses/service-area-notice.tsx';
import { CartButton } from '../cart/cart-button.tsx';
import { useMerchantTexts } from '../merchants/texts.ts';
import { useOrderHistoryTexts } from '../order-history/texts.ts';
import { usePastOrders } from '../orders/use-past-orders.ts';
import { useWallet } from '../payments/payment-queries.ts';
import { ActiveOrderCards } from '../tracking/active-order-cards.tsx';
import { WALLET_TAB } from '../wallet/routes.ts';
import { NearbyMerchants } from './nearby-merchants.tsx';
import { PromotionCarousel } from './promotion-carousel.tsx';
import { ServiceTiles } from './service-tiles.tsx';
import { useHomeTexts } from './texts.ts';

function WalletPill(): ReactNode {
  const translate = useHomeTexts();
  const navigation = useAppNavigation();
  const wallet = useWallet().data;
  if (!wallet) return null;
  const amount = formatMoney(wallet.balance, wallet.currency);
  return (
    <Touchable
      aria-label={translate('walletBalance', { amount })}
      onPress={() => showTab(navigation, WALLET_TAB.name)}
      paddingY={4}
    >
      <Row background="primaryTint" radius="pill" paddingX={12} paddingY={9} gap={6}>
        <Icon icon={Wallet} size={15} color="primary" />
        <Text variant="captionStrong" color="primary" isNumeric>
          {amount}
        </Text>
      </Row>
    </Touchable>
  );
}

function SearchButton({ flex }: { flex?: number }): ReactNode {
  const translate = useMerchantTexts();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Merchants', { search: '' })}
      direction="row"
      flex={flex}
      gap={10}
      padding={13}
      background="surface"
      radius="control"
    >
      <Icon icon={Search} color="mutedText" />
      <Text color="mutedText" numberOfLines={1} flex={1}>
        {translate('search')}
      </Text>
    </Touchable>
  );
}

function OrderStrip(): ReactNode {
  const translate = useHomeTexts();
  const translateOrders = useOrderHistoryTexts();
  const activeOrders = useActiveOrders('customer').data?.items;
  const pastOrders = usePastOrders().data;
  if (activeOrders?.length !== 0 || pastOrders?.length !== 0) return <ActiveOrderCards orders={activeOrders ?? []} />;
  return (
    <Stack border="border" radius="card" paddingX={14}>
      <ListRow
        leading={<Illustration name="receipt" size={32} />}
        title={translateOrders('emptyTitle')}
        subtitle={translate('noOrdersHint')}
      />
    </Stack>
  );
}

const HomeContent = memo(function HomeContent(): ReactNode {
  const isWideLayout = useIsWideLayout();
  return (
    <>
      {!isWideLayout && <SearchButton />}
      <RoleRequestNotice />
      <AddressPrompt />
      <ServiceAreaNotice />
      <OrderStrip />
      <ServiceTiles />
      <PromotionCarousel />
      <NearbyMerchants />
    </>
  );
});

export function HomeScreen(): ReactNode {
  const translate = useHomeTexts();
  const isWideLayout = useIsWideLayout();
  const cart = useAtomValue(cartAtom);
  const header = (
    <Row justify="space-between" gap={isWideLayout ? 32 : 12} paddingX={SCREEN_MARGIN} paddingY={12}>
      <AddressSelector />
      {isWideLayout && <SearchButton flex={1} />}
      <WalletPill />
    </Row>
  );
  return (
    <Screen title={translate('title')} header={header} width="wide" footer={cart && <CartButton cart={cart} />}>
      <HomeContent />
    </Screen>
  );
}
