import type { UserRole } from '@superapp/domain/enums.ts';
import type { ComponentType, ReactNode } from 'react';
import { createLazyComponent } from '../platform/lazy-component.tsx';
import { useServices } from '../platform/services.ts';
import type { Session } from '../state/session.ts';
import { SignInNavigator } from './sign-in-navigator.tsx';

const OnboardingNavigator = createLazyComponent(
  async () => (await import('./onboarding-navigator.tsx')).OnboardingNavigator,
);

const PushListener = createLazyComponent(
  async () => (await import('../features/notifications/push-listener.ts')).PushListener,
);

const NAVIGATOR_BY_ROLE: Record<UserRole, ComponentType> = {
  customer: createLazyComponent(async () => (await import('./customer-navigator.tsx')).CustomerNavigator),
  courier: createLazyComponent(async () => (await import('./courier-navigator.tsx')).CourierNavigator),
  merchant_staff: createLazyComponent(async () => (await import('./merchant-navigator.tsx')).MerchantNavigator),
  admin: createLazyComponent(async () => (await import('./admin-navigator.tsx')).AdminNavigator),
};

export function RootNavigator({ session }: { session: Session | null }): ReactNode {
  const { push } = useServices();
  if (!session) return <SignInNavigator />;
  const { user, isCustomerMode } = session;
  if (!user.country || !user.name) return <OnboardingNavigator />;
  const role = isCustomerMode ? 'customer' : user.role;
  const Navigator = NAVIGATOR_BY_ROLE[role];
  return (
    <>
      <Navigator />
      {push && <PushListener push={push} displayedRole={role} />}
    </>
  );
}
