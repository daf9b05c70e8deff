import type { ReactNode } from 'react';
import { ACCOUNT_SCREENS, PROFILE_TAB } from '../features/account/routes.ts';
import { CITY_TAB, ZONE_SCREEN } from '../features/admin-city/routes.ts';
import { ADMIN_ORDER_SCREEN, LIVE_TAB } from '../features/admin-live/routes.ts';
import { MONEY_TAB } from '../features/admin-money/routes.ts';
import { ADMIN_MERCHANT_SCREEN, PARTNERS_TAB } from '../features/admin-partners/routes.ts';
import { RoleNavigator } from './role-navigator.tsx';

const TABS = [LIVE_TAB, PARTNERS_TAB, MONEY_TAB, CITY_TAB, PROFILE_TAB];
const SCREENS = [ADMIN_ORDER_SCREEN, ADMIN_MERCHANT_SCREEN, ZONE_SCREEN, ...ACCOUNT_SCREENS];

export function AdminNavigator(): ReactNode {
  return <RoleNavigator tabs={TABS} screens={SCREENS} />;
}
