import type { ReactNode } from 'react';
import { OnboardingScreen } from '../features/account/onboarding-screen.tsx';
import { RoleNavigator } from './role-navigator.tsx';
import type { ScreenDefinition } from './routes.ts';

const SCREENS: ScreenDefinition[] = [{ name: 'Onboarding', path: 'welcome', component: OnboardingScreen }];

export function OnboardingNavigator(): ReactNode {
  return <RoleNavigator screens={SCREENS} />;
}
