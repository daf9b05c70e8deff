import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Touchable } from './layout.tsx';
import { Text } from './text.tsx';
import { useTouchTargetSize } from './theme.ts';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `radio` for one of several values, `checkbox` for an independent filter. */
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  /** Shown instead of `label`, in a chip that takes an equal share of its row's width. */
  shortLabel?: string;
}

export function Chip({ label, isSelected, onPress, role = 'radio', icon, shortLabel }: ChipProps): ReactNode {
  const color = isSelected ? 'background' : 'text';
  const minHeight = useTouchTargetSize();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress()}
      flex={shortLabel ? 1 : undefined}
      justify="center"
      paddingY={4}
      style={{ minHeight }}
    >
      <Row
        background={isSelected ? 'text' : 'surface'}
        radius="pill"
        justify="center"
        paddingX={shortLabel ? 0 : 14}
        paddingY={9}
        gap={6}
      >
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="captionStrong" color={color}>
          {shortLabel ?? label}
        </Text>
      </Row>
    </Touchable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChipGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among wrapping chips. */
export function ChipGroup<Value>({ label, choices, value, onChange }: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wrap style={{ columnGap: 8, maxWidth: '100%' }}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}
