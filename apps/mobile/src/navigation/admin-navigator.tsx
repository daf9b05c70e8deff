import type { ReactNode } from 'react';
import { ACCOUNT_SCREENS, PROFILE_TAB } from '../features/account/routes.ts';
import { RoleNavigator } from './role-navigator.tsx';

const TABS = [PROFILE_TAB];

export function AdminNavigator(): ReactNode {
  return <RoleNavigator tabs={TABS} screens={ACCOUNT_SCREENS} />;
}
