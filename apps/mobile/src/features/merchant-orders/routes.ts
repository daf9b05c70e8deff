import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { useNewOrders } from './board-columns.ts';
import { IncomingOrdersScreen } from './incoming-orders-screen.tsx';
import { PastOrdersScreen } from './past-orders-screen.tsx';
import { useMerchantOrderTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    MerchantPastOrders: undefined;
  }
}

export const INCOMING_ORDERS_TAB: TabDefinition = {
  name: 'IncomingOrders',
  path: '',
  icon: ReceiptText,
  useLabel: () => useMerchantOrderTexts()('orders'),
  useBadgeCount: () => useNewOrders().length,
  component: IncomingOrdersScreen,
};

export const MERCHANT_ORDER_SCREENS: ScreenDefinition[] = [
  {
    name: 'MerchantPastOrders',
    path: 'past-orders',
    component: PastOrdersScreen,
  },
];
