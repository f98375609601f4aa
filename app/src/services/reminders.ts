export interface Reminders {
  /** Resolves to whether notifications are allowed, prompting if the system permits a prompt. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
