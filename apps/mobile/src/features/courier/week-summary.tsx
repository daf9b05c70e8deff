import type { Earnings } from '@superapp/domain/contract/couriers.ts';
import { getWallClock } from '@superapp/domain/local-time.ts';
import { formatMoney, sumAmounts } from '@superapp/domain/money.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import type { ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { useCountry } from '../../state/session.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useCourierTexts } from './texts.ts';

const CHART_DAY_COUNT = 7;
const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

export function useFormatJobSummary({ currency }: Earnings): (jobCount: number, tips: number) => string {
  const translate = useCourierTexts();
  return (count, tips) =>
    joinDetails(
      translate('jobCount', { count }),
      tips > 0 && translate('tips', { amount: formatMoney(tips, currency) }),
    );
}

export function WeekSummary({ earnings }: { earnings: Earnings }): ReactNode {
  const translate = useCourierTexts();
  const formatJobSummary = useFormatJobSummary(earnings);
  const today = getWallClock(useServerTimeMs(MINUTE_MS), useCountry().code).locale(useLanguage());
  const days = Array.from({ length: CHART_DAY_COUNT }, (_, index) => {
    const day = today.subtract(CHART_DAY_COUNT - 1 - index, 'day');
    const totals = earnings.days.find(({ date }) => date === day.format('YYYY-MM-DD'));
    return { weekday: day.format('ddd'), total: 0, jobCount: 0, tips: 0, ...totals };
  });
  const sumField = (field: 'total' | 'jobCount' | 'tips'): number => sumAmounts(days.map((day) => day[field]));
  const maxTotal = Math.max(1, ...days.map(({ total }) => total));
  return (
    <Stack background="primary" radius="sheet" padding={20} gap={16}>
      <Stack>
        <Text color="onPrimary">{translate('lastSevenDays')}</Text>
        <Text variant="display" color="onPrimary" isNumeric>
          {formatMoney(sumField('total'), earnings.currency)}
        </Text>
        <Text variant="caption" color="onPrimary">
          {formatJobSummary(sumField('jobCount'), sumField('tips'))}
        </Text>
      </Stack>
      <Row aria-hidden gap={8} align="flex-end">
        {days.map(({ weekday, total }, index) => (
          <Stack key={weekday} flex={1} gap={6}>
            <Stack
              background="onPrimary"
              radius="badge"
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * CHART_HEIGHT),
                opacity: index === CHART_DAY_COUNT - 1 ? 1 : 0.45,
              }}
            />
            <Text variant="caption" color="onPrimary" align="center" allowFontScaling={false} style={{ fontSize: 12 }}>
              {weekday}
            </Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}
