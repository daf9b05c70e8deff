import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useActiveOrders } from '../../api/orders.ts';
import { createDeferredComponent } from '../../navigation/create-deferred-component.ts';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { useOrderHistoryTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    OrderReceipt: { orderId: string };
  }
}

export const ORDERS_TAB: TabDefinition = {
  name: 'Orders',
  path: 'orders',
  component: createDeferredComponent('OrdersScreen'),
  icon: ReceiptText,
  useLabel: () => useOrderHistoryTexts()('title'),
  useBadgeCount: () => useActiveOrders('customer').data?.items.length ?? 0,
};

export const ORDER_RECEIPT_SCREEN: ScreenDefinition = {
  name: 'OrderReceipt',
  path: 'orders/:orderId/receipt',
  component: createDeferredComponent('OrderReceiptScreen'),
};
