import type { OrderDetail } from '@superapp/domain/contract/admin-orders.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import { REFUND_BEARERS, type RefundBearer } from '@superapp/domain/enums.ts';
import { createMoneyRule, createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatDecimalAmount, formatMoney } from '@superapp/domain/money.ts';
import Joi from 'joi';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { FormChoiceField, FormMoneyField, FormTextField } from '../../ui/form-fields.tsx';
import { Row } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAdminAction } from '../admin/admin-queries.ts';
import { formatTypedAmount, TitleCell, TitledCard } from '../admin/console-parts.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { useAdminOrderTexts } from './order-texts.ts';

function RefundSheet({ order, payment, onClose }: { order: Order; payment: Payment; onClose: () => void }): ReactNode {
  const translate = useAdminOrderTexts();
  const translateAdmin = useAdminTexts();
  const refundPayment = useAdminAction('POST /admin/orders/{orderId}/refunds', { onSuccess: onClose });
  const { currency } = payment;
  const maximum = payment.capturedAmount - payment.refundedAmount;
  const bearers = REFUND_BEARERS.filter((bearer) => bearer === 'platform' || order[bearer]);
  const form = useAppForm({
    schema: Joi.object<{ amount: number; bearer: RefundBearer; reason: string }>({
      amount: createMoneyRule(currency, { minimum: 1, maximum }),
      bearer: Joi.valid(...bearers),
      reason: createTextRule(LIMITS.noteLength),
    }),
    defaultValues: { amount: formatDecimalAmount(maximum), bearer: 'platform', reason: '' },
    draftKey: `refund.${payment.id}`,
    onSubmit: (values) =>
      refundPayment.mutateAsync({ params: { orderId: order.id }, body: { ...values, paymentId: payment.id } }),
  });
  const { control } = form;
  const typedAmount = formatTypedAmount(useWatch({ control, name: 'amount' }), currency);
  return (
    <Sheet
      title={translate('refundTitle', { number: order.number })}
      onClose={onClose}
      footer={<SubmitButton form={form} label={translate('refund')} detail={typedAmount} />}
    >
      <FormMoneyField
        control={control}
        name="amount"
        currency={currency}
        label={translateAdmin('amount')}
        hint={translate(payment.paymentMethod === 'card' ? 'cardRefundHint' : 'walletRefundHint', {
          amount: formatMoney(maximum, currency),
        })}
        selectTextOnFocus
      />
      <FormChoiceField
        control={control}
        name="bearer"
        label={translate('bearer')}
        choices={bearers.map((value) => ({ value, label: translateAdmin(value) }))}
      />
      <FormTextField control={control} name="reason" label={translateAdmin('reason')} multiline />
    </Sheet>
  );
}

function AmountRow({ title, detail, amount }: { title: string; detail: string; amount: string }): ReactNode {
  return (
    <Row gap={12} align="flex-start">
      <TitleCell title={title} detail={detail} />
      <Text variant="label" isNumeric>
        {amount}
      </Text>
    </Row>
  );
}

function PaymentRows({ detail: { order, refunds }, payment }: { detail: OrderDetail; payment: Payment }): ReactNode {
  const translate = useAdminOrderTexts();
  const translateCommon = useCommonTexts();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  const [isRefunding, setIsRefunding] = useState(false);
  const { card, currency, capturedAmount } = payment;
  const isTip = payment.purpose === 'tip';
  return (
    <>
      <AmountRow
        title={joinDetails(
          isTip && translate('tip'),
          translateCommon(`paymentMethod.${payment.paymentMethod}`),
          card?.last4,
        )}
        detail={translate(`payment.${payment.status}`)}
        amount={formatMoney(capturedAmount || payment.amount, currency)}
      />
      {refunds
        .filter(({ paymentId }) => paymentId === payment.id)
        .map(({ id, status, createdAt, reason, amount }) => (
          <AmountRow
            key={id}
            title={translate(`refund.${status}`)}
            detail={joinDetails(formatDayAndTime(createdAt), reason)}
            amount={formatMoney(-amount, currency)}
          />
        ))}
      {payment.cashback > 0 && (
        <ValueRow label={translate('cashback')} value={formatMoney(payment.cashback, currency)} />
      )}
      {capturedAmount > payment.refundedAmount && (
        <Row>
          <Button
            variant="tinted"
            size="small"
            icon={Undo2}
            label={translate(isTip ? 'refundTip' : 'refund')}
            onPress={() => setIsRefunding(true)}
          />
        </Row>
      )}
      {isRefunding && <RefundSheet order={order} payment={payment} onClose={() => setIsRefunding(false)} />}
    </>
  );
}

export function OrderPayments({ detail }: { detail: OrderDetail }): ReactNode {
  const translate = useAdminOrderTexts();
  return (
    <TitledCard title={translate('payments')}>
      {detail.payments.map((payment) => (
        <PaymentRows key={payment.id} detail={detail} payment={payment} />
      ))}
    </TitledCard>
  );
}
