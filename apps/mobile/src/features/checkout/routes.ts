import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Checkout: undefined;
  }
}

export const CHECKOUT_SCREEN: ScreenDefinition = {
  name: 'Checkout',
  path: 'checkout',
  component: createDeferredComponent('CheckoutScreen'),
};
