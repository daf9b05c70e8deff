import type { Place } from '@superapp/domain/contract/primitives.ts';
import type { RideClass } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { Illustration, type IllustrationName } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { RadioCard } from '../../ui/radio-card.tsx';
import { Skeleton } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useQuote } from '../checkout/use-quote.ts';
import { useRideTexts } from './texts.ts';

const CLASS_ILLUSTRATIONS: Record<RideClass, IllustrationName> = { standard: 'car', luxury: 'luxuryCar' };

interface FareOptionProps {
  stops: { pickup: Place; dropoff: Place };
  vehicleClass: RideClass;
  isSelected: boolean;
  onPress: () => void;
}

export function FareOption({ stops, vehicleClass, isSelected, onPress }: FareOptionProps): ReactNode {
  const translate = useRideTexts();
  const { quote, isUpdating } = useQuote({ type: 'ride', ...stops, vehicleClass });
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} paddingX={12}>
      <Row gap={8} wrap>
        <Illustration name={CLASS_ILLUSTRATIONS[vehicleClass]} size={32} />
        <Text variant="label">{translate(`class.${vehicleClass}`)}</Text>
      </Row>
      {isUpdating && (
        <Stack gap={8} paddingY={2}>
          <Skeleton width="60%" height={18} />
          <Skeleton width="80%" height={12} />
        </Stack>
      )}
      {quote && !isUpdating && (
        <>
          <Text variant="heading" isNumeric>
            {formatMoney(quote.total, quote.currency)}
          </Text>
          <Text variant="caption">
            {quote.pickupEtaMinutes === null
              ? translate('noCars')
              : translate('carEta', { minutes: quote.pickupEtaMinutes })}
          </Text>
        </>
      )}
    </RadioCard>
  );
}
