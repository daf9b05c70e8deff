import type { Earnings } from '@superapp/domain/contract/couriers.ts';
import { convertWallClockToDate } from '@superapp/domain/local-time.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { formatRating, useTimeFormatters } from '../../i18n/formatters.ts';
import { showTab, useAppNavigation } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Badge } from '../../ui/badge.tsx';
import { Columns } from '../../ui/columns.tsx';
import { Card, Divider, Stack } from '../../ui/layout.tsx';
import { ListRow, ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryContent } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { useEarnings } from './courier-queries.ts';
import { useCourierTexts } from './texts.ts';
import { useFormatJobSummary, WeekSummary } from './week-summary.tsx';

function DailyEarnings({ earnings }: { earnings: Earnings }): ReactNode {
  const translate = useCourierTexts();
  const navigation = useAppNavigation();
  const { code: country } = useCountry();
  const { formatDay } = useTimeFormatters(country);
  const formatJobSummary = useFormatJobSummary(earnings);
  if (earnings.days.length === 0)
    return (
      <EmptyState
        illustration="chart"
        title={translate('noEarnings')}
        message={translate('noEarningsMessage')}
        action={{ label: translate('findJobs'), onPress: () => showTab(navigation, 'CourierHome') }}
      />
    );
  return (
    <Card gap={0} style={{ flexGrow: 1 }}>
      <Heading>{translate('byDay')}</Heading>
      {earnings.days.map(({ date, jobCount, tips, total }) => (
        <ListRow
          key={date}
          title={formatDay(convertWallClockToDate(date, country))}
          subtitle={formatJobSummary(jobCount, tips)}
          trailing={
            <Text variant="label" isNumeric>
              {formatMoney(total, earnings.currency)}
            </Text>
          }
        />
      ))}
    </Card>
  );
}

export function EarningsScreen(): ReactNode {
  const translate = useCourierTexts();
  const query = useEarnings();
  const rating = query.data?.rating;
  const ratingBadge = rating?.average ? (
    <Badge tone="highlight" label={`${formatRating(rating)} (${rating.count})`} />
  ) : null;
  return (
    <Screen width="wide" title={translate('earnings')} headerActions={ratingBadge}>
      <QueryContent
        query={query}
        skeleton={
          <DashboardSkeleton
            columns={[
              [230, 140],
              [56, 56, 56],
            ]}
          />
        }
      >
        {(earnings) => (
          <Columns>
            <>
              <WeekSummary earnings={earnings} />
              <Card>
                <ValueRow
                  label={translate(earnings.unpaidBalance < 0 ? 'debt' : 'unpaidBalance')}
                  value={formatMoney(Math.abs(earnings.unpaidBalance), earnings.currency)}
                  color="text"
                />
                <Divider />
                <Stack gap={4}>
                  <ValueRow
                    label={translate('cashBalance')}
                    value={formatMoney(earnings.cashBalance, earnings.currency)}
                    color="text"
                  />
                  <Text variant="caption">{translate('cashBalanceHint')}</Text>
                </Stack>
              </Card>
            </>
            <DailyEarnings earnings={earnings} />
          </Columns>
        )}
      </QueryContent>
    </Screen>
  );
}
