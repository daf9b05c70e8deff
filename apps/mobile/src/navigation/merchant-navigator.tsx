import type { ReactNode } from 'react';
import { ACCOUNT_SCREENS, PROFILE_TAB } from '../features/account/routes.ts';
import { COUNTER_TAB } from '../features/merchant-counter/routes.ts';
import { NewOrderAlert } from '../features/merchant-orders/new-order-alert.ts';
import { MerchantSidebarHeader } from '../features/merchant-orders/own-merchant.tsx';
import { INCOMING_ORDERS_TAB, MERCHANT_ORDER_SCREENS } from '../features/merchant-orders/routes.ts';
import { RoleNavigator } from './role-navigator.tsx';

const TABS = [INCOMING_ORDERS_TAB, COUNTER_TAB, PROFILE_TAB];
const SCREENS = [...MERCHANT_ORDER_SCREENS, ...ACCOUNT_SCREENS];

export function MerchantNavigator(): ReactNode {
  return (
    <RoleNavigator tabs={TABS} screens={SCREENS} sidebarHeader={<MerchantSidebarHeader />}>
      <NewOrderAlert />
    </RoleNavigator>
  );
}
