import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useCountry } from '../../state/session.ts';
import { Button, type ButtonProps } from '../../ui/button.tsx';
import { useOrderTexts } from '../orders/texts.ts';
import { useReorder } from './use-reorder.ts';

/** Renders nothing for an order of another country. */
export function ReorderButton({
  order,
  ...buttonProps
}: { order: Order } & Pick<ButtonProps, 'variant' | 'size' | 'flex'>): ReactNode {
  const translate = useOrderTexts();
  const reorder = useReorder(order);
  if (useCountry().code !== order.country) return null;
  return <Button {...buttonProps} icon={RotateCcw} label={translate('reorder')} onPress={reorder} />;
}
