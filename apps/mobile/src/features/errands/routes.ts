import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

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
    component: createDeferredComponent('ErrandScreen'),
  },
  {
    name: 'ErrandCheckout',
    path: 'errand/checkout',
    component: createDeferredComponent('ErrandCheckoutScreen'),
  },
];
