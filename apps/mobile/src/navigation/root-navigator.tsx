import type { UserRole } from '@superapp/domain/enums.ts';
import { useAtomValue } from 'jotai';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useServices } from '../platform/services.ts';
import { displayedRoleAtom, type Session } from '../state/session.ts';
import { createDeferredComponent, loadDeferredComponents } from './create-deferred-component.ts';
import { CustomerNavigator } from './customer-navigator.tsx';
import { SignInNavigator } from './sign-in-navigator.tsx';

/** The other screens download once the first has settled, so that they open at once and also offline. */
const PRELOAD_DELAY_MS = 3000;

const OnboardingNavigator = createDeferredComponent('OnboardingNavigator');

const PushListener = createDeferredComponent('PushListener');

const NAVIGATOR_BY_ROLE: Record<UserRole, ComponentType> = {
  customer: CustomerNavigator,
  courier: createDeferredComponent('CourierNavigator'),
  merchant_staff: createDeferredComponent('MerchantNavigator'),
  admin: createDeferredComponent('AdminNavigator'),
};

export function RootNavigator({ session }: { session: Session | null }): ReactNode {
  const { push } = useServices();
  const role = useAtomValue(displayedRoleAtom);
  useEffect(() => {
    // A failure is ignored, because the first screen that needs the chunk requests it again.
    const timer = setTimeout(() => void loadDeferredComponents().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!session) return <SignInNavigator />;
  const { user } = session;
  if (!user.country || !user.name) return <OnboardingNavigator />;
  const Navigator = NAVIGATOR_BY_ROLE[role];
  return (
    <>
      <Navigator />
      {push && <PushListener push={push} displayedRole={role} />}
    </>
  );
}
