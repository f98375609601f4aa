import { useCallback, useEffect, useState } from 'react';
import { useForegroundListener } from '../../../hooks/useForegroundListener';
import { useServices } from '../../../hooks/useServices';

interface NotificationPermission {
  /** Null until the device has answered. */
  isGranted: boolean | null;
  request: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
}

/** Tracks the permission, which the learner can change in system settings at any time. */
export function useNotificationPermission(): NotificationPermission {
  const { reminders } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  const readPermission = useCallback(
    () => void reminders.hasPermission().then(setIsGranted),
    [reminders],
  );

  useEffect(readPermission, [readPermission]);
  useForegroundListener(readPermission);

  return {
    isGranted,
    async request() {
      const isNowGranted = await reminders.requestPermission();
      setIsGranted(isNowGranted);
      return isNowGranted;
    },
    openSystemSettings: () => reminders.openSystemSettings().then(readPermission),
  };
}
