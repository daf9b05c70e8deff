import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme.ts';

/** Import each icon from `lucide-react-native/icons/<name>`: the package root adds every icon to the bundle. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({ icon: Glyph, size = 20, color = 'text', isFilled }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
});
