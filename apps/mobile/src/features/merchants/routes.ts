import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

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
    component: createDeferredComponent('MerchantListScreen'),
  },
  {
    name: 'Merchant',
    path: 'merchants/:merchantId',
    component: createDeferredComponent('MerchantScreen'),
  },
];
