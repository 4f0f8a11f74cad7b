import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/lib/i18n';
import type { Notifier } from './notifier.types';

const CHANNEL_ID = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither its permission prompt nor a notification without a channel. */
const ensureChannel = async () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts:title'),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const notifier: Notifier = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  },
  async askPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async show({ id, title, body, meterId }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { meterId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  onTap(handler) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { identifier, content } = response.notification.request;
      const meterId = content.data?.meterId;
      if (typeof meterId === 'string') handler({ id: identifier, meterId });
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
