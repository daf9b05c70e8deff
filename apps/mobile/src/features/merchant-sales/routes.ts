import type { DateRange } from '@superapp/domain/date-range.ts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { SalesScreen } from './sales-screen.tsx';
import { StatementScreen } from './statement-screen.tsx';
import { useSalesTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Statement: DateRange;
  }
}

export const SALES_TAB: TabDefinition = {
  name: 'Sales',
  path: 'sales',
  icon: ChartColumn,
  useLabel: () => useSalesTexts()('sales'),
  component: SalesScreen,
};

export const STATEMENT_SCREEN: ScreenDefinition = {
  name: 'Statement',
  path: 'sales/statement/:from/:to',
  component: StatementScreen,
};
