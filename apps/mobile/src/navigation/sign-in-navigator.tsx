import type { ReactNode } from 'react';
import { SIGN_IN_SCREENS } from '../features/sign-in/routes.ts';
import { RoleNavigator } from './role-navigator.tsx';

export function SignInNavigator(): ReactNode {
  return <RoleNavigator screens={SIGN_IN_SCREENS} />;
}
