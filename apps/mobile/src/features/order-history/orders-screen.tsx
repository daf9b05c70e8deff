import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { useActiveOrders } from '../../api/orders.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { GridRow, splitIntoRows } from '../../ui/card-layout.tsx';
import { Card, Stack, Touchable } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { formatLines } from '../orders/format-lines.ts';
import { usePastOrders } from '../orders/use-past-orders.ts';
import { ActiveOrderCard } from '../tracking/active-order-card.tsx';
import { OrderOverview } from './order-overview.tsx';
import { PastOrderActions } from './past-order-actions.tsx';
import { useOrderHistoryTexts } from './texts.ts';

function PastOrderCard({ order }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const contents = order.description ?? formatLines(order.items);
  return (
    <Card padding={14} justify="space-between" style={{ flexGrow: 1 }}>
      <Touchable gap={8} onPress={() => navigation.navigate('OrderReceipt', { orderId: order.id })}>
        <OrderOverview order={order} />
        {contents ? (
          <Text variant="caption" numberOfLines={1}>
            {contents}
          </Text>
        ) : null}
      </Touchable>
      <PastOrderActions order={order} />
    </Card>
  );
}

export function OrdersScreen(): ReactNode {
  const translate = useOrderHistoryTexts();
  const navigation = useAppNavigation();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const activeOrders = useActiveOrders('customer').data?.items ?? [];
  const pastOrders = usePastOrders();

  const header = (
    <Stack gap={12} style={{ paddingBottom: 12 }}>
      {activeOrders.length > 0 && <Heading>{translate('active')}</Heading>}
      {activeOrders.map((order) => (
        <ActiveOrderCard key={order.id} order={order} />
      ))}
      {pastOrders.data?.length ? <Heading style={{ paddingTop: 4 }}>{translate('past')}</Heading> : null}
    </Stack>
  );
  const browseAction = { label: translate('browse'), onPress: () => navigation.navigate('Merchants') };

  return (
    <Screen title={translate('title')} width="wide" isScrollable={false}>
      <PagedList
        query={pastOrders}
        data={pastOrders.data && splitIntoRows(pastOrders.data, columnCount)}
        ListHeaderComponent={header}
        emptyState={
          activeOrders.length > 0 ? (
            <></>
          ) : (
            <EmptyState
              illustration="receipt"
              title={translate('emptyTitle')}
              message={translate('emptyMessage')}
              action={browseAction}
            />
          )
        }
        renderItem={({ item: row }) => (
          <GridRow columnCount={columnCount} gap={12}>
            {row.map((order, columnIndex) => (
              <PastOrderCard key={columnIndex} order={order} />
            ))}
          </GridRow>
        )}
      />
    </Screen>
  );
}
