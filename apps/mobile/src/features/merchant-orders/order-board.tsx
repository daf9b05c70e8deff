import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { Illustration, type IllustrationName } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ScrollArea } from '../../ui/scroll-area.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useOrderStatusLabel } from '../orders/use-order-status-label.ts';
import { BOARD_COLUMNS, findBoardColumn, type BoardColumn } from './board-columns.ts';
import { OrderCard } from './order-card.tsx';
import { useMerchantOrderTexts } from './texts.ts';

const DOUBLE_TAP_INTERVAL_MS = 500;
const MIN_COLUMN_HEIGHT = 280;
const EMPTY_ILLUSTRATIONS: Record<BoardColumn, IllustrationName> = {
  new: 'bell',
  preparing: 'cooking',
  ready: 'package',
};

function EmptyColumn({ column }: { column: BoardColumn }): ReactNode {
  const translate = useMerchantOrderTexts();
  const isWideLayout = useIsWideLayout();
  return (
    <Stack
      direction={isWideLayout ? 'column' : 'row'}
      align="center"
      gap={12}
      paddingX={4}
      paddingY={isWideLayout ? 48 : 4}
    >
      <Illustration name={EMPTY_ILLUSTRATIONS[column]} size={isWideLayout ? 56 : 32} />
      <Text variant="caption" align={isWideLayout ? 'center' : undefined} style={{ flexShrink: 1 }}>
        {translate(`empty.${column}`)}
      </Text>
    </Stack>
  );
}

/** Orders that a courier has collected. They are neither on a card nor among the past orders. */
function CollectedOrders({ orders }: { orders: readonly Order[] }): ReactNode {
  const getStatusLabel = useOrderStatusLabel();
  return orders
    .filter(({ status }) => status === 'picked_up')
    .map((order) => (
      <Row key={order.id} gap={8} padding={4}>
        <Illustration name="scooter" size={20} />
        <Text variant="caption" flex={1}>
          {joinDetails(`#${order.number}`, getStatusLabel(order), order.courier?.name)}
        </Text>
      </Row>
    ));
}

/** True just after a card leaves its column, when the second press of a double tap would hit another card's button. */
function useHasCardMoved(orders: readonly Order[]): boolean {
  const cardKeys = orders.flatMap((order) => findBoardColumn(order)?.concat(order.id) ?? []).join();
  const previousCardKeys = useDebouncedValue(cardKeys, DOUBLE_TAP_INTERVAL_MS);
  return previousCardKeys.split(',').some((cardKey) => !cardKeys.includes(cardKey));
}

/** `orders` is newest first. Each column shows its oldest order first, so that a new order moves no card. */
export function OrderBoard({ orders }: { orders: readonly Order[] }): ReactNode {
  const translate = useMerchantOrderTexts();
  const isWideLayout = useIsWideLayout();
  const hasCardMoved = useHasCardMoved(orders);
  return (
    <Stack direction={isWideLayout ? 'row' : 'column'} align="stretch" gap={12} style={{ flexGrow: 1 }}>
      {BOARD_COLUMNS.map((column) => {
        const columnOrders = orders.filter((order) => findBoardColumn(order) === column).reverse();
        const title = translate(`column.${column}`);
        return (
          <Stack
            key={column}
            role="region"
            aria-label={title}
            flex={isWideLayout ? 1 : undefined}
            background="surface"
            radius="card"
            padding={12}
            gap={12}
          >
            <Row gap={8} padding={4}>
              <Heading variant="label">{title}</Heading>
              <Stack background="background" radius="badge" paddingX={8} paddingY={2}>
                <Text variant="captionStrong" isNumeric>
                  {columnOrders.length}
                </Text>
              </Stack>
            </Row>
            {/* It scrolls only in the wide layout, but is always mounted, so that rotating a tablet keeps the cards' state. */}
            <ScrollArea alwaysBounceVertical={false} style={isWideLayout && { height: MIN_COLUMN_HEIGHT }}>
              <Stack gap={12} style={hasCardMoved && { pointerEvents: 'none' }}>
                {columnOrders.length === 0 && <EmptyColumn column={column} />}
                {columnOrders.map((order) => (
                  <OrderCard key={order.id} order={order} column={column} />
                ))}
                {column === 'ready' && <CollectedOrders orders={orders} />}
              </Stack>
            </ScrollArea>
          </Stack>
        );
      })}
    </Stack>
  );
}
