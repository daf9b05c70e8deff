import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition } from '../../navigation/routes.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    PayAtShop: undefined;
    ConfirmPayment: { payCode: string };
    PaymentReceipt: { paymentId: string };
  }
}

export const PAY_AT_SHOP_SCREENS: ScreenDefinition[] = [
  {
    name: 'PayAtShop',
    path: 'pay',
    component: createDeferredComponent('ScanScreen'),
  },
  {
    name: 'ConfirmPayment',
    path: 'pay/:payCode',
    component: createDeferredComponent('ConfirmPaymentScreen'),
  },
  {
    name: 'PaymentReceipt',
    path: 'receipts/:paymentId',
    component: createDeferredComponent('ReceiptScreen'),
  },
];
