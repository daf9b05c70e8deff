import type { Payment } from '@superapp/domain/contract/payments.ts';
import { COUNTER_REFUND_BEARERS } from '@superapp/domain/enums.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import type { TableColumn } from '../../ui/data-table.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { SearchTable } from '../admin/search-table.tsx';
import { useAdminTexts } from '../admin/texts.ts';
import { useListSearch } from '../admin/use-list-search.ts';
import { RefundButton } from '../back-office/refund-button.tsx';
import { RefundSheet } from '../back-office/refund-sheet.tsx';
import { useBackOfficeTexts } from '../back-office/texts.ts';
import { TitleCell } from '../back-office/title-cell.tsx';
import { useMoneyTexts } from './texts.ts';

export function CounterPaymentTable(): ReactNode {
  const translate = useMoneyTexts();
  const translateAdmin = useAdminTexts();
  const translateBackOffice = useBackOfficeTexts();
  const translateCommon = useCommonTexts();
  const search = useListSearch(translate('searchPayments'));
  const { formatDayAndTime } = useTimeFormatters(search.query.country);
  const payments = usePagedQuery(
    'GET /admin/counter-payments',
    { query: search.query },
    { keepsPreviousData: true, staleTime: 0 },
  );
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
          refundedAmount > 0 &&
            translateBackOffice('refundedAmount', { amount: formatMoney(refundedAmount, currency) }),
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
    <RefundButton payment={payment} onPress={() => setSelectedPayment(payment)} />
  );
  return (
    <>
      <SearchTable
        search={search}
        query={payments}
        columns={columns}
        rowActions={{ width: 88, title: translateBackOffice('refund'), render: renderRefundButton }}
        emptyState={{ illustration: 'clipboard', title: translate('noPayments'), message: translate('noPaymentsHint') }}
      />
      {selectedPayment && (
        <RefundSheet
          title={translateBackOffice('refundPayment', { number: selectedPayment.number })}
          payment={selectedPayment}
          bearers={COUNTER_REFUND_BEARERS}
          onSubmit={(body) => refundPayment.mutateAsync({ params: { paymentId: selectedPayment.id }, body })}
          onClose={() => setSelectedPayment(undefined)}
        />
      )}
    </>
  );
}
