import type { Streak } from '@droplight/core/contract/progress';
import { calculateStreak } from '@droplight/core/rules/streak';
import { useLayoutEffect, useMemo } from 'react';
import { getDeviceTimeZone } from '../services/timeZone';
import { useGetProgressQuery } from '../store/api/progressApi';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { cacheQueuedActivity, selectUncachedActivityDays } from '../store/progress/queuedActivity';
import { useToday } from './useToday';

export interface LocalStreak extends Streak {
  today: string;
  activeDates: ReadonlySet<string>;
  isActiveToday: boolean;
}

/**
 * Calculates the streak on the phone, so that it follows midnight and queued work without a
 * request. Returns undefined until the progress has loaded once.
 */
export function useStreak(): LocalStreak | undefined {
  const dispatch = useAppDispatch();
  const today = useToday();
  const activityDays = useGetProgressQuery().data?.activityDays;
  const hasUncachedDays = useAppSelector((state) => selectUncachedActivityDays(state).length > 0);

  useLayoutEffect(() => {
    if (hasUncachedDays) dispatch(cacheQueuedActivity());
  }, [dispatch, hasUncachedDays]);

  return useMemo(() => {
    if (!activityDays) return undefined;
    const activeDates = new Set(activityDays.map(({ localDate }) => localDate));
    return {
      ...calculateStreak(activityDays, { localDate: today, timeZone: getDeviceTimeZone() }),
      today,
      activeDates,
      isActiveToday: activeDates.has(today),
    };
  }, [activityDays, today]);
}
