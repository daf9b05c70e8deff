import type { Payment } from '@superapp/domain/contract/payments.ts';
import { COUNTER_REFUND_BEARERS } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import { IconButton } from '../../ui/button.tsx';
import { DataTable, FilterBar, type TableColumn } from '../../ui/data-table.tsx';
import { useAdminAction, useListSearch } from '../admin/admin-queries.ts';
import { ListEmptyState, TitleCell } from '../admin/console-parts.tsx';
import { RefundSheet } from '../admin/refund-sheet.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { useMoneyTexts } from './texts.ts';

export function CounterPaymentTable(): ReactNode {
  const translate = useMoneyTexts();
  const translateAdmin = useAdminTexts();
  const translateCommon = useCommonTexts();
  const { searchField, query } = useListSearch(translate('searchPayments'));
  const { formatDayAndTime } = useTimeFormatters(query.country);
  const payments = usePagedQuery('GET /admin/counter-payments', { query }, { keepsPreviousData: true, staleTime: 0 });
  const refundPayment = useAdminAction('POST /admin/counter-payments/{paymentId}/refunds');
  const [selectedPayment, setSelectedPayment] = useState<Payment>();

  const columns: TableColumn<Payment>[] = [
    {
      title: translateAdmin('merchant'),
      flex: 2,
      renderCell: ({ merchantName, number, createdAt }) => (
        <TitleCell title={merchantName ?? ''} detail={joinDetails(`#${number}`, formatDayAndTime(createdAt))} />
      ),
    },
    {
      title: translateAdmin('customer'),
      flex: 1.5,
      renderCell: ({ customerName }) => customerName || translateAdmin('deletedUser'),
    },
    {
      title: translate('payment'),
      flex: 2,
      renderCell: ({ paymentMethod, card, refundedAmount, currency }) =>
        joinDetails(
          translateCommon(`paymentMethod.${paymentMethod}`),
          card?.last4,
          refundedAmount > 0 && translate('refundedAmount', { amount: formatMoney(refundedAmount, currency) }),
        ),
    },
    {
      title: translateAdmin('amount'),
      isNumeric: true,
      compactPosition: 'trailing',
      renderCell: ({ capturedAmount, currency }) => formatMoney(capturedAmount, currency),
    },
  ];
  const renderRefundButton = (payment: Payment): ReactNode => (
    <IconButton
      icon={Undo2}
      label={translate('refundTitle', { number: payment.number })}
      isDisabled={payment.refundedAmount === payment.capturedAmount}
      onPress={() => setSelectedPayment(payment)}
    />
  );
  return (
    <>
      <FilterBar search={searchField} />
      <DataTable
        query={payments}
        columns={columns}
        getRowKey={({ id }) => id}
        rowActions={{ width: 88, title: translateAdmin('refund'), render: renderRefundButton }}
        emptyState={
          <ListEmptyState
            search={query.search}
            illustration="clipboard"
            title={translate('noPayments')}
            message={translate('noPaymentsHint')}
          />
        }
      />
      {selectedPayment && (
        <RefundSheet
          title={translate('refundTitle', { number: selectedPayment.number })}
          payment={selectedPayment}
          bearers={COUNTER_REFUND_BEARERS}
          onSubmit={(body) => refundPayment.mutateAsync({ params: { paymentId: selectedPayment.id }, body })}
          onClose={() => setSelectedPayment(undefined)}
        />
      )}
    </>
  );
}
