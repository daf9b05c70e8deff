import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';
import type { DiscoveryParams } from '../merchants/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Marketplace: DiscoveryParams | undefined;
  }
}

export const MARKETPLACE_SCREEN: ScreenDefinition = {
  name: 'Marketplace',
  path: 'shop',
  component: createDeferredComponent('MarketplaceScreen'),
};
