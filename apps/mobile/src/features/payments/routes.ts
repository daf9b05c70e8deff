import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    PaymentMethods: undefined;
  }
}

export const PAYMENT_SCREENS: ScreenDefinition[] = [
  {
    name: 'PaymentMethods',
    path: 'payment-methods',
    component: createDeferredComponent('PaymentMethodsScreen'),
  },
];
