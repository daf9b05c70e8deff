import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

/** Both come from the URL, so `category` can be any string. An empty `search` focuses the search field. */
export interface DiscoveryParams {
  category?: string;
  search?: string;
}

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Merchants: DiscoveryParams | undefined;
    /** `itemId` opens that item's sheet. */
    Merchant: { merchantId: string; itemId?: string };
  }
}

export const MERCHANT_SCREENS: ScreenDefinition[] = [
  {
    name: 'Merchants',
    path: 'merchants',
    component: createLazyComponent(async () => (await import('./merchant-list-screen.tsx')).MerchantListScreen),
  },
  {
    name: 'Merchant',
    path: 'merchants/:merchantId',
    component: createLazyComponent(async () => (await import('./merchant-screen.tsx')).MerchantScreen),
  },
];
