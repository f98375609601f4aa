import { useAutoSubmit } from '../hooks/useAutoSubmit';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useAchievementNotices } from '../hooks/useAchievementNotices';
import { useReminderSchedule } from '../hooks/useReminderSchedule';
import { useMatchSession } from '../hooks/useMatchSession';
import { usePurchaseRecovery } from '../hooks/usePurchaseRecovery';

/** Runs the work that continues on every signed-in screen. */
export function SessionEffects(): null {
  useAutoSubmit();
  useBackgroundSync();
  useAchievementNotices();
  useReminderSchedule();
  useMatchSession();
  usePurchaseRecovery();
  return null;
}
