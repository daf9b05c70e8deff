import type { Payment } from '@superapp/domain/contract/payments.ts';
import { createMoneyRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount, formatMoney, parseMoney } from '@superapp/domain/money.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useCounterTexts } from './texts.ts';

export function RefundSheet({ payment, onClose }: { payment: Payment; onClose: () => void }): ReactNode {
  const translate = useCounterTexts();
  const showToast = useShowToast();
  const { currency } = payment;
  const refundableAmount = payment.capturedAmount - payment.refundedAmount;
  const refundPayment = useIdempotentMutation('POST /merchant/payments/{paymentId}/refunds', {
    invalidates: ['GET /merchant/payments'],
    onSuccess: (_payment, { body }) => {
      showToast(translate('refundSent', { amount: formatMoney(body.amount, currency) }));
      onClose();
    },
  });
  const form = useAppForm({
    schema: Joi.object<{ amount: number; reason: string }>({
      amount: createMoneyRule(currency, { minimum: 1, maximum: refundableAmount }),
      reason: createTextRule(LIMITS.noteLength),
    }),
    defaultValues: { amount: formatDecimalAmount(refundableAmount), reason: '' },
    draftKey: `refund.${payment.id}`,
    onSubmit: (body) => refundPayment.mutateAsync({ params: { paymentId: payment.id }, body }),
  });
  const { amount } = parseMoney(useWatch({ control: form.control, name: 'amount' }), currency);

  return (
    <Sheet
      title={translate('refundTitle', { number: payment.number })}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label={translate('refund')}
          detail={amount ? formatMoney(amount, currency) : undefined}
        />
      }
    >
      <ValueRow label={payment.customerName} value={formatMoney(payment.capturedAmount, currency)} />
      <FormMoneyField
        control={form.control}
        name="amount"
        currency={currency}
        label={translate('refundAmount')}
        hint={translate('refundable', { amount: formatMoney(refundableAmount, currency) })}
      />
      <FormTextField control={form.control} name="reason" label={translate('refundReason')} />
    </Sheet>
  );
}
