import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Tracking: { orderId: string };
  }
}

export const TRACKING_SCREEN: ScreenDefinition = {
  name: 'Tracking',
  path: 'orders/:orderId',
  component: createDeferredComponent('TrackingScreen'),
};
