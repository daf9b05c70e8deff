import type { ReactNode } from 'react';
import { ACCOUNT_SCREENS, PROFILE_TAB } from '../features/account/routes.ts';
import { CHAT_SCREEN } from '../features/chat/routes.ts';
import { OfferAlert } from '../features/courier/offer-alert.ts';
import { PositionReporter } from '../features/courier/position-reporter.ts';
import { COURIER_SCREENS, COURIER_TABS } from '../features/courier/routes.ts';
import { RoleNavigator } from './role-navigator.tsx';

const TABS = [...COURIER_TABS, PROFILE_TAB];
const SCREENS = [...COURIER_SCREENS, CHAT_SCREEN, ...ACCOUNT_SCREENS];

export function CourierNavigator(): ReactNode {
  return (
    <RoleNavigator tabs={TABS} screens={SCREENS}>
      <PositionReporter />
      <OfferAlert />
    </RoleNavigator>
  );
}
