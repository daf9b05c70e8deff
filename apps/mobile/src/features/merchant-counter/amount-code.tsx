import { getMerchantPaymentRange } from '@superapp/domain/amount-rules.ts';
import type { PaymentRequest } from '@superapp/domain/contract/merchant-counter.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import type { Currency } from '@superapp/domain/countries.ts';
import { createMoneyRule } from '@superapp/domain/field-rules.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { useApiMutation } from '../../api/mutations.ts';
import { formatCountdown, joinDetails } from '../../i18n/formatters.ts';
import { useDraft } from '../../state/drafts.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { FormMoneyField } from '../../ui/form-fields.tsx';
import { Card } from '../../ui/layout.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { PayCodeCard } from './pay-code-card.tsx';
import { useCounterTexts } from './texts.ts';

interface AmountCodeProps {
  currency: Currency;
  /** The payments received so far. */
  payments: readonly Payment[] | undefined;
}

function AmountForm({
  currency,
  onCreated,
}: {
  currency: Currency;
  onCreated: (request: PaymentRequest) => void;
}): ReactNode {
  const translate = useCounterTexts();
  const createRequest = useApiMutation('POST /merchant/payment-requests');
  const form = useAppForm({
    schema: Joi.object<{ amount: number }>({ amount: createMoneyRule(currency, getMerchantPaymentRange(currency)) }),
    defaultValues: { amount: '' },
    draftKey: 'counterAmount',
    onSubmit: (body) => createRequest.mutateAsync({ body }).then(onCreated),
  });
  return (
    <Card>
      <FormMoneyField
        control={form.control}
        name="amount"
        currency={currency}
        label={translate('amount')}
        hint={translate('amountHint')}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={translate('createCode')} />
    </Card>
  );
}

function RequestStatus({ request, currency, payments }: AmountCodeProps & { request: PaymentRequest }): ReactNode {
  const translate = useCounterTexts();
  const remainingMs = Date.parse(request.expiresAt) - useServerTimeMs();
  const payment = payments?.find(({ paymentRequestId }) => paymentRequestId === request.id);
  const amount = formatMoney(request.amount, currency);
  if (payment) {
    const message = joinDetails(payment.customerName, `#${payment.number}`);
    return <EmptyState illustration="success" title={translate('paid', { amount })} message={message} />;
  }
  if (remainingMs <= 0) return <EmptyState illustration="hourglass" title={translate('expired')} message={amount} />;
  return (
    <PayCodeCard payCode={request.payCode} shortCode={request.shortCode} title={amount}>
      <Badge tone="highlight" label={translate('expiresIn', { countdown: formatCountdown(remainingMs) })} />
    </PayCodeCard>
  );
}

/** Creates a single-use code and follows it until it is paid or expires. */
export function AmountCode({ currency, payments }: AmountCodeProps): ReactNode {
  const translate = useCounterTexts();
  const [request, setRequest] = useDraft<PaymentRequest | null>('counterPaymentRequest', null);
  if (!request) return <AmountForm currency={currency} onCreated={setRequest} />;
  return (
    <>
      <RequestStatus request={request} currency={currency} payments={payments} />
      <Button variant="secondary" label={translate('newCharge')} onPress={() => setRequest(undefined)} />
    </>
  );
}
