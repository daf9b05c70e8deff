import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Rating: { orderId: string };
  }
}

export const RATING_SCREEN: ScreenDefinition = {
  name: 'Rating',
  path: 'orders/:orderId/rating',
  component: createDeferredComponent('RatingScreen'),
};
