import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Cash: undefined;
  }
}

export const CASH_SCREEN: ScreenDefinition = {
  name: 'Cash',
  path: 'cash',
  component: createLazyComponent(async () => (await import('./cash-screen.tsx')).CashScreen),
};
