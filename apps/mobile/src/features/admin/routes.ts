import type { ScreenParams } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    AdminOrder: { orderId: string };
    AdminMerchant: { merchantId: string };
    /** `zoneId` is `new` for a zone that is not saved yet. */
    AdminZone: { zoneId: string };
  }
}

export const NEW_ZONE_PARAMS: ScreenParams['AdminZone'] = { zoneId: 'new' };
