import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    SharedOrder: { token: string };
  }
}

export const SHARED_ORDER_SCREEN: ScreenDefinition = {
  name: 'SharedOrder',
  path: 'follow/:token',
  component: createLazyComponent(async () => (await import('./shared-order-screen.tsx')).SharedOrderScreen),
};
