import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api/queries.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { PaymentRow } from './payment-row.tsx';
import { useWalletTexts } from './texts.ts';

export function ReceiptsScreen({ navigation }: ScreenProps<'Receipts'>): ReactNode {
  const translate = useWalletTexts();
  const query = usePagedQuery('GET /wallet/payments', {}, { staleTime: 0 });
  return (
    <Screen title={translate('receipts')} isScrollable={false}>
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
