import type { ReactNode } from 'react';
import { ACCOUNT_SCREENS } from '../features/account/routes.ts';
import { CATALOGUE_IMPORT_SCREEN } from '../features/catalogue-import/routes.ts';
import { CATALOGUE_SCREENS, CATALOGUE_TAB } from '../features/merchant-catalogue/routes.ts';
import { CounterPaymentAlert } from '../features/merchant-counter/counter-payment-alert.ts';
import { COUNTER_TAB } from '../features/merchant-counter/routes.ts';
import { NewOrderAlert } from '../features/merchant-orders/new-order-alert.ts';
import { INCOMING_ORDERS_TAB, MERCHANT_ORDER_SCREENS } from '../features/merchant-orders/routes.ts';
import { SALES_TAB, STATEMENT_SCREEN } from '../features/merchant-sales/routes.ts';
import { SETTINGS_SCREENS, SETTINGS_TAB } from '../features/merchant-settings/routes.ts';
import { MerchantSidebarHeader } from '../features/own-merchant/merchant-sidebar-header.tsx';
import { RoleNavigator } from './role-navigator.tsx';

const TABS = [INCOMING_ORDERS_TAB, CATALOGUE_TAB, COUNTER_TAB, SALES_TAB, SETTINGS_TAB];
const SCREENS = [
  ...MERCHANT_ORDER_SCREENS,
  ...CATALOGUE_SCREENS,
  CATALOGUE_IMPORT_SCREEN,
  STATEMENT_SCREEN,
  ...SETTINGS_SCREENS,
  ...ACCOUNT_SCREENS,
];

export function MerchantNavigator(): ReactNode {
  return (
    <RoleNavigator tabs={TABS} screens={SCREENS} sidebarHeader={<MerchantSidebarHeader />}>
      <NewOrderAlert />
      <CounterPaymentAlert />
    </RoleNavigator>
  );
}
