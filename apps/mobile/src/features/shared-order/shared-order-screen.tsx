import type { SharedOrder } from '@superapp/domain/contract/contact.ts';
import { countMinutesUntil } from '@superapp/domain/eta.ts';
import { isOrderActive } from '@superapp/domain/order-transitions.ts';
import { ACTIVE_POSITION_INTERVAL_MS } from '@superapp/domain/timeouts.ts';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useServerTimeMs } from '../../api/connection.ts';
import { useApiQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { useSessionToken } from '../../state/session.ts';
import { Stack } from '../../ui/layout.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { BackButton, Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { CourierRow } from '../tracking/courier-row.tsx';
import { estimateArrivalMs, getOrderPhase } from '../tracking/order-phase.ts';
import { OrderMap } from '../tracking/tracking-map.tsx';
import { TrackingPlaceholder } from '../tracking/tracking-placeholder.tsx';
import { PositionDelayWarning, ProgressSteps } from '../tracking/tracking-status.tsx';
import { useSharedOrderTexts } from './texts.ts';

const TEXT_KEY_BY_STATUS = {
  payment_pending: 'waiting',
  placed: 'waiting',
  accepted: 'waiting',
  courier_assigned: 'courier_assigned',
  picked_up: 'picked_up',
  delivered: 'delivered',
  cancelled: 'cancelled',
  rejected: 'cancelled',
} as const;

/** A visitor without a session has no screen to return to. */
function SessionBackButton(): ReactNode {
  return useSessionToken() !== undefined && <BackButton variant="floating" />;
}

function SharedOrderView({ order }: { order: SharedOrder }): ReactNode {
  const translate = useSharedOrderTexts();
  const nowMs = useServerTimeMs(ACTIVE_POSITION_INTERVAL_MS);
  const { customerName: name, merchantName, status } = order;
  const position = order.position ?? undefined;
  const textKey = getOrderPhase(order) === 'atDropoff' ? 'atDropoff' : TEXT_KEY_BY_STATUS[status];
  const statusText = translate(textKey, { context: order.type, name });
  const arrivalMs = estimateArrivalMs(order, nowMs, position);

  if (!isOrderActive(order)) {
    return (
      <Screen title={translate('title')}>
        <EmptyState
          illustration={status === 'delivered' ? 'success' : 'failure'}
          title={statusText}
          message={translate('sharedBy', { name })}
        />
      </Screen>
    );
  }
  return (
    <MapScreen
      title={translate('title')}
      map={<OrderMap order={order} merchantName={merchantName} position={position} />}
      mapControls={<SessionBackButton />}
    >
      <Stack aria-live="polite" gap={2}>
        <Text variant="captionStrong" color="primary">
          {translate('sharedBy', { name })}
        </Text>
        <Heading variant="title">{statusText}</Heading>
        <Text variant="caption">
          {joinDetails(
            merchantName,
            arrivalMs !== undefined && translate('eta', { minutes: countMinutesUntil(arrivalMs, nowMs) }),
          )}
        </Text>
      </Stack>
      <PositionDelayWarning country={order.country} updatedAt={position?.updatedAt} />
      <ProgressSteps order={order} />
      <CourierRow courier={order.courier} />
    </MapScreen>
  );
}

/** Polls, because the socket needs a session. */
export function SharedOrderScreen({ route }: ScreenProps<'SharedOrder'>): ReactNode {
  const translate = useSharedOrderTexts();
  const [hasEnded, setHasEnded] = useState(false);
  const query = useApiQuery(
    'GET /shared-order',
    { query: { token: route.params.token } },
    { refetchInterval: !hasEnded && ACTIVE_POSITION_INTERVAL_MS },
  );
  const isExpired = hasErrorCode(query.error, 'not_found', 'invalid_input');
  const isFinal = isExpired || (query.data !== undefined && !isOrderActive(query.data));
  if (isFinal !== hasEnded) setHasEnded(isFinal);

  if (isExpired) {
    return (
      <Screen title={translate('title')}>
        <EmptyState illustration="hourglass" title={translate('expiredTitle')} message={translate('expiredMessage')} />
      </Screen>
    );
  }
  if (query.data) return <SharedOrderView order={query.data} />;
  return <TrackingPlaceholder title={translate('title')} query={query} mapControls={<SessionBackButton />} />;
}
