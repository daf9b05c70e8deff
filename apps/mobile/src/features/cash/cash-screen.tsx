import { clampAmount } from '@superapp/domain/amount-rules.ts';
import type { ServiceArea } from '@superapp/domain/contract/catalogue.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { selectedPlaceAtom } from '../../state/selected-address.ts';
import { useCountry } from '../../state/session.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { QueryPlaceholder, Skeleton } from '../../ui/states.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { DeliveryAddressRow } from '../addresses/address-selector.tsx';
import { ServiceAreaNotice } from '../addresses/service-area-notice.tsx';
import { useServiceArea, useServiceProblem } from '../addresses/use-service-area.ts';
import { CheckoutLayout } from '../checkout/checkout-layout.tsx';
import { useCheckoutTexts } from '../checkout/texts.ts';
import { useOrderPlacement } from '../checkout/use-order-placement.ts';
import { createAmountChoices } from '../payments/suggested-amounts.ts';
import { useCashTexts } from './texts.ts';
import { useCashAmount } from './use-cash-amount.ts';

type CashLimits = NonNullable<ServiceArea['cashLimits']>;

const SUGGESTED_STEP_COUNTS = [5, 10, 20];

function AmountPicker({
  value,
  limits,
  onChange,
}: {
  value: number;
  limits: CashLimits;
  onChange: (amount: number) => void;
}): ReactNode {
  const translate = useCashTexts();
  const { currency } = useCountry();
  const { step, minimum, remainingToday } = limits;
  const maximum = Math.min(limits.maximum, remainingToday);
  const formatAmount = (amount: number): string => formatMoney(amount, currency);
  const suggestedAmounts = SUGGESTED_STEP_COUNTS.map((stepCount) => stepCount * step).filter(
    (amount) => amount >= minimum && amount <= maximum,
  );
  const choices = createAmountChoices(suggestedAmounts, currency);
  return (
    <Stack gap={8}>
      <Stepper
        isLarge
        label={translate('amount')}
        value={value}
        step={step}
        minimum={minimum}
        maximum={maximum}
        formatValue={formatAmount}
        onChange={onChange}
      />
      {choices.length > 0 && (
        <Stack align="center">
          <ChipGroup label={translate('amount')} choices={choices} value={value} onChange={onChange} />
        </Stack>
      )}
      <Text variant="caption" align="center">
        {translate('limits', {
          minimum: formatAmount(minimum),
          maximum: formatAmount(limits.maximum),
          remaining: formatAmount(remainingToday),
        })}
      </Text>
    </Stack>
  );
}

export function CashScreen(): ReactNode {
  const translate = useCashTexts();
  const translateCheckout = useCheckoutTexts();
  const dropoff = useAtomValue(selectedPlaceAtom);
  const [chosenAmount, setChosenAmount] = useCashAmount();
  const area = useServiceArea(dropoff);
  const serviceProblem = useServiceProblem(dropoff, 'cash');
  const limits = serviceProblem ? null : area.data?.cashLimits;
  const request = dropoff && limits ? { dropoff, cashAmount: clampAmount(chosenAmount, limits) } : null;
  const placement = useOrderPlacement({ type: 'cash', request, onPlaced: () => setChosenAmount(undefined) });

  function findIncompleteReason(): string | undefined {
    if (!dropoff) return translateCheckout('addressRequired');
    if (serviceProblem) return translate('otherAddressRequired');
    return limits && limits.remainingToday < limits.minimum ? translate('dailyLimitReached') : undefined;
  }

  return (
    <CheckoutLayout
      title={translate('title')}
      buttonLabel={translate('request')}
      placement={placement}
      incompleteReason={findIncompleteReason()}
    >
      <DeliveryAddressRow />
      <ServiceAreaNotice orderType="cash" />
      <Row gap={14}>
        <Illustration name="cash" size={52} />
        <Stack flex={1}>
          <Heading>{translate('question')}</Heading>
          <Text variant="caption">{translate('explanation')}</Text>
        </Stack>
      </Row>
      {dropoff && !area.data && <QueryPlaceholder query={area} skeleton={<Skeleton height={80} />} />}
      {request && limits && <AmountPicker value={request.cashAmount} limits={limits} onChange={setChosenAmount} />}
    </CheckoutLayout>
  );
}
