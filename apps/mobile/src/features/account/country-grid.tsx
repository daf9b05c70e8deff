import { COUNTRIES, type CountryCode } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { splitIntoRows } from '../../ui/card-layout.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { RadioCard } from '../../ui/radio-card.tsx';
import { Text } from '../../ui/text.tsx';
import { Flag } from '../sign-in/flag.tsx';

const COUNTRY_ROWS = splitIntoRows(COUNTRIES, 3);

interface CountryGridProps {
  label: string;
  value: CountryCode | null;
  onChange: (country: CountryCode) => void;
}

export function CountryGrid({ label, value, onChange }: CountryGridProps): ReactNode {
  const translate = useCommonTexts();
  return (
    <Stack role="radiogroup" aria-label={label} gap={8}>
      {COUNTRY_ROWS.map((countries, rowIndex) => (
        <Row key={rowIndex} gap={8} align="stretch">
          {countries.map(({ code, flag }) => (
            <RadioCard
              key={code}
              isSelected={code === value}
              onPress={() => onChange(code)}
              align="center"
              justify="center"
            >
              <Flag flag={flag} />
              <Text variant="captionStrong" align="center">
                {translate(`country.${code}`)}
              </Text>
            </RadioCard>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
