import type { Reminders } from '../../../app/src/services/reminders';
import { notificationsDenied } from '../deviceSwitches';

export const browserReminders: Reminders = {
  requestPermission: async () => !notificationsDenied.isOn(),
  async openSystemSettings() {
    if (window.confirm('System settings: allow notifications for Droplight?'))
      notificationsDenied.setOn(false);
  },
};
