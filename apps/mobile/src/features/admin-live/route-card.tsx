import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { hasActiveCourier } from '@superapp/domain/order-transitions.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { getCourierPoint } from '../../api/courier-state.ts';
import { useLiveCourierState } from '../../api/orders.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { getVehicleMarkerKind, type MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { TitledCard } from '../admin/titled-card.tsx';
import { useAdminOrderTexts } from './order-texts.ts';

export function RouteCard({ order }: { order: Order }): ReactNode {
  const translate = useAdminOrderTexts();
  const { MapView } = useServices();
  const courierState = useLiveCourierState(hasActiveCourier(order) ? order.courierId : null);
  const stopKinds = ORDER_TYPE_TRAITS[order.type].hasPickupLeg
    ? (['pickup', 'dropoff'] as const)
    : (['dropoff'] as const);
  const stops = stopKinds.flatMap((kind) =>
    order[kind] ? { id: kind, kind, point: order[kind], label: translate(kind) } : [],
  );
  if (stops.length === 0) return null;

  const markers: MapMarker[] = [...stops];
  const courierPoint = getCourierPoint(courierState);
  if (order.courier && courierPoint) {
    const kind = getVehicleMarkerKind(order.courier.vehicle.class);
    markers.push({ id: 'courier', kind, point: courierPoint, label: order.courier.name });
  }
  return (
    <TitledCard title={translate('route')}>
      <Stack radius="control" style={{ height: 240, overflow: 'hidden' }}>
        <MapView
          accessibilityLabel={translate('route')}
          framedPoints={stops.map(({ point }) => point)}
          markers={markers}
          route={order.route ?? undefined}
        />
      </Stack>
      <Stack>
        {stops.map(({ id, point, label }) => (
          <ListRow key={id} icon={MapPin} title={point.text} subtitle={joinDetails(label, point.note)} />
        ))}
      </Stack>
    </TitledCard>
  );
}
