import type { OrderSummary } from '@superapp/domain/contract/admin-orders.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { useAdminOrderTexts } from './order-texts.ts';

export function OrderStatusBadge({ order }: { order: Pick<OrderSummary, 'type' | 'status' | 'readyAt'> }): ReactNode {
  const translate = useAdminOrderTexts();
  const getStatusLabel = useOrderStatusLabel();
  const label = order.status === 'accepted' && order.readyAt ? translate('event.ready') : getStatusLabel(order);
  const finalTone = order.status === 'delivered' ? 'primary' : 'neutral';
  return <Badge label={label} tone={isOrderActive(order) ? 'highlight' : finalTone} />;
}
