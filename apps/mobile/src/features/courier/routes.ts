import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { CourierHomeScreen } from './courier-home-screen.tsx';
import { useOffers } from './courier-queries.ts';
import { EarningsScreen } from './earnings-screen.tsx';
import { JobScreen } from './job-screen.tsx';
import { useCourierTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Job: { orderId: string };
  }
}

export const COURIER_TABS: TabDefinition[] = [
  {
    name: 'CourierHome',
    path: '',
    icon: House,
    useLabel: () => useCourierTexts()('home'),
    useBadgeCount: () => useOffers().length,
    component: CourierHomeScreen,
  },
  {
    name: 'Earnings',
    path: 'earnings',
    icon: ChartColumn,
    useLabel: () => useCourierTexts()('earnings'),
    component: EarningsScreen,
  },
];

/** The job screen is not lazy, because it must open on a weak network. */
export const COURIER_SCREENS: ScreenDefinition[] = [{ name: 'Job', path: 'jobs/:orderId', component: JobScreen }];
