import type { Offer } from '@superapp/domain/contract/couriers.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { listRemainingVertices } from '@superapp/domain/geo.ts';
import { Suspense, type ReactNode } from 'react';
import { getCourierPoint, useOwnCourierState } from '../../api/courier-state.ts';
import { getVehicleMarkerKind, type MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { useCountry } from '../../state/session.ts';
import { getRemainingStops } from './job-steps.ts';
import { useCourierTexts } from './texts.ts';

/** The courier's position and the route through the remaining stops. */
export function CourierMap({ job }: { job: Order | Offer | undefined }): ReactNode {
  const translate = useCourierTexts();
  const { MapView } = useServices();
  const { capital } = useCountry();
  const state = useOwnCourierState().data;
  const position = getCourierPoint(state);
  const stops = job ? getRemainingStops(job) : {};

  const markers: MapMarker[] = [];
  if (position) {
    const kind = getVehicleMarkerKind(state?.vehicle.class);
    markers.push({ id: 'courier', kind, point: position, label: translate('yourPosition') });
  }
  for (const kind of ['pickup', 'dropoff'] as const) {
    const stop = stops[kind];
    if (stop) markers.push({ id: kind, kind, point: { lat: stop.lat, lng: stop.lng }, label: translate(kind) });
  }
  const tripRoute = (job && 'route' in job && job.route) || [];
  const remainingRoute = position && !stops.pickup ? listRemainingVertices(tripRoute, position) : tripRoute;
  const points = [position, stops.pickup, remainingRoute, stops.dropoff].flatMap((part) => part ?? []);
  return (
    <Suspense>
      <MapView
        accessibilityLabel={translate('map')}
        framedPoints={points.length > 0 ? points : [capital]}
        markers={markers}
        route={points.length > 1 ? points : undefined}
      />
    </Suspense>
  );
}
