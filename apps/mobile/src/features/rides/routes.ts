import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Ride: undefined;
  }
}

export const RIDE_SCREEN: ScreenDefinition = {
  name: 'Ride',
  path: 'ride',
  component: createLazyComponent(async () => (await import('./ride-screen.tsx')).RideScreen),
};
