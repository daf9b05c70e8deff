import Users from 'lucide-react-native/icons/users';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { useConsoleWorkload } from '../admin/admin-queries.ts';
import { MerchantScreen } from './merchant-screen.tsx';
import { PartnersScreen } from './partners-screen.tsx';
import { usePartnerTexts } from './texts.ts';

export const PARTNERS_TAB: TabDefinition = {
  name: 'Partners',
  path: 'partners',
  icon: Users,
  useLabel: () => usePartnerTexts()('title'),
  useBadgeCount: () => useConsoleWorkload().applicationCount,
  component: PartnersScreen,
};

export const ADMIN_MERCHANT_SCREEN: ScreenDefinition = {
  name: 'AdminMerchant',
  path: 'partners/merchants/:merchantId',
  component: MerchantScreen,
};
