import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { useActiveOrders } from '../../api/orders.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { GridRow, splitIntoRows } from '../../ui/card-layout.tsx';
import { Card, Stack, Touchable } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, Skeleton, SkeletonRows } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { formatLines } from '../orders/format-lines.ts';
import { useOrderTexts } from '../orders/texts.ts';
import { usePastOrders } from '../orders/use-past-orders.ts';
import { ActiveOrderCards } from '../tracking/active-order-cards.tsx';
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

function PastOrderSkeletons({ columnCount }: { columnCount: number }): ReactNode {
  const cards = Array.from({ length: columnCount }, (_, columnIndex) => (
    <Card key={columnIndex} padding={14}>
      <SkeletonRows rowCount={1} />
      <Skeleton height={44} />
    </Card>
  ));
  return [0, 1, 2].map((rowIndex) => (
    <GridRow key={rowIndex} columnCount={columnCount} gap={12}>
      {cards}
    </GridRow>
  ));
}

export function OrdersScreen(): ReactNode {
  const translate = useOrderHistoryTexts();
  const translateOrder = useOrderTexts();
  const navigation = useAppNavigation();
  const columnCount = useIsWideLayout() ? 2 : 1;
  const activeOrders = useActiveOrders('customer').data?.items ?? [];
  const pastOrders = usePastOrders();

  const header = (
    <Stack gap={12} style={{ paddingBottom: 12 }}>
      {activeOrders.length > 0 && <Heading>{translate('active')}</Heading>}
      <ActiveOrderCards orders={activeOrders} />
      {pastOrders.data?.length ? <Heading style={{ paddingTop: 4 }}>{translate('past')}</Heading> : null}
    </Stack>
  );
  const browseAction = { label: translateOrder('browse'), onPress: () => navigation.navigate('Merchants') };

  return (
    <Screen title={translate('title')} width="wide" isScrollable={false}>
      <PagedList
        query={pastOrders}
        data={pastOrders.data && splitIntoRows(pastOrders.data, columnCount)}
        ListHeaderComponent={header}
        skeleton={<PastOrderSkeletons columnCount={columnCount} />}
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
