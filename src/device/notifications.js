import { Mutex } from 'async-mutex';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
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

const getResponsePath = (response) => response?.notification.request.content.data?.path;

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

  /** Returns the path of the reminder whose tap started the app, before any listener existed. */
  getLaunchPath: () => getResponsePath(getLastNotificationResponse()),

  /** Calls `listener(path)` when a reminder is tapped. Returns the function that unsubscribes. */
  addOpenListener(listener) {
    // Android can start the app again in the same process, where a handled tap must not repeat.
    clearLastNotificationResponse();
    const subscription = addNotificationResponseReceivedListener((response) => {
      clearLastNotificationResponse();
      listener(getResponsePath(response));
    });
    return () => subscription.remove();
  },
};
