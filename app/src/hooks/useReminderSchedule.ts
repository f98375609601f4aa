import { useCallback, useEffect } from 'react';
import { useNotice } from '../components/organisms';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectReminderTime, updateReminderSchedule } from '../store/updateReminderSchedule';
import { useForegroundListener } from './useForegroundListener';

/** Keeps the daily reminder scheduled while signed in, and cancels it when the session ends. */
export function useReminderSchedule(): void {
  const dispatch = useAppDispatch();
  const showNotice = useNotice();
  const reminderTime = useAppSelector(selectReminderTime);

  const updateSchedule = useCallback(() => {
    dispatch(updateReminderSchedule()).catch(() =>
      showNotice({ kind: 'error', message: "This phone couldn't update your daily reminder." }),
    );
  }, [dispatch, showNotice]);

  useEffect(updateSchedule, [reminderTime, updateSchedule]);
  useForegroundListener(updateSchedule);
  // Unmounting must not simply cancel: Android also unmounts when it destroys the activity.
  useEffect(() => updateSchedule, [updateSchedule]);
}
