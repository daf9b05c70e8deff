import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconComponent } from './icon.tsx';
import { Touchable } from './layout.tsx';
import { useIsInDoublePressWindow } from './open-sheets.ts';
import { Text } from './text.tsx';
import {
  COURIER_TOUCH_TARGET_SIZE,
  TOUCH_TARGET_SIZE,
  useColors,
  useTouchTargetSize,
  type ColorName,
} from './theme.ts';

const BUTTON_VARIANTS = {
  primary: { background: 'primary', color: 'onPrimary' },
  secondary: { background: 'surface', color: 'text' },
  tinted: { background: 'primaryTint', color: 'primary' },
  danger: { background: 'dangerTint', color: 'danger' },
  /** Above a map or an image. */
  floating: { background: 'raised', color: 'text' },
  plain: { background: 'transparent', color: 'text' },
  link: { background: 'transparent', color: 'primary' },
  dangerLink: { background: 'transparent', color: 'danger' },
} as const satisfies Record<string, { background: ColorName; color: ColorName }>;
export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

const BUTTON_HEIGHTS = { small: TOUCH_TARGET_SIZE, medium: 52, large: COURIER_TOUCH_TARGET_SIZE };

interface BaseButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Every size is `large` on courier screens. */
  size?: keyof typeof BUTTON_HEIGHTS;
  isDisabled?: boolean;
}

export interface ButtonProps extends BaseButtonProps {
  icon?: IconComponent;
  /** Shown at the trailing edge, such as an amount. */
  detail?: string;
  isLoading?: boolean;
  /** Disables the button without changing its appearance. */
  ignoresPresses?: boolean;
  flex?: number;
}

function useButtonHeight(size: keyof typeof BUTTON_HEIGHTS): number {
  return Math.max(BUTTON_HEIGHTS[size], useTouchTargetSize());
}

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean | undefined,
): { background: ColorName; color: ColorName } {
  const { background, color } = BUTTON_VARIANTS[variant];
  if (!isDisabled) return { background, color };
  return { background: background === 'transparent' ? background : 'border', color: 'mutedText' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  detail,
  isDisabled,
  isLoading,
  ignoresPresses,
  flex,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const minHeight = useButtonHeight(size);
  const { background, color } = getButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || ignoresPresses}
      onPress={() => onPress()}
      direction="row"
      justify="center"
      gap={8}
      paddingX={size === 'small' ? 14 : 18}
      paddingY={8}
      flex={flex}
      radius="control"
      background={background}
      hasShadow={variant === 'floating'}
      style={{ minHeight }}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text
        variant="label"
        color={color}
        align={detail ? undefined : 'center'}
        style={{ flexShrink: 1, flexGrow: detail ? 1 : 0 }}
      >
        {label}
      </Text>
      {detail ? (
        <Text variant="label" color={color} isNumeric>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

/** For a payment or a step that cannot be undone. A double press on the preceding control does not trigger it. */
export function IrreversibleButton(props: ButtonProps): ReactNode {
  return <Button {...props} ignoresPresses={useIsInDoublePressWindow()} />;
}

/** `label` is the accessible name. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  size = 'small',
  isDisabled,
}: BaseButtonProps & { icon: IconComponent }): ReactNode {
  const { background, color } = BUTTON_VARIANTS[variant];
  const height = useButtonHeight(size);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      align="center"
      justify="center"
      radius="pill"
      background={background}
      hasShadow={variant === 'floating'}
      style={{ width: height, height, opacity: isDisabled ? 0.35 : 1 }}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}
