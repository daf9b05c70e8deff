import UserIcon from 'lucide-react-native/icons/user';
import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { useAccountSummaryTexts } from './summary-texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Onboarding: undefined;
    RoleRequest: { role: string };
    Credits: undefined;
    DeleteAccount: undefined;
  }
}

export const PROFILE_TAB: TabDefinition = {
  name: 'Profile',
  path: 'profile',
  icon: UserIcon,
  useLabel: () => useAccountSummaryTexts()('profile'),
  component: createDeferredComponent('ProfileScreen'),
};

export const ACCOUNT_SCREENS: ScreenDefinition[] = [
  {
    name: 'RoleRequest',
    path: 'profile/apply/:role',
    component: createDeferredComponent('RoleRequestScreen'),
  },
  {
    name: 'Credits',
    path: 'profile/credits',
    component: createDeferredComponent('CreditsScreen'),
  },
  {
    name: 'DeleteAccount',
    path: 'profile/delete',
    component: createDeferredComponent('DeleteAccountScreen'),
  },
];
