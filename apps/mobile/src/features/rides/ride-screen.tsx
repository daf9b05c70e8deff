import type { Place } from '@superapp/domain/contract/primitives.ts';
import { RIDE_CLASSES } from '@superapp/domain/enums.ts';
import { calculateDistanceKm, calculateHeading, type Point } from '@superapp/domain/geo.ts';
import { useAtomValue } from 'jotai';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { useActiveOrders } from '../../api/orders.ts';
import { formatDistance, joinDetails } from '../../i18n/formatters.ts';
import { selectedPlaceAtom } from '../../state/selected-address.ts';
import { useCountry } from '../../state/session.ts';
import { Row, Stack } from '../../ui/layout.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { BackButton } from '../../ui/screen.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { SavedAddressShortcuts } from '../addresses/known-addresses.tsx';
import { PlaceInput } from '../addresses/place-field.tsx';
import { requiresDirections } from '../addresses/requires-directions.ts';
import { StopsMap, type StopName } from '../addresses/stops-map.tsx';
import { useAddressTexts } from '../addresses/texts.ts';
import { useResolvedPlace } from '../addresses/use-resolved-place.ts';
import { useTripProblem } from '../addresses/use-trip-problem.ts';
import { PaymentFields } from '../checkout/payment-fields.tsx';
import { PlaceOrderButton } from '../checkout/place-order-button.tsx';
import { useOrderPlacement } from '../checkout/use-order-placement.ts';
import { FareOption } from './fare-option.tsx';
import { useRideTexts } from './texts.ts';
import { useRideDraft } from './use-ride-draft.ts';

const COMPASS_DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The direction from `pickup` to `dropoff`, if they are different points with the same name. */
function findDistinguishingDirection({
  pickup,
  dropoff,
}: Record<StopName, Place>): (typeof COMPASS_DIRECTIONS)[number] | undefined {
  if (pickup.text !== dropoff.text || calculateDistanceKm(pickup, dropoff) === 0) return undefined;
  return COMPASS_DIRECTIONS[Math.round(calculateHeading(pickup, dropoff) / 45) % COMPASS_DIRECTIONS.length];
}

export function RideScreen(): ReactNode {
  const translate = useRideTexts();
  const translateAddress = useAddressTexts();
  const isWideLayout = useIsWideLayout();
  const [draft, setDraft] = useRideDraft();
  const selectedPlace = useAtomValue(selectedPlaceAtom);
  const country = useCountry();
  const hasActiveRide = useActiveOrders('customer').data?.items.some(({ type }) => type === 'ride');
  const { vehicleClass } = draft;
  const pickup = useResolvedPlace(draft.pickup ?? selectedPlace, country.code);
  const dropoff = useResolvedPlace(draft.dropoff, country.code);
  const tripProblem = useTripProblem({ pickup, dropoff }, 'ride');
  const stops = pickup && dropoff && !tripProblem ? { pickup, dropoff } : null;
  const placement = useOrderPlacement({
    type: 'ride',
    request: stops && { ...stops, vehicleClass },
    onPlaced: () => setDraft(undefined),
  });
  const setStop = (stopName: StopName, stop: Point | Place): void => setDraft({ ...draft, [stopName]: stop });
  const direction = stops ? findDistinguishingDirection(stops) : undefined;
  const requiredStopName = tripProblem?.stopName ?? (pickup ? 'dropoff' : 'pickup');
  // The drop-off needs no directions, because the passenger is on board.
  const lacksDirections = pickup && !pickup.note && requiresDirections(pickup, country.code);
  const pickupError = lacksDirections ? translate('directionsRequired') : undefined;
  const incompleteReason = stops ? pickupError : translate(`${requiredStopName}Required`);

  return (
    <MapScreen
      title={translate('title')}
      map={<StopsMap stops={{ pickup, dropoff }} onChange={setStop} />}
      mapControls={<BackButton variant="floating" />}
      footer={
        <PlaceOrderButton placement={placement} label={translate('request')} incompleteReason={incompleteReason} />
      }
    >
      {(isWideLayout || !stops) && <Heading variant="title">{translate('title')}</Heading>}
      <Stack gap={6}>
        <PlaceInput
          label={translateAddress('pickup')}
          placeholder={translateAddress('pickup')}
          icon={CircleDot}
          value={pickup}
          error={pickupError}
          onChange={(place) => setStop('pickup', place)}
        />
        <PlaceInput
          label={translateAddress('dropoff')}
          placeholder={joinDetails(translateAddress('dropoff'), direction && translate(`direction.${direction}`))}
          value={dropoff}
          isNoteOptional
          onChange={(place) => setStop('dropoff', place)}
        />
      </Stack>
      {!dropoff && <SavedAddressShortcuts excludedPoint={pickup} onSelect={(place) => setStop('dropoff', place)} />}
      {hasActiveRide && !stops && <Notice tone="highlight" message={translate('hasActiveRide')} />}
      {tripProblem ? <Notice tone="highlight" message={tripProblem.message} /> : null}
      {stops && (
        <Stack gap={6}>
          <Row role="radiogroup" aria-label={translate('carClass')} gap={10} align="stretch">
            {RIDE_CLASSES.map((rideClass) => (
              <FareOption
                key={rideClass}
                stops={stops}
                vehicleClass={rideClass}
                isSelected={rideClass === vehicleClass}
                onPress={() => setDraft({ ...draft, vehicleClass: rideClass })}
              />
            ))}
          </Row>
          {placement.quote && (
            <Text variant="caption">
              {translate('fixedFare', { distance: formatDistance(placement.quote.distanceKm) })}
            </Text>
          )}
          <PaymentFields placement={placement} isCompact={!isWideLayout} />
        </Stack>
      )}
    </MapScreen>
  );
}
