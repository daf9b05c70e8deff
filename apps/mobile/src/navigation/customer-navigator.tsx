import type { ReactNode } from 'react';
import { ACCOUNT_SCREENS, PROFILE_TAB } from '../features/account/routes.ts';
import { ADDRESS_SCREEN } from '../features/addresses/routes.ts';
import { useDefaultAddress } from '../features/addresses/use-default-address.ts';
import { CASH_SCREEN } from '../features/cash/routes.ts';
import { CHAT_SCREEN } from '../features/chat/routes.ts';
import { CHECKOUT_SCREEN } from '../features/checkout/routes.ts';
import { ERRAND_SCREENS } from '../features/errands/routes.ts';
import { HOME_TAB } from '../features/home/routes.ts';
import { MARKETPLACE_SCREEN } from '../features/marketplace/routes.ts';
import { MERCHANT_SCREENS } from '../features/merchants/routes.ts';
import { ORDER_RECEIPT_SCREEN, ORDERS_TAB } from '../features/order-history/routes.ts';
import { PAY_AT_SHOP_SCREENS } from '../features/pay-at-shop/routes.ts';
import { PAYMENT_SCREENS } from '../features/payments/routes.ts';
import { RATING_SCREEN } from '../features/rating/routes.ts';
import { RIDE_SCREEN } from '../features/rides/routes.ts';
import { TRACKING_SCREEN } from '../features/tracking/routes.ts';
import { WALLET_SCREENS, WALLET_TAB } from '../features/wallet/routes.ts';
import { RoleNavigator } from './role-navigator.tsx';

const TABS = [HOME_TAB, ORDERS_TAB, WALLET_TAB, PROFILE_TAB];
const SCREENS = [
  ADDRESS_SCREEN,
  ...MERCHANT_SCREENS,
  MARKETPLACE_SCREEN,
  CHECKOUT_SCREEN,
  RIDE_SCREEN,
  ...ERRAND_SCREENS,
  CASH_SCREEN,
  TRACKING_SCREEN,
  CHAT_SCREEN,
  RATING_SCREEN,
  ORDER_RECEIPT_SCREEN,
  ...PAY_AT_SHOP_SCREENS,
  ...PAYMENT_SCREENS,
  ...WALLET_SCREENS,
  ...ACCOUNT_SCREENS,
];

function DefaultAddressSelection(): null {
  useDefaultAddress();
  return null;
}

export function CustomerNavigator(): ReactNode {
  return (
    <RoleNavigator tabs={TABS} screens={SCREENS}>
      <DefaultAddressSelection />
    </RoleNavigator>
  );
}
