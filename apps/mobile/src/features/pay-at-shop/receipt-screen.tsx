import type { Payment } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { useTimeFormatters } from '../../i18n/formatters.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Card, Stack } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryPlaceholder } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { CashbackNotice } from '../payments/cashback-notice.tsx';
import { PaymentPendingState } from '../payments/payment-pending-state.tsx';
import { usePaymentTexts } from '../payments/texts.ts';
import { findPaymentError, isPaymentUnresolved, useLivePayment } from '../payments/use-live-payment.ts';
import { usePaymentLabel } from '../payments/use-payment-label.ts';
import { PaymentSkeleton } from './payment-skeleton.tsx';
import { usePayAtShopTexts } from './texts.ts';

function Receipt({ payment }: { payment: Payment }): ReactNode {
  const translate = usePayAtShopTexts();
  const translatePayment = usePaymentTexts();
  const paymentLabel = usePaymentLabel(payment);
  const { formatDayAndTime } = useTimeFormatters(useCountry().code);
  const formatAmount = (amount: number): string => formatMoney(amount, payment.currency);
  return (
    <>
      <Stack align="center" gap={6} paddingY={20}>
        <Stack background="primary" radius="pill" padding={18} style={{ marginBottom: 12 }}>
          <Icon icon={Check} size={40} color="onPrimary" />
        </Stack>
        <Heading aria-live="polite">{translate('paid')}</Heading>
        <Text variant="display" isNumeric>
          {formatAmount(payment.amount)}
        </Text>
        <Text color="mutedText" align="center">
          {payment.purpose === 'outstanding_balance' ? translatePayment('outstandingSubject') : payment.merchantName}
        </Text>
      </Stack>
      <CashbackNotice status="earned" amount={payment.cashback} currency={payment.currency} />
      <Card>
        <ValueRow label={translate('receiptNumber')} value={`#${payment.number}`} />
        <ValueRow label={translate('date')} value={formatDayAndTime(payment.createdAt)} />
        <ValueRow label={translate('paidWith')} value={paymentLabel} />
        {payment.refundedAmount > 0 && (
          <ValueRow label={translate('refunded')} value={formatAmount(payment.refundedAmount)} color="primary" />
        )}
      </Card>
    </>
  );
}

export function ReceiptScreen({ route, navigation }: ScreenProps<'PaymentReceipt'>): ReactNode {
  const translate = usePayAtShopTexts();
  const translateCommon = useCommonTexts();
  const describeError = useDescribeError();
  const query = useApiQuery('GET /payments/{paymentId}', { params: { paymentId: route.params.paymentId } });
  const payment = useLivePayment(query.data);

  function renderContent(): ReactNode {
    if (!payment) return <QueryPlaceholder query={query} skeleton={<PaymentSkeleton />} />;
    if (isPaymentUnresolved(payment)) return <PaymentPendingState />;
    const error = findPaymentError(payment);
    if (!error) return <Receipt payment={payment} />;
    return (
      <EmptyState
        illustration="failure"
        title={translate('nothingCharged')}
        message={describeError(error)}
        action={{ label: translate('scanAgain'), onPress: () => navigation.replace('PayAtShop') }}
      />
    );
  }

  return (
    <Screen
      title={translate('receiptTitle')}
      footer={<Button label={translateCommon('done')} onPress={() => navigation.popToTop()} />}
    >
      {renderContent()}
    </Screen>
  );
}
