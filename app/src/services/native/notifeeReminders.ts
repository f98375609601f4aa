import { listReminderTimes } from '@droplight/core/rules/reminders';
import { HOUR_MS, SECOND_MS } from '@droplight/core/rules/time';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Reminders } from '../reminders';
import { getDeviceTimeZone } from '../timeZone';

const CHANNEL = { id: 'study-reminders', name: 'Study reminders' };

/** Android allows an app 50 triggers. */
const ANDROID_TRIGGER_COUNT = 30;

/** notifee rejects a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 5 * SECOND_MS;

const NOTIFICATION: Notification = {
  title: 'Got five minutes?',
  body: 'A warm-up or a few cards counts as a study day.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    // Each day has its own id, so unread reminders would otherwise accumulate.
    timeoutAfter: 20 * HOUR_MS,
  },
  ios: { sound: 'default' },
};

/**
 * A daily trigger follows the local clock on iOS. On Android it adds a fixed 24 hours and drifts at
 * daylight saving, so each day gets its own trigger there.
 */
function listTriggers(time: string): TimestampTrigger[] {
  const isAndroid = Platform.OS === 'android';
  // An exact alarm needs a permission that Android 14 denies by default.
  const options = isAndroid
    ? { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } }
    : { repeatFrequency: RepeatFrequency.DAILY };
  const after = new Date(Date.now() + MIN_LEAD_TIME_MS);
  const count = isAndroid ? ANDROID_TRIGGER_COUNT : 1;
  return listReminderTimes(time, getDeviceTimeZone(), after, count).map((timestamp) => ({
    type: TriggerType.TIMESTAMP,
    timestamp,
    ...options,
  }));
}

async function createTriggers(time: string): Promise<void> {
  await notifee.createChannel(CHANNEL);
  for (const [index, trigger] of listTriggers(time).entries()) {
    // A trigger replaces the existing one with the same id.
    const id = `study-reminder-${index}`;
    await notifee.createTriggerNotification({ ...NOTIFICATION, id }, trigger);
  }
}

async function areRemindersAllowed(settings: NotificationSettings): Promise<boolean> {
  return (
    settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL.id))
  );
}

export function createNotifeeReminders(): Reminders {
  // notifee requires a background handler. A press only opens the app, so there is nothing to do.
  notifee.onBackgroundEvent(() => Promise.resolve());

  let lastOperation = Promise.resolve();
  /** Prevents a cancellation from running between the triggers of an earlier schedule. */
  function runInOrder(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    hasPermission: async () => areRemindersAllowed(await notifee.getNotificationSettings()),
    requestPermission: async () => areRemindersAllowed(await notifee.requestPermission()),
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    scheduleDaily: (time) => runInOrder(() => createTriggers(time)),
    cancelAll: () => runInOrder(() => notifee.cancelAllNotifications()),
  };
}
