import { LIMITS } from '@superapp/domain/limits.ts';
import { ALL_DAY, isAllDay, type TimeInterval, type Weekday } from '@superapp/domain/opening-hours.ts';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useHoursTexts } from '../opening-hours/texts.ts';
import { useFormatTimeOfDay } from '../opening-hours/weekly-hours.tsx';
import { CopyHoursSheet } from './copy-hours-sheet.tsx';
import { useSettingsTexts } from './texts.ts';
import { TimeField } from './time-field.tsx';

const DAYTIME: TimeInterval = { open: '08:00', close: '17:00' };
const EVENING: TimeInterval = { open: '18:00', close: '22:00' };

interface DayHoursProps {
  day: Weekday;
  intervals: readonly TimeInterval[];
  onChange: (days: readonly Weekday[], intervals: readonly TimeInterval[]) => void;
}

export function DayHours({ day, intervals, onChange }: DayHoursProps): ReactNode {
  const translate = useSettingsTexts();
  const translateHours = useHoursTexts();
  const formatTimeOfDay = useFormatTimeOfDay();
  const [isCopying, setIsCopying] = useState(false);
  const dayName = translateHours(`day.${day}`);
  const isOpen = intervals.length > 0;
  const isOpenAllDay = isOpen && intervals.every(isAllDay);
  const setIntervals = (nextIntervals: readonly TimeInterval[]): void => onChange([day], nextIntervals);

  function renderInterval({ open, close }: TimeInterval, index: number): ReactNode {
    const replaceInterval = (...replacements: TimeInterval[]): void =>
      setIntervals(intervals.flatMap((interval, otherIndex) => (otherIndex === index ? replacements : interval)));
    return (
      <Row key={index} gap={8} align="stretch">
        <TimeField
          label={translate('opens')}
          value={open}
          onChange={(time) => replaceInterval({ open: time, close })}
        />
        <TimeField
          label={translate(close <= open ? 'closesNextDay' : 'closes')}
          value={close}
          onChange={(time) => replaceInterval({ open, close: time })}
        />
        {intervals.length > 1 && (
          <IconButton
            icon={Trash}
            variant="plain"
            label={translate('removeInterval', { open: formatTimeOfDay(open), close: formatTimeOfDay(close) })}
            onPress={() => replaceInterval()}
          />
        )}
      </Row>
    );
  }

  return (
    <Card role="group" aria-label={dayName} gap={4} paddingY={4}>
      <ChoiceRow
        role="switch"
        title={dayName}
        trailing={!isOpen && <Text variant="caption">{translateHours('closed')}</Text>}
        isSelected={isOpen}
        onPress={() => setIntervals(isOpen ? [] : [DAYTIME])}
      />
      {!isOpenAllDay && intervals.map(renderInterval)}
      {isOpen && (
        <Row wrap style={{ marginRight: -14 }}>
          <Row style={{ flexGrow: 1 }}>
            <Chip
              role="checkbox"
              label={translateHours('allDay')}
              isSelected={isOpenAllDay}
              onPress={() => setIntervals([isOpenAllDay ? DAYTIME : ALL_DAY])}
            />
          </Row>
          {!isOpenAllDay && intervals.length < LIMITS.openingIntervalsPerDay && (
            <Button
              variant="link"
              size="small"
              label={translate('addInterval')}
              onPress={() => setIntervals([...intervals, EVENING])}
            />
          )}
          <Button variant="link" size="small" label={translate('copy')} onPress={() => setIsCopying(true)} />
        </Row>
      )}
      {isCopying && (
        <CopyHoursSheet
          sourceDay={day}
          onCopy={(days) => onChange(days, intervals)}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Card>
  );
}
