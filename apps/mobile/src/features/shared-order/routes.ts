import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    SharedOrder: { token: string };
  }
}

export const SHARED_ORDER_SCREEN: ScreenDefinition = {
  name: 'SharedOrder',
  path: 'follow/:token',
  component: createDeferredComponent('SharedOrderScreen'),
};
