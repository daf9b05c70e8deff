import Radar from 'lucide-react-native/icons/radar';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { useConsoleWorkload } from '../admin/admin-queries.ts';
import { LiveScreen } from './live-screen.tsx';
import { OrderScreen } from './order-screen.tsx';
import { useLiveTexts } from './texts.ts';

export const LIVE_TAB: TabDefinition = {
  name: 'Live',
  path: '',
  icon: Radar,
  useLabel: () => useLiveTexts()('title'),
  useBadgeCount: () => useConsoleWorkload().flaggedOrderCount,
  component: LiveScreen,
};

export const ADMIN_ORDER_SCREEN: ScreenDefinition = {
  name: 'AdminOrder',
  path: 'orders/:orderId',
  component: OrderScreen,
};
