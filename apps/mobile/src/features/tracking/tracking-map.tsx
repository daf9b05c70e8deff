import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { listRemainingVertices, type Point } from '@superapp/domain/geo.ts';
import { ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import type { ReactNode } from 'react';
import { getCourierPoint } from '../../api/courier-state.ts';
import { getVehicleMarkerKind, type MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { useAddressTexts } from '../addresses/texts.ts';
import type { TrackedOrder } from './order-phase.ts';
import { useTrackingTexts } from './texts.ts';
import { useOrderCourierState } from './use-order-progress.ts';

interface OrderMapProps {
  order: TrackedOrder;
  merchantName: string | null | undefined;
  /** The courier's. */
  position: Point | undefined;
}

/** Frames the courier and the rest of the route. */
export function OrderMap({ order, merchantName, position }: OrderMapProps): ReactNode {
  const translate = useTrackingTexts();
  const translateAddress = useAddressTexts();
  const { MapView } = useServices();
  const { dropoff, courier } = order;
  const pickup = ORDER_TYPE_TRAITS[order.type].hasPickupLeg ? order.pickup : null;

  const markers: MapMarker[] = [];
  if (pickup)
    markers.push({ id: 'pickup', kind: 'pickup', point: pickup, label: merchantName ?? translateAddress('pickup') });
  if (dropoff) markers.push({ id: 'dropoff', kind: 'dropoff', point: dropoff, label: translateAddress('dropoff') });
  if (position && courier) {
    const kind = getVehicleMarkerKind(courier.vehicle.class);
    markers.push({ id: 'courier', kind, point: position, label: translate('courierMarker', { name: courier.name }) });
  }
  const trip = [pickup, order.route, dropoff].flatMap((part) => part ?? []);
  const remainingTrip = position && order.status === 'picked_up' ? listRemainingVertices(trip, position) : trip;
  const route = position ? [position, ...remainingTrip] : remainingTrip;

  return (
    <MapView
      accessibilityLabel={translate('map')}
      framedPoints={route.length > 0 ? route : [getCountry(order.country).capital]}
      markers={markers}
      route={route.length > 1 ? route : undefined}
    />
  );
}

export function TrackingMap({ order }: { order: Order }): ReactNode {
  const position = getCourierPoint(useOrderCourierState(order));
  return <OrderMap order={order} merchantName={order.merchant?.name} position={position} />;
}
