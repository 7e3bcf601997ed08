import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'call-times';
const ANDROID_12_API_LEVEL = 31;

// Without a handler, a notification that triggers while the app is open is not shown.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Call-time reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** Ignores `status`, which Android 13 reports as denied before the first prompt. */
function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const nativeNotifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once the app has a channel.
    await createChannel();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,

  async getScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async schedule({ id, title, body, triggerAt }) {
    // Android 12 and earlier grant the permission without a request, so the channel may be missing.
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }

    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
