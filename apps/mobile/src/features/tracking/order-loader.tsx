import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ComponentType, ReactNode } from 'react';
import { useActiveOrders, useLiveOrder } from '../../api/orders.ts';
import { useQueuedWrites } from '../../api/queued-mutations.ts';
import { applyQueuedWrites } from '../../api/queued-order-writes.ts';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { usePastOrders } from '../orders/use-past-orders.ts';

interface OrderLoaderProps {
  orderId: string;
  /** The title of the skeleton and error states. */
  title: string;
  component: ComponentType<{ order: Order }>;
}

/** Renders a screen of one order and keeps it current. Until it loads, and offline, a list's copy is shown. */
export function OrderLoader({ orderId, title, component: OrderScreen }: OrderLoaderProps): ReactNode {
  const query = useLiveOrder(orderId);
  const writes = useQueuedWrites();
  const listedOrders = [...(useActiveOrders('customer').data?.items ?? []), ...(usePastOrders().data ?? [])];
  const order = query.data ?? listedOrders.find(({ id }) => id === orderId);
  if (order) return <OrderScreen key={orderId} order={applyQueuedWrites(order, writes)} />;
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
