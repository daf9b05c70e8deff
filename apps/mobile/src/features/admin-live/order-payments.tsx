import type { OrderDetail } from '@superapp/domain/contract/admin-orders.ts';
import type { Payment } from '@superapp/domain/contract/payments.ts';
import { REFUND_BEARERS } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { TitledCard } from '../admin/titled-card.tsx';
import { RefundSheet } from '../back-office/refund-sheet.tsx';
import { useBackOfficeTexts } from '../back-office/texts.ts';
import { TitleCell } from '../back-office/title-cell.tsx';
import { useAdminOrderTexts } from './order-texts.ts';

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
  const translateBackOffice = useBackOfficeTexts();
  const translateCommon = useCommonTexts();
  const { formatDayAndTime } = useTimeFormatters(order.country);
  const refundPayment = useAdminAction('POST /admin/orders/{orderId}/refunds');
  const [isRefunding, setIsRefunding] = useState(false);
  const { card, currency, capturedAmount } = payment;
  const isTip = payment.purpose === 'tip';
  const cancellationFee = isTip ? 0 : order.cancellationFee;
  return (
    <>
      <AmountRow
        title={joinDetails(
          isTip && translate('tip'),
          cancellationFee > 0 && translate('cancellationFee'),
          translateCommon(`paymentMethod.${payment.paymentMethod}`),
          card?.last4,
        )}
        detail={translate(`payment.${payment.status}`)}
        amount={formatMoney(capturedAmount || cancellationFee || payment.amount, currency)}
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
            label={isTip ? translate('refundTip') : translateBackOffice('refund')}
            onPress={() => setIsRefunding(true)}
          />
        </Row>
      )}
      {isRefunding && (
        <RefundSheet
          title={translate('refundTitle', { number: order.number })}
          payment={payment}
          bearers={REFUND_BEARERS.filter((bearer) => bearer === 'platform' || order[bearer])}
          onSubmit={(body) =>
            refundPayment.mutateAsync({ params: { orderId: order.id }, body: { ...body, paymentId: payment.id } })
          }
          onClose={() => setIsRefunding(false)}
        />
      )}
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
