import QrCode from 'lucide-react-native/icons/qr-code';
import type { TabDefinition } from '../../navigation/routes.ts';
import { createLazyComponent } from '../../platform/lazy-component.tsx';
import { useCounterTexts } from './texts.ts';

export const COUNTER_TAB: TabDefinition = {
  name: 'Counter',
  path: 'counter',
  icon: QrCode,
  useLabel: () => useCounterTexts()('title'),
  component: createLazyComponent(async () => (await import('./counter-screen.tsx')).CounterScreen),
};
