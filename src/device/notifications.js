import { Mutex } from 'async-mutex';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking } from 'react-native';

const CHANNEL_ID = 'grid-times';
const scheduleMutex = new Mutex();

// Without a handler, a reminder stays hidden while the app is open.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function scheduleReminder({ title, body, path, remindAtMs }) {
  return scheduleNotificationAsync({
    content: { title, body, sound: true, data: { path } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: remindAtMs, channelId: CHANNEL_ID },
  });
}

export const notifications = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  async requestPermission() {
    // Android shows its prompt only after the app has created a channel.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Grid time reminders',
      importance: AndroidImportance.HIGH,
    });
    return (await requestPermissionsAsync()).granted;
  },

  openSettings: () => Linking.openSettings(),

  /** Replaces every scheduled reminder with `reminders`: `{ title, body, path, remindAtMs }`. */
  replaceReminders: (reminders) =>
    scheduleMutex.runExclusive(async () => {
      await cancelAllScheduledNotificationsAsync();
      await Promise.all(reminders.map(scheduleReminder));
    }),

  /** Calls `listener(path)` when a reminder is tapped. Returns the function that unsubscribes. */
  addOpenListener(listener) {
    const subscription = addNotificationResponseReceivedListener(({ notification }) =>
      listener(notification.request.content.data.path),
    );
    return () => subscription.remove();
  },
};
