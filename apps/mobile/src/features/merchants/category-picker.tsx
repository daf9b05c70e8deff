import type { ReactNode } from 'react';
import { Carousel } from '../../ui/card-layout.tsx';
import type { Choice } from '../../ui/chips.tsx';
import { Illustration, type IllustrationName } from '../../ui/images.tsx';
import { Stack, Touchable } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useMerchantTexts } from './texts.ts';

interface CategoryPickerProps<Category> {
  choices: readonly (Choice<Category> & { illustration: IllustrationName })[];
  /** Undefined selects "All". */
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryPicker<Category>({ choices, value, onChange }: CategoryPickerProps<Category>): ReactNode {
  const translate = useMerchantTexts();
  const allChoice = { value: undefined, label: translate('all'), illustration: 'star' } as const;
  return (
    <Stack role="radiogroup" aria-label={translate('category')}>
      <Carousel>
        {[allChoice, ...choices].map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              align="center"
              gap={4}
              style={{ minWidth: 64 }}
            >
              <Stack
                background={isSelected ? 'primaryTint' : 'surface'}
                border={isSelected ? 'primary' : 'surface'}
                radius="pill"
                padding={11}
                style={{ borderWidth: 2 }}
              >
                <Illustration name={choice.illustration} size={32} />
              </Stack>
              <Text variant="captionStrong" color={isSelected ? 'primary' : 'text'}>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </Carousel>
    </Stack>
  );
}
