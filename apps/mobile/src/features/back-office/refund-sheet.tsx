import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { RefundBearer } from '@superapp/domain/enums.ts';
import { createMoneyRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount, formatMoney } from '@superapp/domain/money.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoiceField, FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { formatTypedAmount } from './format-numbers.ts';
import { useBackOfficeTexts } from './texts.ts';

interface RefundSheetProps<Bearer> {
  title: string;
  payment: Payment;
  /** The first is preselected. A single one is not shown. */
  bearers: readonly Bearer[];
  onSubmit: (body: { amount: number; bearer: Bearer; reason: string }) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the amount and the reason of a refund. It closes after a success. */
export function RefundSheet<Bearer extends RefundBearer>({
  title,
  payment,
  bearers,
  onSubmit,
  onClose,
}: RefundSheetProps<Bearer>): ReactNode {
  const translate = useBackOfficeTexts();
  const { currency } = payment;
  const maximum = payment.capturedAmount - payment.refundedAmount;
  const form = useAppForm({
    schema: Joi.object<{ amount: number; bearer: Bearer; reason: string }>({
      amount: createMoneyRule(currency, { minimum: 1, maximum }),
      bearer: Joi.valid(...bearers),
      reason: createTextRule(LIMITS.noteLength),
    }),
    defaultValues: { amount: formatDecimalAmount(maximum), bearer: String(bearers[0]), reason: '' },
    draftKey: `refund.${payment.id}`,
    onSubmit: (values) => onSubmit(values).then(onClose),
  });
  const { control } = form;
  const typedAmount = formatTypedAmount(useWatch({ control, name: 'amount' }), currency);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translate('refund')} detail={typedAmount} />}
    >
      {payment.customerName ? (
        <ValueRow label={payment.customerName} value={formatMoney(payment.capturedAmount, currency)} />
      ) : null}
      <FormMoneyField
        control={control}
        name="amount"
        currency={currency}
        label={translate('refundAmount')}
        hint={translate(payment.paymentMethod === 'card' ? 'cardRefundHint' : 'walletRefundHint', {
          amount: formatMoney(maximum, currency),
        })}
        selectTextOnFocus
      />
      {bearers.length > 1 && (
        <FormChoiceField
          control={control}
          name="bearer"
          label={translate('bearer')}
          choices={bearers.map((value) => ({ value, label: translate(`bearer.${value as RefundBearer}`) }))}
        />
      )}
      <FormTextField control={control} name="reason" label={translate('reason')} multiline />
    </Sheet>
  );
}
