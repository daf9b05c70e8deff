import { convertWallClockToDate } from '@superapp/domain/local-time.ts';
import { DAYS_FROM_MONDAY, isAllDay, listDayIntervals, type OpeningInterval } from '@superapp/domain/opening-hours.ts';
import type { ReactNode } from 'react';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import { Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Heading } from '../../ui/text.tsx';
import { useHoursTexts } from './texts.ts';

/** Only the time of day is displayed, so any date and country serve. */
const REFERENCE_DATE = '2000-01-01';
const REFERENCE_COUNTRY = 'HN';

/** Formats `HH:mm` in the user's language. */
export function useFormatTimeOfDay(): (time: string) => string {
  const { formatTime } = useTimeFormatters(REFERENCE_COUNTRY);
  return (time) => formatTime(convertWallClockToDate(`${REFERENCE_DATE}T${time}`, REFERENCE_COUNTRY));
}

export function WeeklyHours({ hours }: { hours: readonly OpeningInterval[] }): ReactNode {
  const translate = useHoursTexts();
  const formatTimeOfDay = useFormatTimeOfDay();
  const describeInterval = (interval: OpeningInterval): string =>
    isAllDay(interval) ? translate('allDay') : `${formatTimeOfDay(interval.open)} – ${formatTimeOfDay(interval.close)}`;
  return (
    <Stack gap={10}>
      <Heading>{translate('hours')}</Heading>
      {DAYS_FROM_MONDAY.map((day) => (
        <ValueRow
          key={day}
          label={translate(`day.${day}`)}
          value={listDayIntervals(hours, day).map(describeInterval).join('\n') || translate('closed')}
        />
      ))}
    </Stack>
  );
}
