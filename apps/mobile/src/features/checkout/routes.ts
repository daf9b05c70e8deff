import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Checkout: undefined;
  }
}

export const CHECKOUT_SCREEN: ScreenDefinition = {
  name: 'Checkout',
  path: 'checkout',
  component: createLazyComponent(async () => (await import('./checkout-screen.tsx')).CheckoutScreen),
};
