import { calculateDistanceKm, createCircle, type Point } from '@superapp/domain/geo.ts';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { getVehicleMarkerKind, type MapMarker, type MapViewProps } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useConsoleCountry, usePollingOptions } from '../admin/admin-queries.ts';
import { NoZonesState } from '../admin/no-zones-state.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { FigureRow } from '../back-office/figure-row.tsx';
import { formatCount } from '../back-office/format-numbers.ts';
import { useLiveTexts } from './texts.ts';

const MIN_VIEW_RADIUS_KM = 1;
const MAP_SKELETON = <DashboardSkeleton figureCount={2} columns={[[480]]} paddingX={SCREEN_MARGIN} />;

function isInBoundingBox(point: Point, area: Point[]): boolean {
  return (['lat', 'lng'] as const).every(
    (axis) => area.some((vertex) => vertex[axis] <= point[axis]) && area.some((vertex) => vertex[axis] >= point[axis]),
  );
}

/** Frames the markers that are around `area` when it mounts. Later positions leave the camera where the user put it. */
function ZoneMap({ area, ...mapProps }: Omit<MapViewProps, 'framedPoints'> & { area: Point[] }): ReactNode {
  const { MapView } = useServices();
  const [framedPoints] = useState(() => {
    const points = (mapProps.markers ?? [])
      .filter(({ point }) => isInBoundingBox(point, area))
      .flatMap(({ point }) => createCircle(point, MIN_VIEW_RADIUS_KM, 4));
    return points.length > 0 ? points : area;
  });
  return <MapView {...mapProps} framedPoints={framedPoints} />;
}

export function LiveMapPanel(): ReactNode {
  const translate = useLiveTexts();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [{ code: country, capital }] = useConsoleCountry();
  const zonesQuery = useApiQuery('GET /admin/zones', { query: { country } });
  const liveQuery = useApiQuery('GET /admin/live-map', { query: { country } }, usePollingOptions());
  const [zoneId, setZoneId] = useState<string>();
  if (!zonesQuery.data) return <QueryPlaceholder query={zonesQuery} skeleton={MAP_SKELETON} />;
  const liveMap = liveQuery.data;
  if (!liveMap) return <QueryPlaceholder query={liveQuery} skeleton={MAP_SKELETON} />;

  const measureCapitalDistance = ({ area }: { area: Point[] }): number =>
    Math.min(...area.map((vertex) => calculateDistanceKm(vertex, capital)));
  const zones = [...zonesQuery.data.items].sort(
    (first, second) => measureCapitalDistance(first) - measureCapitalDistance(second),
  );
  const framedZone = zones.find(({ id }) => id === zoneId) ?? zones[0];
  if (!framedZone) return <NoZonesState />;

  const openOrder = (orderId: string): void => navigation.navigate('AdminOrder', { orderId });
  // Orders at one merchant would hide each other, so the oldest gets the marker and its label counts the others.
  const orderMarkers = liveMap.orders.flatMap(({ id, number, isPickedUp, ...point }): MapMarker[] => {
    const ordersAtPoint = liveMap.orders.filter(({ lat, lng }) => lat === point.lat && lng === point.lng);
    if (ordersAtPoint.at(-1)?.id !== id) return [];
    const label = ordersAtPoint.length > 1 ? `#${number} +${ordersAtPoint.length - 1}` : `#${number}`;
    return [{ id, point, kind: isPickedUp ? 'dropoff' : 'pickup', label, onPress: () => openOrder(id) }];
  });
  const courierMarkers = liveMap.couriers.map(({ id, name, vehicleClass, orderId, ...point }): MapMarker => {
    const label = translate(orderId ? 'busyCourier' : 'freeCourier', { name });
    const kind = getVehicleMarkerKind(vehicleClass);
    return { id, point, kind, label, onPress: () => (orderId ? openOrder(orderId) : showToast(label)) };
  });
  return (
    <Stack flex={1} gap={12} padding={SCREEN_MARGIN} style={{ paddingTop: 0 }}>
      <FigureRow
        figures={[
          { label: translate('activeOrders'), value: formatCount(liveMap.activeOrderCount) },
          {
            label: translate('freeCouriers'),
            value: translate('countOfTotal', { part: liveMap.freeCourierCount, total: liveMap.onlineCourierCount }),
          },
        ]}
      />
      <ErrorNotice error={liveQuery.error} />
      <Stack flex={1} radius="card" border="border" style={{ overflow: 'hidden' }}>
        <ZoneMap
          key={framedZone.id}
          accessibilityLabel={translate('mapLabel')}
          area={framedZone.area}
          polygons={zones.map(({ id, area }) => ({ id, vertices: area, isHighlighted: false }))}
          markers={[...orderMarkers, ...courierMarkers]}
        />
      </Stack>
      {zones.length > 1 && (
        <ChipGroup
          label={translate('zone')}
          choices={zones.map(({ id, name }) => ({ value: id, label: name }))}
          value={framedZone.id}
          onChange={setZoneId}
        />
      )}
    </Stack>
  );
}
