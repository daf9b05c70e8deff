import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { useEffect, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useApiQuery } from '../../api/queries.ts';
import { useServices } from '../../platform/services.ts';
import { useDraft } from '../../state/drafts.ts';
import { Notice } from '../../ui/notice.tsx';
import { findBoardColumn } from './board-columns.ts';
import { useMerchantOrderTexts } from './texts.ts';

const NO_ORDER_IDS: string[] = [];

/** Undefined if the staff already know why the order left the board: they rejected it or handed it over. */
function findNoticeTextKey(order: Order): 'timedOutNotice' | 'cancelledNotice' | undefined {
  if (order.cancelReason === 'merchant_timeout') return 'timedOutNotice';
  const wasPickedUp = order.events.some(({ type }) => type === 'picked_up');
  return order.status === 'cancelled' && !wasPickedUp ? 'cancelledNotice' : undefined;
}

function RemovedOrderNotice({ orderId, onDismiss }: { orderId: string; onDismiss: () => void }): ReactNode {
  const translate = useMerchantOrderTexts();
  const services = useServices();
  const { data: order, error } = useApiQuery('GET /orders/{orderId}', { params: { orderId } }, { staleTime: 0 });
  const textKey = order && findNoticeTextKey(order);
  const needsNoNotice = order ? !textKey && !findBoardColumn(order) : hasErrorCode(error, 'order_not_found');
  useEffect(() => {
    if (needsNoNotice) onDismiss();
  }, [needsNoNotice, onDismiss]);
  useEffect(() => {
    if (textKey) services.playAlertSound();
  }, [services, textKey]);

  if (!textKey) return null;
  return (
    <Notice
      tone="danger"
      message={translate(textKey, { number: order.number, ...(order.readyAt && { context: 'ready' }) })}
      action={{ label: translate('dismiss'), onPress: onDismiss }}
    />
  );
}

/**
 * Reports each order that left the board by a cancellation or a timeout, until the staff dismiss it. It compares
 * lists instead of listening for events, so it also covers a dropped socket and a restart.
 */
export function CancellationNotices({ orders }: { orders: readonly Order[] }): ReactNode {
  const [trackedIds, setTrackedIds] = useDraft('merchantBoardOrderIds', NO_ORDER_IDS);
  const boardIds = orders.filter(findBoardColumn).map(({ id }) => id);
  const untrackedIds = boardIds.filter((id) => !trackedIds.includes(id));
  useEffect(() => {
    if (untrackedIds.length > 0) setTrackedIds([...trackedIds, ...untrackedIds]);
  }, [setTrackedIds, trackedIds, untrackedIds]);

  return trackedIds
    .filter((id) => !boardIds.includes(id))
    .map((orderId) => (
      <RemovedOrderNotice
        key={orderId}
        orderId={orderId}
        onDismiss={() => setTrackedIds(trackedIds.filter((id) => id !== orderId))}
      />
    ));
}
