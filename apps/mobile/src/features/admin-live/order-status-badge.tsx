import type { OrderSummary } from '@superapp/domain/contract/admin-orders.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';

export function OrderStatusBadge({ order }: { order: Pick<OrderSummary, 'type' | 'status'> }): ReactNode {
  const getStatusLabel = useOrderStatusLabel();
  const finalTone = order.status === 'delivered' ? 'primary' : 'neutral';
  return <Badge label={getStatusLabel(order)} tone={isOrderActive(order) ? 'highlight' : finalTone} />;
}
