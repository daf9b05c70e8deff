import { useIsFocused } from '@react-navigation/native';
import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import type { SalesReport } from '@superapp/domain/contract/merchant-sales.ts';
import { convertFractionToPercent, formatMoney, sumAmounts } from '@superapp/domain/money.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { BarChart } from '../../ui/bar-chart.tsx';
import { Button } from '../../ui/button.tsx';
import { Columns } from '../../ui/columns.tsx';
import { DateRangePicker, useDateRange } from '../../ui/date-range-picker.tsx';
import { useFormatDate } from '../../i18n/date-formatters.ts';
import { Card, Divider } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryContent } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { FigureRow } from '../back-office/figure-row.tsx';
import { formatCount } from '../back-office/format-numbers.ts';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { useSalesTexts } from './texts.ts';

const TOTAL_NAMES = ['openingBalance', 'sales', 'commission', 'cashback', 'refunds', 'payouts'] as const;
const REPORT_SKELETON = <DashboardSkeleton figureCount={4} columns={[[380], [380]]} weights={[3, 2]} />;

function SalesFigures({ report: { days, totals, balance, currency } }: { report: SalesReport }): ReactNode {
  const translate = useSalesTexts();
  return (
    <FigureRow
      figures={[
        { label: translate('sales'), value: formatMoney(totals.sales, currency) },
        { label: translate('orders'), value: formatCount(sumAmounts(days.map((day) => day.orderCount))) },
        {
          label: translate('counterPayments'),
          value: formatCount(sumAmounts(days.map((day) => day.counterPaymentCount))),
        },
        {
          label: translate(balance < 0 ? 'owedByYou' : 'owedToYou'),
          value: formatMoney(Math.abs(balance), currency),
          isEmphasized: true,
        },
      ]}
    />
  );
}

function SalesChart({ report: { days, totals, currency } }: { report: SalesReport }): ReactNode {
  const translate = useSalesTexts();
  const formatDate = useFormatDate();
  if (totals.sales === 0) {
    return (
      <Card style={{ flexGrow: 1 }}>
        <EmptyState illustration="chart" title={translate('noSales')} message={translate('noSalesMessage')} />
      </Card>
    );
  }
  const bars = days.map(({ date, sales, orderCount, counterPaymentCount }) => ({
    label: formatDate(date),
    value: sales,
    detail: translate('saleCount', { count: orderCount + counterPaymentCount }),
  }));
  return (
    <BarChart title={translate('salesByDay')} bars={bars} formatValue={(amount) => formatMoney(amount, currency)} />
  );
}

function SalesOverview({
  merchant: { country, currency, commissionRate, cashbackRate },
}: {
  merchant: OwnMerchant;
}): ReactNode {
  const translate = useSalesTexts();
  const navigation = useAppNavigation();
  const [range, setRange] = useDateRange(country);
  // A tab stays mounted. Disabling the query while the tab is hidden refreshes the report on each return.
  const isFocused = useIsFocused();
  const reportQuery = useApiQuery('GET /merchant/sales', isFocused ? { query: range } : null, {
    keepsPreviousData: true,
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return (
    <>
      <DateRangePicker country={country} value={range} onChange={setRange} />
      <QueryContent query={reportQuery} skeleton={REPORT_SKELETON}>
        {(report) => (
          <>
            <SalesFigures report={report} />
            <Columns weights={[3, 2]}>
              <SalesChart report={report} />
              <Card gap={10}>
                <Heading>{translate('statement')}</Heading>
                {TOTAL_NAMES.map((name) => (
                  <ValueRow key={name} label={translate(name)} value={formatMoney(report.totals[name], currency)} />
                ))}
                <Divider />
                <ValueRow
                  isEmphasized
                  label={translate('closingBalance')}
                  value={formatMoney(report.totals.closingBalance, currency)}
                />
                <Text variant="caption">
                  {translate('rates', {
                    commission: convertFractionToPercent(commissionRate),
                    cashback: convertFractionToPercent(cashbackRate),
                  })}
                </Text>
                <Button
                  variant="tinted"
                  size="small"
                  label={translate('viewLines')}
                  onPress={() => navigation.navigate('Statement', range)}
                />
              </Card>
            </Columns>
          </>
        )}
      </QueryContent>
    </>
  );
}

export function SalesScreen(): ReactNode {
  const translate = useSalesTexts();
  return (
    <Screen width="wide" title={translate('sales')} subtitle={translate('subtitle')}>
      <QueryContent query={useOwnMerchant()} skeleton={REPORT_SKELETON}>
        {(merchant) => <SalesOverview merchant={merchant} />}
      </QueryContent>
    </Screen>
  );
}
