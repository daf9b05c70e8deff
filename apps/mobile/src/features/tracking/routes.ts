import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Tracking: { orderId: string };
  }
}

export const TRACKING_SCREEN: ScreenDefinition = {
  name: 'Tracking',
  path: 'orders/:orderId',
  component: createLazyComponent(async () => (await import('./tracking-screen.tsx')).TrackingScreen),
};
