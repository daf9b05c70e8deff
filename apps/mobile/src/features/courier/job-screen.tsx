import { formatMoney } from '@superapp/domain/money.ts';
import { useEffect, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { useConnection } from '../../api/connection.ts';
import { useLiveOrder } from '../../api/orders.ts';
import { applyQueuedWrites } from '../../api/queued-order-writes.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { showTab, type ScreenProps } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { useUser } from '../../state/session.ts';
import { IrreversibleButton } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { MapScreen } from '../../ui/map-screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { BackButton, Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder, SkeletonRows } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { ChatButton } from '../chat/chat-button.tsx';
import { CourierMap } from './courier-map.tsx';
import { useActiveJob, useOpenJobId } from './courier-queries.ts';
import { PrimaryJobAction, SecondaryJobActions } from './job-actions.tsx';
import { JobDetails } from './job-details.tsx';
import { findJobOutcome, JobOutcomeView } from './job-outcome.tsx';
import { useJobTexts } from './job-texts.ts';
import { LocationNotice } from './location-notice.tsx';
import { MAP_PILL_LAYOUT } from './map-pill-layout.ts';
import { useJobWrites } from './use-job-step.ts';

export function JobScreen({ route, navigation }: ScreenProps<'Job'>): ReactNode {
  const translate = useJobTexts();
  const translateCommon = useCommonTexts();
  const services = useServices();
  const { id: courierId } = useUser();
  const { orderId } = route.params;
  const query = useLiveOrder(orderId);
  const [, setOpenJobId] = useOpenJobId();
  const { writeQueue } = useConnection();
  const jobWrites = useJobWrites(orderId);
  const activeJob = useActiveJob();
  const confirmedOrder = query.data ?? (activeJob?.id === orderId ? activeJob : undefined);
  const order = confirmedOrder && applyQueuedWrites(confirmedOrder, jobWrites);
  const isInaccessible = hasErrorCode(query.error, 'order_not_found', 'not_found', 'invalid_input');
  const outcome = isInaccessible ? 'reassigned' : order && findJobOutcome(order, courierId, jobWrites);
  const hasRefusedSteps = jobWrites.some(({ refusal }) => refusal);

  useEffect(() => setOpenJobId(orderId), [setOpenJobId, orderId]);
  useEffect(() => {
    if (outcome === 'cancelled' || outcome === 'declined' || outcome === 'reassigned') services.playAlertSound();
  }, [services, outcome]);

  function closeJob(): void {
    if (hasRefusedSteps) writeQueue.discardWrites(jobWrites).catch(services.monitoring.captureError);
    setOpenJobId(undefined);
    showTab(navigation, 'CourierHome');
  }

  if (outcome) {
    const hasEnded = outcome !== 'wait' && outcome !== 'unconfirmed';
    return (
      <Screen
        title={order ? `#${order.number}` : translate('job')}
        onBack={hasEnded ? closeJob : undefined}
        footer={hasEnded && <IrreversibleButton label={translateCommon('done')} onPress={closeJob} />}
      >
        <JobOutcomeView outcome={outcome} order={order} />
        {hasEnded && hasRefusedSteps && <Notice tone="danger" message={translate('stepsNotRecorded')} />}
      </Screen>
    );
  }

  return (
    <MapScreen
      title={translate('job')}
      map={<CourierMap job={order} />}
      mapControls={
        <>
          <BackButton variant="floating" />
          {order && (
            <>
              <Stack {...MAP_PILL_LAYOUT}>
                <Text variant="label" isNumeric>
                  {translate('expectedEarnings', { amount: formatMoney(order.courierEarnings ?? 0, order.currency) })}
                </Text>
              </Stack>
              <ChatButton order={order} variant="floating" />
            </>
          )}
        </>
      }
      footer={order && <PrimaryJobAction order={order} />}
    >
      <LocationNotice />
      {order ? (
        <>
          <JobDetails order={order} />
          <SecondaryJobActions order={order} />
        </>
      ) : (
        <QueryPlaceholder query={query} skeleton={<SkeletonRows rowCount={3} />} />
      )}
    </MapScreen>
  );
}
