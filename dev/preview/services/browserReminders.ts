import type { Reminders } from '../../../app/src/services/reminders';
import { notificationsDenied } from '../deviceSwitches';

const REMINDER_TIME_KEY = 'droplight.reminderTime';

const hasPermission = async (): Promise<boolean> => !notificationsDenied.isOn();

/** Shows no notifications. It records the scheduled time in `sessionStorage`, for tests to read. */
export const browserReminders: Reminders = {
  hasPermission,
  requestPermission: hasPermission,
  async openSystemSettings() {
    if (window.confirm('System settings: allow notifications for Droplight?'))
      notificationsDenied.setOn(false);
  },
  scheduleDaily: async (time) => sessionStorage.setItem(REMINDER_TIME_KEY, time),
  cancelAll: async () => sessionStorage.removeItem(REMINDER_TIME_KEY),
};
