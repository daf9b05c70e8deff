import { LIMITS } from '@superapp/domain/limits.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { IconButton } from '../../ui/button.tsx';
import { Chip } from '../../ui/chips.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useMerchantOrderTexts } from './texts.ts';

const SHORTER_STEP_MINUTES = 5;
const LONGER_STEP_MINUTES = 10;

interface PreparationTimePickerProps {
  usualMinutes: number;
  value: number;
  onChange: (minutes: number) => void;
}

/** Offers a shorter, the usual and a longer time. The button extends the longer one. */
export function PreparationTimePicker({ usualMinutes, value, onChange }: PreparationTimePickerProps): ReactNode {
  const translate = useMerchantOrderTexts();
  const translateCommon = useCommonTexts();
  const label = translate('preparationTime');
  const longerMinutes = Math.max(value, usualMinutes + LONGER_STEP_MINUTES);
  const extendedMinutes = longerMinutes + LONGER_STEP_MINUTES;
  const choices = [usualMinutes - SHORTER_STEP_MINUTES, usualMinutes, longerMinutes].filter(
    (minutes) => minutes >= 0 && minutes <= LIMITS.preparationMinutes,
  );
  return (
    <Stack>
      <Text variant="caption">{translate('preparationMinutes')}</Text>
      <Row role="radiogroup" aria-label={label} gap={4}>
        {choices.map((minutes) => (
          <Chip
            key={minutes}
            label={translateCommon('minutes', { minutes })}
            shortLabel={String(minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
        <IconButton
          icon={Plus}
          variant="plain"
          label={translateCommon('increase', { label })}
          isDisabled={extendedMinutes > LIMITS.preparationMinutes}
          onPress={() => onChange(extendedMinutes)}
        />
      </Row>
    </Stack>
  );
}
