import type { ScreenDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';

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
    component: createLazyComponent(async () => (await import('./scan-screen.tsx')).ScanScreen),
  },
  {
    name: 'ConfirmPayment',
    path: 'pay/:payCode',
    component: createLazyComponent(async () => (await import('./confirm-payment-screen.tsx')).ConfirmPaymentScreen),
  },
  {
    name: 'PaymentReceipt',
    path: 'receipts/:paymentId',
    component: createLazyComponent(async () => (await import('./receipt-screen.tsx')).ReceiptScreen),
  },
];
