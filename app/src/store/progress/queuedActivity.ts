import type { ActivityDay } from '@droplight/core/contract/progress';
import { indexBy } from '@droplight/core/rules/collections';
import { getLocalDate } from '@droplight/core/rules/time';
import { createSelector } from '@reduxjs/toolkit';
import { progressApi } from '../api/progressApi';
import { selectPendingItems } from '../queue/queueSlice';
import type { QueuedWrite } from '../queue/writes';
import type { AppThunk } from '../types';

function createActivityDay(occurredAt: string, timeZone: string): ActivityDay {
  return { localDate: getLocalDate(Date.parse(occurredAt), timeZone), timeZone };
}

function getActivityDay(write: QueuedWrite): ActivityDay | null {
  if (write.kind === 'reviewCard')
    return createActivityDay(write.event.reviewedAt, write.event.timeZone);
  if (write.kind !== 'submitAttempt') return null;
  const { submittedAt, timeZone } = write.request;
  return submittedAt && timeZone ? createActivityDay(submittedAt, timeZone) : null;
}

function getDayKey({ localDate, timeZone }: ActivityDay): string {
  return `${localDate} ${timeZone}`;
}

/** The activity days of queued writes that the cached progress does not list. */
export const selectUncachedActivityDays = createSelector(
  [selectPendingItems, progressApi.endpoints.getProgress.select()],
  (items, { data: progress }): ActivityDay[] => {
    if (!progress) return [];
    const queuedDays = items.flatMap(({ write }) => getActivityDay(write) ?? []);
    const daysByKey = indexBy(queuedDays, getDayKey);
    for (const day of progress.activityDays) daysByKey.delete(getDayKey(day));
    return [...daysByKey.values()];
  },
);

/**
 * Copies queued activity into the cached progress. Reading the queue alone would drop a day between
 * the server's acknowledgement and the next successful reload.
 */
export function cacheQueuedActivity(): AppThunk {
  return (dispatch, getState) => {
    const uncachedDays = selectUncachedActivityDays(getState());
    dispatch(
      progressApi.util.updateQueryData('getProgress', undefined, ({ activityDays }) => {
        activityDays.push(...uncachedDays);
      }),
    );
  };
}
