import type { OutstandingCharge } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { useIdempotentMutation } from '../../api/mutations.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useDescribeError } from '../../i18n/describe-error.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { useCountry } from '../../state/session.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useBalanceCollection } from './balance-collection.ts';
import { useOutstandingCharges } from './payment-queries.ts';
import { PaymentSheet } from './payment-sheet.tsx';
import { usePaymentTexts } from './texts.ts';
import { useLivePayment } from './use-live-payment.ts';
import { ELECTRONIC_PAYMENT_METHODS, usePaymentSelection } from './use-payment-selection.ts';

function ChargeRow({ charge }: { charge: OutstandingCharge }): ReactNode {
  const translate = usePaymentTexts();
  const translateCommon = useCommonTexts();
  const { code, currency } = useCountry();
  const { formatDay } = useTimeFormatters(code);
  const { reason, amount, orderNumber, orderType, merchantName, createdAt } = charge;
  return (
    <ListRow
      title={translate(`outstandingReason.${reason}`)}
      subtitle={joinDetails(
        merchantName ?? (orderType && translateCommon(`orderType.${orderType}`)),
        orderNumber && `#${orderNumber}`,
        formatDay(createdAt),
      )}
      trailing={
        <Text variant="label" isNumeric>
          {formatMoney(amount, currency)}
        </Text>
      }
    />
  );
}

export function OutstandingBalanceSheet({ amount, onClose }: { amount: number; onClose: () => void }): ReactNode {
  const translate = usePaymentTexts();
  const describeError = useDescribeError();
  const showToast = useShowToast();
  const { currency } = useCountry();
  const charges = useOutstandingCharges();
  const collection = useBalanceCollection();
  const payBalance = useIdempotentMutation('POST /wallet/outstanding-payments');
  const selection = usePaymentSelection(ELECTRONIC_PAYMENT_METHODS, {
    amount,
    attemptError: payBalance.error,
    avoidsShortfall: true,
  });
  const payment = useLivePayment(payBalance.data, () => {
    showToast(translate('outstandingPaid'));
    onClose();
  });
  return (
    <PaymentSheet
      title={translate('outstandingTitle')}
      onClose={onClose}
      selection={selection}
      payment={payment}
      submitError={payBalance.error ? describeError(payBalance.error) : undefined}
      label={translate('pay')}
      detail={formatMoney(amount, currency)}
      isLoading={payBalance.isPending}
      onPress={() => payBalance.mutate({ body: { amount, ...selection.payment } })}
    >
      <Stack background="surface" radius="card" paddingX={16}>
        {charges.map((charge, index) => (
          <ChargeRow key={index} charge={charge} />
        ))}
      </Stack>
      {collection ? (
        <Notice
          tone="highlight"
          message={translate('outstandingPaidTwice', {
            ...collection,
            amount: formatMoney(collection.amount, currency),
          })}
        />
      ) : (
        <Text color="mutedText">{translate('outstandingMessage')}</Text>
      )}
    </PaymentSheet>
  );
}
