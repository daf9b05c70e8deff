import type { CountryCode } from '@superapp/domain/countries.ts';
import { addToDate, type DateRange } from '@superapp/domain/date-range.ts';
import { getLocalDate } from '@superapp/domain/local-time.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useServerTimeMs } from '../api/connection.ts';
import { defineTexts } from '../i18n/i18n.ts';
import { Chip } from './chips.tsx';
import { Row } from './layout.tsx';
import { useFormatRange } from '../i18n/date-formatters.ts';
import { CalendarSheet, type RangeProps } from './calendar-sheet.tsx';

const useRangeTexts = defineTexts('dateRange', {
  en: {
    period: 'Period',
    lastDays_one: 'Today',
    lastDays_other: '{{count}} days',
    custom: 'Dates',
  },
  es: {
    period: 'Período',
    lastDays_one: 'Hoy',
    lastDays_other: '{{count}} días',
    custom: 'Fechas',
  },
});

const PRESET_DAY_COUNTS = [1, 7, 30];

function useToday(country: CountryCode): string {
  return getLocalDate(useServerTimeMs(MINUTE_MS), country);
}

function getRecentRange(today: string, dayCount: number): DateRange {
  return { from: addToDate(today, 1 - dayCount), to: today };
}

/** The state of a `DateRangePicker`. Until a range is chosen, it is the last `dayCount` days. */
export function useDateRange(country: CountryCode, dayCount = 7): [DateRange, (range: DateRange) => void] {
  const today = useToday(country);
  const [range, setRange] = useState<DateRange>();
  return [range ?? getRecentRange(today, dayCount), setRange];
}

/** Chips for recent periods, and a calendar for any other. */
export function DateRangePicker({ country, value, onChange }: RangeProps & { country: CountryCode }): ReactNode {
  const translate = useRangeTexts();
  const formatRange = useFormatRange();
  const today = useToday(country);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedDayCount = PRESET_DAY_COUNTS.find(
    (dayCount) => value.to === today && value.from === getRecentRange(today, dayCount).from,
  );
  return (
    <>
      <Row role="radiogroup" aria-label={translate('period')} wrap style={{ columnGap: 8, flexShrink: 1 }}>
        {PRESET_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={translate('lastDays', { count })}
            isSelected={count === selectedDayCount}
            onPress={() => onChange(getRecentRange(today, count))}
          />
        ))}
        <Chip
          icon={CalendarDays}
          label={selectedDayCount ? translate('custom') : formatRange(value)}
          isSelected={!selectedDayCount}
          onPress={() => setIsCalendarOpen(true)}
        />
      </Row>
      {isCalendarOpen && (
        <CalendarSheet
          value={value}
          maxDate={today}
          onClose={() => setIsCalendarOpen(false)}
          onChange={(range) => {
            setIsCalendarOpen(false);
            onChange(range);
          }}
        />
      )}
    </>
  );
}
