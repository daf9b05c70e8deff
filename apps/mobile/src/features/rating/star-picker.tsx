import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon.tsx';
import { Row, Touchable } from '../../ui/layout.tsx';
import { useRatingTexts } from './texts.ts';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarPickerProps {
  /** 0 while nothing is chosen. */
  value: number;
  isDisabled: boolean;
  onChange: (starCount: number) => void;
}

export function StarPicker({ value, isDisabled, onChange }: StarPickerProps): ReactNode {
  const translate = useRatingTexts();
  return (
    <Row role="radiogroup" aria-label={translate('title')} justify="center">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={translate('stars', { count })}
          disabled={isDisabled}
          onPress={() => onChange(count)}
          padding={6}
        >
          <Icon icon={Star} size={40} color={count <= value ? 'star' : 'outline'} isFilled={count <= value} />
        </Touchable>
      ))}
    </Row>
  );
}
