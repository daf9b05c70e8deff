import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon.tsx';
import { Row, Stack, Touchable } from './layout.tsx';
import { Text } from './text.tsx';
import { COURIER_TOUCH_TARGET_SIZE, type ColorName } from './theme.ts';

const ROW_LAYOUT = { direction: 'row', gap: 12, paddingY: 8, style: { minHeight: COURIER_TOUCH_TARGET_SIZE } } as const;

interface RowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Must not contain a control if the row itself is pressable. */
  trailing?: ReactNode;
  color?: ColorName;
}

function RowContent({ title, subtitle, icon, leading, trailing, color }: RowContentProps): ReactNode {
  return (
    <>
      {leading ?? (icon && <Icon icon={icon} color={color} />)}
      <Stack flex={1}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Stack>
      {trailing}
    </>
  );
}

/** With `onPress`, the row is a button with a chevron. */
export function ListRow({ onPress, ...contentProps }: RowContentProps & { onPress?: () => void }): ReactNode {
  if (!onPress)
    return (
      <Row {...ROW_LAYOUT}>
        <RowContent {...contentProps} />
      </Row>
    );
  return (
    <Touchable {...ROW_LAYOUT} onPress={() => onPress()}>
      <RowContent {...contentProps} />
      <Icon icon={ChevronRight} color="mutedText" />
    </Touchable>
  );
}

/** The visual part of a switch. Its pressable ancestor carries the role and state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <Stack
      background={isOn ? 'primary' : 'outline'}
      radius="pill"
      padding={3}
      align={isOn ? 'flex-end' : 'flex-start'}
      style={{ width: 48 }}
    >
      <Stack background={isOn ? 'onPrimary' : 'background'} radius="pill" style={{ width: 22, height: 22 }} />
    </Stack>
  );
}

function CheckIndicator({ isRound, isSelected }: { isRound: boolean; isSelected: boolean }): ReactNode {
  return (
    <Stack
      background={isSelected ? 'primary' : undefined}
      border={isSelected ? 'primary' : 'outline'}
      radius={isRound ? 'pill' : 'badge'}
      align="center"
      justify="center"
      style={{ width: 24, height: 24, borderWidth: 2 }}
    >
      {isSelected && <Icon icon={Check} size={16} color="onPrimary" />}
    </Stack>
  );
}

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isSelected, isDisabled, onPress, ...contentProps }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      {...ROW_LAYOUT}
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[ROW_LAYOUT.style, isDisabled && { opacity: 0.5 }]}
    >
      <RowContent {...contentProps} />
      {role === 'switch' ? (
        <SwitchIndicator isOn={isSelected} />
      ) : (
        <CheckIndicator isRound={role === 'radio'} isSelected={isSelected} />
      )}
    </Touchable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isEmphasized?: boolean;
  color?: ColorName;
}

/** A line of a receipt or summary. */
export function ValueRow({ label, value, isEmphasized, color }: ValueRowProps): ReactNode {
  const variant = isEmphasized ? 'heading' : 'body';
  return (
    <Row role="group" accessible aria-label={`${label}: ${value}`} gap={12} align="flex-start">
      <Text variant={variant} color={color ?? (isEmphasized ? 'text' : 'mutedText')} flex={1}>
        {label}
      </Text>
      <Text variant={variant} color={color} align="right" isNumeric style={{ maxWidth: '60%' }}>
        {value}
      </Text>
    </Row>
  );
}
