import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { joinDetails } from '../../i18n/formatters.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useAddressTexts } from '../addresses/texts.ts';
import { useTrackingTexts } from './texts.ts';

const TEXT_FIELDS = ['description', 'note'] as const;

/** The pickup, the drop-off and the customer's instructions. */
export function OrderStops({ order }: { order: Order }): ReactNode {
  const translate = useTrackingTexts();
  const translateAddress = useAddressTexts();
  const { pickup, dropoff } = order;
  return (
    <Stack>
      {pickup && ORDER_TYPE_TRAITS[order.type].hasPickupLeg && (
        <ListRow icon={CircleDot} title={pickup.text} subtitle={joinDetails(translateAddress('pickup'), pickup.note)} />
      )}
      {dropoff && (
        <ListRow icon={MapPin} title={dropoff.text} subtitle={joinDetails(translateAddress('dropoff'), dropoff.note)} />
      )}
      {TEXT_FIELDS.map((field) =>
        order[field] ? (
          <ListRow key={field} icon={ClipboardList} title={translate(field)} subtitle={order[field]} />
        ) : null,
      )}
    </Stack>
  );
}
