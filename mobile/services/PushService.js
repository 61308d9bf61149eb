import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { i18n } from '../config/i18n';
import { createLocalPushService, pushTitle } from './localPushService';

export const PUSH_CHECK_TASK = 'check-for-pushes';

// The shortest that Android allows. The phone may wait far longer.
const CHECK_EVERY_MINUTES = 15;
const CHANNEL_ID = 'new-deals';

// Without the sound, Android shows no banner over an open app.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** The PushService for phones. `sendToken(token)` gives the server this device's token. */
export function createPushService({ sendToken } = {}) {
  // Where the phone refuses notifications, the open app still tells of a deal.
  const inApp = createLocalPushService();
  let hasAsked = false;

  async function askOnce() {
    const access = await Notifications.getPermissionsAsync();
    if (access.granted || !access.canAskAgain || hasAsked) return access;
    hasAsked = true;
    return Notifications.requestPermissionsAsync();
  }

  return {
    /** Asks for permission and starts the background check. Resolves to whether notifications may show. */
    async start() {
      // Android asks only once the app has a channel.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('pushes.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted } = await askOnce();
      if (granted) await registerTaskAsync(PUSH_CHECK_TASK, { minimumInterval: CHECK_EVERY_MINUTES });
      return granted;
    },

    async stop() {
      await Notifications.dismissAllNotificationsAsync();
      await unregisterTaskAsync(PUSH_CHECK_TASK);
    },

    /** Null in Expo Go on Android, and in a build with no push credentials. Nothing depends on it. */
    deviceToken: () =>
      Notifications.getDevicePushTokenAsync().then(
        ({ data }) => data,
        () => null,
      ),

    register: sendToken,

    /** Calls `handler(offerId)` for each tap, and for the tap that launched the app. Returns how to stop. */
    onOpen(handler) {
      const open = (response) => {
        const offerId = response?.notification.request.content.data?.offerId;
        if (!offerId) return;
        Notifications.clearLastNotificationResponse();
        handler(offerId);
      };
      open(Notifications.getLastNotificationResponse());
      const taps = Notifications.addNotificationResponseReceivedListener(open);
      const stopInApp = inApp.onOpen(handler);
      return () => {
        taps.remove();
        stopInApp();
      };
    },

    async show(notification) {
      const { id, offerId, body } = notification;
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) return inApp.show(notification);
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: pushTitle(notification), body, data: { offerId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
