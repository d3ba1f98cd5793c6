import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderScheduler } from './types';
import { getInstantOnNight, isLocalDate, type LocalDate } from '../../engine';
import { formatDate } from '../../format';
import type { Unsubscribe } from '../unsubscribe';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const LOG_ACTION_ID = 'log';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Nightly reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** On iOS a date trigger becomes a fixed interval, and only a calendar trigger keeps local time. */
function createTrigger(instant: Date): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: instant, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: instant.getFullYear(),
    month: instant.getMonth() + 1,
    day: instant.getDate(),
    hour: instant.getHours(),
    minute: instant.getMinutes(),
  };
}

/**
 * A reminder's identifier is its night date, so scheduling a night again replaces its reminder, and
 * the iOS widget's intent can remove it.
 */
async function schedule(time: string, nightDates: readonly LocalDate[]): Promise<void> {
  await createChannel();
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    // An action reaches an app that is not running only if it opens the app.
    { identifier: LOG_ACTION_ID, buttonTitle: 'Log', options: { opensAppToForeground: true } },
  ]);
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!nightDates.includes(identifier)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const nightDate of nightDates) {
    await Notifications.scheduleNotificationAsync({
      identifier: nightDate,
      content: {
        title: 'Time for your drops',
        body: `See ${formatDate(nightDate, 'weekday')} night’s count, or log it if you’re done.`,
        sound: true,
        categoryIdentifier: CATEGORY_ID,
      },
      trigger: createTrigger(getInstantOnNight(nightDate, time)),
    });
  }
}

function addLogActionListener(listener: (nightDate: LocalDate) => void): Unsubscribe {
  // The response that launched the app can arrive both as the last response and as an event.
  let lastDeliveryKey: string | undefined;

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.actionIdentifier !== LOG_ACTION_ID) return;
    const nightDate = response.notification.request.identifier;
    const deliveryKey = `${nightDate}/${response.notification.date}`;
    if (!isLocalDate(nightDate) || deliveryKey === lastDeliveryKey) return;
    lastDeliveryKey = deliveryKey;
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after one of its actions is tapped.
    void Notifications.dismissNotificationAsync(nightDate);
    listener(nightDate);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    schedule,
    async cancel() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addLogActionListener,
  };
}
