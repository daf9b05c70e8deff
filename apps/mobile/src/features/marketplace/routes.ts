import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';
import type { DiscoveryParams } from '../merchants/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Marketplace: DiscoveryParams | undefined;
  }
}

export const MARKETPLACE_SCREEN: ScreenDefinition = {
  name: 'Marketplace',
  path: 'shop',
  component: createLazyComponent(async () => (await import('./marketplace-screen.tsx')).MarketplaceScreen),
};
