import { getTopUpRange } from '@superapp/domain/amount-rules.ts';
import { createMoneyRule } from '@superapp/domain/field-rules.ts';
import { formatDecimalAmount, formatMoney, parseMoney } from '@superapp/domain/money.ts';
import { REFERENCE_AMOUNTS } from '@superapp/domain/regional-settings.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { useCountry } from '../../state/session.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { FormMoneyField } from '../../ui/form-fields.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { PaymentSheet } from './payment-sheet.tsx';
import { createAmountChoices } from './suggested-amounts.ts';
import { usePaymentTexts } from './texts.ts';
import { useLivePayment } from './use-live-payment.ts';
import { usePaymentSelection } from './use-payment-selection.ts';

const SUGGESTED_MULTIPLES = [4, 10, 20, 40];

interface TopUpSheetProps {
  /** Prefills the amount that a payment lacks. */
  shortfall?: number;
  onClose: () => void;
}

export function TopUpSheet({ shortfall, onClose }: TopUpSheetProps): ReactNode {
  const translate = usePaymentTexts();
  const showToast = useShowToast();
  const { currency } = useCountry();
  const range = getTopUpRange(currency);
  const selection = usePaymentSelection(['card']);
  const topUp = useIdempotentMutation('POST /wallet/topups', { invalidates: ['GET /wallet/payments'] });
  const payment = useLivePayment(topUp.data, ({ amount }) => {
    showToast(translate('toppedUp', { amount: formatMoney(amount, currency) }));
    onClose();
  });
  const form = useAppForm({
    schema: Joi.object<{ amount: number }>({ amount: createMoneyRule(currency, range) }),
    defaultValues: { amount: shortfall ? formatDecimalAmount(Math.max(shortfall, range.minimum)) : '' },
    onSubmit: ({ amount }) => selection.card && topUp.mutateAsync({ body: { amount, cardId: selection.card.id } }),
  });
  const { amount } = parseMoney(useWatch({ control: form.control, name: 'amount' }), currency);

  return (
    <PaymentSheet
      title={translate('topUpTitle')}
      onClose={onClose}
      selection={selection}
      payment={payment}
      submitError={form.submitError}
      label={translate('topUp')}
      detail={amount ? formatMoney(amount, currency) : undefined}
      isLoading={form.isSubmitting}
      onPress={form.submit}
    >
      <FormMoneyField control={form.control} name="amount" currency={currency} label={translate('amount')} />
      <ChipGroup
        label={translate('suggestedAmounts')}
        choices={createAmountChoices(
          SUGGESTED_MULTIPLES.map((multiple) => multiple * REFERENCE_AMOUNTS[currency]),
          currency,
        )}
        value={amount}
        onChange={(value) => form.setValue('amount', formatDecimalAmount(value), { shouldValidate: true })}
      />
    </PaymentSheet>
  );
}
