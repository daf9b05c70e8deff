import Settings from 'lucide-react-native/icons/settings';
import type { FunctionComponent } from 'react';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { PROFILE_TAB } from '../account/routes.ts';
import { HoursScreen } from './hours-screen.tsx';
import { SettingsScreen } from './settings-screen.tsx';
import { useSettingsTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    MerchantHours: undefined;
    StaffProfile: undefined;
  }
}

export const SETTINGS_TAB: TabDefinition = {
  name: 'Settings',
  path: 'settings',
  icon: Settings,
  useLabel: () => useSettingsTexts()('settings'),
  component: SettingsScreen,
};

export const SETTINGS_SCREENS: ScreenDefinition[] = [
  { name: 'MerchantHours', path: 'settings/hours', component: HoursScreen },
  { name: 'StaffProfile', path: PROFILE_TAB.path, component: PROFILE_TAB.component as FunctionComponent },
];
