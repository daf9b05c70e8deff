import { addToDate, listDates, parseDate, type DateRange } from '@superapp/domain/date-range.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { defineTexts } from '../i18n/i18n.ts';
import { Button, IconButton } from './button.tsx';
import { Row, Stack, Touchable } from './layout.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { TOUCH_TARGET_SIZE } from './theme.ts';
import { useFormatDate, useFormatRange } from '../i18n/date-formatters.ts';

const useCalendarTexts = defineTexts('calendar', {
  en: { chooseDates: 'Choose the first and last day', apply: 'Apply' },
  es: { chooseDates: 'Elige el primer y el último día', apply: 'Aplicar' },
});

const DAY_CELL_STYLE = { width: '14.28%' } as const;

export interface RangeProps {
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
  const translate = useCalendarTexts();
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
