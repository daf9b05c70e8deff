import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { createMoneyRule } from '@superapp/domain/field-rules.ts';
import { formatDecimalAmount, formatMoney } from '@superapp/domain/money.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { FormMoneyField } from '../../ui/form-fields.tsx';
import { FormPhotoField } from '../../ui/photo-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useJobTexts } from './job-texts.ts';
import { useJobStep } from './use-job-step.ts';

export function ReceiptSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useJobTexts();
  const { currency, receiptAmount } = order;
  const maximum = order.maxPurchase ?? 0;
  const recordReceipt = useJobStep(order, 'receipt', onClose);
  const form = useAppForm({
    schema: Joi.object<{ amount: number; photoId: string }>({
      amount: createMoneyRule(currency, { minimum: 0, maximum }),
      photoId: Joi.string().required(),
    }),
    defaultValues: { amount: receiptAmount === null ? '' : formatDecimalAmount(receiptAmount), photoId: '' },
    draftKey: `receipt.${order.id}`,
    onSubmit: (body) => recordReceipt.mutateAsync(body),
  });
  return (
    <Sheet
      title={translate('recordReceipt')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translate('saveReceipt')} />}
    >
      <FormMoneyField
        control={form.control}
        name="amount"
        currency={currency}
        label={translate('receiptAmount')}
        hint={translate('receiptLimit', { amount: formatMoney(maximum, currency) })}
      />
      <FormPhotoField
        control={form.control}
        name="photoId"
        queueGroup={order.id}
        label={translate('receiptPhoto')}
        sources={['camera', 'library']}
      />
    </Sheet>
  );
}
