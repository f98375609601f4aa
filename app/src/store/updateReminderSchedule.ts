import { accountApi } from './api/accountApi';
import { selectProfileId } from './session/sessionSlice';
import type { AppThunk, RootState } from './types';

const selectProfileResult = accountApi.endpoints.getProfile.select();

/** Returns the `HH:mm` at which the signed-in learner wants a reminder, or null. */
export function selectReminderTime(state: RootState): string | null {
  const profile = selectProfileResult(state).data;
  return selectProfileId(state) && profile?.reminderOn ? profile.reminderTime : null;
}

/** Makes this device's reminders match the account's setting and the device's permission. */
export function updateReminderSchedule(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { reminders } }) => {
    const hasPermission = await reminders.hasPermission();
    // Read after the wait, so that a sign-out during it is not followed by a new schedule.
    const time = selectReminderTime(getState());
    if (hasPermission && time) await reminders.scheduleDaily(time);
    else await reminders.cancelAll();
  };
}
