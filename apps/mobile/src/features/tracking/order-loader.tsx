import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ComponentType, ReactNode } from 'react';
import { useLiveOrder } from '../../api/orders.ts';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';

interface OrderLoaderProps {
  orderId: string;
  /** The title of the skeleton and error states. */
  title: string;
  component: ComponentType<{ order: Order }>;
}

/** Renders a screen of one order and keeps that order current. */
export function OrderLoader({ orderId, title, component: OrderScreen }: OrderLoaderProps): ReactNode {
  const query = useLiveOrder(orderId);
  if (query.data) return <OrderScreen key={orderId} order={query.data} />;
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
