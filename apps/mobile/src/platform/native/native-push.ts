import { NOTIFICATION_CHANNELS } from '@superapp/domain/enums.ts';
import type * as ExpoNotifications from 'expo-notifications';
import type { PushData, PushService } from '../services.ts';

function readPushData({ request }: ExpoNotifications.Notification): PushData | undefined {
  const { data } = request.content;
  return typeof data?.orderId === 'string' ? (data as unknown as PushData) : undefined;
}

export function createNativePush(notifications: typeof ExpoNotifications, projectId: string): PushService {
  let lastTappedId: string | undefined;
  return {
    async getPermission() {
      const { granted, canAskAgain, status } = await notifications.getPermissionsAsync();
      // Android reports notifications that are switched off in the settings through `status` alone.
      if (granted) return status === notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => void (await notifications.requestPermissionsAsync()),
    async createChannels(getName) {
      const { HIGH, MAX } = notifications.AndroidImportance;
      for (const channel of NOTIFICATION_CHANNELS) {
        const importance = channel === 'requests' ? MAX : HIGH;
        await notifications.setNotificationChannelAsync(channel, {
          name: getName(channel),
          importance,
          enableVibrate: true,
        });
      }
    },
    getToken: async () => (await notifications.getExpoPushTokenAsync({ projectId })).data,
    subscribe({ onTap, shouldShowInForeground }) {
      // The tap that launched the app can arrive both as the last response and as an event.
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        if (!response || response.notification.request.identifier === lastTappedId) return;
        lastTappedId = response.notification.request.identifier;
        notifications.clearLastNotificationResponse();
        const data = readPushData(response.notification);
        if (data) onTap(data);
      }
      notifications.setNotificationHandler({
        handleNotification(notification) {
          const data = readPushData(notification);
          const isShown = !data || shouldShowInForeground(data);
          return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          });
        },
      });
      const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(notifications.getLastNotificationResponse());
      return () => {
        subscription.remove();
        notifications.setNotificationHandler(null);
      };
    },
  };
}
