import type { Payment } from '@superapp/domain/contract/payments.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useApiQuery, usePagedQuery } from '../../api/queries.ts';
import { joinDetails, useTimeFormatters } from '../../i18n/formatters.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { isPaymentUnresolved } from '../payments/use-live-payment.ts';
import { useWalletTexts } from './texts.ts';

const RECENT_TOP_UP_COUNT = 10;

function PaymentRow({ payment, onPress }: { payment: Payment; onPress?: () => void }): ReactNode {
  const translate = useWalletTexts();
  const { formatDay, formatTime } = useTimeFormatters(useCountry().code);
  const { merchantName, amount, currency, createdAt } = payment;
  const isPending = isPaymentUnresolved(payment);
  return (
    <ListRow
      icon={isPending ? Hourglass : Store}
      title={merchantName ?? translate('type.topup')}
      subtitle={joinDetails(isPending ? translate('awaitingBank') : formatDay(createdAt), formatTime(createdAt))}
      trailing={
        <Text variant="label" isNumeric>
          {formatMoney(amount, currency)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

/** A top-up becomes a wallet transaction only once the bank has confirmed it. */
export function PendingTopUps(): ReactNode {
  const { data } = useApiQuery(
    'GET /wallet/payments',
    { query: { purpose: 'topup', limit: RECENT_TOP_UP_COUNT } },
    { staleTime: 0 },
  );
  return data?.items.filter(isPaymentUnresolved).map((payment) => <PaymentRow key={payment.id} payment={payment} />);
}

export function ShopReceiptsScreen({ navigation }: ScreenProps<'ShopReceipts'>): ReactNode {
  const translate = useWalletTexts();
  const query = usePagedQuery('GET /wallet/payments', { query: { purpose: 'merchant_payment' } }, { staleTime: 0 });
  return (
    <Screen title={translate('shopReceipts')} isScrollable={false}>
      <PagedList
        query={query}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PaymentRow payment={item} onPress={() => navigation.navigate('PaymentReceipt', { paymentId: item.id })} />
        )}
        emptyState={
          <EmptyState illustration="receipt" title={translate('noReceipts')} message={translate('noReceiptsMessage')} />
        }
      />
    </Screen>
  );
}
