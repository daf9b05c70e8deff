import UserIcon from 'lucide-react-native/icons/user';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';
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
  component: createLazyComponent(async () => (await import('./profile-screen.tsx')).ProfileScreen),
};

export const ACCOUNT_SCREENS: ScreenDefinition[] = [
  {
    name: 'RoleRequest',
    path: 'profile/apply/:role',
    component: createLazyComponent(async () => (await import('./role-request-screen.tsx')).RoleRequestScreen),
  },
  {
    name: 'Credits',
    path: 'profile/credits',
    component: createLazyComponent(async () => (await import('./credits-screen.tsx')).CreditsScreen),
  },
  {
    name: 'DeleteAccount',
    path: 'profile/delete',
    component: createLazyComponent(async () => (await import('./delete-account-screen.tsx')).DeleteAccountScreen),
  },
];
