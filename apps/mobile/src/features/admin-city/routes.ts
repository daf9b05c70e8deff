import MapIcon from 'lucide-react-native/icons/map';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { createLazyGazetteerComponent } from '../../platform/lazy-gazetteer.ts';
import { CityScreen } from './city-screen.tsx';
import { useCityTexts } from './texts.ts';
import { ZoneScreen } from './zone-screen.tsx';

export const CITY_TAB: TabDefinition = {
  name: 'City',
  path: 'city',
  icon: MapIcon,
  useLabel: () => useCityTexts()('title'),
  component: CityScreen,
};

export const ZONE_SCREEN: ScreenDefinition = {
  name: 'AdminZone',
  path: 'city/zones/:zoneId',
  component: createLazyGazetteerComponent(() => Promise.resolve(ZoneScreen)),
};
