import House from 'lucide-react-native/icons/house';
import type { TabDefinition } from '../../navigation/routes.ts';
import { HomeScreen } from './home-screen.tsx';
import { useHomeTexts } from './texts.ts';

export const HOME_TAB: TabDefinition = {
  name: 'Home',
  path: '',
  component: HomeScreen,
  icon: House,
  useLabel: () => useHomeTexts()('title'),
};
