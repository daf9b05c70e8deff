import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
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

/** iOS has no live regions, so an alert's text is announced when it appears or changes. */
function AnnouncedText(props: NativeTextProps): ReactNode {
  const { children } = props;
  useEffect(() => {
    if (typeof children === 'string') AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
  }, [children]);
  return <NativeText {...props} />;
}

export function Text({ variant = 'body', color, align, flex, isNumeric, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const TextComponent = Platform.OS === 'ios' && props.role === 'alert' ? AnnouncedText : NativeText;
  const liveRegion = Platform.OS === 'web' ? undefined : props['aria-live'];
  return (
    <TextComponent
      {...props}
      // React Native converts `aria-live` on View and Pressable, but not on Text.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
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
