import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useOrderCommand } from '../../api/orders.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useMerchantOrderTexts } from './texts.ts';

const REJECTION_SCHEMA = Joi.object<{ reason: string }>({ reason: createTextRule(LIMITS.noteLength) });
const COMMON_REASON_KEYS = ['reasonOutOfStock', 'reasonBusy', 'reasonClosing'] as const;

export function RejectSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useMerchantOrderTexts();
  const rejectOrder = useOrderCommand('POST /orders/{orderId}/reject');
  const form = useAppForm({
    schema: REJECTION_SCHEMA,
    defaultValues: { reason: '' },
    draftKey: `rejection.${order.id}`,
    onSubmit: (body) => rejectOrder.mutateAsync({ params: { orderId: order.id }, body }),
  });
  return (
    <Sheet
      title={translate('rejectTitle', { number: order.number })}
      onClose={onClose}
      footer={<SubmitButton form={form} variant="danger" label={translate('rejectConfirm')} />}
    >
      <ChipGroup
        label={translate('commonReasons')}
        choices={COMMON_REASON_KEYS.map((key) => ({ value: translate(key), label: translate(key) }))}
        value={useWatch({ control: form.control, name: 'reason' })}
        onChange={(reason) => form.setValue('reason', reason, { shouldValidate: true })}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={translate('reason')}
        hint={translate('reasonHint')}
        multiline
      />
    </Sheet>
  );
}
