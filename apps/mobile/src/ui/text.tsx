import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TEXT_VARIANTS, useColors, type ColorName, type TextVariant } from './theme.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `mutedText` for captions and to `text` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  flex?: number;
  /** Tabular figures, for amounts and countdowns. */
  isNumeric?: boolean;
}

export function Text({ variant = 'body', color, align, flex, isNumeric, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color ?? (variant === 'caption' ? 'mutedText' : 'text')], textAlign: align },
        flex !== undefined && { flex, minWidth: 0 },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

/** A section heading, announced as such by screen readers. */
export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" variant="heading" {...props} />;
}
