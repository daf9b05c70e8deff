import type { CountryCode } from '@superapp/domain/countries.ts';
import { addToDate, listDates, parseDate, type DateRange } from '@superapp/domain/date-range.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { getLocalDate } from '@superapp/domain/local-time.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import 'dayjs/locale/es.js';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useServerTimeMs } from '../api/connection.ts';
import { defineTexts, useLanguage } from '../i18n/i18n.ts';
import { Button, IconButton } from './button.tsx';
import { Chip } from './chips.tsx';
import { Row, Stack, Touchable } from './layout.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { TOUCH_TARGET_SIZE } from './theme.ts';

const useRangeTexts = defineTexts('dateRange', {
  en: {
    period: 'Period',
    lastDays_one: 'Today',
    lastDays_other: '{{count}} days',
    custom: 'Dates',
    chooseDates: 'Choose the first and last day',
    apply: 'Apply',
  },
  es: {
    period: 'Período',
    lastDays_one: 'Hoy',
    lastDays_other: '{{count}} días',
    custom: 'Fechas',
    chooseDates: 'Elige el primer y el último día',
    apply: 'Aplicar',
  },
});

const PRESET_DAY_COUNTS = [1, 7, 30];
const DATE_FORMATS = {
  en: { short: 'MMM D', withYear: 'MMM D, YYYY', long: 'MMMM D, YYYY', month: 'MMMM YYYY', weekday: 'dd' },
  es: { short: 'D MMM', withYear: 'D MMM YYYY', long: 'D [de] MMMM [de] YYYY', month: 'MMMM [de] YYYY', weekday: 'dd' },
};
const DAY_CELL_STYLE = { width: '14.28%' } as const;

/** Formats a `YYYY-MM-DD` date in the user's language, by default as `Jan 8`. */
export function useFormatDate(): (date: string, format?: keyof typeof DATE_FORMATS.en) => string {
  const language = useLanguage();
  return (date, format = 'short') => parseDate(date).locale(language).format(DATE_FORMATS[language][format]);
}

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

export function useFormatRange(format?: 'withYear'): (range: DateRange) => string {
  const formatDate = useFormatDate();
  return ({ from, to }) => [...new Set([from, to])].map((date) => formatDate(date, format)).join(' – ');
}

interface RangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Without `maxDate`, future days can be chosen. */
export function CalendarSheet({
  value,
  onChange,
  maxDate = '2999-12-31',
  onClose,
}: RangeProps & { maxDate?: string; onClose: () => void }): ReactNode {
  const translate = useRangeTexts();
  const formatDate = useFormatDate();
  const formatRange = useFormatRange();
  const [{ isComplete, ...range }, setSelection] = useState({ ...value, isComplete: true });
  const [firstDate, setFirstDate] = useState(`${value.to.slice(0, 7)}-01`);
  const previousMonth = addToDate(firstDate, -1, 'month');
  const nextMonth = addToDate(firstDate, 1, 'month');
  const gridDates = listDates({
    from: addToDate(firstDate, -parseDate(firstDate).day()),
    to: addToDate(nextMonth, -1),
  });

  function selectDate(date: string): void {
    const isEnd = !isComplete && date >= range.from && date < addToDate(range.from, LIMITS.reportDays);
    setSelection({ from: isEnd ? range.from : date, to: date, isComplete: isEnd });
  }

  function renderDay(date: string): ReactNode {
    if (date < firstDate) return <Stack key={date} style={DAY_CELL_STYLE} />;
    const isInRange = date >= range.from && date <= range.to;
    const isEndpoint = date === range.from || date === range.to;
    return (
      <Touchable
        key={date}
        role="checkbox"
        aria-checked={isInRange}
        aria-label={formatDate(date, 'long')}
        disabled={date > maxDate}
        onPress={() => selectDate(date)}
        align="center"
        justify="center"
        radius="control"
        background={isEndpoint ? 'primary' : isInRange ? 'primaryTint' : undefined}
        style={[DAY_CELL_STYLE, { minHeight: TOUCH_TARGET_SIZE, opacity: date > maxDate ? 0.35 : 1 }]}
      >
        <Text color={isEndpoint ? 'onPrimary' : 'text'} isNumeric>
          {parseDate(date).date()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet
      title={translate('chooseDates')}
      onClose={onClose}
      footer={<Button label={translate('apply')} detail={formatRange(range)} onPress={() => onChange(range)} />}
    >
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={formatDate(previousMonth, 'month')}
          onPress={() => setFirstDate(previousMonth)}
        />
        <Text aria-live="polite" variant="label" align="center" flex={1}>
          {formatDate(firstDate, 'month')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={formatDate(nextMonth, 'month')}
          isDisabled={nextMonth > maxDate}
          onPress={() => setFirstDate(nextMonth)}
        />
      </Row>
      <Row wrap style={{ rowGap: 2 }}>
        {gridDates.slice(0, 7).map((date) => (
          <Text key={date} aria-hidden variant="caption" align="center" style={DAY_CELL_STYLE}>
            {formatDate(date, 'weekday')}
          </Text>
        ))}
        {gridDates.map(renderDay)}
      </Row>
    </Sheet>
  );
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
