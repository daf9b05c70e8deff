import type { Offer } from '@superapp/domain/contract/couriers.ts';
import { countMinutesUntil } from '@superapp/domain/eta.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { isPurchaseErrand, ORDER_TYPE_TRAITS } from '@superapp/domain/order-types.ts';
import { useQueryClient } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { useApiMutation } from '../../api/mutations.ts';
import { useOrderCommand } from '../../api/orders.ts';
import { invalidateRoutes } from '../../api/queries.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatDistance, joinDetails } from '../../i18n/formatters.ts';
import { Badge } from '../../ui/badge.tsx';
import { IrreversibleButton } from '../../ui/button.tsx';
import { Divider, Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { CountdownRing } from './countdown-ring.tsx';
import { JobTypeBadge } from './job-type-badge.tsx';
import { useCourierTexts } from './texts.ts';

function useFormatOfferSummary(): (offer: Offer) => string {
  const translate = useCourierTexts();
  return ({ pickupDistanceKm, tripDistanceKm, durationMinutes }) =>
    translate('offerSummary', {
      // The sum of the legs as they are displayed.
      distance: formatDistance(Number(pickupDistanceKm.toFixed(1)) + Number(tripDistanceKm.toFixed(1))),
      minutes: durationMinutes,
    });
}

function OfferStops({ offer }: { offer: Offer }): ReactNode {
  const translate = useCourierTexts();
  const nowMs = useServerTimeMs();
  const { hasPickupLeg, hasMerchantStep } = ORDER_TYPE_TRAITS[offer.type];
  const readyAtMs = Date.parse(offer.readyAt);
  const pickupDistance = translate('distanceAway', { distance: formatDistance(offer.pickupDistanceKm) });
  const readiness =
    hasMerchantStep && readyAtMs > nowMs && translate('readyIn', { minutes: countMinutesUntil(readyAtMs, nowMs) });
  const cashLabel = translate(isPurchaseErrand(offer.errandKind) ? 'collectCashLimit' : 'collectCash', {
    amount: formatMoney(offer.cashToCollect, offer.currency),
  });
  return (
    <Stack>
      {hasPickupLeg && (
        <ListRow
          icon={hasMerchantStep ? Store : CircleDot}
          title={offer.pickup.text}
          subtitle={joinDetails(pickupDistance, readiness)}
        />
      )}
      <ListRow
        icon={MapPin}
        title={offer.dropoff.text}
        subtitle={hasPickupLeg ? formatDistance(offer.tripDistanceKm) : pickupDistance}
        trailing={offer.cashToCollect > 0 && <Badge tone="highlight" label={cashLabel} />}
      />
    </Stack>
  );
}

interface OfferPanelProps {
  offer: Offer;
  otherOffers: readonly Offer[];
  onSelect: (orderId: string) => void;
}

export function OfferPanel({ offer, otherOffers, onSelect }: OfferPanelProps): ReactNode {
  const translate = useCourierTexts();
  const translateCommon = useCommonTexts();
  const formatSummary = useFormatOfferSummary();
  return (
    <Stack gap={8}>
      <Row gap={12} style={{ paddingBottom: 6 }}>
        <Stack flex={1} align="flex-start" gap={2}>
          <JobTypeBadge job={offer} />
          <Heading variant="display" isNumeric>
            {formatMoney(offer.fee, offer.currency)}
          </Heading>
          <Text variant="caption">{formatSummary(offer)}</Text>
        </Stack>
        <CountdownRing startsAt={offer.createdAt} endsAt={offer.expiresAt} />
      </Row>
      <Divider />
      <OfferStops offer={offer} />
      {offer.cashRequired > 0 && (
        <Notice
          tone="highlight"
          icon={Banknote}
          message={translate('cashRequired', { amount: formatMoney(offer.cashRequired, offer.currency) })}
        />
      )}
      {otherOffers.length > 0 && <Heading variant="captionStrong">{translate('otherOffers')}</Heading>}
      {otherOffers.map((otherOffer) => (
        <ListRow
          key={otherOffer.orderId}
          title={joinDetails(
            formatMoney(otherOffer.fee, otherOffer.currency),
            translateCommon(`orderType.${otherOffer.type}`),
          )}
          subtitle={formatSummary(otherOffer)}
          onPress={() => onSelect(otherOffer.orderId)}
        />
      ))}
    </Stack>
  );
}

export function OfferActions({ orderId }: { orderId: string }): ReactNode {
  const translate = useCourierTexts();
  const queryClient = useQueryClient();
  const showErrorToast = useShowErrorToast();
  const refetchOffers = (): void => invalidateRoutes(queryClient, 'GET /courier/offers');
  const options = {
    onSuccess: refetchOffers,
    onError: (error: Error): void => {
      showErrorToast(error);
      refetchOffers();
    },
  };
  const acceptOffer = useOrderCommand('POST /courier/offers/{orderId}/accept', options);
  const skipOffer = useApiMutation('POST /courier/offers/{orderId}/skip', options);
  return (
    <Row gap={12}>
      <IrreversibleButton
        flex={1}
        variant="secondary"
        label={translate('skip')}
        isLoading={skipOffer.isPending}
        isDisabled={acceptOffer.isPending}
        onPress={() => skipOffer.mutate({ params: { orderId } })}
      />
      <IrreversibleButton
        flex={2}
        label={translate('accept')}
        isLoading={acceptOffer.isPending}
        isDisabled={skipOffer.isPending}
        onPress={() => acceptOffer.mutate({ params: { orderId } })}
      />
    </Row>
  );
}
