export interface Reminders {
  /** Resolves to whether this device allows notifications, without prompting. */
  hasPermission(): Promise<boolean>;
  /** Resolves to whether notifications are allowed, prompting if the system permits a prompt. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /**
   * Replaces the schedule with one reminder a day at the local `time` (`HH:mm`). Call it on every
   * return to the foreground: a schedule may cover a limited number of days, in one time zone.
   */
  scheduleDaily(time: string): Promise<void>;
  cancelAll(): Promise<void>;
}
