import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { countMinutesUntil, estimateTravelMs } from '@superapp/domain/eta.ts';
import { calculateDistanceKm, type Point } from '@superapp/domain/geo.ts';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { getCourierPoint, useOwnCourierState } from '../../api/courier-state.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatDistance, joinDetails } from '../../i18n/formatters.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { getRemainingStops } from './job-steps.ts';
import { useJobTexts } from './job-texts.ts';

/** HTTPS links, which open the app if it is installed and its website otherwise. */
const NAVIGATION_URL_BUILDERS: Record<string, (destination: Point) => string> = {
  Waze: ({ lat, lng }) => `https://waze.com/ul?ll=${lat}%2C${lng}&navigate=yes`,
  'Google Maps': ({ lat, lng }) =>
    `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=driving&dir_action=navigate`,
};

function TravelEstimate({ destination, roadFactor }: { destination: Point; roadFactor: number }): ReactNode {
  const translate = useCommonTexts();
  const position = getCourierPoint(useOwnCourierState().data);
  if (!position) return null;
  return (
    <Stack align="flex-end">
      <Text variant="label" isNumeric>
        {translate('minutes', { minutes: countMinutesUntil(estimateTravelMs(position, destination, roadFactor), 0) })}
      </Text>
      <Text variant="caption" isNumeric>
        {formatDistance(calculateDistanceKm(position, destination) * roadFactor)}
      </Text>
    </Stack>
  );
}

export function NextStop({ order }: { order: Order }): ReactNode {
  const translate = useJobTexts();
  const services = useServices();
  const showErrorToast = useShowErrorToast();
  const { pickup, dropoff } = getRemainingStops(order);
  const stop = pickup ?? dropoff;
  if (!stop) return null;
  const merchant = pickup && order.merchant;
  const hasArrived = Boolean(pickup ? order.arrivedAtPickupAt : order.arrivedAtDropoffAt);
  return (
    <Stack gap={4}>
      <ListRow
        icon={merchant ? Store : MapPin}
        title={merchant?.name ?? stop.text}
        subtitle={joinDetails(merchant ? stop.text : order.customerName, stop.note)}
        trailing={!hasArrived && <TravelEstimate destination={stop} roadFactor={order.roadFactor} />}
      />
      {!hasArrived && (
        <Row role="group" aria-label={translate('navigateWith')} gap={8}>
          {Object.entries(NAVIGATION_URL_BUILDERS).map(([appName, buildUrl]) => (
            <Button
              key={appName}
              flex={1}
              variant="secondary"
              icon={Navigation}
              label={appName}
              onPress={() => void services.openUrl(buildUrl(stop)).catch(showErrorToast)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
