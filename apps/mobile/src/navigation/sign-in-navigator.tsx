import type { ReactNode } from 'react';
import { RoleNavigator } from './role-navigator.tsx';
import type { ScreenDefinition } from './routes.ts';

const SCREENS: ScreenDefinition[] = [];

export function SignInNavigator(): ReactNode {
  return <RoleNavigator screens={SCREENS} />;
}
