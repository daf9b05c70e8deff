import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import type { StatementLine } from '@superapp/domain/contract/merchant-sales.ts';
import type { DateRange } from '@superapp/domain/date-range.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { STATEMENT_LINE_NAMES } from '@superapp/domain/statement-lines.ts';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { DataTable, type TableColumn } from '../../ui/data-table.tsx';
import { FilterBar } from '../../ui/filter-bar.tsx';
import { DateRangePicker } from '../../ui/date-range-picker.tsx';
import { DownloadButton } from '../../ui/file-transfer.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryContent } from '../../ui/states.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { useSalesTexts } from './texts.ts';

function StatementTable({
  merchant: { country, currency },
  range,
}: {
  merchant: OwnMerchant;
  range: DateRange;
}): ReactNode {
  const translate = useSalesTexts();
  const lineNames = STATEMENT_LINE_NAMES[useLanguage()];
  const { formatDayAndTime } = useTimeFormatters(country);
  const formatOrderAmount = (line: StatementLine, amount: number): string =>
    line.type === 'order' ? formatMoney(amount, currency) : '';
  const columns: TableColumn<StatementLine>[] = [
    {
      title: translate('transaction'),
      flex: 2,
      renderCell: ({ type, referenceNumber }) => joinDetails(lineNames[type], referenceNumber && `#${referenceNumber}`),
    },
    { title: translate('date'), flex: 2, renderCell: (line) => formatDayAndTime(line.createdAt) },
    { title: translate('sale'), isNumeric: true, renderCell: (line) => formatOrderAmount(line, line.sales) },
    { title: translate('commission'), isNumeric: true, renderCell: (line) => formatOrderAmount(line, line.commission) },
    {
      title: translate('amount'),
      isNumeric: true,
      compactPosition: 'trailing',
      renderCell: (line) => formatMoney(line.amount, currency),
    },
  ];
  return (
    <DataTable
      query={usePagedQuery('GET /merchant/statement', { query: range }, { staleTime: 0 })}
      columns={columns}
      getRowKey={(line) => line.id}
      emptyState={<EmptyState illustration="receipt" title={translate('noLines')} />}
    />
  );
}

export function StatementScreen({ route: { params: range }, navigation }: ScreenProps<'Statement'>): ReactNode {
  const translate = useSalesTexts();
  return (
    <Screen
      width="medium"
      isScrollable={false}
      title={translate('statement')}
      headerActions={
        <DownloadButton
          routeKey="GET /merchant/statement/export"
          input={{ query: { ...range, language: useLanguage() } }}
          fileName={translate('statementFile', { ...range })}
        />
      }
    >
      <QueryContent
        query={useOwnMerchant()}
        skeleton={<DashboardSkeleton columns={[[44, 44, 44, 44, 44]]} paddingX={SCREEN_MARGIN} />}
      >
        {(merchant) => (
          <>
            <FilterBar>
              <DateRangePicker
                country={merchant.country}
                value={range}
                onChange={(nextRange) => navigation.setParams(nextRange)}
              />
            </FilterBar>
            <StatementTable merchant={merchant} range={range} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
