import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    PaymentMethods: undefined;
  }
}

export const PAYMENT_SCREENS: ScreenDefinition[] = [
  {
    name: 'PaymentMethods',
    path: 'payment-methods',
    component: createLazyComponent(async () => (await import('./payment-methods-screen.tsx')).PaymentMethodsScreen),
  },
];
