import { DAYS_FROM_MONDAY, type Weekday } from '@superapp/domain/opening-hours.ts';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { Divider, Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useHoursTexts } from '../opening-hours/texts.ts';
import { useSettingsTexts } from './texts.ts';

export function CopyHoursSheet({
  sourceDay,
  onCopy,
  onClose,
}: {
  sourceDay: Weekday;
  onCopy: (days: Weekday[]) => void;
  onClose: () => void;
}): ReactNode {
  const translate = useSettingsTexts();
  const translateHours = useHoursTexts();
  const otherDays = DAYS_FROM_MONDAY.filter((day) => day !== sourceDay);
  const [days, setDays] = useState(otherDays);
  const areAllSelected = days.length === otherDays.length;
  function copyHours(): void {
    onClose();
    onCopy(days);
  }
  return (
    <Sheet
      title={translate('copyTitle')}
      onClose={onClose}
      footer={<Button label={translate('copyConfirm')} onPress={copyHours} />}
    >
      <Stack>
        <ChoiceRow
          role="checkbox"
          title={translate('otherDays')}
          isSelected={areAllSelected}
          onPress={() => setDays(areAllSelected ? [] : otherDays)}
        />
        <Divider />
        {otherDays.map((day) => (
          <ChoiceRow
            key={day}
            role="checkbox"
            title={translateHours(`day.${day}`)}
            isSelected={days.includes(day)}
            onPress={() => setDays(days.includes(day) ? days.filter((other) => other !== day) : [...days, day])}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
