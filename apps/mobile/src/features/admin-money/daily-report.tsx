import type { DailyReport as Report, ReportTotals } from '@superapp/domain/contract/admin-money.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { BarChart, type Bar } from '../../ui/bar-chart.tsx';
import { Columns } from '../../ui/columns.tsx';
import { DateRangePicker, useDateRange } from '../../ui/date-range-picker.tsx';
import { useFormatDate } from '../../i18n/date-formatters.ts';
import { Row } from '../../ui/layout.tsx';
import { ScrollArea } from '../../ui/scroll-area.tsx';
import { EmptyState, QueryContent } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useConsoleCountry } from '../admin/admin-queries.ts';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { FigureRow } from '../back-office/figure-row.tsx';
import { formatCount } from '../back-office/format-numbers.ts';
import { useMoneyTexts } from './texts.ts';

function ReportCharts({ report: { totals, days }, currency }: { report: Report; currency: Currency }): ReactNode {
  const translate = useMoneyTexts();
  const translateCommon = useCommonTexts();
  const formatDate = useFormatDate();
  if (totals.deliveredCount + totals.cancelledCount === 0)
    return <EmptyState illustration="chart" title={translate('noOrders')} message={translate('noOrdersHint')} />;

  const formatAmount = (amount: number): string => formatMoney(amount, currency);
  const formatMinutes = (minutes: number | null): string =>
    minutes === null ? '–' : translateCommon('minutes', { minutes: Math.round(minutes) });
  const listBars = (describeDay: (day: ReportTotals) => Omit<Bar, 'label'>): Bar[] =>
    days.map((day) => ({ label: formatDate(day.date), ...describeDay(day) }));
  const orderBars = listBars((day) => ({
    value: day.deliveredCount,
    detail: day.cancelledCount > 0 ? translate('cancelledCount', { count: day.cancelledCount }) : undefined,
  }));
  const timeBars = listBars(({ averageDeliveryMinutes: minutes }) =>
    minutes === null ? { value: 0, detail: translate('noDeliveries') } : { value: Math.round(minutes) },
  );
  return (
    <>
      <FigureRow
        figures={[
          { label: translate('sales'), value: formatAmount(totals.sales), isEmphasized: true },
          { label: translate('completed'), value: formatCount(totals.deliveredCount) },
          { label: translate('cancelled'), value: formatCount(totals.cancelledCount) },
          { label: translate('deliveryTime'), value: formatMinutes(totals.averageDeliveryMinutes) },
        ]}
      />
      <BarChart
        title={translate('dailySales')}
        bars={listBars(({ sales }) => ({ value: sales }))}
        formatValue={formatAmount}
      />
      <Columns>
        <BarChart title={translate('dailyOrders')} bars={orderBars} formatValue={String} />
        <BarChart title={translate('deliveryTime')} bars={timeBars} formatValue={formatMinutes} />
      </Columns>
      <Text variant="caption">{translate('reportNote')}</Text>
    </>
  );
}

export function DailyReport(): ReactNode {
  const [{ code: country, currency }] = useConsoleCountry();
  const [range, setRange] = useDateRange(country);
  const query = useApiQuery('GET /admin/daily-report', { query: { country, ...range } }, { staleTime: 0 });
  return (
    <ScrollArea contentContainerStyle={{ flexGrow: 1, gap: 16, padding: SCREEN_MARGIN, paddingTop: 0 }}>
      <Row>
        <DateRangePicker country={country} value={range} onChange={setRange} />
      </Row>
      <QueryContent query={query} skeleton={<DashboardSkeleton figureCount={4} columns={[[290]]} />}>
        {(report) => <ReportCharts report={report} currency={currency} />}
      </QueryContent>
    </ScrollArea>
  );
}
