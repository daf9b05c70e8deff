import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import type { ReactNode } from 'react';
import { formatRating, joinDetails } from '../../i18n/formatters.ts';
import { Avatar } from '../../ui/images.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';

/** Renders nothing while no courier is assigned. */
export function CourierRow({ courier }: Pick<Order, 'courier'>): ReactNode {
  if (!courier) return null;
  return (
    <ListRow
      leading={<Avatar name={courier.name} />}
      title={courier.name}
      subtitle={joinDetails(formatRating(courier.rating), courier.vehicle.model)}
      trailing={
        <Stack border="outline" radius="badge" paddingX={10} paddingY={4}>
          <Text variant="label">{courier.vehicle.plate}</Text>
        </Stack>
      }
    />
  );
}
