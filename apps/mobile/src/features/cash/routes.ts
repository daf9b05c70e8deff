import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Cash: undefined;
  }
}

export const CASH_SCREEN: ScreenDefinition = {
  name: 'Cash',
  path: 'cash',
  component: createDeferredComponent('CashScreen'),
};
