import type { Currency } from '@superapp/domain/countries.ts';
import { formatDecimalAmount, formatMoney } from '@superapp/domain/money.ts';
import { REFERENCE_AMOUNTS } from '@superapp/domain/regional-settings.ts';
import { useState, type ReactNode } from 'react';
import { ChipGroup, type Choice } from '../../ui/chips.tsx';
import { FormMoneyField } from '../../ui/form-fields.tsx';
import { Avatar } from '../../ui/images.tsx';
import { Card } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { PaymentMethodField } from '../payments/payment-method-field.tsx';
import { useRatingTexts } from './texts.ts';
import type { RatingForm } from './use-rating-form.ts';

const SUGGESTED_TIP_FACTORS = [1, 2, 3];

interface TipFieldsProps extends Pick<RatingForm, 'form' | 'tipAmount' | 'selection'> {
  courierName: string;
  currency: Currency;
}

export function TipFields({ form, tipAmount, selection, courierName, currency }: TipFieldsProps): ReactNode {
  const translate = useRatingTexts();
  const suggestedAmounts = SUGGESTED_TIP_FACTORS.map((factor) => factor * REFERENCE_AMOUNTS[currency]);
  const [isCustom, setIsCustom] = useState(
    () => form.getValues('amount') !== '' && !suggestedAmounts.includes(tipAmount),
  );
  const title = translate('tipTitle', { name: courierName });
  const choices: Choice<number | 'custom'>[] = [
    { value: 0, label: translate('noTip') },
    ...suggestedAmounts.map((value) => ({ value, label: formatMoney(value, currency) })),
    { value: 'custom', label: translate('otherTip') },
  ];

  function selectTip(choice: number | 'custom'): void {
    setIsCustom(choice === 'custom');
    form.setValue('amount', choice === 'custom' || choice === 0 ? '' : formatDecimalAmount(choice));
  }

  return (
    <Card gap={4} paddingY={8}>
      <ListRow leading={<Avatar name={courierName} />} title={title} subtitle={translate('tipHint')} />
      <ChipGroup label={title} choices={choices} value={isCustom ? 'custom' : tipAmount} onChange={selectTip} />
      {isCustom && (
        <FormMoneyField
          control={form.control}
          name="amount"
          label={translate('tipAmount')}
          currency={currency}
          autoFocus
        />
      )}
      {tipAmount > 0 && <PaymentMethodField selection={selection} />}
    </Card>
  );
}
