import type { RouteBody } from '@superapp/domain/contract/index.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { DELIVERY_FAILURE_REASONS, type DeliveryFailureReason } from '@superapp/domain/enums.ts';
import { createOptionalTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { UNREACHABLE_WAIT_MS } from '@superapp/domain/timeouts.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useServerTimeMs } from '../../api/connection.ts';
import { formatCountdown } from '../../i18n/formatters.ts';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Field } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useJobTexts } from './job-texts.ts';
import { useJobStep } from './use-job-step.ts';

const FAILURE_SCHEMA = Joi.object<RouteBody<'POST /orders/{orderId}/fail'>>({
  reason: Joi.valid(...DELIVERY_FAILURE_REASONS),
  note: createOptionalTextRule(LIMITS.noteLength),
});

function isReasonApplicable(order: Order, reason: DeliveryFailureReason): boolean {
  if (reason === 'unreachable') return ORDER_TYPE_TRAITS[order.type].codeStep === 'deliver';
  return reason !== 'under_age' || order.requiresAgeCheck;
}

interface ReasonListProps {
  order: Order;
  value: string;
  onChange: (reason: DeliveryFailureReason) => void;
}

function ReasonList({ order, value, onChange }: ReasonListProps): ReactNode {
  const translate = useJobTexts();
  const nowMs = useServerTimeMs();

  function describeRemainingWait(): string | undefined {
    if (!order.arrivedAtDropoffAt) return translate('unreachableAfterArrival');
    const remainingMs = Date.parse(order.arrivedAtDropoffAt) + UNREACHABLE_WAIT_MS - nowMs;
    return remainingMs > 0 ? translate('unreachableCountdown', { countdown: formatCountdown(remainingMs) }) : undefined;
  }

  return (
    <Stack role="radiogroup" aria-label={translate('reportReason')}>
      {DELIVERY_FAILURE_REASONS.filter((reason) => isReasonApplicable(order, reason)).map((reason) => {
        const remainingWait = reason === 'unreachable' ? describeRemainingWait() : undefined;
        return (
          <ChoiceRow
            key={reason}
            role="radio"
            title={translate(`failure.${reason}`)}
            subtitle={remainingWait}
            isDisabled={remainingWait !== undefined}
            isSelected={reason === value}
            onPress={() => onChange(reason)}
          />
        );
      })}
    </Stack>
  );
}

export function FailureSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useJobTexts();
  const reportFailure = useJobStep(order, 'fail', onClose);
  const form = useAppForm({
    schema: FAILURE_SCHEMA,
    defaultValues: { reason: '', note: '' },
    draftKey: `failure.${order.id}`,
    onSubmit: (body) => reportFailure.mutateAsync(body),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  return (
    <Sheet
      title={translate('reportProblem')}
      onClose={onClose}
      footer={<SubmitButton form={form} variant="danger" label={translate('sendReport')} />}
    >
      <Text color="mutedText">{translate('reportHint')}</Text>
      <Field label={translate('reportReason')} error={fieldState.error?.message}>
        <ReasonList order={order} value={field.value} onChange={field.onChange} />
      </Field>
      <FormTextField control={form.control} name="note" label={translate('reportNote')} multiline />
    </Sheet>
  );
}
