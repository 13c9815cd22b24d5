import { PUSH_CHANNEL, type PushData } from '@ticket-inventory/core';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '@/i18n';
import type { DeviceNotifications } from './notifications.types';

const projectId = process.env.EXPO_PUBLIC_PROJECT_ID;
// Expo Go on Android throws when asked for a push token.
const canReceivePush = Boolean(projectId) && !(Platform.OS === 'android' && isRunningInExpoGo());

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export const deviceNotifications: DeviceNotifications = {
  canReceivePush,

  async permission() {
    // Android shows neither its question nor a message before the channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
        name: t('notifications.channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },

  async ask() {
    if ((await deviceNotifications.permission()) === 'denied') await Linking.openSettings();
    else await Notifications.requestPermissionsAsync();
  },

  pushToken: async () => (await Notifications.getExpoPushTokenAsync({ projectId })).data,

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data as Partial<PushData>);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.setBadgeCountAsync(0);
  },
};
