import { loadDeferredComponents } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyGazetteerComponent } from '../../platform/lazy-gazetteer.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Ride: undefined;
  }
}

export const RIDE_SCREEN: ScreenDefinition = {
  name: 'Ride',
  path: 'ride',
  component: createLazyGazetteerComponent(async () => (await loadDeferredComponents()).RideScreen),
};
