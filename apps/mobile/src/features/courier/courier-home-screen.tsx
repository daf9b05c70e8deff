import type { Earnings } from '@superapp/domain/contract/couriers.ts';
import { getLocalDate } from '@superapp/domain/local-time.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import { useEffect, useState, type ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { useOwnCourierState } from '../../api/courier-state.ts';
import { showTab, useAppNavigation } from '../../navigation/routes.ts';
import { useCountry } from '../../state/session.ts';
import { Button } from '../../ui/button.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { QueryPlaceholder, SkeletonRows } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { NotificationNotice } from '../notifications/notification-notice.tsx';
import { OnlineSwitch, useAvailabilityControl } from './availability.tsx';
import { CourierMap } from './courier-map.tsx';
import { useActiveJob, useEarnings, useOffers, useOpenJobId } from './courier-queries.ts';
import { LocationNotice } from './location-notice.tsx';
import { MAP_PILL_LAYOUT } from './map-pill-layout.ts';
import { OfferActions, OfferPanel } from './offer-panel.tsx';
import { useCourierTexts } from './texts.ts';
import { WeekSummary } from './week-summary.tsx';

function TodayEarningsPill({ earnings }: { earnings: Earnings }): ReactNode {
  const translate = useCourierTexts();
  const navigation = useAppNavigation();
  const today = getLocalDate(useServerTimeMs(MINUTE_MS), useCountry().code);
  const total = earnings.days.find(({ date }) => date === today)?.total ?? 0;
  return (
    <Touchable {...MAP_PILL_LAYOUT} onPress={() => showTab(navigation, 'Earnings')}>
      <Text variant="label" align="center" isNumeric style={{ flexShrink: 1 }}>
        {translate('todayEarnings', { amount: formatMoney(total, earnings.currency) })}
      </Text>
    </Touchable>
  );
}

const STATUS_ILLUSTRATIONS = { offline: 'scooter', waiting: 'search', currentJob: 'package' } as const;

function StatusSummary({ status }: { status: keyof typeof STATUS_ILLUSTRATIONS }): ReactNode {
  const translate = useCourierTexts();
  return (
    <Row gap={16}>
      <Stack background="surface" radius="pill" padding={12}>
        <Illustration name={STATUS_ILLUSTRATIONS[status]} size={40} />
      </Stack>
      <Stack flex={1} gap={2}>
        <Heading aria-live="polite">{translate(`${status}Title`)}</Heading>
        <Text variant="caption">{translate(`${status}Message`)}</Text>
      </Stack>
    </Row>
  );
}

export function CourierHomeScreen(): ReactNode {
  const translate = useCourierTexts();
  const navigation = useAppNavigation();
  const stateQuery = useOwnCourierState();
  const availability = useAvailabilityControl();
  const isWideLayout = useIsWideLayout();
  const earnings = useEarnings().data;
  const offers = useOffers();
  const activeJob = useActiveJob();
  const [openJobId] = useOpenJobId();
  const [selectedOrderId, setSelectedOrderId] = useState<string>();
  const state = stateQuery.data;
  const jobId = activeJob?.id ?? openJobId;
  const offer = activeJob ? undefined : (offers.find(({ orderId }) => orderId === selectedOrderId) ?? offers[0]);
  // The displayed offer stays selected, so that a new one never replaces it just before a press.
  if (offer && offer.orderId !== selectedOrderId) setSelectedOrderId(offer.orderId);

  useEffect(() => {
    // A tapped notification may have opened the chat before the job loaded.
    const isChatOpen = navigation.getParent()?.getState().routes.at(-1)?.name === 'Chat';
    if (jobId && !isChatOpen) navigation.navigate('Job', { orderId: jobId });
  }, [navigation, jobId]);

  function renderContent(): ReactNode {
    if (offer) {
      const otherOffers = offers.filter((otherOffer) => otherOffer !== offer);
      return <OfferPanel offer={offer} otherOffers={otherOffers} onSelect={setSelectedOrderId} />;
    }
    if (jobId) return <StatusSummary status="currentJob" />;
    if (!state) return <QueryPlaceholder query={stateQuery} skeleton={<SkeletonRows rowCount={1} />} />;
    return <StatusSummary status={state.online ? 'waiting' : 'offline'} />;
  }

  function renderFooter(): ReactNode {
    if (offer) return <OfferActions key={offer.orderId} orderId={offer.orderId} />;
    if (jobId)
      return <Button label={translate('openJob')} onPress={() => navigation.navigate('Job', { orderId: jobId })} />;
    if (!state || state.online) return null;
    return (
      <Button
        label={translate('goOnline')}
        isLoading={availability.isChanging}
        onPress={() => availability.setOnline(true)}
      />
    );
  }

  return (
    <MapScreen
      title={translate('home')}
      map={<CourierMap job={activeJob ?? offer} />}
      mapControls={
        <>
          {state && <OnlineSwitch isOnline={state.online} {...availability} />}
          {earnings && <TodayEarningsPill earnings={earnings} />}
        </>
      }
      footer={renderFooter()}
    >
      {renderContent()}
      <LocationNotice />
      {!offer && <NotificationNotice />}
      {!offer && isWideLayout && earnings && <WeekSummary earnings={earnings} />}
    </MapScreen>
  );
}
