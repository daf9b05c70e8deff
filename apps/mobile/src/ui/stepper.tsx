import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { IconButton } from './button.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';

interface StepperProps {
  /** Names the value in the buttons' accessible names. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  /** Shows a delete icon on the step that reaches zero. */
  removesAtZero?: boolean;
  isLarge?: boolean;
}

export function Stepper({
  label,
  value,
  minimum,
  maximum,
  step = 1,
  onChange,
  formatValue = String,
  removesAtZero,
  isLarge,
}: StepperProps): ReactNode {
  const translate = useCommonTexts();
  const buttonProps = isLarge ? ({ variant: 'floating', size: 'large' } as const) : ({ variant: 'plain' } as const);
  return (
    <Row background="surface" radius="pill" padding={isLarge ? 12 : 0} justify="space-between">
      <IconButton
        {...buttonProps}
        icon={removesAtZero && value === step ? Trash : Minus}
        label={translate('decrease', { label })}
        isDisabled={value - step < minimum}
        onPress={() => onChange(value - step)}
      />
      <Text
        aria-live="polite"
        variant={isLarge ? 'title' : 'label'}
        align="center"
        isNumeric
        style={{ minWidth: 20, flexShrink: 1 }}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={translate('increase', { label })}
        isDisabled={value + step > maximum}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}
