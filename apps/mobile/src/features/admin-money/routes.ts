import Landmark from 'lucide-react-native/icons/landmark';
import type { TabDefinition } from '../../navigation/routes.ts';
import { MoneyScreen } from './money-screen.tsx';
import { useMoneyTexts } from './texts.ts';

export const MONEY_TAB: TabDefinition = {
  name: 'Money',
  path: 'money',
  icon: Landmark,
  useLabel: () => useMoneyTexts()('title'),
  component: MoneyScreen,
};
