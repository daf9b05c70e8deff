import QrCode from 'lucide-react-native/icons/qr-code';
import type { TabDefinition } from '../../navigation/routes.ts';
import { CounterScreen } from './counter-screen.tsx';
import { useCounterTexts } from './texts.ts';

export const COUNTER_TAB: TabDefinition = {
  name: 'Counter',
  path: 'counter',
  icon: QrCode,
  useLabel: () => useCounterTexts()('tabLabel'),
  component: CounterScreen,
};
