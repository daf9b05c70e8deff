import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import type { Choice } from '../../ui/chips.tsx';
import { Row, Touchable } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Field } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { useFormatTimeOfDay } from '../opening-hours/weekly-hours.tsx';
import { useSettingsTexts } from './texts.ts';

const MINUTE_STEP = 5;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

const HOUR_CHOICES = Array.from({ length: 12 }, (_, index) => ({ value: (index + 1) % 12, label: String(index + 1) }));
const MINUTE_CHOICES = Array.from({ length: 60 / MINUTE_STEP }, (_, index) => ({
  value: index * MINUTE_STEP,
  label: `:${padNumber(index * MINUTE_STEP)}`,
}));

interface NumberGridProps {
  label: string;
  choices: readonly Choice<number>[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, choices, value, onChange }: NumberGridProps): ReactNode {
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} wrap gap={4}>
        {choices.map((choice) => (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            onPress={() => onChange(choice.value)}
            align="center"
            justify="center"
            radius="control"
            background={choice.value === value ? 'text' : 'surface'}
            style={{ flexGrow: 1, flexBasis: '15%', minHeight: TOUCH_TARGET_SIZE }}
          >
            <Text variant="label" color={choice.value === value ? 'background' : 'text'} isNumeric>
              {choice.label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

function TimeSheet({ label, value, onChange, onClose }: TimeFieldProps & { onClose: () => void }): ReactNode {
  const translate = useSettingsTexts();
  const translateCommon = useCommonTexts();
  const formatTimeOfDay = useFormatTimeOfDay();
  const [hour, setHour] = useState(Number(value.slice(0, 2)));
  const [minute, setMinute] = useState(Number(value.slice(3)));
  const periodStartHour = hour - (hour % 12);
  const time = `${padNumber(hour)}:${padNumber(minute)}`;
  function confirmTime(): void {
    onClose();
    onChange(time);
  }
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={translateCommon('done')} detail={formatTimeOfDay(time)} onPress={confirmTime} />}
    >
      <NumberGrid
        label={translate('hour')}
        choices={HOUR_CHOICES}
        value={hour % 12}
        onChange={(clockHour) => setHour(periodStartHour + clockHour)}
      />
      <NumberGrid label={translate('minute')} choices={MINUTE_CHOICES} value={minute} onChange={setMinute} />
      <NumberGrid
        label={translate('period')}
        choices={[
          { value: 0, label: translate('am') },
          { value: 12, label: translate('pm') },
        ]}
        value={periodStartHour}
        onChange={(startHour) => setHour(startHour + (hour % 12))}
      />
    </Sheet>
  );
}

export function TimeField(props: TimeFieldProps): ReactNode {
  const timeText = useFormatTimeOfDay()(props.value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${props.label} ${timeText}`}
        onPress={() => setIsOpen(true)}
        flex={1}
        background="surface"
        radius="control"
        paddingX={12}
        paddingY={6}
      >
        <Text variant="caption">{props.label}</Text>
        <Text variant="label" isNumeric>
          {timeText}
        </Text>
      </Touchable>
      {isOpen && <TimeSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
