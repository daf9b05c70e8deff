import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Errand: undefined;
    ErrandCheckout: undefined;
  }
}

export const ERRAND_SCREENS: ScreenDefinition[] = [
  {
    name: 'Errand',
    path: 'errand',
    component: createLazyComponent(async () => (await import('./errand-screen.tsx')).ErrandScreen),
  },
  {
    name: 'ErrandCheckout',
    path: 'errand/checkout',
    component: createLazyComponent(async () => (await import('./errand-checkout-screen.tsx')).ErrandCheckoutScreen),
  },
];
