import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import type { MapMarker } from '../../platform/map.ts';
import { useServices } from '../../platform/services.ts';
import { ChipGroup } from '../../ui/chips.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useConsoleCountry, usePollingOptions } from '../admin/admin-queries.ts';
import { FigureRow } from '../admin/console-parts.tsx';
import { NoZonesState } from '../admin/no-zones-state.tsx';
import { useLiveTexts } from './texts.ts';

export function LiveMapPanel(): ReactNode {
  const translate = useLiveTexts();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { MapView } = useServices();
  const [{ code: country, capital }] = useConsoleCountry();
  const zonesQuery = useApiQuery('GET /admin/zones', { query: { country } });
  const { data: liveMap, error } = useApiQuery('GET /admin/live-map', { query: { country } }, usePollingOptions());
  const [zoneId, setZoneId] = useState<string>();
  if (!zonesQuery.data) return <QueryPlaceholder query={zonesQuery} />;

  const measureCapitalDistance = ({ area }: { area: Point[] }): number =>
    Math.min(...area.map((vertex) => calculateDistanceKm(vertex, capital)));
  const zones = [...zonesQuery.data.items].sort(
    (first, second) => measureCapitalDistance(first) - measureCapitalDistance(second),
  );
  const framedZone = zones.find(({ id }) => id === zoneId) ?? zones[0];
  if (!framedZone) return <NoZonesState />;

  const openOrder = (orderId: string): void => navigation.navigate('AdminOrder', { orderId });
  const orderMarkers = (liveMap?.orders ?? []).map(({ id, number, isPickedUp, ...point }): MapMarker => ({
    id,
    point,
    kind: isPickedUp ? 'dropoff' : 'pickup',
    label: translate('orderTitle', { number }),
    onPress: () => openOrder(id),
  }));
  const courierMarkers = (liveMap?.couriers ?? []).map(({ id, name, vehicleClass, orderId, ...point }): MapMarker => {
    const label = translate(orderId ? 'busyCourier' : 'freeCourier', { name });
    const kind = vehicleClass === 'motorcycle' ? 'motorcycle' : 'car';
    return { id, point, kind, label, onPress: () => (orderId ? openOrder(orderId) : showToast(label)) };
  });
  return (
    <Stack flex={1} gap={12} padding={SCREEN_MARGIN} style={{ paddingTop: 0 }}>
      <FigureRow
        figures={[
          { label: translate('activeOrders'), value: String(liveMap?.activeOrderCount ?? '–') },
          {
            label: translate('freeCouriers'),
            value: liveMap
              ? translate('countOfTotal', { part: liveMap.freeCourierCount, total: liveMap.onlineCourierCount })
              : '–',
          },
        ]}
      />
      <ErrorNotice error={error} />
      <Stack flex={1} radius="card" border="border" style={{ overflow: 'hidden' }}>
        <MapView
          accessibilityLabel={translate('mapLabel')}
          framedPoints={framedZone.area}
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
