import type { UserRole } from '@superapp/domain/enums.ts';
import { HOUR_MS } from '@superapp/domain/timeouts.ts';
import { useQuery } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { useApiClient } from '../../api/connection.ts';
import { useUpdateCourierState } from '../../api/courier-state.ts';
import { useServices, type PushData, type PushService } from '../../platform/services.ts';
import { openScreenAtom } from '../../state/requested-screen.ts';
import { useUser } from '../../state/session.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useNotificationTexts } from './texts.ts';
import { usePushPermission } from './use-push-permission.ts';

const ROLE_BY_AUDIENCE: Record<PushData['audience'], UserRole> = {
  customer: 'customer',
  courier: 'courier',
  merchant: 'merchant_staff',
};

/** Offers and a merchant's orders are on their role's first screen. */
function getScreenPath({ audience, subject, orderId }: PushData): string {
  if (subject === 'chat') return `/chat/${orderId}`;
  if (subject === 'offer' || audience === 'merchant') return '/';
  return audience === 'courier' ? `/jobs/${orderId}` : `/orders/${orderId}`;
}

/** A query, so that it repeats after a failure and, since tokens can change, on later returns to the foreground. */
function usePushRegistration(push: PushService): void {
  const translate = useNotificationTexts();
  const apiClient = useApiClient();
  const { monitoring } = useServices();
  useEffect(() => {
    push.createChannels((channel) => translate(`channel.${channel}`)).catch(monitoring.captureError);
  }, [monitoring, push, translate]);
  useQuery({
    queryKey: ['PUT /me/push-token'],
    queryFn: async () => apiClient.request('PUT /me/push-token', { body: { pushToken: await push.getToken() } }),
    enabled: usePushPermission().data === 'granted',
    staleTime: HOUR_MS,
    retry: 3,
  });
}

/** Registers the device, and opens the subject of a tapped notification. `displayedRole` owns the current screens. */
export function PushListener({ push, displayedRole }: { push: PushService; displayedRole: UserRole }): null {
  const user = useUser();
  const apiClient = useApiClient();
  const updateCourierState = useUpdateCourierState();
  const openScreen = useSetAtom(openScreenAtom);
  const showErrorToast = useShowErrorToast();
  usePushRegistration(push);

  /** The customer screens neither show offers nor report positions. */
  async function leaveCourierMode(): Promise<void> {
    const jobs = await apiClient.request('GET /orders', { query: { relation: 'courier', state: 'active' } });
    if (jobs.items.length > 0) throw new ApiError('courier_busy', `userId=${user.id} has an active job`);
    await updateCourierState.mutateAsync({ online: false });
  }

  async function openNotification(data: PushData): Promise<void> {
    const role = ROLE_BY_AUDIENCE[data.audience];
    if (data.userId !== user.id || (role !== 'customer' && role !== user.role)) return;
    if (displayedRole === 'courier' && role === 'customer') await leaveCourierMode();
    openScreen(getScreenPath(data), { isCustomerMode: role !== user.role });
  }

  const handleTap = useEffectEvent((data: PushData) => void openNotification(data).catch(showErrorToast));
  const isForOtherRole = useEffectEvent(({ audience }: PushData) => ROLE_BY_AUDIENCE[audience] !== displayedRole);
  useEffect(
    () => push.subscribe({ onTap: (data) => handleTap(data), shouldShowInForeground: (data) => isForOtherRole(data) }),
    [push],
  );
  return null;
}
