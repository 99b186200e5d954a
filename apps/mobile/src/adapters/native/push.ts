import { NOTIFICATION_KINDS } from '@table-tennis/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushAdapter, PushPermission } from '../push';

function convertPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

/** No notification handler is set, so expo-notifications shows no push while the app is in the foreground. */
export function createNativePush(): PushAdapter {
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    async saveChannels(names) {
      if (Platform.OS !== 'android') return;
      for (const kind of NOTIFICATION_KINDS) {
        await Notifications.setNotificationChannelAsync(kind, {
          name: names[kind],
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    // The project id comes from `extra.eas.projectId` in the app config.
    getToken: async () => (await Notifications.getExpoPushTokenAsync()).data,
    subscribeToTaps(onTap) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber, such as the next user to sign in, would get this tap too.
        Notifications.clearLastNotificationResponse();
        onTap(response.notification.request.content.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse !== null) handleResponse(earlierResponse);
      return () => subscription.remove();
    },
  };
}
