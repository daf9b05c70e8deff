import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from './layout.tsx';

/** One of several equally wide choices in a row whose role is `radiogroup`. */
export function RadioCard({ isSelected, ...props }: TouchableProps & { isSelected: boolean }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      flex={1}
      paddingY={8}
      radius="card"
      background={isSelected ? 'primaryTint' : 'surface'}
      border={isSelected ? 'primary' : 'surface'}
      style={{ borderWidth: 2 }}
      {...props}
    />
  );
}
