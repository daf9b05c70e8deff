import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useServices, type PushPermission } from '../../platform/services.ts';
import { Notice } from '../../ui/notice.tsx';
import { useOpenSettingsAction } from '../../ui/use-open-settings-action.ts';
import { useNotificationTexts } from './texts.ts';

/** Read again on each return to the foreground. `data` is undefined where push is unavailable. */
export function usePushPermission(): UseQueryResult<PushPermission | undefined> {
  const { push } = useServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push?.getPermission(),
    enabled: push !== null,
    networkMode: 'always',
    staleTime: 0,
  });
}

/** Offers the system's prompt where notifications matter, or the settings once the system no longer prompts. */
export function NotificationNotice(): ReactNode {
  const translate = useNotificationTexts();
  const { push, monitoring } = useServices();
  const { data: permission, refetch } = usePushPermission();
  const openSettingsAction = useOpenSettingsAction();
  if (!push || permission === undefined || permission === 'granted') return null;
  const promptAction = {
    label: translate('enable'),
    onPress: () => void push.requestPermission().then(() => refetch(), monitoring.captureError),
  };
  return (
    <Notice
      icon={BellOff}
      message={translate('disabled')}
      action={permission === 'denied' ? openSettingsAction : promptAction}
    />
  );
}
