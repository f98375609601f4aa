import { getLocalDate } from '@droplight/core/rules/time';
import type { Database } from '../../database/client.ts';
import { activityDays } from './tables.ts';

/** Counts the local date of each activity toward the learner's streak. Safe to repeat. */
export async function recordActivity(
  db: Database,
  profileId: string,
  activities: { occurredAt: Date; timeZone: string }[],
): Promise<void> {
  if (activities.length === 0) return;
  const rows = activities.map(({ occurredAt, timeZone }) => ({
    profileId,
    localDate: getLocalDate(occurredAt, timeZone),
    timeZone,
  }));
  await db.insert(activityDays).values(rows).onConflictDoNothing();
}
