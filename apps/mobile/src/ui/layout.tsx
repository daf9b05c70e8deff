import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { RADII, useColors, type ColorName } from './theme.ts';

/** Style shorthands. Lengths follow the 4-point scale; colours and radii are theme tokens. */
export interface BoxProps {
  direction?: 'row' | 'column';
  gap?: number;
  padding?: number;
  paddingX?: number;
  paddingY?: number;
  flex?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  background?: ColorName;
  border?: ColorName;
  radius?: keyof typeof RADII;
  hasShadow?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useBoxStyle<Props extends BoxProps>(props: Props): [StyleProp<ViewStyle>, Omit<Props, keyof BoxProps>] {
  const {
    direction,
    gap,
    padding,
    paddingX,
    paddingY,
    flex,
    align,
    justify,
    wrap,
    background,
    border,
    radius,
    hasShadow,
    style,
    ...otherProps
  } = props;
  const colors = useColors();
  const boxStyle: ViewStyle = {
    flexDirection: direction,
    gap,
    flex,
    paddingHorizontal: paddingX ?? padding,
    paddingVertical: paddingY ?? padding,
    alignItems: align ?? (direction === 'row' ? 'center' : undefined),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border && 1,
    borderRadius: radius && RADII[radius],
    boxShadow: hasShadow ? `0 2px 10px ${colors.shadow}` : undefined,
  };
  return [[boxStyle, style], otherProps];
}

export function Stack(props: BoxProps & ViewProps): ReactNode {
  const [style, viewProps] = useBoxStyle(props);
  return <View {...viewProps} style={style} />;
}

export function Row(props: BoxProps & ViewProps): ReactNode {
  return <Stack direction="row" {...props} />;
}

export function Card(props: BoxProps & ViewProps): ReactNode {
  return <Stack background="raised" border="border" radius="card" padding={16} gap={12} {...props} />;
}

export function Divider(): ReactNode {
  return <Stack background="border" style={{ height: 1 }} />;
}

export type TouchableProps = BoxProps & Omit<PressableProps, 'style'>;

/** A pressable box that shows its pressed state. Its role defaults to `button`. */
export function Touchable(props: TouchableProps): ReactNode {
  const [style, pressableProps] = useBoxStyle(props);
  return <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && { opacity: 0.65 }]} />;
}
