import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useServices } from '../../platform/services.ts';
import { Notice } from '../../ui/notice.tsx';
import { useOpenSettingsAction } from '../../ui/use-open-settings-action.ts';
import { useNotificationTexts } from './texts.ts';
import { usePushPermission } from './use-push-permission.ts';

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
