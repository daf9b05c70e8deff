import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Rating: { orderId: string };
  }
}

export const RATING_SCREEN: ScreenDefinition = {
  name: 'Rating',
  path: 'orders/:orderId/rating',
  component: createLazyComponent(async () => (await import('./rating-screen.tsx')).RatingScreen),
};
