import type { UserRole } from '@superapp/domain/enums.ts';
import type { ComponentType, ReactNode } from 'react';
import { createLazyComponent } from '../platform/lazy-component.tsx';
import type { Session } from '../state/session.ts';
import { SignInNavigator } from './sign-in-navigator.tsx';

const OnboardingNavigator = createLazyComponent(
  async () => (await import('./onboarding-navigator.tsx')).OnboardingNavigator,
);

const NAVIGATOR_BY_ROLE: Record<UserRole, ComponentType> = {
  customer: createLazyComponent(async () => (await import('./customer-navigator.tsx')).CustomerNavigator),
  courier: createLazyComponent(async () => (await import('./courier-navigator.tsx')).CourierNavigator),
  merchant_staff: createLazyComponent(async () => (await import('./merchant-navigator.tsx')).MerchantNavigator),
  admin: createLazyComponent(async () => (await import('./admin-navigator.tsx')).AdminNavigator),
};

export function RootNavigator({ session }: { session: Session | null }): ReactNode {
  if (!session) return <SignInNavigator />;
  const { user, isCustomerMode } = session;
  if (!user.country || !user.name) return <OnboardingNavigator />;
  const Navigator = NAVIGATOR_BY_ROLE[isCustomerMode ? 'customer' : user.role];
  return <Navigator />;
}
