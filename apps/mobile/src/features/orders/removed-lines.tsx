import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/notice.tsx';
import { formatLines } from './format-lines.ts';
import { useOrderTexts } from './texts.ts';

/** Tells the customer which lines the merchant removed. */
export function RemovedLines({ order: { removedItems } }: { order: Pick<Order, 'removedItems'> }): ReactNode {
  const translate = useOrderTexts();
  if (removedItems.length === 0) return null;
  const items = formatLines(removedItems);
  return <Notice tone="highlight" message={translate('removedLines', { items })} />;
}
